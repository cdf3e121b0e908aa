import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";

/** Safe to call from several servers at once: they take turns. */
export function migrate(databaseUrl) {
  return runner({
    databaseUrl,
    dir: fileURLToPath(new URL("../../migrations", import.meta.url)),
    migrationsTable: "migrations",
    direction: "up",
    advisoryLockMode: "wait",
    singleTransaction: true,
    log: () => {},
  });
}
