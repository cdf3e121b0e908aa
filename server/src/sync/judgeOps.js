import { isLocked } from "@voltdocket/domain/jobs";
import { Problem } from "@voltdocket/domain/problem";
import { isLive, isSameContent, jobIdOf, whyUnchangeable } from "@voltdocket/domain/records";
import { isOpenTo } from "./changeLog.js";
import { findLastOverlap } from "./overlaps.js";
import { STARTING_FIELDS } from "./writeVersions.js";

// Decides in memory what a batch does. An op has its parsed `fields`, none for a delete, or the `problem` with it.

const refuse = (problem, more) => ({ result: { status: "error", ...problem.toJSON(), ...more } });
const confirm = ({ rev, updatedAt }) => ({ status: "ok", rev, updatedAt });

/** Comes before any comparison of revisions, so that a conflict shows nobody what is not theirs. */
function refusalOfAccess({ entity, fields }, before, jobId, { latest, memberships, account }) {
  if (before && before.entity !== entity) return refuse(new Problem("notFound"));
  if (before && !isOpenTo(before, account.userId, memberships)) {
    return refuse(new Problem(before.jobId ? "notYourJob" : "notFound"));
  }
  if (entity === "timeEntry" && before && before.userId !== account.userId) return refuse(new Problem("notYourTime"));
  if (entity === "job" || !jobId) return null;
  const parent = latest.get(jobId);
  if (fields && (parent?.entity !== "job" || !isLive(parent.record))) {
    return refuse(new Problem("jobMissing"), { retry: true });
  }
  return memberships.has(jobId) ? null : refuse(new Problem("notYourJob"));
}

/** The result includes the `current` record or tombstone, since a former assignee no longer pulls it. */
function keepAsLateEntry({ entity, recordId, fields }, current, jobId, now) {
  const stored = isLive(current) ? current : null;
  const change = !fields ? "delete" : stored ? "edit" : "new";
  const lateEntry = { jobId, entity, recordId, change, payload: fields ?? stored };
  return { ...refuse(new Problem("keptAsLateEntry", { receivedAt: now }), { record: current }), lateEntry };
}

function mayRemoveJob(job, { latest, account }) {
  const isEmpty = ![...latest.values()].some(({ record }) => isLive(record) && record.jobId === job.id);
  return isEmpty && job.userId === account.userId && job.assignedUserId === account.userId;
}

function nextRecord({ entity, recordId: id, fields }, before, { account, now }) {
  const { userId, userName } = before?.record ?? { userId: account.userId, userName: account.displayName };
  const head = { id, rev: (before?.record.rev ?? 0) + 1, userId, userName, updatedAt: now };
  if (!fields) return { ...head, jobId: before.jobId, deleted: true };
  if (isLive(before?.record)) {
    const { createdAt, number } = before.record;
    return { ...before.record, ...fields, ...head, createdAt, number };
  }
  const ownership = entity === "job" && { assignedUserId: account.userId, createdOnDeviceId: account.deviceId };
  return { ...STARTING_FIELDS[entity], ...ownership, createdAt: now, ...fields, ...head };
}

function judgeOp(op, state) {
  const { entity, recordId, fields } = op;
  const before = state.latest.get(recordId);
  const jobId = fields ? jobIdOf(entity, { id: recordId, ...fields }) : before?.jobId;
  const refusal = refusalOfAccess(op, before, jobId, state);
  if (refusal) return refusal;

  const stored = isLive(before?.record) ? before.record : null;
  const isLate = isLocked(state.latest.get(jobId)?.record ?? {});
  if (isSameContent(entity, fields, stored) && (isLate || !fields)) {
    const result = confirm(before?.record ?? { rev: 0, updatedAt: state.now });
    return { result, lateEntry: { recordId, isWithdrawn: true } };
  }
  if (isLate) return keepAsLateEntry(op, before?.record ?? null, jobId, state.now);
  if (op.rev !== (before?.record.rev ?? 0)) {
    return {
      result: { status: "conflict", record: before?.record ?? null, changedBy: before?.changedByUserId ?? null },
    };
  }

  const problem = stored && whyUnchangeable(entity, stored, state.account.userId);
  if (problem) return refuse(problem);
  if (before && before.jobId !== jobId) return refuse(new Problem("jobFixed"));
  if (entity === "job" && !fields && !mayRemoveJob(stored, state)) return refuse(new Problem("jobInUse"));
  const record = nextRecord(op, before, state);
  return { result: confirm(record), record };
}

function judgeInOrder(ops, situation, overlaps) {
  const state = { ...situation, latest: new Map(situation.latest), memberships: new Set(situation.memberships) };
  const writer = situation.account;
  const [results, versions, lateEntries] = [[], new Map(), new Map()];
  for (const op of ops) {
    const { id, entity, recordId } = op;
    const problem = op.problem ?? overlaps.get(id);
    const { result, record, lateEntry } = problem ? refuse(problem) : judgeOp(op, state);
    results.push({ id, ...result });
    if (lateEntry) lateEntries.set(recordId, lateEntry);
    if (!record) continue;
    versions.set(recordId, { opId: id, entity, record, before: situation.latest.get(recordId), writer });
    const jobId = jobIdOf(entity, record);
    state.latest.set(recordId, { entity, record, jobId, userId: record.userId, changedByUserId: writer.userId });
    if (entity === "job") state.memberships.add(recordId);
  }
  return { results, versions: [...versions.values()], lateEntries: [...lateEntries.values()] };
}

/** Gives each op's result, the `versions` to store and the `lateEntries` to keep or withdraw. */
export function judgeOps(ops, situation) {
  const overlaps = new Map();
  for (;;) {
    const outcome = judgeInOrder(ops, situation, overlaps);
    const overlap = findLastOverlap(outcome.versions, situation.neighbours);
    if (!overlap) return outcome;
    // Refusing a change leaves its entry where it was, which others may have moved into: so judge again.
    overlaps.set(overlap.opId, overlap.problem);
  }
}
