import { ENTITIES, isLive, isSameContent, jobIdOf, RECORD_KINDS } from "@voltdocket/domain/records";
import { refreshJobStatus } from "./jobStatus.js";
import { addOp, dropOpsOf, latestEdit, opsOf, retryFailedOp } from "./queue.js";
import { acceptVersions, unknownRecord } from "./serverVersions.js";
import { LIST } from "./tables.js";

const LOST = { code: "lostInRestore" };

/** Notes all that the server had confirmed, to compare it with the restored one, and starts the pull afresh. */
export async function beginRestore(tx, epoch) {
  const note = (select) => tx.run(`INSERT OR IGNORE INTO restore_checks (id, entity) ${select}`);
  for (const entity of ENTITIES) {
    await note(`SELECT id, '${entity}' FROM ${RECORD_KINDS[entity].table} WHERE rev > 0 ORDER BY created_at`);
  }
  await note("SELECT id, entity FROM server_copies ORDER BY entity <> 'job'");
  await note("SELECT record_id, entity FROM notices WHERE kind = 'late'");
  await note("SELECT id, NULL FROM files WHERE state = 'sent'");
  await tx.run("UPDATE sync_state SET epoch = ?, cursor = NULL", [epoch]);
}

export const nextRestoreChecks = (tx, count) => tx.select("restore_checks", "ORDER BY rowid LIMIT ?", [count]);

/** What the server held for each record when this phone last heard of it, by id. */
async function lastKnownRecords(tx, checks) {
  const known = new Map();
  for (const entity of ENTITIES) {
    const ids = checks.flatMap((check) => (check.entity === entity ? check.id : []));
    for (const [id, record] of await tx.findAll(entity, ids)) known.set(id, record);
    for (const [id, copy] of await tx.findAll("server_copies", ids)) known.set(id, copy.record);
  }
  return known;
}

// The revision alone does not tell: others may have edited the restored record past it since.
const isNewerThanBackup = (known, theirs, restoredTo) =>
  known.rev > 0 && (known.rev >= theirs.rev || known.updatedAt > restoredTo);

const isSentOrder = (entity, record) => entity === "materialOrder" && isLive(record) && record.status !== "draft";

/**
 * Replaces the record's ops by a failed one, which the Sync tab offers to resend. If `theirs` is newer than `known`,
 * resending would overwrite it unseen. The op is then pending with rev 0, which the server answers with a conflict.
 */
async function offerAgain(tx, { entity, known, theirs, lostRecord, isSendLost }) {
  const ops = await opsOf(tx, theirs.id);
  // A tombstone has no fields by which the Sync tab could name the record.
  const record = latestEdit(ops) ?? (lostRecord?.deleted ? { ...theirs, ...lostRecord } : lostRecord);
  const opState = theirs.updatedAt > known.updatedAt ? { rev: 0 } : { rev: theirs.rev, problem: LOST };
  await dropOpsOf(tx, theirs.id);
  const asDraft = entity === "materialOrder" && { status: "draft", sentAt: null, confirmedAt: null };
  if (record) await addOp(tx, { entity, record: { ...record, ...asDraft }, ...opState });
  if (isSendLost || ops.some(({ op }) => op === "send")) {
    await addOp(tx, { entity, record: record ?? known, op: "send", ...(record ? { rev: null } : opState) });
  }
}

/** Takes over the restored server's versions, except where that would drop something entered on this phone. */
export async function applyRestoreChecks(tx, checks, { records, missingFileIds, restoredTo }, userId) {
  const ids = checks.map((check) => check.id);
  const lastKnown = await lastKnownRecords(tx, checks);
  const adopted = await tx.findAll("adopted_records", ids);
  const lateNotices = await tx.select("notices", `WHERE kind = 'late' AND record_id IN ${LIST} ORDER BY rowid`, [ids]);
  const lostNotices = lateNotices.filter(({ details }) => details.problem.params.receivedAt > restoredTo);
  const restored = new Map(records.map((record) => [record.id, record]));

  const versions = [];
  for (const { id, entity } of checks.filter((check) => check.entity)) {
    const known = lastKnown.get(id) ?? unknownRecord(id);
    const theirs = restored.get(id) ?? unknownRecord(id);
    versions.push({ entity, record: theirs });
    const isOwn = entity === "job" || known.userId === userId || adopted.has(id);
    const isLost = isOwn && !isSameContent(entity, known, theirs) && isNewerThanBackup(known, theirs, restoredTo);
    const lateRecord = lostNotices.filter((notice) => notice.recordId === id).pop()?.record;
    const lostRecord = lateRecord ?? (isLost ? known : null);
    const isSendLost = isOwn && isSentOrder(entity, known) && !isSentOrder(entity, theirs);
    if (lostRecord || isSendLost) await offerAgain(tx, { entity, known, theirs, lostRecord, isSendLost });
  }
  await acceptVersions(tx, versions);

  const jobIds = versions.map(({ entity, record }) => jobIdOf(entity, lastKnown.get(record.id) ?? record));
  await refreshJobStatus(tx, await tx.values(`SELECT DISTINCT job_id FROM ops WHERE job_id IN ${LIST}`, [jobIds]));
  await tx.run(`UPDATE files SET state = 'pending' WHERE id IN ${LIST}`, [missingFileIds]);
  const lostNoticeIds = lostNotices.map((notice) => notice.id);
  await tx.remove("notices", lostNoticeIds);
  await tx.remove("restore_checks", ids);
}

/**
 * Requeues the lost ops of those `recordIds` that another device has written since they were offered.
 * Equal content is then confirmed, and different content becomes a conflict.
 */
export async function requeueOutdatedLostOps(tx, recordIds) {
  const outdatedIds = await tx.values(
    `SELECT record_id FROM ops JOIN server_copies AS copy ON copy.id = record_id
     WHERE record_id IN ${LIST} AND problem ->> 'code' = ? AND copy.record ->> 'rev' <> ops.rev`,
    [recordIds, LOST.code],
  );
  for (const recordId of outdatedIds) await retryFailedOp(tx, recordId);
}

/** A restore can lose an assignment. Requeues the ops that failed for that reason, now that `jobIds` were pulled. */
export async function requeueOpsOfAssignedJobs(tx, jobIds) {
  const recordIds = await tx.values(
    `SELECT record_id FROM ops WHERE job_id IN ${LIST} AND problem ->> 'code' = 'notYourJob'`,
    [jobIds],
  );
  for (const recordId of recordIds) await retryFailedOp(tx, recordId);
}
