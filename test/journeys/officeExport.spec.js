import { readArchive } from "../support/exportArchive.js";
import { addLine } from "../support/fieldWork.js";
import { openSection } from "./support/officeScreens.js";
import { expect, test } from "./support/officeTest.js";

async function createSignedJob(desk, title, signOptions) {
  const job = await desk.assignJob({ title });
  const line = await addLine(desk.phone, job);
  await desk.sign(job, signOptions);
  await desk.api.put(`/office/jobs/${job.id}/prices`, { lineIds: [line.id], unit: "m", price: "85", priceBasis: 100 });
}

async function chooseGermanFormat(tablet) {
  await openSection(tablet, "Export");
  for (const name of ["File format", "Semicolon", "Comma (12,50)", "Save format"]) await tablet.tap(name);
  await tablet.see("Semicolon between columns, numbers as 12,50");
}

async function exportOneJob(tablet) {
  await tablet.tap("Export 1 job");
  await tablet.tap("Export now");
  return tablet.share("Download");
}

test("an export uses the chosen separator and decimal mark", async ({ desk, tablet }) => {
  await createSignedJob(desk, "Kitchen");
  await chooseGermanFormat(tablet);
  const { bytes } = await exportOneJob(tablet);
  expect(readArchive(bytes, ";").rows("invoice-lines")).toMatchObject([{ article_number: "0110320", total: "10,20" }]);
});

test("a past export downloads unchanged after a format change", async ({ desk, tablet }) => {
  await createSignedJob(desk, "Kitchen");
  await openSection(tablet, "Export");
  const firstDownload = await exportOneJob(tablet);

  await chooseGermanFormat(tablet);
  await tablet.tap("Past exports");
  await tablet.tap(/^Export 1 1 job/);
  expect(await tablet.share("Download")).toEqual(firstDownload);
});

test("an unticked job stays in the queue", async ({ desk, tablet }) => {
  await createSignedJob(desk, "Kitchen");
  await createSignedJob(desk, "Cellar");
  await openSection(tablet, "Export");
  await tablet.tap("Cellar");
  const { bytes } = await exportOneJob(tablet);
  expect(readArchive(bytes).rows("jobs")).toMatchObject([{ title: "Kitchen" }]);

  await tablet.tap("Back");
  await tablet.see("Cellar");
  await tablet.seeNo("Kitchen");
});

test("a job whose PDF has not arrived waits, and says so", async ({ desk, tablet }) => {
  await createSignedJob(desk, "Kitchen", { withPdf: false });
  await openSection(tablet, "Export");
  await expect(tablet.control("Kitchen")).toContainText("Waits for the signed PDF");
  await expect(tablet.control("Export jobs")).toBeDisabled();
});
