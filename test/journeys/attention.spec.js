import { addLine, addTime, addTypedJob } from "../support/fieldWork.js";
import { addSite } from "../support/officeJobs.js";
import { openSection } from "./support/officeScreens.js";
import { expect, test } from "./support/officeTest.js";

/** Exports a signed job without syncing afterwards, so that the phone can still write to it. */
async function exportSignedJob(desk) {
  const job = await desk.assignJob();
  const line = await addLine(desk.phone, job);
  await desk.sign(job);
  await desk.exportJobs([job]);
  return { job, line };
}

test("pricing typed-in material leaves the job completed", async ({ desk, tablet }) => {
  const job = await desk.assignJob();
  await addLine(desk.phone, job);
  await desk.sign(job);

  await openSection(tablet, "Needs the office");
  await tablet.tap("Set price");
  await tablet.tap("Save price");
  await expect(tablet.field("Selling price")).toHaveAttribute("aria-invalid", "true");
  await tablet.type("Selling price", "85,00");
  await tablet.tap("100 m");
  await tablet.see("Total for 12 m: €10.20");
  await tablet.tap("Save price");
  await tablet.see("Nothing needs you now");

  await openSection(tablet, "Jobs");
  await tablet.tap(job.title);
  await tablet.see("€10.20");
  await tablet.see("Completed");
});

test("giving net-priced material a selling price keeps its cost", async ({ desk, tablet }) => {
  const job = await desk.assignJob();
  const line = await addLine(desk.phone, job, { price: "0.50", priceKind: "net" });
  await desk.sign(job);

  await openSection(tablet, "Jobs");
  await tablet.tapAll(job.title, line.text);
  await tablet.type("Selling price", "0,85");
  await tablet.tap("Save price");

  await expect(tablet.control(line.text)).toContainText("€10.20");
  await expect(tablet.control(line.text)).toContainText("Our cost €6.00");
});

test("linking a typed-in customer to a listed site makes the signed job exportable", async ({ desk, tablet }) => {
  await addSite(desk.api, { name: "Marsh family" });
  await desk.sign(await addTypedJob(desk.phone));

  await openSection(tablet, "Export");
  await tablet.see("Waits for its customer to be linked");
  await openSection(tablet, "Needs the office");
  for (const name of ["Link customer", "Marsh family", "Save link"]) await tablet.tap(name);
  await tablet.see("Nothing needs you now");
  await openSection(tablet, "Export");
  await expect(tablet.control("Export 1 job")).toBeEnabled();
});

test("a typed-in customer becomes a new customer without retyping", async ({ desk, tablet }) => {
  const typedCustomerName = "Marsh & Söhne 100% (Ltd)";
  const job = await addTypedJob(desk.phone, { typedCustomerName, typedAddress: "Quay Street 9/2 + 11, #4" });
  await desk.sign(job);

  await openSection(tablet, "Needs the office");
  for (const name of ["Link customer", "Add as a new customer", "Save customer"]) await tablet.tap(name);
  await tablet.see("Nothing needs you now");
  expect(await desk.detailOf(job)).toMatchObject({
    status: "completed",
    customerName: typedCustomerName,
    siteLabel: "Main building",
    siteAddress: job.typedAddress,
  });
});

test("a time that arrives after the export is moved to another job", async ({ desk, tablet }) => {
  const targetJob = await desk.assignJob({ title: "Second visit" });
  const { job } = await exportSignedJob(desk);
  await addTime(desk.phone, job, "13:00", "13:25");
  await desk.phone.syncFully();

  await openSection(tablet, "Needs the office");
  await tablet.see("Added after the export");
  for (const name of ["Move to another job", targetJob.title, "Move entry"]) await tablet.tap(name);
  await tablet.see("Nothing needs you now");

  await openSection(tablet, "Jobs");
  await tablet.tap(targetJob.title);
  await tablet.see("14:00–14:25 · Tom Weber");
});

test("an edit that arrives after the export shows both values and cannot be moved", async ({ desk, tablet }) => {
  const { line } = await exportSignedJob(desk);
  await desk.phone.edit("materialLine", line.id, { quantity: "15" });
  await desk.phone.syncFully();

  await openSection(tablet, "Needs the office");
  for (const text of ["Changed after the export", "15 m", "12 m"]) await tablet.see(text);
  await expect(tablet.control("Move to another job")).toBeHidden();
  await tablet.tap("Mark as dealt with");
  await tablet.see("Nothing needs you now");
});

test("Undo brings back a late entry that was marked as dealt with", async ({ desk, tablet }) => {
  const { job } = await exportSignedJob(desk);
  await addTime(desk.phone, job, "13:00", "13:25");
  await desk.phone.syncFully();

  await openSection(tablet, "Needs the office");
  await tablet.tap("Mark as dealt with");
  await tablet.see("Nothing needs you now");
  await tablet.tap("Undo");
  await tablet.see("Added after the export");
});
