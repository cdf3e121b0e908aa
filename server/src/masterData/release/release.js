import { MASTER_RECORD_KINDS } from "@voltdocket/domain/masterData";
import { findCompanyDetails } from "../company.js";
import { beginStep, bulkTransaction, finishStep } from "../longWork.js";
import { lockForRelease } from "./lock.js";
import { CHANGED_RECORDS, countWaiting } from "./waiting.js";

export const RELEASING = { task: "releaseMasterData", table: "releases", state: "releasing" };

/** Asking again while a release is under way starts no second one. */
export function startRelease(db, companyId) {
  return db.transaction(async (tx) => {
    const sql = "INSERT INTO releases (company_id) VALUES ($1) ON CONFLICT DO NOTHING RETURNING id";
    const release = await tx.get(sql, [companyId]);
    if (release) await beginStep(tx, RELEASING, release.id);
  });
}

/** One statement has one snapshot, so it clears exactly the directory_edits whose records it compares. */
function stampChangedRecords(tx, companyId, version) {
  return tx.run(
    `WITH cleared AS (DELETE FROM directory_edits WHERE company_id = $1)
     INSERT INTO released_records (company_id, kind, id, version, position, record)
     SELECT $1::uuid, kind, id, $2, row_number() OVER (ORDER BY array_position($3, kind), id), record
     FROM (${CHANGED_RECORDS}) changed
     ON CONFLICT (company_id, kind, id)
     DO UPDATE SET version = excluded.version, position = excluded.position, record = excluded.record`,
    [companyId, version, MASTER_RECORD_KINDS],
  );
}

export function performRelease(db, release, { signal, onProgress }) {
  const { companyId } = release;
  return bulkTransaction(db, signal, async (tx) => {
    const version = await lockForRelease(tx, companyId);
    onProgress(0.2);
    const { isWaiting } = await countWaiting(tx, companyId, version - 1);
    if (!isWaiting) return finishStep(tx, RELEASING, release, { state: "released" });
    onProgress(0.4);
    await stampChangedRecords(tx, companyId, version);
    onProgress(0.7);
    // Drafted articles already carry this version, so raising the company's is what releases them.
    await tx.run("DELETE FROM replaced_articles WHERE company_id = $1", [companyId]);
    const { name } = await findCompanyDetails(tx, companyId);
    await finishStep(tx, RELEASING, release, { state: "released", version, releasedAt: new Date() });
    // Last, so that the company's row is locked only for the commit.
    await tx.run("UPDATE companies SET master_data_version = $2, name = $3 WHERE id = $1", [companyId, version, name]);
  });
}
