import { toDatanorm } from "../../dev/demo/datanorm.js";
import { previewPlugins } from "../../dev/server/previewPlugins.js";
import { readArchive } from "../support/exportArchive.js";
import { readPdfText } from "../support/pdf.js";
import { runAdmin } from "../support/processes.js";
import { startTestServer } from "../support/server.js";
import * as screens from "./support/officeScreens.js";
import { signReport } from "./support/signing.js";
import { test as base, expect } from "./support/test.js";

const OFFICE_LOGIN = "olivia@example.com";
const TECHNICIAN_LOGIN = "tom@example.com";
const ARTICLES = [
  { articleNo: "0110320", text: "Sheathed cable", unit: "m", price: "85.00", priceBasis: 100 },
  { articleNo: "4188030", text: "Socket outlet", unit: "piece", price: "5.10" },
];

const toInstant = (time) => `2025-01-07T${time}:00+01:00`;

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
  emptyServer: async ({}, provide) => {
    const server = await startTestServer({ plugins: previewPlugins });
    await provide(server);
    await server.stop();
  },
});

async function addMaterial(phone, { articleNo, text }, keys) {
  await phone.tap("Add material");
  await phone.page.getByRole("searchbox").fill(articleNo);
  for (const name of [text, ...keys, "Done"]) await phone.tap(name);
}

test("a new company goes from the admin command to an invoiced export that matches the report", async ({
  emptyServer,
  openPhone,
  openTablet,
}) => {
  const { url: serverUrl, databaseUrl, outbox } = emptyServer;
  const tablet = await openTablet(null, { serverUrl });
  const phone = await openPhone(null, { serverUrl, now: toInstant("06:00") });

  await test.step("the operator creates the company, and its office user accepts the invitation", async () => {
    await runAdmin(
      databaseUrl,
      "company",
      "create",
      "Bright Electrical",
      "--login",
      OFFICE_LOGIN,
      "--display-name",
      "Olivia Park",
    );
    const { code } = await outbox.take(OFFICE_LOGIN);
    await screens.acceptInvitation(tablet, { login: OFFICE_LOGIN, code });
    await tablet.tap("Office");
    await tablet.see("0 of 6 done");
  });

  await test.step("the office completes the setup checklist", async () => {
    await tablet.tap("Enter company details");
    await tablet.type("Address", "Foundry Road 12");
    await tablet.tap("Save details");
    await tablet.tap("Start the trial");
    await tablet.tap("Start 30-day trial");
    await tablet.see("Trial until");
    await screens.enterCustomer(tablet, { name: "Harbour Bakery", siteName: "Bakehouse", address: "Mill Lane 4" });
    await screens.importFirstCatalogue(tablet, { name: "DATANORM.001", bytes: toDatanorm(ARTICLES) });
    await screens.inviteTechnician(tablet, { name: "Tom Weber", login: TECHNICIAN_LOGIN });
    await screens.openSection(tablet, "Overview");
    await tablet.see("5 of 6 done");
    await screens.releaseVersion(tablet, 1);
    await screens.planJob(tablet, {
      title: "Oven circuit",
      customerName: "Harbour Bakery",
      technicianName: "Tom Weber",
    });
  });

  const report = await test.step("the technician joins, records the job and gets it signed", async () => {
    const { code } = await outbox.take(TECHNICIAN_LOGIN);
    await screens.acceptInvitation(phone, { login: TECHNICIAN_LOGIN, code });
    await phone.tap("Jobs");
    await phone.tap("Oven circuit");
    for (const [time, button, notice] of [
      ["07:36", "Start travel", "Travel started."],
      ["08:00", "Start work", "Work started."],
      ["09:00", "Start break", "Break started."],
      ["09:15", "Stop break", "Break saved"],
      ["09:52", "Stop work", "Work saved"],
    ]) {
      await phone.setClock(toInstant(time));
      await phone.tap(button);
      await phone.see(notice);
    }
    await addMaterial(phone, ARTICLES[0], ["1", "2", "Add 12 m"]);
    await addMaterial(phone, ARTICLES[1], ["3", "Add 3 pieces"]);
    await phone.tap("Finish and sign");
    await signReport(phone);
    return phone.share("Share PDF");
  });

  await test.step("the export holds the signed PDF and the same totals", async () => {
    await screens.openSection(tablet, "Export");
    await expect(tablet.control("Export 1 job")).toBeEnabled({ timeout: 40_000 });
    await tablet.tap("Export 1 job");
    await tablet.tap("Export now");
    const archive = readArchive((await tablet.share("Download")).bytes);

    expect(report.bytes.equals(archive.files["reports/report-1001.pdf"])).toBe(true);
    const reportText = await readPdfText(report.bytes);
    for (const line of ["Total work 97 min", "Total travel 24 min", "Sheathed cable 12 m", "Socket outlet 3 pieces"]) {
      expect(reportText).toContain(line);
    }
    expect(archive.rows("jobs")).toMatchObject([
      { work_minutes: "97", travel_minutes: "24", break_minutes: "15", material_total: "25.50" },
    ]);
    const invoiceLines = archive.rows("invoice-lines").sort((left, right) => left.quantity - right.quantity);
    expect(invoiceLines).toMatchObject([
      { article_number: "4188030", quantity: "3", total: "15.30" },
      { article_number: "0110320", quantity: "12", total: "10.20" },
      { kind: "travel", quantity: "24" },
      { kind: "work", quantity: "97" },
    ]);
  });

  await test.step("the office marks the job invoiced, and the phone shows it", async () => {
    await tablet.tap("Mark invoiced");
    await tablet.tap("Yes, invoiced");
    await expect(tablet.control("Oven circuit")).toContainText("Invoiced");
    await screens.syncDevice(phone);
    await phone.tap("Jobs");
    await expect(phone.control("Oven circuit")).toContainText("Invoiced");
  });
});
