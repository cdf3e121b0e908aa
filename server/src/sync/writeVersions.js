import { ENTITIES, isLive, jobIdOf, RECORD_KINDS } from "@voltdocket/domain/records";
import { addJobMembers, stampJobsAgain } from "./changeLog.js";
import { numberNewJobs } from "./jobNumbers.js";
import { deleteRows, upsertRows } from "./recordTables.js";

/** What the server fills in on a new record. */
export const STARTING_FIELDS = { job: { status: "open" }, materialOrder: { status: "draft" } };

function logEntryOf({ entity, record, before, writer }, stamp) {
  const isNewContent = record.rev !== before?.rev;
  return {
    id: record.id,
    entity,
    jobId: jobIdOf(entity, record),
    userId: record.userId,
    createdOnDeviceId: before ? before.createdOnDeviceId : writer?.deviceId,
    changedByUserId: isNewContent ? writer?.userId : before.changedByUserId,
    rev: record.rev,
    updatedAt: record.updatedAt,
    deleted: !isLive(record),
    size: JSON.stringify(record).length,
    stamp,
  };
}

/**
 * Stores and stamps `[{ entity, record, before, writer }]`. `record` is a whole record or a tombstone,
 * `before` its latest logged change, and `writer` the account if a phone made the change.
 */
export async function writeVersions(tx, companyId, counter, versions) {
  if (versions.length === 0) return;
  const recordsOf = (entity) => versions.filter((version) => version.entity === entity).map(({ record }) => record);
  const jobs = versions.filter(({ entity, record }) => entity === "job" && isLive(record));
  const newJobs = jobs.filter(({ before }) => !isLive(before?.record)).map(({ record }) => record);
  await numberNewJobs(tx, companyId, counter, newJobs);

  const logEntries = versions.map((version) => logEntryOf(version, (counter.lastStamp += 1)));
  const liveRecords = ENTITIES.map((entity) => [RECORD_KINDS[entity].table, recordsOf(entity).filter(isLive)]);
  await upsertRows(tx, companyId, { ...Object.fromEntries(liveRecords), record_changes: logEntries });
  for (const entity of ENTITIES.toReversed()) {
    const ids = recordsOf(entity).flatMap((record) => (record.deleted ? record.id : []));
    await deleteRows(tx, companyId, RECORD_KINDS[entity].table, ids);
  }

  const assigned = jobs
    .filter(({ record, before }) => record.assignedUserId && record.assignedUserId !== before?.record.assignedUserId)
    .map(({ record }) => record);
  if (assigned.length > 0) await addJobMembers(tx, assigned);
  const reassignedIds = assigned.filter((job) => !newJobs.includes(job)).map((job) => job.id);
  if (reassignedIds.length > 0) counter.lastStamp += await stampJobsAgain(tx, reassignedIds, counter.lastStamp);
}
