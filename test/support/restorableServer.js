import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createTestDatabase } from "./database.js";
import { dumpDatabase, restoreDatabase } from "./postgresTools.js";
import { runAdmin } from "./processes.js";
import { startTestServer } from "./server.js";

/** A test server with `createBackup()` and `restoreBackup()`. Its `url` stays the same across a restore. */
export async function startRestorableServer({ plugins } = {}) {
  const directory = await mkdtemp(join(tmpdir(), "voltdocket-backup-"));
  const dumpPath = join(directory, "voltdocket.dump");
  let database = await createTestDatabase();
  let server = await startTestServer({ databaseUrl: database.url, plugins });
  const { url } = server;

  return {
    url,
    get db() {
      return server.db;
    },
    get outbox() {
      return server.outbox;
    },
    createCompany: (options) => server.createCompany(options),
    createBackup: () => dumpDatabase(database.url, dumpPath),

    async restoreBackup({ skipAdminCommand = false } = {}) {
      const previousDatabase = database;
      database = await createTestDatabase();
      await restoreDatabase(database.url, dumpPath);
      if (!skipAdminCommand) await runAdmin(database.url, "restored");
      await server.stop();
      server = await startTestServer({
        databaseUrl: database.url,
        plugins,
        settings: { port: Number(new URL(url).port) },
      });
      await previousDatabase.drop();
    },

    async stop() {
      await server.stop();
      await database.drop();
      await rm(directory, { recursive: true });
    },
  };
}
