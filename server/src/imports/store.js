import { findCompanyDetails } from "../masterData/company.js";
import { selectPage } from "../masterData/lists.js";
import { found } from "../masterData/refusals.js";

export const IS_OPEN = "state NOT IN ('used', 'cancelled')";

const select = (...moreColumns) => `
  SELECT imports.id, state, progress, problem, supplier_id, suppliers.name AS supplier_name, file_names, counts,
    ${["created_at", ...moreColumns]}
  FROM imports JOIN suppliers ON suppliers.id = supplier_id WHERE imports.company_id = $1`;

/** Only a delivery of full articles that was read in its entirety can show that the others are no longer sold. */
export function canBeCompleteList(summary) {
  if (summary === null || summary.articleCount === 0 || summary.looksCutOff) return false;
  return !summary.warnings.some(({ code }) => code === "sheetsLeftOut");
}

export const listOpenImports = (db, companyId) =>
  db.all(`${select()} AND ${IS_OPEN} ORDER BY created_at DESC`, [companyId]);

export async function readImport(db, companyId, id) {
  const sql = `${select("options", "summary", "samples", "is_complete_list", "was_checked_again")} AND imports.id = $2`;
  const row = found(await db.get(sql, [companyId, id]));
  const { currency } = await findCompanyDetails(db, companyId);
  return { ...row, currency, samples: row.samples ?? [], canBeCompleteList: canBeCompleteList(row.summary) };
}

export async function listUnreadableRows(db, companyId, id, page) {
  found(await db.get("SELECT id FROM imports WHERE company_id = $1 AND id = $2", [companyId, id]));
  const sql = "SELECT report FROM import_unreadable_rows WHERE import_id = $1 ORDER BY position";
  const { items, next } = await selectPage(db, sql, [id], page);
  return { items: items.map(({ report }) => report), next };
}

export async function deleteFindings(db, id) {
  await db.run("DELETE FROM import_changes WHERE import_id = $1", [id]);
  await db.run("DELETE FROM import_unreadable_rows WHERE import_id = $1", [id]);
}
