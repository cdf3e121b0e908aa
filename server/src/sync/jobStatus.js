import { deriveProgress, getUnsignedStatus } from "@voltdocket/domain/jobs";
import { loadJobs } from "./recordTables.js";

/** Returns `{ id, status, completedAt }` for those of `jobIds` whose records now give another status. */
async function findJobsWithNewStatus(tx, companyId, jobIds) {
  const jobs = await tx.all(
    `SELECT id, status, EXISTS (SELECT FROM work_reports WHERE job_id = jobs.id) AS has_report,
       EXISTS (SELECT FROM record_changes WHERE job_id = jobs.id AND id <> jobs.id AND NOT deleted) AS has_records
     FROM jobs WHERE id = ANY ($1) AND status NOT IN ('exported', 'invoiced')`,
    [jobIds],
  );
  // Without a report the status depends only on whether records exist, so they need not be loaded.
  const unsignedUpdates = jobs
    .filter((job) => !job.hasReport)
    .flatMap((job) => {
      const status = getUnsignedStatus(job.hasRecords);
      return status === job.status ? [] : { id: job.id, status, completedAt: null };
    });
  const signedIds = jobs.filter((job) => job.hasReport).map((job) => job.id);
  const signedUpdates = (await loadJobs(tx, companyId, signedIds)).flatMap(({ job, records }) => {
    const { status, completedAt } = deriveProgress(job, records);
    return status === job.status && completedAt === job.completedAt ? [] : { id: job.id, status, completedAt };
  });
  return [...unsignedUpdates, ...signedUpdates];
}

/** Stores and stamps the status of those `jobIds` where it changed. Their `rev` stays, so no edit conflicts. */
export async function updateJobStatuses(tx, companyId, counter, jobIds) {
  const jobs = jobIds.length > 0 ? await findJobsWithNewStatus(tx, companyId, jobIds) : [];
  if (jobs.length === 0) return;
  await tx.run(
    `WITH updated AS (
       UPDATE jobs SET status = derived.status, completed_at = derived.completed_at
       FROM unnest($1::uuid[], $2::text[], $3::timestamptz[]) WITH ORDINALITY AS derived (id, status, completed_at)
       WHERE jobs.id = derived.id RETURNING jobs.id, ordinality
     )
     UPDATE record_changes SET stamp = $4 + ordinality FROM updated WHERE record_changes.id = updated.id`,
    [jobs.map((job) => job.id), jobs.map((job) => job.status), jobs.map((job) => job.completedAt), counter.lastStamp],
  );
  counter.lastStamp += jobs.length;
}
