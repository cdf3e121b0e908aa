import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { MAX_EXPORT_JOBS } from "@voltdocket/domain/office";
import { exportJobs as makeExport } from "@voltdocket/server/exports/exportJobs";
import { ensurePdf } from "../../src/services/report/reportPdf.js";
import { downloadFile } from "../../src/services/upload.js";
import { addLine, addTime, addTypedJob, signJob } from "../support/fieldWork.js";
import { openNewDesk } from "../support/officeDesk.js";
import { addJob, addSite } from "../support/officeJobs.js";
import { startTestServer } from "../support/server.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const PRICED = { materialId: 1, price: "85.00", priceBasis: 100, priceKind: "list" };
const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

test("an export holds the jobs' records and signed PDFs, locks the jobs, and never changes", async (t) => {
  const { api, phone, assignJob, sign, exportJobs, contentsOf, itemsOf } = await openNewDesk(t, server);
  const [job, second, left] = [await assignJob(), await assignJob(), await assignJob()];
  await addTime(phone, job, "08:00", "09:37");
  const line = await addLine(phone, job, PRICED);
  const report = await sign(job);
  await sign(second);
  await sign(left);

  const made = await exportJobs([second, job]);
  const { rows, files } = await contentsOf(made);
  assert.deepEqual(
    rows("invoice-lines").map((row) => [row.job_number, row.quantity, row.total]),
    [
      ["1001", "97", ""],
      ["1001", "12", "10.20"],
    ],
  );
  assert.deepEqual(
    rows("jobs").map((row) => row.job_number),
    ["1001", "1002"],
  );
  assert.deepEqual(files["reports/report-1001.pdf"], await downloadFile(api, report.pdfRef));
  assert.deepEqual(
    (await itemsOf("export-queue")).map(({ id }) => id),
    [left.id],
  );

  await phone.syncFully();
  await assert.rejects(addLine(phone, job), { code: "jobLocked" });
  await assert.rejects(api.patch(`/office/jobs/${job.id}`, { plannedDate: "2025-03-01" }), { code: "jobLocked" });
  await assert.rejects(api.put(`/office/jobs/${job.id}/prices`, { lineIds: [line.id], unit: "m", price: "1" }), {
    code: "jobLocked",
  });

  const bytes = await downloadFile(api, made.fileId);
  await api.put(`/office/customers/${job.customerId}`, { name: "Renamed" });
  await api.put("/office/export-format", { separator: "semicolon", decimalMark: "comma" });
  assert.deepEqual(await downloadFile(api, made.fileId), bytes);
  assert.match((await contentsOf(await exportJobs([left]))).text("jobs"), /job_number;title;/);
  assert.deepEqual(
    (await itemsOf("exports")).map(({ number }) => number),
    [2, 1],
  );
  await assert.rejects(downloadFile(phone.api, made.fileId), { code: "notFound" });
});

test("a job waits for its timer, its customer and its PDF, and says so", async (t) => {
  const { api, phone, sign, exportJobs, contentsOf, itemsOf } = await openNewDesk(t, server);
  const job = await addTypedJob(phone);
  await phone.syncFully();
  await assert.rejects(exportJobs([job]), { code: "jobNotSigned" });
  const report = await sign(job, { withPdf: false });
  const driveBack = await phone.add("timeEntry", {
    jobId: job.id,
    type: "travel",
    start: inMinutes(1),
    timeZone: "Europe/Berlin",
  });

  const remedies = {
    jobTimerRunning: () => phone.edit("timeEntry", driveBack.id, { end: inMinutes(30) }),
    jobCustomerNotLinked: async () => api.patch(`/office/jobs/${job.id}`, { siteId: (await addSite(api)).id }),
    jobPdfMissing: () => ensurePdf(phone.device, report),
  };
  for (const [index, code] of Object.keys(remedies).entries()) {
    await phone.syncFully();
    assert.deepEqual((await itemsOf("export-queue"))[0].exportObstacles, Object.keys(remedies).slice(index));
    await assert.rejects(exportJobs([job]), { code, params: { number: job.number } });
    await remedies[code]();
  }
  await phone.syncFully();
  const { rows } = await contentsOf(await exportJobs([job]));
  assert.deepEqual([rows("jobs")[0].customer, rows("times")[0].after_signature], ["Harbour Bakery", "yes"]);
});

test("a job signed again waits for the new PDF, not the replaced one", async (t) => {
  const { phone, assignJob, sign, exportJobs } = await openNewDesk(t, server);
  const job = await assignJob();
  await sign(job);
  await addLine(phone, job);
  await sign(job, { withPdf: false });
  await assert.rejects(exportJobs([job]), { code: "jobPdfMissing" });
});

test("a repeated request makes one export, and two clerks cannot both export a job", async (t) => {
  const { assignJob, sign, exportJobs, itemsOf, detailOf } = await openNewDesk(t, server);
  const [job, contested] = [await assignJob(), await assignJob()];
  await sign(job);
  await sign(contested);
  const id = randomUUID();
  const [first, doubled] = await Promise.all([exportJobs([job], id), exportJobs([job], id)]);
  assert.deepEqual([doubled, await exportJobs([job], id)], [first, first]);

  await assert.rejects(exportJobs([contested, job]), { code: "jobAlreadyExported" });
  assert.equal((await detailOf(contested)).status, "completed");
  const outcomes = await Promise.allSettled([exportJobs([contested]), exportJobs([contested])]);
  assert.deepEqual(outcomes.map(({ status }) => status).sort(), ["fulfilled", "rejected"]);
  assert.equal((await itemsOf("exports")).length, 2);
});

test("a record that arrives while the zip is being built stops the export", async (t) => {
  const { company, phone, assignJob, sign, itemsOf, detailOf } = await openNewDesk(t, server);
  const job = await assignJob();
  await sign(job);
  await phone.add("timeEntry", {
    jobId: job.id,
    type: "travel",
    start: inMinutes(1),
    end: inMinutes(20),
    timeZone: "UTC",
  });
  const syncingAfterEachStep = { transaction: (...step) => server.db.transaction(...step).finally(phone.syncFully) };
  const account = { companyId: company.id, userId: company.office.id, licence: { state: "licensed" } };

  await assert.rejects(makeExport(syncingAfterEachStep, account, { id: randomUUID(), jobIds: [job.id] }), {
    code: "jobChangedDuringExport",
  });
  assert.deepEqual([(await detailOf(job)).status, await itemsOf("exports")], ["completed", []]);
});

test("after the trial, export is refused and past exports are kept", async (t) => {
  const { company, assignJob, sign, exportJobs, contentsOf } = await openNewDesk(t, server, { licence: "trial" });
  const [earlier, job] = [await assignJob(), await assignJob()];
  await sign(earlier);
  await sign(job);
  const made = await exportJobs([earlier]);
  await server.db.run("UPDATE companies SET trial_ends_at = now() - interval '1 minute' WHERE id = $1", [company.id]);

  await assert.rejects(exportJobs([job]), { code: "exportNeedsLicence", status: 403 });
  assert.equal((await contentsOf(made)).rows("jobs").length, 1);
});

test("only exported jobs can be marked invoiced, and the phone learns of it", async (t) => {
  const { api, phone, assignJob, sign, exportJobs, itemsOf } = await openNewDesk(t, server);
  const [job, open] = [await assignJob(), await assignJob()];
  await sign(job);
  await exportJobs([job]);
  const markInvoiced = (...jobIds) => api.post("/office/jobs/invoiced", { jobIds });

  await assert.rejects(markInvoiced(job.id, open.id), { code: "jobNotExported" });
  assert.equal((await itemsOf("exports"))[0].uninvoicedCount, 1);
  await markInvoiced(job.id);
  await markInvoiced(job.id, job.id);
  assert.equal((await itemsOf("exports"))[0].uninvoicedCount, 0);
  await phone.syncFully();
  assert.equal((await phone.records.get("job", job.id)).status, "invoiced");
});

test("no jobs, too many jobs and another company's jobs are refused", async (t) => {
  const { api, exportJobs } = await openNewDesk(t, server);
  const strangers = await openNewDesk(t, server);
  const theirs = await strangers.assignJob();
  await strangers.sign(theirs);

  await assert.rejects(exportJobs([]), { code: "noJobsChosen" });
  await assert.rejects(exportJobs(Array.from({ length: 51 }, () => ({ id: randomUUID() }))), /at most 50 jobs/);
  await assert.rejects(exportJobs([theirs]), { code: "notFound" });
  const made = await strangers.exportJobs([theirs]);
  await assert.rejects(exportJobs([theirs], made.id), { code: "notFound" });
  await assert.rejects(api.post("/office/jobs/invoiced", { jobIds: [theirs.id] }), { code: "notFound" });
});

test("the export queue's first page holds a full export", async (t) => {
  const { api, company, phone, exportJobs, itemsOf } = await openNewDesk(t, server);
  const plan = { siteId: (await addSite(api)).id, assignedUserId: company.technician.id };
  const jobs = [];
  while (jobs.length <= MAX_EXPORT_JOBS) jobs.push(await addJob(api, plan));
  await phone.syncFully();
  for (const job of jobs) await signJob(phone, job.id);
  await phone.syncFully();

  const { jobIds } = await exportJobs(await itemsOf("export-queue"));
  assert.equal(jobIds.length, MAX_EXPORT_JOBS);
});
