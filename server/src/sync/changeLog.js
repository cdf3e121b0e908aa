import { ENTITIES } from "@voltdocket/domain/records";
import { findRecords } from "./recordTables.js";

const LOGGED_CHANGES = `SELECT change.*, users.display_name AS user_name
  FROM record_changes AS change JOIN users ON users.id = change.user_id`;

const tombstoneOf = ({ id, jobId, rev, userId, userName, updatedAt }) => ({
  deleted: true,
  ...{ id, jobId, rev, userId, userName, updatedAt },
});

/** Adds to each row of `LOGGED_CHANGES` its `record`: the current values or a tombstone. */
export async function withRecords(db, companyId, logged) {
  const records = new Map();
  for (const entity of ENTITIES) {
    const ids = logged.filter((change) => change.entity === entity && !change.deleted).map((change) => change.id);
    for (const record of await findRecords(db, companyId, entity, ids)) records.set(record.id, record);
  }
  return logged.map((change) => ({ ...change, record: change.deleted ? tombstoneOf(change) : records.get(change.id) }));
}

/** The latest change of each id with its record, by id. Another company's id gives only `{ isForeign: true }`. */
export async function findLatestChanges(db, companyId, ids) {
  const logged = ids.length > 0 ? await db.all(`${LOGGED_CHANGES} WHERE change.id = ANY ($1)`, [ids]) : [];
  const own = logged.filter((change) => change.companyId === companyId);
  return new Map([
    ...logged.map((change) => [change.id, { isForeign: true }]),
    ...(await withRecords(db, companyId, own)).map((change) => [change.id, change]),
  ]);
}

/** Stamps all that these jobs hold once more, so that a new assignee pulls it. Gives the number of stamps used. */
export function stampJobsAgain(tx, jobIds, lastStamp) {
  return tx.run(
    `UPDATE record_changes SET stamp = $2 + numbered.position
     FROM (SELECT id, row_number() OVER (ORDER BY stamp) AS position FROM record_changes WHERE job_id = ANY ($1)) AS numbered
     WHERE record_changes.id = numbered.id`,
    [jobIds, lastStamp],
  );
}

export function addJobMembers(tx, jobs) {
  return tx.run(
    "INSERT INTO job_members (user_id, job_id) SELECT * FROM unnest($1::uuid[], $2::uuid[]) ON CONFLICT DO NOTHING",
    [jobs.map((job) => job.assignedUserId), jobs.map((job) => job.id)],
  );
}

/** Which of these jobs the user is or once was assigned to. */
export async function findMemberships(db, userId, jobIds) {
  const rows = await db.all("SELECT job_id FROM job_members WHERE user_id = $1 AND job_id = ANY ($2)", [
    userId,
    jobIds,
  ]);
  return new Set(rows.map((row) => row.jobId));
}

/** Sets are shared in the company. Anything else with no job is its author's alone. */
export function isOpenTo(change, userId, memberships) {
  if (change.isForeign) return false;
  if (change.jobId) return memberships.has(change.jobId) || (change.entity !== "job" && change.userId === userId);
  return change.entity === "materialSet" || change.userId === userId;
}

export async function findRecordIdsOfJobs(db, jobIds) {
  if (jobIds.length === 0) return [];
  const rows = await db.all("SELECT id FROM record_changes WHERE job_id = ANY ($1) AND NOT deleted", [jobIds]);
  return rows.map((row) => row.id);
}
