import { buffer } from "node:stream/consumers";
import { Problem } from "@voltdocket/domain/problem";
import { findCompanyDetails } from "../masterData/company.js";
import { loadOfficeJobs } from "../office/jobs/detail.js";
import { changeJobData } from "../sync/jobData.js";
import { findUpload, streamUpload } from "../uploads/store.js";
import { buildArchive } from "./archive.js";
import { findCsvFormat } from "./csvFormat.js";
import { findExport, insertExport } from "./store.js";

const MAX_PDF_MEGABYTES = 50;

async function latestStampOf(tx, jobIds) {
  const { stamp } = await tx.get(
    `WITH changes AS MATERIALIZED (SELECT stamp FROM record_changes WHERE job_id = ANY ($1))
     SELECT max(stamp) AS stamp FROM changes`,
    [jobIds],
  );
  return stamp;
}

async function withPdfs(db, companyId, signedJobs) {
  const complete = [];
  let size = 0;
  for (const signedJob of signedJobs) {
    const { pdfRef } = signedJob.report;
    size += (await findUpload(db, companyId, pdfRef)).size;
    if (size > MAX_PDF_MEGABYTES * 2 ** 20) throw new Problem("exportTooLarge", { megabytes: MAX_PDF_MEGABYTES });
    complete.push({ ...signedJob, pdf: await buffer(await streamUpload(db, companyId, pdfRef)) });
  }
  return complete;
}

/** Null if this export has already been made. */
async function readContents(tx, companyId, { id, jobIds }) {
  if (await findExport(tx, companyId, id)) return null;
  const signedJobs = await loadOfficeJobs(tx, companyId, jobIds);
  const waiting = signedJobs.find(({ job }) => job.exportObstacles.length > 0)?.job;
  if (waiting) throw new Problem(waiting.exportObstacles[0], { number: waiting.number });
  return {
    signedJobs: await withPdfs(tx, companyId, signedJobs),
    stamp: await latestStampOf(tx, jobIds),
    csvFormat: await findCsvFormat(tx, companyId),
    currency: (await findCompanyDetails(tx, companyId)).currency,
  };
}

/**
 * The zip is built outside the company's lock, so phones keep syncing. One transaction then stores it and locks
 * the jobs, unless one of them has changed since. The caller chooses the id, so a repeated request makes one export.
 */
export async function exportJobs(db, account, { id, jobIds }) {
  const { companyId, licence } = account;
  if (licence.state === "unlicensed") throw new Problem("exportNeedsLicence");
  const contents = await db.transaction((tx) => readContents(tx, companyId, { id, jobIds }), { readOnly: true });
  if (!contents) return;
  const bytes = await buildArchive(contents.signedJobs, contents);

  await changeJobData(db, companyId, async (tx, changes) => {
    if (await findExport(tx, companyId, id)) return;
    if ((await latestStampOf(tx, jobIds)) !== contents.stamp) throw new Problem("jobChangedDuringExport");
    await insertExport(tx, account, { id, jobIds, bytes, createdAt: changes.now });
    await changes.save(
      "job",
      jobIds.map((jobId) => ({ id: jobId, status: "exported" })),
    );
  });
}
