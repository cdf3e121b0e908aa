import { isLocked } from "@voltdocket/domain/jobs";
import { Problem } from "@voltdocket/domain/problem";
import { differingFields, isLive, isSameContent, jobIdOf, whyUnchangeable } from "@voltdocket/domain/records";
import { buildRecord } from "./buildRecord.js";
import { hasRecords, refreshJobStatus } from "./jobStatus.js";
import { addOp, opsOf, queueChange, retryFailedOp } from "./queue.js";
import { refuseOverlaps, runningTimers, stemsFromTimer } from "./timeEntries.js";

const SHOWN_NAMES = ["customerName", "siteLabel", "siteAddress"];
const TIME_SPAN = ["type", "start", "end"];

async function refuseUnlessAllowed(tx, { entity, record, stored }, userId, timers) {
  const jobId = jobIdOf(entity, record);
  const job = jobId && (await tx.find("job", jobId));
  if (record.jobId && !job) throw new Problem("notFound");
  // A timer that was running when the office exported its job can still be stopped.
  if (job && isLocked(job) && !stemsFromTimer(record, timers)) throw new Problem("jobLocked");
  const refusal = stored && whyUnchangeable(entity, stored, userId);
  if (refusal) throw refusal;
  if (entity === "job" && record.deleted && (record.userId !== userId || (await hasRecords(tx, jobId)))) {
    throw new Problem("jobInUse");
  }
}

/** Gives `{ entity, record, stored, isFix, isWritten }`, or null for the removal of what is already gone. */
async function applyChange(tx, change, context, timers) {
  const { entity, id } = change;
  const userId = context.session.user.id;
  const stored = await tx.find(entity, id);
  if (change.remove && !stored) return null;
  const record = change.remove ? { ...stored, deleted: true } : await buildRecord(tx, change, stored, context);
  await refuseUnlessAllowed(tx, { entity, record, stored }, userId, timers);

  // Saving a refused entry sends it again even unchanged, as the fault may have been put right elsewhere.
  const isFix = Boolean(stored && (await opsOf(tx, id))[0]?.problem);
  if (isSameContent(entity, record, stored) && !isFix) return { entity, record: stored, stored, isWritten: false };
  await (record.deleted ? tx.remove(entity, [id]) : tx.put(entity, [record]));
  await queueChange(tx, entity, record, stored);
  if (record.userId !== userId) await tx.put("adopted_records", [{ id }]);
  return { entity, record, stored, isFix, isWritten: true };
}

function movesTime({ entity, record, stored, isFix }) {
  if (entity !== "timeEntry" || record.deleted) return false;
  return isFix || TIME_SPAN.some((field) => record[field] !== stored?.[field]);
}

/** Reads each record and its job back. Gives the records as they are stored. */
async function verifySaved(tx, outcomes) {
  const saved = [];
  for (const { entity, record } of outcomes) {
    const found = await tx.find(entity, record.id);
    const hasParent = !found?.jobId || (await tx.find("job", found.jobId));
    if (!isSameContent(entity, record, found) || !hasParent) throw new Problem("notAllSaved");
    if (found) saved.push(found);
  }
  return saved;
}

function undoOf({ entity, record, stored }) {
  if (!stored) return { entity, id: record.id, remove: true };
  if (!isLive(record)) return { entity, id: record.id, fields: stored };
  const changed = differingFields(entity, record, stored);
  const names = entity === "job" && changed.includes("siteId") ? [...changed, ...SHOWN_NAMES] : changed;
  return { entity, id: record.id, fields: Object.fromEntries(names.map((name) => [name, stored[name]])) };
}

/** Applies the user's changes and queues their ops. Whatever it throws rolls all of it back. */
export async function writeChanges(tx, changes, context, { protectSignature = false, files = [] } = {}) {
  const hasTimes = changes.some((change) => change.entity === "timeEntry");
  const timers = hasTimes ? await runningTimers(tx, context.session.user.id) : [];
  const steps = [];
  for (const change of changes) steps.push(await applyChange(tx, change, context, timers));
  const written = steps.filter((step) => step?.isWritten);
  const outcomes = [...new Map(steps.filter(Boolean).map((step) => [step.record.id, step])).values()];

  const movedTimes = outcomes.filter(movesTime).map((step) => step.record);
  await refuseOverlaps(tx, movedTimes, timers, new Date());
  const jobIds = written.map(({ entity, record }) => jobIdOf(entity, record));
  const reopened = await refreshJobStatus(tx, jobIds);
  if (protectSignature && reopened.length > 0) throw new Problem("wouldVoidSignature");
  const waitingFiles = files.map((file) => ({ ...file, state: "pending" }));
  await tx.put("files", waitingFiles);
  return { saved: await verifySaved(tx, outcomes), undo: written.map(undoOf).reverse() };
}

/** Marks a draft as sent, and queues the send behind its edits. A second call does nothing. */
export async function queueOrderSend(tx, id) {
  const order = await tx.find("materialOrder", id);
  if (!order) throw new Problem("notFound");
  if (order.status !== "draft") return;
  const isFirstOp = (await opsOf(tx, id)).length === 0;
  if (isFirstOp) await tx.put("server_copies", [{ id, entity: "materialOrder", jobId: order.jobId, record: order }]);
  await retryFailedOp(tx, id);
  await addOp(tx, { entity: "materialOrder", record: order, op: "send", rev: isFirstOp ? order.rev : null });
  await tx.put("materialOrder", [{ ...order, status: "sent", sentAt: new Date().toISOString() }]);
  await tx.run("DELETE FROM notices WHERE kind = 'notSent' AND record_id = ?", [id]);
}
