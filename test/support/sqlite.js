import Database from "better-sqlite3";

// expo-sqlite binds whole numbers and booleans as integers; better-sqlite3 needs a BigInt for that.
const toBound = (value) =>
  typeof value === "boolean" || Number.isSafeInteger(value) ? BigInt(value) : (value ?? null);

/** Named parameters are given with their prefix, as expo-sqlite wants them: `{ $id: 1 }`. */
const bind = (params) =>
  Array.isArray(params)
    ? params.map(toBound)
    : Object.fromEntries(Object.entries(params).map(([name, value]) => [name.slice(1), toBound(value)]));

/** The part of an expo-sqlite connection that the app uses, on better-sqlite3. */
export function openSqlite(path = ":memory:") {
  const sqlite = new Database(path);
  sqlite.pragma("foreign_keys = OFF");
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    getAllAsync: async (sql, params) => sqlite.prepare(sql).all(bind(params)),
    runAsync: async (sql, params) => {
      const { changes, lastInsertRowid } = sqlite.prepare(sql).run(bind(params));
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    closeAsync: async () => void sqlite.close(),
  };
}
