import { toFieldName } from "@voltdocket/domain/columns";
import { JOB_ENTITIES, RECORD_KINDS } from "@voltdocket/domain/records";

const JOB_NAMES = {
  columns: `, coalesce(customers.name, record.typed_customer_name) AS customer_name,
    coalesce(sites.label, '') AS site_label, coalesce(sites.address_text, record.typed_address) AS site_address`,
  joins: "LEFT JOIN customers ON customers.id = record.customer_id LEFT JOIN sites ON sites.id = record.site_id",
};

async function selectRecords(db, companyId, entity, column, values) {
  if (values.length === 0) return [];
  const { columns = "", joins = "" } = entity === "job" ? JOB_NAMES : {};
  const rows = await db.all(
    `SELECT record.*, users.display_name AS user_name ${columns}
     FROM ${RECORD_KINDS[entity].table} AS record JOIN users ON users.id = record.user_id ${joins}
     WHERE record.${column} = ANY ($2) AND record.company_id = $1
     ORDER BY record.created_at, record.id`,
    [companyId, values],
  );
  return rows.map(({ companyId, ...record }) => record);
}

/** The company's records with these ids, as phones receive them. */
export const findRecords = (db, companyId, entity, ids) => selectRecords(db, companyId, entity, "id", ids);

/** Gives `[{ job, records }]`, with the records as lists by entity in the order they were entered. */
export async function loadJobs(db, companyId, jobIds) {
  const jobs = await findRecords(db, companyId, "job", jobIds);
  const emptyLists = () => Object.fromEntries(JOB_ENTITIES.map((entity) => [entity, []]));
  const loaded = new Map(jobs.map((job) => [job.id, { job, records: emptyLists() }]));
  for (const entity of JOB_ENTITIES) {
    const records = await selectRecords(db, companyId, entity, "job_id", [...loaded.keys()]);
    for (const record of records) loaded.get(record.jobId).records[entity].push(record);
  }
  return [...loaded.values()];
}

const knownColumns = new Map();

async function columnsOf(tx, table) {
  if (!knownColumns.has(table)) {
    const rows = await tx.all(
      `SELECT attname AS name FROM pg_attribute
       WHERE attrelid = $1::regclass AND attnum > 0 AND NOT attisdropped AND attgenerated = ''`,
      [table],
    );
    knownColumns.set(
      table,
      rows.map((row) => row.name),
    );
  }
  return knownColumns.get(table);
}

function serializeRows(companyId, columnNames, records) {
  const fieldNames = columnNames.map(toFieldName);
  const rows = records.map((record) => {
    const row = {};
    columnNames.forEach((name, index) => (row[name] = record[fieldNames[index]]));
    row.company_id = companyId;
    return row;
  });
  return JSON.stringify(rows);
}

function buildUpsert(table, columnNames, parameterNumber) {
  const columns = columnNames.map((name) => `"${name}"`);
  return `INSERT INTO ${table} (${columns})
    SELECT ${columns} FROM json_populate_recordset(null::${table}, $${parameterNumber})
    ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`)}
    WHERE ${table}.company_id = excluded.company_id`;
}

/**
 * Inserts or replaces whole rows of several tables in one statement. A table's columns decide which fields are kept.
 * The statement is prepared, so `recordsByTable` must have the same keys in every call.
 */
export async function upsertRows(tx, companyId, recordsByTable) {
  const [params, upserts, counts] = [[], [], []];
  for (const [table, records] of Object.entries(recordsByTable)) {
    const columnNames = await columnsOf(tx, table);
    params.push(serializeRows(companyId, columnNames, records));
    upserts.push(`written_${table} AS (${buildUpsert(table, columnNames, params.length)} RETURNING id)`);
    counts.push(`(SELECT count(*) FROM written_${table})`);
  }
  const sql = `WITH ${upserts} SELECT ${counts.join(" + ")} AS row_count`;
  const { rowCount } = await tx.get(sql, params, { statementName: "upsert_rows" });
  const expected = Object.values(recordsByTable).flat().length;
  if (rowCount !== expected) throw new Error(`Wrote ${rowCount} of ${expected} rows: an id belongs to another company`);
}

export async function deleteRows(tx, companyId, table, ids) {
  if (ids.length > 0) await tx.run(`DELETE FROM ${table} WHERE id = ANY ($2) AND company_id = $1`, [companyId, ids]);
}
