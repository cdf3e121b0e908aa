import { isLive, JOB_ENTITIES, RECORD_KINDS } from "@voltdocket/domain/records";
import { refreshJobStatus } from "./jobStatus.js";
import { dropOpsOf, opsOf, retryFailedOp } from "./queue.js";
import { revertToServer } from "./serverVersions.js";

// What the user can do about an item of `listProblems`, given its id. Deciding twice does nothing more.

/** Closing a conflict keeps the server's version. */
export const setNoticeOpen = (tx, id, isOpen) => tx.run("UPDATE notices SET is_open = ? WHERE id = ?", [isOpen, id]);

export async function sendAgain(tx, ids) {
  for (const id of ids) {
    await retryFailedOp(tx, id);
    await tx.run("UPDATE files SET state = 'pending', problem = NULL WHERE state = 'failed' AND report_id = ?", [id]);
  }
}

async function discardRecordsOf(tx, jobId) {
  await tx.run("DELETE FROM files WHERE report_id IN (SELECT record_id FROM ops WHERE job_id = ?)", [jobId]);
  for (const table of ["ops", ...JOB_ENTITIES.map((entity) => RECORD_KINDS[entity].table)]) {
    await tx.run(`DELETE FROM ${table} WHERE job_id = ?`, [jobId]);
  }
}

/** Gives up what the server refused. A job that the server does not have goes with all its records. */
export async function discard(tx, id) {
  await tx.run("DELETE FROM files WHERE state = 'failed' AND report_id = ?", [id]);
  const [op] = await opsOf(tx, id);
  if (!op?.problem) return;
  const copy = await tx.find("server_copies", id);
  if (op.entity === "job" && !isLive(copy?.record)) await discardRecordsOf(tx, id);
  if (op.entity === "workReport") await tx.run("DELETE FROM files WHERE report_id = ?", [id]);
  await dropOpsOf(tx, id);
  await revertToServer(tx, op.entity, id);
  await refreshJobStatus(tx, [op.jobId]);
}
