import { deriveProgress } from "@voltdocket/domain/jobs";

/** Makes the status of these jobs follow their records. Gives the ids of those that are no longer completed. */
export async function refreshJobStatus(tx, jobIds) {
  const reopened = [];
  for (const job of (await tx.findAll("job", jobIds.filter(Boolean))).values()) {
    const { status, completedAt } = deriveProgress(job, await tx.ofJob(job.id));
    if (status === job.status && completedAt === job.completedAt) continue;
    await tx.put("job", [{ ...job, status, completedAt }]);
    if (job.status === "completed" && status !== "completed") reopened.push(job.id);
  }
  return reopened;
}

export const hasRecords = async (tx, jobId) => Object.values(await tx.ofJob(jobId)).some((list) => list.length > 0);
