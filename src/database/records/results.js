import { isSameContent } from "@voltdocket/domain/records";
import { refreshJobStatus } from "./jobStatus.js";
import { addOp, dropOpsOf, latestEdit, opsOf } from "./queue.js";
import { acceptVersions, revertToServer, unknownRecord } from "./serverVersions.js";
import { versionToUse } from "./syncItems.js";

function addNotice(tx, kind, { id, entity, recordId, jobId }, record, details) {
  return tx.put("notices", [{ id, kind, entity, recordId, jobId, record, details, isOpen: true }]);
}

/** A replayed answer can be older than what a pull has brought since. */
async function acceptUnlessOlder(tx, versions) {
  const ids = versions.map(({ record }) => record.id);
  const copies = await tx.findAll("server_copies", ids);
  const newest = versions.map((version) => {
    const copy = copies.get(version.record.id);
    return copy?.record.rev >= version.record.rev && version.record.rev > 0 ? copy : version;
  });
  await acceptVersions(tx, newest);
}

/** Takes each op off the queue, and lets its successor build on the revision given. */
async function finishOps(tx, finished) {
  const ids = finished.map(({ op }) => op.id);
  await tx.remove("ops", ids);
  await tx.run(
    `UPDATE ops SET rev = answer.value ->> 1 FROM json_each(?) AS answer
     WHERE position = (SELECT min(position) FROM ops WHERE record_id = answer.value ->> 0)`,
    [finished.map(({ op, rev }) => [op.recordId, rev])],
  );
}

async function settleConflict(tx, op, theirs, changedBy) {
  const ops = await opsOf(tx, op.recordId);
  const mine = latestEdit(ops);
  const wasToBeSent = ops.some((each) => each.op === "send");
  await dropOpsOf(tx, op.recordId);
  await acceptUnlessOlder(tx, [{ entity: op.entity, record: theirs }]);
  if (wasToBeSent || !isSameContent(op.entity, versionToUse(op.entity, mine, theirs), theirs)) {
    await addNotice(tx, "conflict", op, mine, { changedBy, wasToBeSent });
  }
}

/** Later edits follow a late entry to the office. Only then does the record go back to what was exported. */
async function settleLateEntry(tx, op, problem, exportedRecord) {
  await tx.run("DELETE FROM ops WHERE record_id = ? AND op = 'send'", [op.recordId]);
  await finishOps(tx, [{ op, rev: op.rev }]);
  const isNewTimer = op.op === "upsert" && op.record.end === null && op.record.rev === 0;
  const keepsRunning = isNewTimer && (await tx.find(op.entity, op.recordId));
  if (keepsRunning || (await opsOf(tx, op.recordId)).length > 0) return;
  if (exportedRecord) await acceptUnlessOlder(tx, [{ entity: op.entity, record: exportedRecord }]);
  else await revertToServer(tx, op.entity, op.recordId);
  await addNotice(tx, "late", op, op.record, { problem });
}

/** An overlap with an entry whose own change is still queued is passing: the op goes again behind that change. */
async function requeueBehind(tx, op, otherId) {
  const [otherOp] = await opsOf(tx, otherId);
  if (!otherOp || otherOp.problem) return;
  const record = latestEdit(await opsOf(tx, op.recordId));
  await dropOpsOf(tx, op.recordId);
  await addOp(tx, { entity: op.entity, record, rev: op.rev, isNewRecord: op.isNewRecord });
}

async function settleFailure(tx, op, problem) {
  await tx.put("ops", [{ ...op, problem }]);
  // An order that did not arrive is a draft again, so that it can be put right.
  const { changes } = await tx.run("DELETE FROM ops WHERE record_id = ? AND op = 'send'", [op.recordId]);
  if (changes > 0)
    await tx.run("UPDATE material_orders SET status = 'draft', sent_at = NULL WHERE id = ?", [op.recordId]);
}

/** The record as the server now holds it, if that is what the op asked for. */
function confirmedRecord(op, result) {
  if (result.status === "ok") return { ...op.record, rev: result.rev, updatedAt: result.updatedAt };
  if (result.status !== "conflict" || !isSameContent(op.entity, op.record, result.record)) return null;
  return result.record ?? unknownRecord(op.recordId);
}

/** Applies the server's answers. An op that none of them names stays as it is. */
export async function applyResults(tx, results) {
  if (results.length === 0) return;
  const ids = results.map((result) => result.id);
  const ops = await tx.findAll("ops", ids);
  const answered = results
    .filter((result) => ops.has(result.id) && !result.retry)
    .map((result) => ({ result, op: ops.get(result.id), record: confirmedRecord(ops.get(result.id), result) }));

  const confirmed = answered.flatMap(({ op, record }) =>
    record ? { op, entity: op.entity, record, rev: record.rev } : [],
  );
  await finishOps(tx, confirmed);
  await acceptUnlessOlder(tx, confirmed);

  const refused = answered.filter(({ record }) => !record);
  for (const { op, result } of refused) {
    const { status, record, changedBy, code, params, field } = result;
    if (status === "conflict") await settleConflict(tx, op, record ?? unknownRecord(op.recordId), changedBy);
    else if (code === "keptAsLateEntry") await settleLateEntry(tx, op, { code, params }, record);
    else await settleFailure(tx, op, { code, params, field });
  }
  for (const { op, result } of refused) {
    if (result.code === "timeOverlap") await requeueBehind(tx, op, result.params.other.id);
  }
  const jobIds = answered.filter(({ op, record }) => !record || op.entity === "job").map(({ op }) => op.jobId);
  await refreshJobStatus(tx, jobIds);
}

/** Applies the answer to an order's send: the `order` as sent, or the `problem` for which it was refused. */
export async function applySendResult(tx, opId, { order, problem }) {
  const op = await tx.find("ops", opId);
  if (!op) return;
  await tx.remove("ops", [opId]);
  if (order) return acceptVersions(tx, [{ entity: op.entity, record: order }]);
  await revertToServer(tx, op.entity, op.recordId);
  await addNotice(tx, "notSent", op, op.record, { problem });
}
