import { RECORD_KINDS } from "@voltdocket/domain/records";
import { LIST } from "./tables.js";

function toRequestOp({ id, entity, recordId, op, rev, record }) {
  if (op !== "upsert") return { id, entity, recordId, op, rev };
  const fields = Object.keys(RECORD_KINDS[entity].schema.shape);
  return { id, entity, recordId, op, rev, payload: Object.fromEntries(fields.map((name) => [name, record[name]])) };
}

/** A failed op holds back its own successors and, if it was to create a job, that job's records. */
const sendableOps = (tx, count, skippedRecordIds) =>
  tx.select(
    "ops",
    `WHERE record_id NOT IN ${LIST}
       AND NOT EXISTS (SELECT 1 FROM ops AS own WHERE own.record_id = ops.record_id AND own.state = 'failed')
       AND NOT EXISTS (SELECT 1 FROM ops AS job WHERE job.record_id = ops.job_id AND job.state = 'failed' AND job.rev = 0)
     ORDER BY position LIMIT ?`,
    [skippedRecordIds, count],
  );

/**
 * The next ops to send, in the order they were made and from now on frozen. The batch ends before the first op
 * that must wait for an answer. An order's send has a request of its own, so it comes alone.
 */
export async function takeBatch(tx, { count, size, skippedRecordIds }) {
  const batch = [];
  let room = size;
  for (const op of (await sendableOps(tx, count, skippedRecordIds)).map(toRequestOp)) {
    room -= JSON.stringify(op).length;
    if (op.rev === null || (batch.length > 0 && (room < 0 || op.op === "send"))) break;
    batch.push(op);
    if (op.op === "send") break;
  }
  if (batch.length > 0)
    await tx.run(`UPDATE ops SET was_attempted = 1 WHERE id IN ${LIST}`, [batch.map((op) => op.id)]);
  return batch;
}

/** Files wait until the server has their report. */
export const sendableFiles = (tx) =>
  tx.select("files", "WHERE state = 'pending' AND report_id NOT IN (SELECT record_id FROM ops) ORDER BY rowid");
