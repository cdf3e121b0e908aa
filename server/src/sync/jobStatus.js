import { deriveProgress } from "@voltdocket/domain/jobs";
import { loadJobs } from "./recordTables.js";

/** Those of the jobs whose records now give another status, with that status filled in. */
export async function findJobsWithNewStatus(tx, companyId, jobIds) {
  // Most changes add to an unsigned job that is already in progress. Its records need not be read.
  const candidates = await tx.all(
    `SELECT id FROM jobs
     WHERE id = ANY ($1) AND status NOT IN ('exported', 'invoiced') AND (
       EXISTS (SELECT FROM work_reports WHERE job_id = jobs.id)
       OR (status = 'open') = EXISTS (SELECT FROM record_changes WHERE job_id = jobs.id AND id <> jobs.id AND NOT deleted))`,
    [jobIds],
  );
  const ids = candidates.map((job) => job.id);
  return (await loadJobs(tx, companyId, ids)).flatMap(({ job, records }) => {
    const { status, completedAt } = deriveProgress(job, records);
    return status === job.status && completedAt === job.completedAt ? [] : { ...job, status, completedAt };
  });
}
