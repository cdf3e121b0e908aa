import { openDatabase } from "../connection.js";

const MIGRATIONS = ["CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT"];

/** The device's one settings database: the server address, the language and who is signed in. */
export async function openSettings(device) {
  const db = await openDatabase(device, "settings.db", MIGRATIONS);
  return {
    async read() {
      const rows = await db.all("SELECT key, value FROM settings");
      return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
    },
    /** Saves all of the values or none. */
    write: (values) =>
      db.transaction(async (tx) => {
        for (const [key, value] of Object.entries(values)) {
          await tx.run("INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)", [key, JSON.stringify(value)]);
        }
      }),
    close: db.close,
  };
}
