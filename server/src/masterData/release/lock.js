// Changes to articles share this lock and a release holds it alone, so no draft is stamped with a version that
// has just gone out. Syncs and downloads never take it.
const LOCK_KEY = "hashtextextended('release of ' || $1::text, 0)";

async function lock(tx, lockFunction, companyId) {
  await tx.run(`SELECT ${lockFunction}(${LOCK_KEY})`, [companyId]);
  const company = await tx.get("SELECT master_data_version FROM companies WHERE id = $1", [companyId]);
  return company.masterDataVersion + 1;
}

/** Gives the version that drafts will be released in. */
export const lockForDrafting = (tx, companyId) => lock(tx, "pg_advisory_xact_lock_shared", companyId);

/** Gives the version that is about to be released. */
export const lockForRelease = (tx, companyId) => lock(tx, "pg_advisory_xact_lock", companyId);
