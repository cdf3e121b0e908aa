import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, before, describe, test } from "node:test";
import { isDeepStrictEqual } from "node:util";
import { migrate } from "@voltdocket/server/db/migrate";
import { findDifferences } from "../support/agreement.js";
import { createTestDatabase } from "../support/database.js";
import { CABLE } from "../support/fieldWork.js";
import { restoreDatabase } from "../support/postgresTools.js";
import { DUMP_FILE_NAME, FIXTURE_DIRECTORY, openFixturePhone, unzipToDirectory } from "../support/releaseFixture.js";
import { startTestServer } from "../support/server.js";
import { readPhoneSnapshot, readServerSnapshot } from "./support/databaseSnapshots.js";
import { getPendingCount, listProblems } from "./support/phoneState.js";

/** Migrations may add tables, columns and rows. One that rewrites data needs its own expectation here. */
function assertRowsPreserved(original, migrated) {
  assert.ok(Object.values(original.rowsByTable).flat().length > 0, "The fixture has no rows");
  for (const [table, rows] of Object.entries(original.rowsByTable)) {
    for (const row of rows) {
      const isPreserved = migrated.rowsByTable[table]?.some((actual) =>
        isDeepStrictEqual(actual, { ...actual, ...row }),
      );
      assert.ok(isPreserved, `Row missing from ${table}: ${JSON.stringify(row)}`);
    }
  }
}

function assertSameSchema(migrated, expected) {
  const subtract = (left, right) => left.schema.filter((definition) => !right.schema.includes(definition));
  const differences = [...subtract(migrated, expected), ...subtract(expected, migrated)];
  const advice =
    "An existing migration was edited. Add a new one, or run `npm run fixtures` if this version is unreleased.";
  assert.equal(differences.length, 0, [advice, ...differences].join("\n"));
}

for (const fileName of readdirSync(FIXTURE_DIRECTORY).filter((name) => name.endsWith(".zip"))) {
  describe(`release fixture ${fileName}`, () => {
    let directory, database, server, phone, original, migrated;

    before(async () => {
      directory = await mkdtemp(join(tmpdir(), "voltdocket-fixture-"));
      await unzipToDirectory(join(FIXTURE_DIRECTORY, fileName), directory);
      database = await createTestDatabase();
      await restoreDatabase(database.url, join(directory, DUMP_FILE_NAME));
      original = { server: await readServerSnapshot(database.url), phone: readPhoneSnapshot(directory) };

      await migrate(database.url);
      migrated = { server: await readServerSnapshot(database.url) };
      server = await startTestServer({ databaseUrl: database.url });
      phone = await openFixturePhone(server, directory);
      migrated.phone = readPhoneSnapshot(directory);
    });

    after(async () => {
      await phone?.close();
      await server?.stop();
      await database?.drop();
      await rm(directory, { recursive: true });
    });

    test("the server's migrations preserve every row", () => assertRowsPreserved(original.server, migrated.server));

    test("the phone's migrations preserve every row", () => assertRowsPreserved(original.phone, migrated.phone));

    test("the migrated server has the schema of a new one", async (t) => {
      const newDatabase = await createTestDatabase();
      t.after(() => newDatabase.drop());
      await migrate(newDatabase.url);

      assertSameSchema(migrated.server, await readServerSnapshot(newDatabase.url));
    });

    test("the migrated phone has the schema of a new one", async () => {
      const newDirectory = join(directory, "new");
      await mkdir(newDirectory);
      await (await openFixturePhone(server, newDirectory)).close();

      assertSameSchema(migrated.phone, readPhoneSnapshot(newDirectory));
    });

    test("the catalogue is searchable", async () => {
      const { articles } = await phone.catalogue.search("nym 3x1,5");

      assert.deepEqual(
        articles.map((article) => article.articleNo),
        [CABLE.articleNo],
      );
    });

    test("the Sync items are listed", async () => {
      assert.deepEqual(
        (await listProblems(phone)).map((item) => item.kind),
        ["late", "conflict"],
      );
    });

    test("the unsent queue reaches the server", async () => {
      assert.equal(getPendingCount(phone), 3);
      // The fixture's tokens expire.
      await phone.signIn();
      await phone.syncFully();

      assert.equal(getPendingCount(phone), 0);
      assert.deepEqual(await findDifferences(server.db, phone), []);
    });
  });
}
