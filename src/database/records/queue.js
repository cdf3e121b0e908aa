import { jobIdOf } from "@voltdocket/domain/records";

// An op holds the whole record as the user left it, marked `deleted` for a delete.

export const opsOf = (tx, recordId) => tx.select("ops", "WHERE record_id = ? ORDER BY position", [recordId]);

export const dropOpsOf = (tx, recordId) => tx.run("DELETE FROM ops WHERE record_id = ?", [recordId]);

/** The last state that the user gave the record, or undefined if these ops change nothing in it. */
export const latestEdit = (ops) => ops.filter((op) => op.op !== "send").pop()?.record;

/** Always under a new id, because the server answers a known id with the result that it gave before. */
export function addOp(tx, { entity, record, op, rev, position, isNewRecord = false, problem }) {
  const identity = { id: tx.newId(), position, entity, recordId: record.id, jobId: jobIdOf(entity, record) };
  const action = op ?? (record.deleted ? "delete" : "upsert");
  return tx.put("ops", [{ ...identity, op: action, rev, record, isNewRecord, wasAttempted: false, problem }]);
}

async function queueFirstOp(tx, entity, record, stored) {
  const copy = await tx.find("server_copies", record.id);
  if (stored?.rev > 0) {
    await tx.put("server_copies", [{ id: record.id, entity, jobId: jobIdOf(entity, record), record: stored }]);
  }
  await addOp(tx, { entity, record, rev: stored?.rev || (copy?.record.rev ?? 0), isNewRecord: !stored });
}

async function replaceOps(tx, ops, record) {
  const { entity, rev, isNewRecord, position } = ops[0];
  await tx.remove(
    "ops",
    ops.map((op) => op.id),
  );
  if (record.deleted && isNewRecord) return;
  // A delete goes to the end, so that a job's follows those of its records.
  await addOp(tx, { entity, record, rev, isNewRecord, position: record.deleted ? null : position });
}

/** Queues the user's change of `stored` into `record`. */
export async function queueChange(tx, entity, record, stored) {
  const ops = await opsOf(tx, record.id);
  const last = ops[ops.length - 1];
  if (!last) return queueFirstOp(tx, entity, record, stored);
  if (ops[0].problem) return replaceOps(tx, ops, record);
  // The server may already have applied an op that was attempted, so that one never changes.
  if (last.wasAttempted) return addOp(tx, { entity, record, rev: null });
  return replaceOps(tx, [last], record);
}

/** Puts a record's failed op back in the queue as it is, with its successors still behind it. */
export async function retryFailedOp(tx, recordId) {
  await tx.run("UPDATE ops SET id = ?, problem = NULL, was_attempted = 0 WHERE record_id = ? AND state = 'failed'", [
    tx.newId(),
    recordId,
  ]);
}

/** Entries are counted, not ops or files, since that is what the user made. */
export async function countQueue(tx) {
  const [counts] = await tx.all(
    `WITH failed AS (
       SELECT record_id FROM ops WHERE state = 'failed' UNION SELECT report_id FROM files WHERE state = 'failed'
     ), waiting AS (
       SELECT record_id FROM ops UNION SELECT report_id FROM files WHERE state = 'pending' EXCEPT SELECT * FROM failed
     )
     SELECT (SELECT count(*) FROM waiting) AS pendingCount,
       (SELECT count(*) FROM failed) + (SELECT count(*) FROM notices WHERE is_open) AS problemCount,
       last_sync_at AS lastSyncAt
     FROM sync_state`,
  );
  return counts;
}
