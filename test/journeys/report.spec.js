import { downloadFile } from "../../src/services/upload.js";
import { readPdfPages, readPdfText } from "../support/pdf.js";
import { recordArticle, CABLE, FLUSH_BOX } from "./support/articles.js";
import { expect, test } from "./support/jobTest.js";
import { signAsTechnician, signReport } from "./support/signing.js";

const toInstant = (time) => `2027-01-07T${time}:00+01:00`;
const readSharedPdf = async (phone) => readPdfText((await phone.share("Share PDF")).bytes);

async function signWithCable(phone) {
  await recordArticle(phone, CABLE);
  await phone.tap("Finish and sign");
  await signReport(phone);
  await phone.tap("Done");
  await phone.see("Completed");
}

async function changeCableQuantityTo15(phone) {
  await phone.tapAll("Material", CABLE.name, "1", "5", /^Save/, "Change it");
  await expect(phone.control(CABLE.name)).toContainText("15 m");
  await phone.tap("Back");
}

test("acceptance 7: two jobs created on one day each list only their own records", async ({
  company,
  office,
  openPhone,
}) => {
  await office.addCustomer();
  await office.releaseCatalogue();
  const phone = await openPhone(company.technician, { now: toInstant("07:00") });

  async function recordJob(title, article, start, end) {
    await phone.tapAll("Jobs", "New job");
    await phone.type("Title", title);
    await phone.tapAll("Harbour Bakery", "Create job");
    await recordArticle(phone, article);
    await phone.setClock(toInstant(start));
    await phone.tap("Start work");
    await phone.see("Work started.");
    await phone.setClock(toInstant(end));
    await phone.tapAll("Stop work", "Back");
  }

  async function generateReport(title) {
    await phone.tapAll(title, "Finish and sign");
    await signReport(phone);
    const text = await readSharedPdf(phone);
    await phone.tapAll("Done", "Back");
    return text;
  }

  await recordJob("Kitchen", CABLE, "08:00", "09:37");
  await recordJob("Cellar", FLUSH_BOX, "10:00", "10:45");
  const kitchenReport = await generateReport("Kitchen");
  const cellarReport = await generateReport("Cellar");

  expect(kitchenReport).toMatch(/Kitchen .*08:00–09:37 Work 97 min .*0110320 .* 12 m/);
  expect(kitchenReport).not.toMatch(/Cellar|10:00–10:45|2204117/);
  expect(cellarReport).toMatch(/Cellar .*10:00–10:45 Work 45 min .*2204117 .* 6 pieces/);
  expect(cellarReport).not.toMatch(/Kitchen|08:00–09:37|0110320/);
});

test("acceptance 10: editing a material line reopens a signed job", async ({ phone, office, job }) => {
  await signWithCable(phone);
  await expect.poll(() => office.getJob(job.id)).toMatchObject({ status: "completed" });

  await changeCableQuantityTo15(phone);

  await phone.see("In progress");
  await phone.see("Needs a new signature");
  await expect.poll(() => office.getJob(job.id)).toMatchObject({ status: "in_progress" });
});

test("a replaced report keeps the content that was signed", async ({ phone }) => {
  await signWithCable(phone);
  await changeCableQuantityTo15(phone);
  await phone.tap("Finish and sign");
  await signReport(phone);
  expect(await readSharedPdf(phone)).toContain("15 m");

  await phone.tap(/Replaced/);
  await phone.see("This report no longer counts.");
  expect(await readSharedPdf(phone)).toContain("12 m");
});

test("tap budget: both signatures take at most six taps, with a timer running", async ({ phone }) => {
  await phone.tap("Start work");

  const tapCount = await phone.countTaps(async () => {
    await phone.tapAll("Finish and sign", "Stop my timer");
    await signReport(phone);
  });

  const { bytes } = await phone.share("Share PDF");
  expect(await readPdfPages(bytes)).toMatchObject([{ signatureCount: 2 }]);
  expect(tapCount).toBeLessThanOrEqual(6);
});

test("the server receives the same PDF that the phone shares", async ({ phone, office, job }) => {
  await phone.tap("Finish and sign");
  await signReport(phone);
  const { bytes } = await phone.share("Share PDF");

  await expect.poll(() => office.getJob(job.id)).toMatchObject({ records: { workReport: [{ hasPdf: true }] } });
  const { records } = await office.getJob(job.id);
  expect(bytes.equals(await downloadFile(office.api, records.workReport[0].pdfRef))).toBe(true);
});

test.describe("with the customer absent", () => {
  test.beforeEach(async ({ phone }) => {
    await phone.tapAll("Finish and sign", "Get signatures", "Customer not there");
    await phone.type("Reason", "Shop closed");
    await phone.tap("Sign alone");
    await phone.control("Finish report").waitFor();
  });

  test("the PDF prints the reason", async ({ phone }) => {
    await signAsTechnician(phone);
    expect(await readSharedPdf(phone)).toContain("Customer not there: Shop closed");
  });

  test("an empty technician signature is rejected", async ({ phone }) => {
    await phone.tap("Finish report");
    await phone.see("Please sign in the white box first.");
  });

  test("signing resumes after a restart", async ({ phone, job }) => {
    await phone.restart();
    await phone.tapAll(job.title, "Finish and sign", "Go on signing");
    await signAsTechnician(phone);
    await expect(phone.page.getByRole("img", { name: /signature$/ })).toHaveAccessibleName("Technician’s signature");
  });
});
