import { readdirSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3";
import pg from "pg";

// A snapshot is `{ schema, rowsByTable }`, where `schema` is a sorted array of definitions.

const POSTGRES_SCHEMA = `
  SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) AS definition
    FROM information_schema.columns WHERE table_schema = 'public'
  UNION ALL SELECT concat_ws(' ', tablename, indexname) FROM pg_indexes WHERE schemaname = 'public'
  UNION ALL SELECT concat_ws(' ', conrelid::regclass, conname) FROM pg_constraint
    WHERE connamespace = 'public'::regnamespace
  UNION ALL SELECT concat_ws(' ', proname, prosrc) FROM pg_proc WHERE pronamespace = 'public'::regnamespace`;

export async function readServerSnapshot(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  const selectRows = async (sql) => (await client.query(sql)).rows;
  await client.connect();
  try {
    const rowsByTable = {};
    for (const { tablename } of await selectRows("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")) {
      rowsByTable[tablename] = await selectRows(`SELECT * FROM "${tablename}"`);
    }
    return { schema: (await selectRows(POSTGRES_SCHEMA)).map((row) => row.definition).sort(), rowsByTable };
  } finally {
    await client.end();
  }
}

/** Covers all databases in `directory`. Search indexes are derived data, so their rows are excluded. */
export function readPhoneSnapshot(directory) {
  const schema = [];
  const rowsByTable = {};
  for (const fileName of readdirSync(directory).filter((name) => name.endsWith(".db"))) {
    const db = new Database(join(directory, fileName));
    schema.push(...db.prepare("SELECT sql FROM sqlite_schema WHERE name NOT LIKE 'sqlite_%'").pluck().all());
    const tables = db.prepare("SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT LIKE 'sqlite_%'");
    for (const table of tables.pluck().all())
      rowsByTable[`${fileName} ${table}`] = db.prepare(`SELECT * FROM "${table}"`).all();
    db.close();
  }
  return { schema: schema.sort(), rowsByTable };
}
