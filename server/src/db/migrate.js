import { fileURLToPath } from "node:url";
import { runMigrations } from "graphile-worker";
import { runner } from "node-pg-migrate";

/** Brings our tables and the task queue's up to date. Safe to call from several servers at once. */
export async function migrate(databaseUrl) {
  await runner({
    databaseUrl,
    dir: fileURLToPath(new URL("../../migrations", import.meta.url)),
    migrationsTable: "migrations",
    direction: "up",
    advisoryLockMode: "wait",
    singleTransaction: true,
    log: () => {},
  });
  await runMigrations({ connectionString: databaseUrl });
}
