import { previewReport } from "../../src/services/report/previewReport.js";
import { ensurePdf } from "../../src/services/report/reportPdf.js";
import { createSigning } from "../../src/services/report/signing.js";
import { scribble } from "./sampleReport.js";

// What a technician enters, on a phone from phone.js.

const timeZone = "Europe/Berlin";

/** An instant on one fixed day in the past, from its time in UTC. */
export const at = (time) => `2025-01-07T${time}:00.000Z`;

export const TYPED_JOB = {
  title: "Garage sockets",
  plannedDate: "2025-01-07",
  typedCustomerName: "Ada Marsh",
  typedAddress: "Quay Street 9",
};

export const CABLE = { articleNo: "0110320", text: "NYM-J 3x1,5", quantity: "12", unit: "m" };

export const timeFields = (job, start, end, type = "work") => ({
  ...{ jobId: job.id, type, timeZone },
  ...{ start: at(start), end: end && at(end) },
});

export const addTypedJob = (phone, fields) => phone.add("job", { ...TYPED_JOB, ...fields });

export const addLine = (phone, job, fields) => phone.add("materialLine", { jobId: job.id, ...CABLE, ...fields });

/** With a null `end`, a running timer. */
export const addTime = (phone, job, start, end, type) => phone.add("timeEntry", timeFields(job, start, end, type));

export const addOrder = (phone, fields) =>
  phone.add("materialOrder", { deliveryAddress: "Mill Lane 4", neededBy: "2025-01-09", lines: [CABLE], ...fields });

/** Signs the job as it stands, and makes the PDF unless told not to. */
export async function signJob(phone, jobId, { withPdf = true } = {}) {
  const [job, records] = [await phone.records.get("job", jobId), await phone.records.ofJob(jobId)];
  const { user, company } = phone.session;
  const signing = createSigning(phone, jobId);
  await signing.begin(previewReport({ job, records, company, user, language: "en", timeZone }));
  await signing.nameSigner("Ada Marsh");
  await signing.signAsCustomer(scribble(2));
  const report = await signing.signAsTechnician(scribble(1));
  if (withPdf) await ensurePdf(phone.device, report);
  return report;
}
