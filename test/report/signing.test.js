import assert from "node:assert/strict";
import { after, test } from "node:test";
import { readJob } from "../../src/database/jobQueries.js";
import { previewReport } from "../../src/services/report/previewReport.js";
import { ensurePdf, makeMissingPdfs } from "../../src/services/report/reportPdf.js";
import { createSigning } from "../../src/services/report/signing.js";
import { downloadFile } from "../../src/services/upload.js";
import { addJob } from "../support/officeJobs.js";
import { openPhone } from "../support/phone.js";
import { scribble } from "../support/sampleReport.js";
import { startTestServer } from "../support/server.js";

const server = await startTestServer();
after(server.stop);

/** A technician's phone with one job, which has one line of material. */
async function onSite(context) {
  const company = await server.createCompany();
  const { api: office } = await company.office.signIn();
  const { id: jobId } = await addJob(office, { assignedUserId: company.technician.id });

  async function newPhone() {
    const opened = await openPhone(server, company.technician);
    context.after(opened.close);
    await opened.syncFully();
    return opened;
  }

  const phone = await newPhone();
  const line = await phone.add("materialLine", { jobId, text: "Cable", quantity: "12", unit: "m" });
  const signing = () => createSigning(phone, jobId);

  async function customerSigns() {
    const loaded = await readJob(phone.records, jobId);
    await signing().begin(previewReport({ ...loaded, ...phone.session, language: "en", timeZone: "Europe/Berlin" }));
    await signing().nameSigner("Ada Marsh");
    await signing().signAsCustomer(scribble(6));
  }

  const technicianSigns = (now) => signing().signAsTechnician(scribble(4), now);
  const sign = (now) => customerSigns().then(() => technicianSigns(now));
  const status = async () => (await phone.records.get("job", jobId)).status;
  const officeStatus = async () => (await office.get(`/office/jobs/${jobId}`)).status;
  return { phone, newPhone, office, line, signing, customerSigns, technicianSigns, sign, status, officeStatus };
}

async function bytesOf({ files }, name) {
  const file = await files.open(name);
  return file.read(0, file.size);
}

test("signing offline completes the job, and both signatures and the PDF follow the report", async (context) => {
  const { phone, office, sign, status, officeStatus } = await onSite(context);
  phone.setReception(false);

  const report = await sign();
  const name = await ensurePdf(phone.device, report);
  assert.equal(await status(), "completed");

  phone.setReception(true);
  await phone.syncFully();
  assert.equal(await officeStatus(), "completed");
  assert.deepEqual(await downloadFile(office, report.customerSignature.fileId), scribble(6).png);
  assert.deepEqual(await downloadFile(office, report.technicianSignature.fileId), scribble(4).png);
  assert.deepEqual(await downloadFile(office, report.pdfRef), await bytesOf(phone.device, name));
});

test("when the PDF fails the signatures still arrive, and it is made after a restart", async (context) => {
  const { phone, office, sign, officeStatus } = await onSite(context);
  context.mock.method(console, "log", () => {});
  const printing = context.mock.method(phone.device.print, "toPdf", () => Promise.reject(new Error("No memory")));

  const report = await sign();
  await assert.rejects(ensurePdf(phone.device, report), { code: "pdfFailed" });
  assert.equal(await makeMissingPdfs(phone.device, phone.records), 0);
  await phone.syncFully();
  assert.equal(await officeStatus(), "completed");
  assert.deepEqual(await downloadFile(office, report.customerSignature.fileId), scribble(6).png);

  printing.mock.restore();
  await phone.restart();
  assert.equal(await makeMissingPdfs(phone.device, phone.records), 1);
  await phone.syncFully();
  assert.match(Buffer.from(await downloadFile(office, report.pdfRef)).toString(), /Ada Marsh/);
  assert.equal(phone.sync.getState().pendingCount, 0);
});

test("a report signed on another phone prints the same with no reception", async (context) => {
  const { phone, newPhone, sign } = await onSite(context);
  const report = await sign();
  const original = await bytesOf(phone.device, await ensurePdf(phone.device, report));
  await phone.syncFully();

  const other = await newPhone();
  other.setReception(false);
  const name = await ensurePdf(other.device, await other.records.get("workReport", report.id));

  assert.deepEqual(await bytesOf(other.device, name), original);
});

test("the customer's signature outlasts a crash before the technician signs", async (context) => {
  const { phone, customerSigns, technicianSigns, signing, status } = await onSite(context);
  await customerSigns();
  const { customerSignature } = await signing().current();

  await phone.crash();

  assert.deepEqual((await technicianSigns()).customerSignature, customerSignature);
  assert.equal(await status(), "completed");
  assert.equal(await signing().current(), null);
});

test("a change after the preview does not slip under the signatures", async (context) => {
  const { phone, line, customerSigns, technicianSigns, status } = await onSite(context);
  await customerSigns();

  await phone.edit("materialLine", line.id, { quantity: "120" });
  const report = await technicianSigns();

  assert.equal(report.snapshot.materialLine[0].quantity, "12");
  assert.equal(await status(), "in_progress");
});

test("a new report replaces one from a phone whose clock ran ahead", async (context) => {
  const { phone, line, sign, status, officeStatus } = await onSite(context);
  await sign(new Date(Date.now() + 600_000));
  await phone.edit("materialLine", line.id, { quantity: "15" });

  await sign();
  await phone.syncFully();

  assert.deepEqual([await status(), await officeStatus()], ["completed", "completed"]);
});

test("an empty pad, a stray touch and endless scribbling are refused, and lose nothing", async (context) => {
  const { customerSigns, signing, status } = await onSite(context);
  await customerSigns();
  const drawn = (strokes) => ({ ...scribble(), strokes });
  const dots = (count) => Array.from({ length: count }, (_, index) => [{ x: index && 2000, y: index && 1500 }]);

  await assert.rejects(signing().signAsTechnician(null), { code: "signatureEmpty" });
  await assert.rejects(signing().signAsCustomer(drawn(dots(1))), { code: "signatureEmpty" });
  await assert.rejects(signing().signAsTechnician(drawn(dots(5500))), { code: "signatureTooLong" });

  await signing().signAsTechnician(drawn(dots(2000)));
  assert.equal(await status(), "completed");
});
