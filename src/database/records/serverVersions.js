import { ENTITIES, isLive, jobIdOf } from "@voltdocket/domain/records";
import { hasRecords } from "./jobStatus.js";
import { addOp } from "./queue.js";
import { LIST } from "./tables.js";

// A version is `{ entity, record }` as the server holds it, and the record may be a tombstone.

const idsOf = (versions) => versions.map(({ record }) => record.id);
const recordsOf = (versions, entity) => versions.flatMap((each) => (each.entity === entity ? each.record : []));

/** Stands for a record that the server has never had. */
export const unknownRecord = (id) => ({ id, rev: 0, deleted: true });

const keepCopies = (tx, versions) =>
  tx.put(
    "server_copies",
    versions.map(({ entity, record }) => ({ id: record.id, entity, jobId: jobIdOf(entity, record), record })),
  );

async function hide(tx, versions) {
  for (const entity of [...ENTITIES].reverse()) {
    await tx.remove(entity, idsOf(versions.filter((version) => version.entity === entity)));
  }
  await keepCopies(tx, versions);
}

/** A job that comes back to this phone brings along what was hidden with it. */
async function findHiddenRecords(tx, jobIds, exceptIds) {
  if (jobIds.length === 0) return [];
  const copies = await tx.select(
    "server_copies",
    `WHERE job_id IN ${LIST} AND id NOT IN ${LIST} AND id NOT IN (SELECT record_id FROM ops)`,
    [jobIds, exceptIds],
  );
  return copies.filter(({ record }) => isLive(record));
}

async function show(tx, versions) {
  if (versions.length === 0) return;
  const jobIds = versions.map(({ entity, record }) => jobIdOf(entity, record));
  const presentJobIds = new Set(await tx.values(`SELECT id FROM jobs WHERE id IN ${LIST}`, [jobIds]));
  const arrivingJobIds = recordsOf(versions, "job").flatMap((job) => (presentJobIds.has(job.id) ? [] : job.id));
  const hasJob = ({ record }) =>
    !record.jobId || presentJobIds.has(record.jobId) || arrivingJobIds.includes(record.jobId);

  const shown = [...versions.filter(hasJob), ...(await findHiddenRecords(tx, arrivingJobIds, idsOf(versions)))];
  for (const entity of ENTITIES) await tx.put(entity, recordsOf(shown, entity));
  await tx.remove("server_copies", idsOf(shown));
  const orphans = versions.filter((version) => !hasJob(version));
  await keepCopies(tx, orphans);
}

/** A job that was removed elsewhere while it has entries on this phone is created again for them. */
async function removeJob(tx, version) {
  const job = await tx.find("job", version.record.id);
  if (!job || !(await hasRecords(tx, job.id))) return hide(tx, [version]);
  await keepCopies(tx, [version]);
  await addOp(tx, { entity: "job", record: job, rev: version.record.rev });
}

/** What only the server sets on a job shows at once, also beside an unsent edit. */
async function takeJobState(tx, { id, status, completedAt, assignedUserId }) {
  const job = await tx.find("job", id);
  if (job) await tx.put("job", [{ ...job, status, completedAt, assignedUserId }]);
}

/** Shows the server's versions. Where an edit is still queued, the version is only kept for later. */
export async function acceptVersions(tx, versions) {
  if (versions.length === 0) return;
  const queuedIds = new Set(await tx.values(`SELECT record_id FROM ops WHERE record_id IN ${LIST}`, [idsOf(versions)]));
  const groups = { queued: [], live: [], deleted: [], deletedJobs: [] };
  for (const version of versions) {
    if (queuedIds.has(version.record.id)) groups.queued.push(version);
    else if (isLive(version.record)) groups.live.push(version);
    else groups[version.entity === "job" ? "deletedJobs" : "deleted"].push(version);
  }
  await keepCopies(tx, groups.queued);
  for (const job of recordsOf(groups.queued, "job").filter(isLive)) await takeJobState(tx, job);
  await show(tx, groups.live);
  await hide(tx, groups.deleted);
  for (const version of groups.deletedJobs) await removeJob(tx, version);
}

/** Shows a record as the server has it, once its ops are gone. */
export async function revertToServer(tx, entity, id) {
  const copy = await tx.find("server_copies", id);
  await acceptVersions(tx, [{ entity, record: copy?.record ?? unknownRecord(id) }]);
}

/** Hides each job that the user was taken off, as soon as nothing of it is left to send, stop or decide. */
export async function hideLeftJobs(tx) {
  const jobs = await tx.select(
    "job",
    `WHERE id IN (SELECT id FROM left_jobs)
       AND NOT EXISTS (SELECT 1 FROM ops WHERE job_id = jobs.id)
       AND NOT EXISTS (SELECT 1 FROM notices WHERE job_id = jobs.id AND is_open)
       AND NOT EXISTS (SELECT 1 FROM time_entries WHERE job_id = jobs.id AND rev = 0)
       AND NOT EXISTS (SELECT 1 FROM files JOIN work_reports ON work_reports.id = report_id
                       WHERE state IN ('pending', 'failed') AND job_id = jobs.id)`,
  );
  for (const job of jobs) {
    const lists = Object.entries({ job: [job], ...(await tx.ofJob(job.id)) });
    const versions = lists.flatMap(([entity, records]) => records.map((record) => ({ entity, record })));
    await hide(tx, versions);
  }
  return jobs.length;
}
