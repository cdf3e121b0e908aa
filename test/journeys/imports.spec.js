import { zipSync } from "fflate";
import { toDatanorm } from "../../dev/demo/datanorm.js";
import { joinLines } from "../catalogueFiles/support/readFiles.js";
import { withTablesHeld } from "../support/masterData.js";
import { expect, test } from "./support/test.js";

const SUPPLIER = "Example wholesale";
const CABLE = { articleNo: "0110320", text: "NYM-J 3x1,5 grün", unit: "m", price: "79.50", priceBasis: 100 };
const SOCKET = { articleNo: "4188030", text: "Socket outlet", unit: "piece", price: "5.10" };

const createCsvFile = (...lines) => ({ name: "list.csv", bytes: joinLines(lines) });
const getCountTile = (device, name) => device.page.getByRole("group", { name, exact: true });

async function listActivePrices(office) {
  const { items } = await office.api.get("/office/articles");
  return items.filter(({ active }) => active).map(({ articleNo, price }) => [articleNo, price]);
}

async function uploadForFirstSupplier(device, file) {
  await device.tapAll("Office", "Catalogue", "Import a catalogue");
  await device.type("Supplier’s name", SUPPLIER);
  await device.chooseFiles("Choose files", [file]);
  await device.tap("Check the files");
}

async function uploadForKnownSupplier(device, file) {
  await device.tapAll("Office", "Catalogue", "Import a catalogue", SUPPLIER);
  await device.chooseFiles("Choose files", [file]);
  await device.tap("Check the files");
}

async function acceptCatalogue(device) {
  await device.tap("Use this catalogue");
  await device.see(`The catalogue of ${SUPPLIER} is saved`);
}

async function uploadCustomerList(device, file) {
  await device.tapAll("Office", "Customers", "Import from a file");
  await device.chooseFiles("Choose a file", [file]);
  await device.tap("Check the file");
}

test("a zipped DATANORM delivery is checked, used and released", async ({ company, office, openTablet }) => {
  const tablet = await openTablet(company.office);
  const bytes = zipSync({ "january/DATANORM.001": toDatanorm([CABLE, SOCKET]) });
  await uploadForFirstSupplier(tablet, { name: "january.zip", bytes });

  await tablet.see("january.zip · DATANORM 5 · 2 articles");
  await tablet.see("NYM-J 3x1,5 grün");
  await tablet.see("€79.50 per 100");
  expect(await listActivePrices(office)).toEqual([]);

  await acceptCatalogue(tablet);
  await tablet.tapAll("Go to release", "Release version 1", "Release now");
  await tablet.see("Everything is released");
  await tablet.see("Has version 1");
});

test("a complete list shows old prices and deactivates what it leaves out", async ({ company, office, openTablet }) => {
  await office.releaseCatalogue({ articles: [CABLE, SOCKET] });
  const tablet = await openTablet(company.office);
  await uploadForKnownSupplier(tablet, { name: "DATANORM.001", bytes: toDatanorm([{ ...CABLE, price: "85.00" }]) });

  await tablet.see("Was €79.50");
  await expect(getCountTile(tablet, "0 No longer sold")).toBeVisible();
  await tablet.tap("This is the supplier’s complete list");
  await expect(getCountTile(tablet, "1 No longer sold")).toBeVisible();

  await acceptCatalogue(tablet);
  expect(await listActivePrices(office)).toEqual([["0110320", "85.00"]]);
});

test("a truncated file shows its unreadable row and cannot be the complete list", async ({
  company,
  office,
  openTablet,
}) => {
  await office.releaseCatalogue({ articles: [CABLE, SOCKET] });
  const tablet = await openTablet(company.office);
  const bytes = Buffer.concat([toDatanorm([CABLE]), Buffer.from("A;N;555;Junction b")]);
  await uploadForKnownSupplier(tablet, { name: "DATANORM.001", bytes });

  await tablet.see("Nothing is removed for being missing");
  await tablet.seeNo("This is the supplier’s complete list");
  await tablet.tap(/Unreadable/);
  await tablet.see("Line 3 of DATANORM.001");
  await tablet.see("The file ends in the middle of this row.");
});

test("the clerk matches the columns of a list with unknown headings", async ({ company, office, openPhone }) => {
  const phone = await openPhone(company.office);
  await uploadForFirstSupplier(phone, createCsvFile("Varenr;Tekst;Pris", "0017;Cabinet;55300"));

  await phone.see("The headings were not recognised");
  await phone.select("Article number", "A: Varenr");
  await phone.select("Text", "B: Tekst");
  await phone.select("Price", "C: Pris");
  await phone.tap("1250");
  await phone.tap("Check again");

  await acceptCatalogue(phone);
  expect(await listActivePrices(office)).toEqual([["0017", "553.00"]]);
});

test("a corrected column is remembered for the supplier's next list", async ({ company, openTablet }) => {
  const tablet = await openTablet(company.office);
  const headings = "Article number;Description;Price;Agreed";
  await uploadForFirstSupplier(tablet, createCsvFile(headings, "1;Cabinet;99,00;80,00"));
  await tablet.tap("Change columns");
  await tablet.select("Price", "D: Agreed");
  await tablet.tap("Check again");
  await tablet.see("€80.00");
  await acceptCatalogue(tablet);

  await uploadForKnownSupplier(tablet, createCsvFile(headings, "1;Cabinet;99,00;82,00"));
  await tablet.see("The list was read with your choices from last time.");
  await tablet.see("€82.00");
});

test("an ambiguous decimal mark is a question to the clerk", async ({ company, office, openTablet }) => {
  const tablet = await openTablet(company.office);
  await uploadForFirstSupplier(tablet, createCsvFile("Article number;Description;Price", "1;Cabinet;1.234"));

  await tablet.see("The price 1.234 in line 2 can be read in two ways.");
  await tablet.tap("€1,234.00");

  await acceptCatalogue(tablet);
  expect(await listActivePrices(office)).toEqual([["1", "1234.00"]]);
});

test("two price columns are a question to the clerk", async ({ company, office, openTablet }) => {
  const tablet = await openTablet(company.office);
  await uploadForFirstSupplier(tablet, createCsvFile("SKU;Description;Price 2026;Price 2027", "1;Cabinet;10,00;11,00"));

  await tablet.tap("Price 2027: 11,00");

  await acceptCatalogue(tablet);
  expect(await listActivePrices(office)).toEqual([["1", "11.00"]]);
});

test("a file that is no catalogue is refused, and other files can be chosen", async ({ company, openTablet }) => {
  const tablet = await openTablet(company.office);
  await uploadForFirstSupplier(tablet, { name: "letter.pdf", bytes: "%PDF-1.7\0\0\0" });
  await tablet.see("“letter.pdf” is not a catalogue.");

  await tablet.tap("Choose other files");
  await tablet.chooseFiles("Choose files", [{ name: "DATANORM.001", bytes: toDatanorm([CABLE]) }]);
  await tablet.tap("Check the files");
  await expect(getCountTile(tablet, "1 New")).toBeVisible();
});

test("cancelling while the articles are saved changes nothing", async ({ server, company, office, openTablet }) => {
  const tablet = await openTablet(company.office);
  await uploadForFirstSupplier(tablet, { name: "DATANORM.001", bytes: toDatanorm([CABLE]) });
  await expect(getCountTile(tablet, "1 New")).toBeVisible();

  await withTablesHeld(server.db, ["articles"], async (waitUntilBlocked) => {
    await tablet.tap("Use this catalogue");
    await waitUntilBlocked();
    await tablet.tap("Cancel the import");
    await tablet.see("Who sent the files?");
  });

  expect(await listActivePrices(office)).toEqual([]);
  expect((await office.api.get("/office/imports")).items).toEqual([]);
});

test("a checked import is found again after a restart", async ({ company, openTablet }) => {
  const tablet = await openTablet(company.office);
  await uploadForFirstSupplier(tablet, { name: "DATANORM.001", bytes: toDatanorm([CABLE]) });
  await expect(getCountTile(tablet, "1 New")).toBeVisible();

  await tablet.restart();
  await tablet.tapAll("Office", "Catalogue", /Waiting for your check/);
  await expect(getCountTile(tablet, "1 New")).toBeVisible();
});

test("a customer list adds customers with their sites", async ({ company, openTablet }) => {
  const tablet = await openTablet(company.office);
  await uploadCustomerList(
    tablet,
    createCsvFile(
      "Kundennummer;Name;Objekt;Straße;PLZ;Ort",
      "0010;Bäckerei Müller;Backstube;Mühlweg 4;01067;Dresden",
      "0010;Bäckerei Müller;Laden;Markt 1;01067;Dresden",
    ),
  );
  await expect(getCountTile(tablet, "1 New customers")).toBeVisible();
  await expect(getCountTile(tablet, "2 New sites")).toBeVisible();

  await tablet.tapAll("Use this list", "Release later", "Bäckerei Müller");
  await tablet.see("Mühlweg 4, 01067 Dresden");
  await tablet.see("Markt 1, 01067 Dresden");
});

test("a file that is no customer list is refused", async ({ company, openTablet }) => {
  const tablet = await openTablet(company.office);
  await uploadCustomerList(tablet, { name: "letter.pdf", bytes: "%PDF-1.7\0\0\0" });
  await tablet.see("“letter.pdf” is not a customer list.");
});
