import { toFieldName } from "@voltdocket/domain/columns";
import pg from "pg";
import { createPool } from "./pool.js";

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

// Values leave the database in the form that the API and domain/ use. Numerics already come as strings.
const PARSERS = {
  [DATE]: (text) => text,
  [INT8]: Number,
  [TIMESTAMPTZ]: (text) => parseTimestamp(text).toISOString(),
};
const types = { getTypeParser: (oid, format) => PARSERS[oid] ?? pg.types.getTypeParser(oid, format) };

// Network faults, then PostgreSQL's classes for a lost connection, exhausted resources and a shutdown.
const UNAVAILABLE_CODE = /^(ECONN|ETIMEDOUT|EPIPE|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|0800|53|57P)/;
// The driver gives its own connection errors no code.
const UNAVAILABLE_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

// The Unix socket of a stopped PostgreSQL gives ENOENT, which only `syscall` distinguishes from a missing file.
export const isDatabaseUnavailable = ({ code, message, syscall }) =>
  syscall === "connect" || UNAVAILABLE_CODE.test(code) || UNAVAILABLE_MESSAGE.test(message);

function queriesOn(client) {
  async function all(sql, params, { statementName } = {}) {
    const { rows, fields } = await client.query({ name: statementName, text: sql, values: params, rowMode: "array" });
    const names = fields.map((field) => toFieldName(field.name));
    return rows.map((values) => {
      const row = {};
      names.forEach((name, index) => (row[name] = values[index]));
      return row;
    });
  }
  return {
    all,
    get: async (sql, params, options) => (await all(sql, params, options))[0] ?? null,
    run: async (sql, params) => (await client.query(sql, params)).rowCount,
  };
}

/**
 * `all` and `get` give rows with camelCase keys; `run` gives the number of rows changed. With a `statementName`, each
 * connection prepares the SQL once. Name no lookup: its cached plan can keep scanning a table that has since grown.
 */
export function connectDatabase({ url, poolSize, log }) {
  const pool = createPool({ url, poolSize, log, types });

  /** Resolves only after the commit. `tx.client` is the driver's own client, for COPY. */
  async function transaction(work, { readOnly = false } = {}) {
    const client = await pool.connect();
    try {
      await client.query(readOnly ? "BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY" : "BEGIN");
      const result = await work({ ...queriesOn(client), client });
      await client.query("COMMIT");
      client.release();
      return result;
    } catch (error) {
      await client.query("ROLLBACK").then(
        () => client.release(),
        (failure) => client.release(failure),
      );
      throw error;
    }
  }

  return { ...queriesOn(pool), transaction, close: () => pool.end() };
}
