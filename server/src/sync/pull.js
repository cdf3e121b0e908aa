import { SYNC_LIMITS } from "@voltdocket/domain/sync";
import { findLatestChanges, withRecords } from "./changeLog.js";
import { horizonDate, pullsOnlyOwn, writeCursor } from "./cursor.js";
import { findSyncPosition } from "./epoch.js";
import { STARTING_FIELDS } from "./writeVersions.js";

// A signed report is as large as many lines, so a page is capped by size as well as by count.
const PAGE_SIZE_PER_CHANGE = 800;

// Someone taken off a job learns only that. While a timer of theirs runs on it, they keep the job and their times.
const CHANGES_FOR_USER = `
  SELECT change.*, users.display_name AS user_name,
    jobs.id IS NOT NULL AND jobs.assigned_user_id IS DISTINCT FROM $2
      AND jobs.id NOT IN (SELECT job_id FROM time_entries WHERE user_id = $2 AND "end" IS NULL) AS has_left
  FROM record_changes AS change
  JOIN users ON users.id = change.user_id
  LEFT JOIN jobs ON jobs.id = change.job_id
  WHERE change.company_id = $1 AND change.stamp > $3
    AND ($4::uuid IS NULL OR change.created_on_device_id = $4)
    AND (jobs.invoiced_at IS NULL OR jobs.invoiced_at >= $5)
    AND (jobs.assigned_user_id = $2
      OR change.entity = 'materialSet'
      OR (change.user_id = $2 AND (change.job_id IS NULL OR change.entity = 'timeEntry'))
      OR ((change.entity = 'job' OR jobs.id IS NULL)
        AND EXISTS (SELECT FROM job_members WHERE user_id = $2 AND job_id = change.job_id)))
  ORDER BY change.stamp LIMIT $6`;

function cutToPage(logged, limit) {
  let room = limit * PAGE_SIZE_PER_CHANGE;
  return logged.slice(0, limit).filter((change, index) => (room -= change.size) >= 0 || index === 0);
}

/** What the device pushed in this request need not travel back, unless the server has filled something in. */
function echoTest(pushed, userId) {
  const complete = pushed.filter(({ entity, record }) => !STARTING_FIELDS[entity] && record.userId === userId);
  const revisions = new Map(complete.map(({ record }) => [record.id, record.rev]));
  return (change) => revisions.get(change.id) === change.rev;
}

/** A job embeds its customer's name and site address, which a release changes without stamping the job. */
async function findJobIdsChangedByRelease(tx, account, cursor) {
  if (cursor.masterDataVersion >= account.masterDataVersion) return [];
  const jobs = await tx.all(
    `SELECT id FROM jobs
     WHERE company_id = $1 AND assigned_user_id = $2 AND status NOT IN ('exported', 'invoiced') AND EXISTS (
       SELECT FROM released_records AS released
       WHERE released.company_id = $1 AND released.version > $3
         AND released.kind IN ('customers', 'sites') AND released.id IN (jobs.customer_id::text, jobs.site_id::text))
     ORDER BY planned_date DESC LIMIT $4`,
    [account.companyId, account.userId, cursor.masterDataVersion, SYNC_LIMITS.changesPerPage],
  );
  return jobs.map((job) => job.id);
}

/** The latest changes of those `jobIds` that `visible` does not already list. */
async function findMissingJobs(tx, account, jobIds, visible) {
  const listedIds = new Set(visible.map((change) => change.id));
  const missingIds = [...new Set(jobIds)].filter((id) => !listedIds.has(id));
  const jobs = await findLatestChanges(tx, account.companyId, missingIds);
  return [...jobs.values()].filter((job) => !pullsOnlyOwn(account) || job.createdOnDeviceId === account.deviceId);
}

export const emptyPage = (cursor) => ({ changes: [], leftJobIds: [], cursor: writeCursor(cursor), more: false });

/** The next changes that this account may see, read from one snapshot. */
export function pullPage(db, account, { cursor, limit, pushed }) {
  const { companyId, userId, deviceId, masterDataVersion } = account;

  async function read(tx) {
    const { lastStamp } = await findSyncPosition(tx, companyId);
    const onlyFrom = pullsOnlyOwn(account) ? deviceId : null;
    const params = [companyId, userId, cursor.stamp, onlyFrom, horizonDate(cursor), limit + 1];
    const logged = await tx.all(CHANGES_FOR_USER, params);
    const page = cutToPage(logged, limit);
    const more = page.length < logged.length;

    const visible = page.filter((change) => !change.hasLeft);
    const isEcho = echoTest(pushed, userId);
    const news = visible.filter((change) => !isEcho(change));
    // A page includes the job of each of its records, since that job's own stamp may be on a later page.
    const parentIds = visible.flatMap((change) => change.jobId ?? []);
    const releasedIds = await findJobIdsChangedByRelease(tx, account, cursor);
    const jobs = await findMissingJobs(tx, account, [...parentIds, ...releasedIds], visible);
    const changes = [...jobs, ...(await withRecords(tx, companyId, news))];
    return {
      changes: changes.map(({ entity, record }) => ({ entity, record })),
      leftJobIds: [...new Set(page.flatMap((change) => (change.hasLeft ? change.jobId : [])))],
      cursor: writeCursor({ ...cursor, masterDataVersion, stamp: more ? page.at(-1).stamp : lastStamp }),
      more,
    };
  }

  return db.transaction(read, { readOnly: true });
}
