import { date, id, optional, optionalText, recordSchema, text } from "./fields.js";
import { standingReport } from "./reports.js";

export const JOB_STATUSES = ["open", "in_progress", "completed", "exported", "invoiced"];

/** A job names a listed customer and site, or a typed-in name and address that the office links later. */
export const jobSchema = recordSchema({
  number: optionalText(20),
  title: text(120),
  description: optionalText(2000),
  plannedDate: date,
  customerId: optional(id),
  siteId: optional(id),
  typedCustomerName: optionalText(120),
  typedAddress: optionalText(300),
}).refine((job) => (job.customerId && job.siteId) || (!job.siteId && job.typedCustomerName && job.typedAddress), {
  message: "customerMissing",
  path: ["siteId"],
});

export const isLocked = (job) => job.status === "exported" || job.status === "invoiced";

/** The status of an unlocked job that has no valid signature. */
export const getUnsignedStatus = (hasRecords) => (hasRecords ? "in_progress" : "open");

/** Status follows the job's records, given as lists by entity. */
export function deriveStatus(job, records) {
  if (isLocked(job)) return job.status;
  if (standingReport(job, records)) return "completed";
  return getUnsignedStatus(Object.values(records).some((list) => list.length > 0));
}

/** The status with `completedAt`, the time of the signature that stands. */
export function deriveProgress(job, records) {
  const completedAt = isLocked(job) ? job.completedAt : (standingReport(job, records)?.signedAt ?? null);
  return { status: deriveStatus(job, records), completedAt };
}
