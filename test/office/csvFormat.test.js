import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { createCompany, createUser } from "@voltdocket/server/accounts/users";
import { findCsvFormat } from "@voltdocket/server/exports/csvFormat";
import { startTestServer } from "../support/server.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const CASES = [
  { languages: ["en", "de"], expected: { separator: "comma", decimalMark: "point" } },
  { languages: ["de", "en"], expected: { separator: "semicolon", decimalMark: "comma" } },
];

for (const { languages, expected } of CASES) {
  test(`the default CSV format follows the first user's language: ${languages[0]}`, async () => {
    const company = await createCompany(server.db, { name: "Bright Electrical" });
    for (const language of languages) {
      const login = `${language}-${company.id}@example.com`;
      await createUser(server.db, company.id, { login, displayName: "Olivia Park", role: "office", language });
    }
    assert.deepEqual(await findCsvFormat(server.db, company.id), expected);
  });
}
