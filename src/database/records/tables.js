import { toFieldName } from "@voltdocket/domain/columns";
import { JOB_ENTITIES, RECORD_KINDS } from "@voltdocket/domain/records";

/** For `WHERE id IN ${LIST}`, with an array as the parameter. */
export const LIST = "(SELECT value FROM json_each(?))";

const DECODERS = { BOOLEAN: Boolean, JSON_TEXT: JSON.parse };

/** Each table's columns, read from the database so that a migration is all that a new column needs. */
export async function readColumns(db) {
  const rows = await db.all(
    `SELECT tables.name AS tableName, columns.name, columns.type
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns WHERE tables.type = 'table'`,
  );
  const columns = {};
  for (const { tableName, name, type } of rows) {
    columns[tableName] ??= [];
    columns[tableName].push({ name, field: toFieldName(name), decode: DECODERS[type] });
  }
  return columns;
}

function decodeRow(row, columns) {
  const record = {};
  for (const { name, field, decode } of columns) {
    record[field] = decode && row[name] !== null ? decode(row[name]) : row[name];
  }
  return record;
}

const bind = (params = []) =>
  Array.isArray(params) ? params.map((value) => (Array.isArray(value) ? JSON.stringify(value) : value)) : params;

/** Reads and writes rows as objects. Each method takes an entity, or the name of one of the other tables. */
export function tablesOn(statements, columns) {
  const tableOf = (name) => RECORD_KINDS[name]?.table ?? name;
  const all = (sql, params) => statements.all(sql, bind(params));
  const run = (sql, params) => statements.run(sql, bind(params));

  async function select(name, sqlTail = "", params = []) {
    const table = tableOf(name);
    const rows = await all(`SELECT ${table}.* FROM ${table} ${sqlTail}`, params);
    return rows.map((row) => decodeRow(row, columns[table]));
  }

  /** Inserts or replaces any number of whole rows with one call into SQLite. */
  async function put(name, rows) {
    if (rows.length === 0) return;
    const table = tableOf(name);
    const each = (format) => columns[table].map(({ name, field }) => format(`"${name}"`, field)).join(", ");
    // Each row is parsed once into JSONB. Reading each column from its JSON text takes almost twice as long.
    await run(
      `WITH input AS MATERIALIZED (SELECT jsonb(value) AS fields FROM json_each(?))
       INSERT INTO ${table} (${each((column) => column)})
       SELECT ${each((_, field) => `fields ->> '$.${field}'`)} FROM input WHERE true
       ON CONFLICT (id) DO UPDATE SET ${each((column) => `${column} = excluded.${column}`)}`,
      [rows],
    );
  }

  async function remove(name, ids) {
    if (ids.length > 0) await run(`DELETE FROM ${tableOf(name)} WHERE id IN ${LIST}`, [ids]);
  }

  async function ofJob(jobId) {
    const records = {};
    for (const entity of JOB_ENTITIES) {
      records[entity] = await select(entity, "WHERE job_id = ? ORDER BY created_at, id", [jobId]);
    }
    return records;
  }

  return {
    ...{ all, run, select, put, remove, ofJob },
    find: async (name, id) => (await select(name, "WHERE id = ?", [id]))[0] ?? null,
    /** Gives a map by id. */
    findAll: async (name, ids) =>
      new Map((ids.length > 0 ? await select(name, `WHERE id IN ${LIST}`, [ids]) : []).map((row) => [row.id, row])),
    /** The first column of each row. */
    values: async (sql, params) => (await all(sql, params)).map((row) => Object.values(row)[0]),
  };
}
