import { downloadFile } from "../../src/services/upload.js";
import { addLine } from "../support/fieldWork.js";
import { openSection } from "./support/officeScreens.js";
import { expect, test } from "./support/officeTest.js";

test("the job list filters by person, status and search text", async ({ company, desk, tablet }) => {
  await addLine(desk.phone, await desk.assignJob({ title: "Kitchen" }));
  await desk.assignJob({ title: "Cellar" });
  await desk.assignJob({ title: "Attic", assignedUserId: company.office.id });
  const jobCards = tablet.control(/^(Kitchen|Cellar|Attic)/);

  await openSection(tablet, "Jobs");
  await expect(jobCards).toHaveCount(3);
  await tablet.select("Person", "Tom Weber");
  await expect(jobCards).toHaveText([/Cellar/, /Kitchen/]);
  await tablet.select("Status", "In progress");
  await expect(jobCards).toHaveText([/Kitchen/]);
  await tablet.field("Search jobs").pressSequentially("attic", { delay: 150 });
  await expect(tablet.field("Search jobs")).toHaveValue("attic");
  await tablet.tap("Show all jobs");
  await expect(jobCards).toHaveCount(3);
});

test("a reassigned job reaches the other technician", async ({ company, desk, tablet, openPhone }) => {
  const colleague = await company.addUser({ displayName: "Sara Novak" });
  const job = await desk.assignJob();

  await openSection(tablet, "Jobs");
  for (const name of [job.title, "Edit", "Sara Novak", "Save job"]) await tablet.tap(name);
  await tablet.see("Job saved");
  const phone = await openPhone(colleague);
  await phone.see(job.title);
});

test("a customer added from the job form is selected, and the typed title is kept", async ({ company, openPhone }) => {
  const phone = await openPhone(company.office);
  for (const name of ["Office", /^Jobs Plan/, "New job"]) await phone.tap(name);
  await phone.type("Title", "Door bell");
  await phone.tap("Add a customer");
  await phone.type("Customer name", "Ada Marsh");
  await phone.type("Address", "Quay Street 9");
  await phone.tap("Save customer");
  await expect(phone.control("Customer and site")).toContainText("Ada Marsh");
  await phone.tap("Create job");
  await expect(phone.control("Door bell")).toContainText("Ada Marsh");
});

test("the office opens a job's signed PDF", async ({ desk, tablet }) => {
  const job = await desk.assignJob();
  const report = await desk.sign(job);
  await openSection(tablet, "Jobs");
  await tablet.tap(job.title);
  const { bytes } = await tablet.share("Signed PDF");
  expect(bytes.equals(await downloadFile(desk.api, report.pdfRef))).toBe(true);
});

test("changing a signed job's title asks before it voids the signature", async ({ desk, tablet }) => {
  const job = await desk.assignJob();
  await desk.sign(job);
  await openSection(tablet, "Jobs");
  await tablet.tap(job.title);
  await tablet.tap("Edit");
  await tablet.type("Title", "Kitchen and hall");
  await tablet.tap("Save job");
  await tablet.tap("Cancel");
  expect(await desk.detailOf(job)).toMatchObject({ title: job.title, status: "completed" });

  await tablet.tap("Save job");
  await tablet.tap("Change it");
  await tablet.see("Needs a new signature");
});

test("the overview counts new tasks with no tap, and leads to them", async ({ desk, tablet }) => {
  await expect(tablet.control("0 Jobs to export")).toBeVisible();
  await desk.sign(await desk.assignJob());
  await expect(tablet.control("1 Job to export")).toBeVisible({ timeout: 40_000 });
  await tablet.tap("1 Job to export");
  await expect(tablet.control("Export 1 job")).toBeEnabled();
});

test("an open screen keeps its data and says that it is stale while offline", async ({ desk, tablet }) => {
  const job = await desk.assignJob();
  await openSection(tablet, "Jobs");
  await tablet.see(job.title);
  await tablet.setReception(false);
  await tablet.see("Offline, not up to date", { timeout: 40_000 });
  await tablet.see(job.title);
});

test("a job that fails to save offline keeps its input and is created once on retry", async ({ office, tablet }) => {
  await office.addCustomer();
  await tablet.tap("New job");
  await tablet.type("Title", "Door bell");
  await tablet.tap("Harbour Bakery");
  await tablet.setReception(false);
  await tablet.tap("Create job");
  await tablet.see("The server cannot be reached.");

  await tablet.setReception(true);
  await tablet.tap("Create job");
  await tablet.see("Job created");
  expect((await office.api.get("/office/jobs")).items).toMatchObject([{ title: "Door bell" }]);
});
