import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { FILE_LIMITS } from "@voltdocket/domain/catalogueFiles";
import iconv from "iconv-lite";
import { uploadFile } from "../../src/services/upload.js";
import { createWorkbook } from "../catalogueFiles/support/createWorkbook.js";
import { joinLines, selectFields } from "../catalogueFiles/support/readFiles.js";
import { openOffice } from "../support/masterData.js";
import { startTestServer } from "../support/server.js";

const HEADINGS = "Kunden-Nr.;Name;Objekt;Straße;PLZ;Ort";
const BAKEHOUSE = "0010;Bäckerei Müller;Backstube;Mühlweg 4;01067;Dresden";
const SHOP = "0010;Bäckerei Müller;Laden;Hauptstraße 1;01067;Dresden";
const LIST = joinLines([HEADINGS, BAKEHOUSE, SHOP]);
const LIST_ROWS = [HEADINGS, BAKEHOUSE, SHOP].map((line) => line.split(";"));
const EXPECTED_SITES = [
  ["0010", "Bäckerei Müller", "Backstube", "Mühlweg 4, 01067 Dresden"],
  ["0010", "Bäckerei Müller", "Laden", "Hauptstraße 1, 01067 Dresden"],
];

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

async function createImporter() {
  const { api, company } = await openOffice(server);

  async function uploadList(content) {
    const bytes = Buffer.from(content);
    const id = randomUUID();
    const read = async (start, length) => bytes.subarray(start, start + length);
    await uploadFile(api, { id, purpose: "customers", file: { name: "customers", size: bytes.length, read } });
    return id;
  }

  const postList = async (action, content, options) =>
    api.post(`/office/customer-imports/${action}`, { uploadId: await uploadList(content), options });

  async function listSites() {
    const sites = await server.db.all(
      `SELECT number, name, label, address_text FROM sites JOIN customers ON customers.id = customer_id
       WHERE sites.company_id = $1 AND sites.active ORDER BY number, label`,
      [company.id],
    );
    return sites.map(Object.values);
  }

  return {
    api,
    uploadList,
    listSites,
    checkList: (content) => postList("check", content),
    importList: (content, options) => postList("use", content, options),
  };
}

const VARIANTS = {
  "UTF-8": LIST,
  "Windows-1252 and a title row": iconv.encode(`Kundenliste 2027\r\n\r\n${LIST}`, "windows-1252"),
  "reversed columns": joinLines(LIST_ROWS.map((cells) => cells.toReversed().join(","))),
  XLSX: await createWorkbook({ Kunden: LIST_ROWS }),
};

for (const [description, content] of Object.entries(VARIANTS)) {
  test(`a customer list saved with ${description} yields the same sites`, async () => {
    const { importList, listSites } = await createImporter();
    await importList(content);
    assert.deepEqual(await listSites(), EXPECTED_SITES);
  });
}

test("a check counts the changes without saving them", async () => {
  const { checkList, listSites } = await createImporter();
  assert.deepEqual((await checkList(LIST)).counts, { customers: 1, new: 1, changed: 0, newSites: 2, unreadable: 0 });
  assert.deepEqual(await listSites(), []);
});

test("concurrent imports of one list create each site once", async () => {
  const { importList, listSites } = await createImporter();
  await Promise.all([importList(LIST), importList(LIST)]);
  assert.deepEqual(await listSites(), EXPECTED_SITES);
});

test("a site that a later list omits stays active", async () => {
  const { importList, listSites } = await createImporter();
  await importList(LIST);
  await importList(joinLines([HEADINGS, SHOP]));
  assert.deepEqual(await listSites(), EXPECTED_SITES);
});

test("a known number with a new name renames the customer", async () => {
  const { importList } = await createImporter();
  await importList(LIST);
  const { counts } = await importList(LIST.replaceAll("Müller", "Schulz"));
  assert.deepEqual(counts, { customers: 1, new: 0, changed: 1, newSites: 0, unreadable: 0 });
});

test("an abbreviated street name matches the stored site", async () => {
  const { importList, listSites } = await createImporter();
  await importList(LIST);
  await importList(joinLines(["Name;Straße;PLZ;Ort", "Bäckerei Müller;Hauptstr. 1;01067;Dresden"]));
  assert.deepEqual(await listSites(), EXPECTED_SITES);
});

test("a British postcode selects the British address order", async () => {
  const { importList, listSites } = await createImporter();
  await importList(
    joinLines(["First name,Surname,Street,House no,Postcode,Town", "Ann,Lee,Mill Lane,4,LS1 4AP,Leeds"]),
  );
  assert.deepEqual(await listSites(), [["", "Ann Lee", "4 Mill Lane", "4 Mill Lane, Leeds LS1 4AP"]]);
});

test("each invalid row is reported with its line and reason", async () => {
  const { checkList } = await createImporter();
  const { unreadable } = await checkList(joinLines([HEADINGS, SHOP, "11;;;Markt 2;;Bonn", "0010;Lee;;Markt 3;;Bonn"]));
  assert.deepEqual(selectFields(unreadable, "line", "code"), [
    [3, "rowWithoutName"],
    [4, "numberTwice"],
  ]);
});

test("a list with unknown headings is saved only once its columns are given", async () => {
  const { importList, listSites } = await createImporter();
  const content = joinLines(["Kundenr;Navn;Gate", "7;Hansen;Storgata 1"]);
  await assert.rejects(importList(content), { code: "whichCustomerColumns" });
  await importList(content, { columns: { number: 0, name: 1, street: 2 } });
  assert.deepEqual(await listSites(), [["7", "Hansen", "Storgata 1", "Storgata 1"]]);
});

test("more rows than the limit are refused", async () => {
  const { checkList } = await createImporter();
  const content = `Customer number;Name\n${"1;Lee\n".repeat(FILE_LIMITS.customerRows + 1)}`;
  await assert.rejects(checkList(content), { code: "tooManyCustomerRows" });
});

test("another company's upload cannot be read", async () => {
  const uploadId = await (await createImporter()).uploadList(LIST);
  const { api } = await createImporter();
  await assert.rejects(api.post("/office/customer-imports/check", { uploadId }), { code: "notFound" });
});
