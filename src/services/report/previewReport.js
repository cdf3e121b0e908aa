import { takeSnapshot } from "@voltdocket/domain/reports";

/** The report that `user` could have signed now. `records` are the job's, as lists by entity. */
export function previewReport({ job, records, company, user, language, timeZone }) {
  const authors = records.timeEntry.map((entry) => [entry.userId, entry.userName]);
  return {
    jobId: job.id,
    snapshot: takeSnapshot(job, records),
    heading: {
      language,
      timeZone,
      companyName: company.name,
      companyAddress: company.address ?? "",
      companyContact: [company.phone, company.email].filter(Boolean).join(" · "),
      jobNumber: job.number,
      customerName: job.customerName,
      siteLabel: job.siteLabel ?? "",
      siteAddress: job.siteAddress ?? "",
      userNames: Object.fromEntries([...authors, [user.id, user.displayName]]),
    },
  };
}
