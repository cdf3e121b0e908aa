import { formTransaction } from "../refusals.js";

const COLUMNS = "id, name, article_count, last_import_at";

export const listSuppliers = (db, companyId) =>
  db.all(`SELECT ${COLUMNS} FROM suppliers WHERE company_id = $1 ORDER BY fold_text(name)`, [companyId]);

/** Gives the existing supplier if the name is known. */
export async function addSupplier(db, companyId, { name }) {
  await db.run("INSERT INTO suppliers (company_id, name) VALUES ($1, $2) ON CONFLICT DO NOTHING", [companyId, name]);
  return db.get(`SELECT ${COLUMNS} FROM suppliers WHERE company_id = $1 AND lower(name) = lower($2)`, [
    companyId,
    name,
  ]);
}

export function renameSupplier(db, companyId, id, { name }) {
  const sql = `UPDATE suppliers SET name = $3 WHERE company_id = $1 AND id = $2 RETURNING ${COLUMNS}`;
  return formTransaction(db, (tx) => tx.get(sql, [companyId, id, name]));
}
