import { Problem } from "@voltdocket/domain/problem";
import { queueTask } from "../db/tasks.js";
import { beginStep } from "../masterData/longWork.js";
import { found } from "../masterData/refusals.js";
import { deleteUploads, findUpload } from "../uploads/store.js";
import { APPLYING, READING } from "./steps.js";
import { canBeCompleteList, deleteFindings, IS_OPEN } from "./store.js";

// What the clerk can do with an import. Each action may be repeated after a lost reply.

const ABANDONED_AFTER = "14 days";

export async function findFiles(db, companyId, uploadIds) {
  const uploads = [];
  for (const id of uploadIds) uploads.push(await findUpload(db, companyId, id));
  if (!uploads.every((upload) => upload?.complete && upload.purpose === "catalogue"))
    throw new Problem("importFilesMissing");
  return uploads;
}

/** Gives the import's id. */
export function startImport(db, companyId, { supplierId, uploadIds }) {
  return db.transaction(async (tx) => {
    found(await tx.get("SELECT id FROM suppliers WHERE company_id = $1 AND id = $2", [companyId, supplierId]));
    const params = [companyId, supplierId, uploadIds];
    const started = await tx.get(
      `SELECT id FROM imports WHERE company_id = $1 AND supplier_id = $2 AND upload_ids = $3 AND ${IS_OPEN}`,
      params,
    );
    if (started) return started.id;

    const fileNames = (await findFiles(tx, companyId, uploadIds)).map(({ name }) => name);
    const { id } = await tx.get(
      `INSERT INTO imports (company_id, supplier_id, upload_ids, file_names, options)
       VALUES ($1, $2, $3, $4, '{}') RETURNING id`,
      [...params, fileNames],
    );
    await beginStep(tx, READING, id);
    return id;
  });
}

function changeImport(db, companyId, id, change) {
  const sql = "SELECT state, summary FROM imports WHERE company_id = $1 AND id = $2 FOR UPDATE";
  return db.transaction(async (tx) => change(tx, found(await tx.get(sql, [companyId, id]))));
}

export const correctImport = (db, companyId, id, { options }) =>
  changeImport(db, companyId, id, async (tx, { state }) => {
    if (!["reading", "checked", "failed"].includes(state)) throw new Problem("importClosed");
    await tx.run(
      "UPDATE imports SET options = $2, counts = NULL, samples = NULL, was_checked_again = false WHERE id = $1",
      [id, options],
    );
    await beginStep(tx, READING, id);
  });

export const acceptImport = (db, companyId, id, { isCompleteList }) =>
  changeImport(db, companyId, id, async (tx, { state, summary }) => {
    if (state === "applying" || state === "used") return;
    if (state === "cancelled") throw new Problem("importClosed");
    if (state !== "checked" || summary.questions.length > 0) throw new Problem("importNotChecked");
    if (isCompleteList && !canBeCompleteList(summary)) throw new Problem("notACompleteList");
    await tx.run("UPDATE imports SET is_complete_list = $2 WHERE id = $1", [id, isCompleteList]);
    await beginStep(tx, APPLYING, id);
  });

export const cancelImport = (db, companyId, id) =>
  changeImport(db, companyId, id, async (tx, { state }) => {
    if (state === "used") throw new Problem("importClosed");
    await tx.run("UPDATE imports SET state = 'cancelled', claim = NULL WHERE id = $1", [id]);
    await queueTask(tx, "clearImport", { id });
  });

/** Removes the files and findings of an import that was used or cancelled. Another import may share its files. */
export async function clearImport(db, id) {
  const { companyId, uploadIds } = await db.get(
    `UPDATE imports SET groups = NULL WHERE id = $1 RETURNING company_id, ARRAY(
       SELECT unnest(upload_ids)
       EXCEPT SELECT unnest(upload_ids) FROM imports other WHERE company_id = imports.company_id AND ${IS_OPEN}
     ) AS upload_ids`,
    [id],
  );
  await deleteFindings(db, id);
  await deleteUploads(db, companyId, uploadIds);
}

export async function cancelAbandonedImports(db) {
  const sql = `SELECT company_id, id FROM imports WHERE ${IS_OPEN} AND claim IS NULL AND created_at < now() - $1::interval`;
  for (const { companyId, id } of await db.all(sql, [ABANDONED_AFTER])) await cancelImport(db, companyId, id);
}
