import { expect, test } from "./support/test.js";

async function releaseVersion(tablet, version) {
  await tablet.tap("Release");
  await tablet.tap(`Release version ${version}`);
  await tablet.tap("Release now");
  await tablet.see("Everything is released");
}

const openSyncTab = (phone) => phone.tap(phone.page.getByRole("tab", { name: "Sync" }));

/** Repeats a manual sync until the phone reports `version` to the server. */
async function syncUntilVersion(phone, version) {
  await openSyncTab(phone);
  await expect(async () => {
    const [response] = await Promise.all([phone.page.waitForResponse(/\/sync$/), phone.tap("Sync now")]);
    expect(response.request().postDataJSON().masterDataVersionReceived).toBe(version);
  }).toPass();
}

test("acceptance 8: a device that has version 5 downloads no catalogue", async ({ company, office, openPhone }) => {
  await office.releaseCatalogue();
  for (const name of ["Two", "Three", "Four", "Five"]) {
    await office.addCustomer({ name });
    await office.release();
  }
  const phone = await openPhone(company.technician);
  await syncUntilVersion(phone, 5);

  const downloads = [];
  phone.page.on("request", (request) => request.url().includes("/master?") && downloads.push(request.url()));
  await syncUntilVersion(phone, 5);
  await phone.restart();
  await syncUntilVersion(phone, 5);
  expect(downloads).toEqual([]);

  await office.addCustomer({ name: "Six" });
  await office.release();
  await syncUntilVersion(phone, 6);
  expect(downloads).toEqual([expect.stringContaining("since=5")]);
});

test("acceptance 12: deactivating one site hides only that site", async ({
  company,
  office,
  openPhone,
  openTablet,
}) => {
  await office.addCustomer({ sites: ["Bakehouse", "Corner shop", "Flour store"].map((label) => ({ label })) });
  await office.release();
  const [phone, tablet] = [await openPhone(company.technician), await openTablet(company.office)];
  await phone.goTo("/jobs/new");
  await phone.see("Corner shop");
  await phone.tap("Back");

  await tablet.tapAll("Office", "Customers", "Harbour Bakery", "Corner shop", "Edit site", "Deactivate");
  await tablet.see("Phones hide it after the next release");
  await releaseVersion(tablet, 2);
  await syncUntilVersion(phone, 2);

  await phone.tap("Jobs");
  await phone.tap("New job");
  await phone.see("Bakehouse");
  await phone.see("Flour store");
  await phone.seeNo("Corner shop");
  await tablet.see("Has version 2");
});

test("articles that the office adds, changes and deactivates reach the picker with the release", async ({
  company,
  office,
  openPhone,
  openTablet,
}) => {
  const createClip = (articleNo, text) => ({ articleNo, text, unit: "piece", price: "1.00" });
  await office.releaseCatalogue({ articles: [createClip("001", "Round clip"), createClip("002", "Flat clip")] });
  const job = await office.assignJob();
  const tablet = await openTablet(company.office);

  await tablet.tapAll("Office", "Catalogue", "Add article");
  await tablet.type("Article number", "X-1");
  await tablet.type("Description", "Beam clip");
  await tablet.tap("Save article");
  await tablet.see("1 article");

  await tablet.type("Search articles", "clip");
  await tablet.tap("Round clip");
  await tablet.type("Price", "2,35");
  await tablet.type("Article number", "002");
  await tablet.tap("Save article");
  await tablet.see("This supplier already has an article with this number.");
  await tablet.type("Article number", "001");
  await tablet.tap("Save article");
  await tablet.tap("Flat clip");
  await tablet.tap("Deactivate");
  await expect(tablet.text("Not released yet")).toHaveCount(3);
  await releaseVersion(tablet, 2);

  const phone = await openPhone(company.technician);
  await syncUntilVersion(phone, 2);
  await phone.goTo(`/jobs/${job.id}/material/add`);
  await phone.page.getByRole("searchbox").fill("clip");
  await phone.see("Beam clip");
  await phone.see("€2.35");
  await phone.seeNo("Flat clip");
});

test("an interrupted download shows its progress and resumes after a restart", async ({
  company,
  office,
  openPhone,
}) => {
  await office.releaseCatalogue({ count: 2500 });
  const phone = await openPhone();
  const servedUrls = [];
  let maxPageCount = 2;
  await phone.page.route(/\/master\?/, (route) => {
    if (servedUrls.length >= maxPageCount) return route.abort();
    servedUrls.push(route.request().url());
    return route.continue();
  });
  await phone.signIn(company.technician);
  await openSyncTab(phone);
  await phone.see(/4\d% received\. The rest comes with the next sync/);

  await phone.restart();
  maxPageCount = Infinity;
  await syncUntilVersion(phone, 1);
  // One page of records and three of articles.
  expect(servedUrls).toHaveLength(4);
});
