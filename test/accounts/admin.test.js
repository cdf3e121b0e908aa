import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { openTestAccount } from "../support/companies.js";
import { createTestDatabase } from "../support/database.js";
import { runAdmin } from "../support/processes.js";
import { startTestServer } from "../support/server.js";

const EVA = ["--login", "eva@example.com", "--display-name", "Eva Marsh"];

let database;
let server;
let created;
const admin = (...args) => runAdmin(database.url, ...args);

before(async () => {
  database = await createTestDatabase();
  created = await admin("company", "create", "Marsh Electrical", ...EVA);
  server = await startTestServer({ databaseUrl: database.url });
});
after(async () => {
  await server?.stop();
  await database.drop();
});

test("a company created on an empty database gets its invitation once a server runs, and again on request", async () => {
  await server.outbox.take("eva@example.com");
  await admin("company", "invite", "Marsh Electrical", ...EVA);
  const { to: login, code } = await server.outbox.take("eva@example.com");

  const account = await openTestAccount(server.url);
  const { user, company, licence } = await account.redeemCode({ login, code, password: "blue cable ladder" });

  assert.deepEqual([user.role, user.displayName, licence.state], ["office", "Eva Marsh", "unlicensed"]);
  assert.ok(created.includes(company.id));
});

test("the operator grants and ends a licence", async () => {
  const company = await server.createCompany({ name: "Volta & Sons", licence: "trial" });
  const { api } = await company.office.signIn();

  await admin("licence", "grant", "Volta & Sons");
  assert.equal((await api.get("/office/licence")).state, "licensed");
  assert.match(await admin("company", "list"), new RegExp(`${company.id} +licensed +Volta & Sons`));

  await admin("licence", "end", company.id);
  assert.equal((await api.get("/office/licence")).state, "unlicensed");
  await assert.rejects(api.post("/office/licence/trial"), { code: "trialUnavailable" });
});

test("a mistake gets a sentence and changes nothing", async () => {
  await assert.rejects(admin("company", "create", "Second", ...EVA), { code: 1, stderr: /^login: Someone already/ });
  await assert.rejects(admin("licence", "grant", "Second"), { code: 1, stderr: /^No companies match "Second"/ });
});
