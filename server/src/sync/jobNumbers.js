const OFFICE_NUMBER = /^\d*$/;

/**
 * Plain numbers come only from the company's counter. A phone's own number stands unless it is taken, which
 * happens when a restore lets two devices share a code.
 */
export async function numberNewJobs(tx, companyId, counter, jobs) {
  if (jobs.length === 0) return;
  const rows = await tx.all("SELECT number FROM jobs WHERE company_id = $1 AND number = ANY ($2)", [
    companyId,
    jobs.map((job) => job.number),
  ]);
  const taken = new Set(rows.map((row) => row.number));
  for (const job of jobs) {
    if (OFFICE_NUMBER.test(job.number) || taken.has(job.number)) job.number = String((counter.lastJobNumber += 1));
    taken.add(job.number);
  }
}
