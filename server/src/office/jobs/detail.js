import { Problem } from "@voltdocket/domain/problem";
import { isAfterSignature, newestFirst, standingReport } from "@voltdocket/domain/reports";
import { findCompanyDetails } from "../../masterData/company.js";
import { loadJobs } from "../../sync/jobData.js";
import { findUpload } from "../../uploads/store.js";
import { findLateEntries } from "../attention/lateEntries.js";
import { findLineCosts } from "./lineCosts.js";
import { findJobSummaries } from "./lists.js";

/** Gives `[{ job, records, report }]` in the order of the export queue. `report` is the one that stands, or null. */
export async function loadOfficeJobs(tx, companyId, ids) {
  const summaries = await findJobSummaries(tx, companyId, ids);
  if (summaries.length < ids.length) throw new Problem("notFound");
  const loaded = await loadJobs(tx, companyId, ids);
  const costsByLineId = await findLineCosts(tx, companyId, ids);
  const addCostPrice = (line) => ({ ...line, costPrice: costsByLineId.get(line.id) });
  return summaries.map((summary) => {
    const { job, records } = loaded.find(({ job }) => job.id === summary.id);
    return {
      job: { ...job, ...summary },
      records: { ...records, materialLine: records.materialLine.map(addCostPrice) },
      report: standingReport(job, records),
    };
  });
}

async function describeReports(tx, companyId, reports, standing) {
  const described = [];
  for (const { id, signedAt, signerName, customerAbsentReason, userName, pdfRef } of newestFirst(reports)) {
    const upload = await findUpload(tx, companyId, pdfRef);
    const hasPdf = upload?.purpose === "report" && upload.complete;
    const stands = id === standing?.id;
    described.push({ id, signedAt, signerName, customerAbsentReason, userName, pdfRef, hasPdf, stands });
  }
  return described;
}

export function findJobDetail(db, companyId, id) {
  async function read(tx) {
    const [{ job, records, report }] = await loadOfficeJobs(tx, companyId, [id]);
    const exported = await tx.get("SELECT export_id FROM exported_jobs WHERE job_id = $1", [id]);
    const timeEntry = records.timeEntry.map((entry) => ({
      ...entry,
      afterSignature: report !== null && isAfterSignature(entry, report),
    }));
    const workReport = await describeReports(tx, companyId, records.workReport, report);
    return {
      ...job,
      currency: (await findCompanyDetails(tx, companyId)).currency,
      exportId: exported?.exportId ?? null,
      records: { ...records, timeEntry, workReport },
      lateEntries: await findLateEntries(tx, companyId, [id]),
    };
  }
  return db.transaction(read, { readOnly: true });
}
