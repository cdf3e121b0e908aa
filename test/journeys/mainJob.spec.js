import { generateArticles } from "../../dev/demo/articles.js";
import { toDatanorm } from "../../dev/demo/datanorm.js";
import { enterCustomer, importFirstCatalogue, planJob, releaseVersion } from "./support/officeScreens.js";
import { expect, test } from "./support/test.js";

const ARTICLE = { articleNo: "0731905", text: "Überspannungsableiter Typ 2, 4-polig", unit: "piece", price: "118.45" };
const SEARCH_TEXT = "überspannung typ 2";
const EXPECTED_TOTAL = "€236.90";
const CATALOGUE_FILE = { name: "DATANORM.001", bytes: toDatanorm([...generateArticles({ count: 500 }), ARTICLE]) };

/** Resolves once a sync request reports that the device has received master data `version`. */
const waitForMasterData = (device, version) =>
  device.page.waitForRequest(
    (request) => request.url().endsWith("/sync") && request.postDataJSON()?.masterDataVersionReceived === version,
    { timeout: 5000 },
  );

test("an imported article is recorded with no reception, and the office sees it priced", async ({
  company,
  openPhone,
  openTablet,
}) => {
  const tablet = await openTablet(company.office);
  const phone = await openPhone(company.technician);

  await test.step("the office adds a customer, imports, releases and assigns", async () => {
    await tablet.tap("Office");
    await enterCustomer(tablet, { name: "Harbour Bakery", siteName: "Bakehouse", address: "Mill Lane 4" });
    await importFirstCatalogue(tablet, CATALOGUE_FILE);
    await tablet.see("501 new");
    await releaseVersion(tablet, 1);
    await planJob(tablet, { title: "Surge protection", customerName: "Harbour Bakery", technicianName: "Tom Weber" });
    await tablet.tap("Surge protection");
    await tablet.see("Nothing recorded yet");
  });

  await test.step("the technician syncs, loses reception and restarts the app", async () => {
    await phone.tap(phone.page.getByRole("tab", { name: "Sync" }));
    await expect(() => Promise.all([waitForMasterData(phone, 1), phone.tap("Sync now")])).toPass({ timeout: 40_000 });
    await phone.setReception(false);
    await phone.restart();
  });

  await test.step("the technician starts work, finds the article by number and by text, and adds 2", async () => {
    await phone.tap("Surge protection");
    await phone.tap("Start work");
    await phone.see("Work started.");
    await phone.tap("Add material");
    await phone.page.getByRole("searchbox").fill(ARTICLE.articleNo);
    await expect(phone.control(ARTICLE.text)).toBeVisible();
    await phone.tap("Clear");
    await expect(phone.control(ARTICLE.text)).toBeHidden();
    await phone.page.getByRole("searchbox").fill(SEARCH_TEXT);
    await phone.tap(phone.control(ARTICLE.text).filter({ hasText: ARTICLE.articleNo }));
    for (const name of ["2", "Add 2 pieces", "Done"]) await phone.tap(name);
    await tablet.see("Nothing recorded yet");
  });

  await test.step("reception returns, and the office's open screen updates with no tap", async () => {
    await phone.setReception(true);
    await expect(tablet.control(ARTICLE.text)).toContainText("2 pieces", { timeout: 40_000 });
    await expect(tablet.control(ARTICLE.text)).toContainText(EXPECTED_TOTAL);
    await tablet.see(/^Since .* · Tom Weber$/);
    await tablet.see("In progress");
  });
});
