import { connectDatabase } from "../db/database.js";
import { migrate } from "../db/migrate.js";
import { readSettings } from "../settings.js";

/** Runs a command's work on the migrated database at DATABASE_URL. */
export async function withDatabase(work) {
  const { databaseUrl } = readSettings(process.env);
  await migrate(databaseUrl);
  const db = connectDatabase({ url: databaseUrl, poolSize: 1, log: console });
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}
