import assert from "node:assert/strict";
import { test } from "node:test";
import { FILE_LIMITS } from "@voltdocket/domain/catalogueFiles";
import { readDelivery } from "@voltdocket/server/catalogueFiles/readDelivery";
import { zipSync } from "fflate";
import { createVersion5File } from "./support/datanormFiles.js";
import { joinLines, readFiles } from "./support/readFiles.js";

const DATANORM = Buffer.from(createVersion5File("A;N;1;Clip;;PCE;1;1;45;"));
const PRICE_LIST = joinLines(["SKU;Description;Price", "1;Clip;0,45"]);

const CENTRAL_DIRECTORY_SIGNATURE = "PK\x01\x02";
const FLAGS_OFFSET = 8;
const CHECKSUM_OFFSET = 16;
const UNCOMPRESSED_SIZE_OFFSET = 24;
const ENCRYPTED_AND_DEFLATED = 0x0008_0001;

/** Returns a ZIP of one entry, with the 32 bits at `offset` of its directory record replaced by `value`. */
function createPatchedZip(entryPath, offset, value) {
  const archive = Buffer.from(zipSync({ [entryPath]: DATANORM }));
  archive.writeUInt32LE(value, archive.lastIndexOf(CENTRAL_DIRECTORY_SIGNATURE) + offset);
  return archive;
}

const createRecords = (count, createRecord) =>
  createVersion5File(Array.from({ length: count }, (_, index) => createRecord(index)).join("\n"));

for (const [description, files, code] of [
  ["an empty file", { "list.csv": "" }, "fileIsEmpty"],
  ["a PDF", { "list.pdf": "%PDF-1.7\n\0\0\0" }, "notACatalogue"],
  ["a letter", { "letter.txt": "Dear customer,\nour prices rise in May.\n" }, "notACatalogue"],
  ["an XLS file", { "list.xls": Buffer.from("d0cf11e0a1b11ae1", "hex") }, "saveAsXlsx"],
  ["an ODS file", { "list.ods": zipSync({ mimetype: Buffer.from("spreadsheet") }) }, "saveAsXlsx"],
  ["a list of headings only", { "list.csv": "SKU;Description;Price\n" }, "noArticlesInFile"],
  ["a pair of price lists", { "a.csv": PRICE_LIST, "b.csv": PRICE_LIST }, "oneListAtATime"],
  ["DATANORM 3", { "DATANORM.001": `V 070127${" ".repeat(115)}03DEM\r\n` }, "datanormVersion"],
  ["DATANORM without its header", { "DATANORM.001": "A;N;1;Clip;;PCE;1;1;45;" }, "datanormWithoutHeader"],
  ["a truncated ZIP", { "a.zip": zipSync({ "DATANORM.001": DATANORM }).subarray(0, 60) }, "fileDamaged"],
  ["a ZIP with a wrong checksum", { "a.zip": createPatchedZip("DATANORM.001", CHECKSUM_OFFSET, 1) }, "fileDamaged"],
  [
    "an encrypted ZIP",
    { "a.zip": createPatchedZip("DATANORM.001", FLAGS_OFFSET, ENCRYPTED_AND_DEFLATED) },
    "fileHasPassword",
  ],
]) {
  test(`${description} is refused with ${code}`, () => assert.rejects(readFiles(files), { code }));
}

test("a delivery over the size limit is refused without being read", async () => {
  const source = { name: "DATANORM.001", size: FILE_LIMITS.deliveryBytes + 1, stream: () => assert.fail("was read") };
  await assert.rejects(readDelivery([source]), { code: "deliveryTooLarge" });
});

test("a ZIP whose unpacked size is over the limit is refused", async () => {
  const archive = createPatchedZip("DATANORM.001", UNCOMPRESSED_SIZE_OFFSET, FILE_LIMITS.deliveryBytes + 1);
  await assert.rejects(readFiles({ "a.zip": archive }), { code: "deliveryTooLarge" });
});

test("a ZIP entry that understates its size is refused", async () => {
  const archive = createPatchedZip("DATANORM.001", UNCOMPRESSED_SIZE_OFFSET, 10);
  await assert.rejects(readFiles({ "a.zip": archive }), { code: "fileDamaged" });
});

test("a workbook whose unpacked size is over the limit is refused", async () => {
  const workbook = createPatchedZip("xl/workbook.xml", UNCOMPRESSED_SIZE_OFFSET, FILE_LIMITS.unpackedWorkbookBytes + 1);
  await assert.rejects(readFiles({ "list.xlsx": workbook }), { code: "workbookTooLarge" });
});

test("more files than the limit are refused", async () => {
  const files = Array.from({ length: FILE_LIMITS.files + 1 }, (_, index) => [`volume.${index}`, DATANORM]);
  await assert.rejects(readFiles(Object.fromEntries(files)), { code: "tooManyFiles" });
});

test("more articles than the limit are refused", async () => {
  const content = createRecords(FILE_LIMITS.articles + 1, (index) => `A;N;${index};a;;;;;;`);
  await assert.rejects(readFiles({ "DATANORM.001": content }), { code: "tooManyArticles" });
});

test("more groups than the limit are refused", async () => {
  const content = createRecords(FILE_LIMITS.groups + 1, (index) => `S;${index};;Group;`);
  await assert.rejects(readFiles({ "DATANORM.WRG": content }), { code: "tooManyGroups" });
});

test("more renumberings than the limit are refused", async () => {
  const content = createRecords(FILE_LIMITS.renumberings + 1, (index) => `B;X;${index};N${index};`);
  await assert.rejects(readFiles({ "DATANORM.001": content }), { code: "tooManyRenumberings" });
});

test("a line of several megabytes is refused", async () => {
  await assert.rejects(readFiles({ "list.csv": "a;".repeat(2_000_000) }), { code: "lineTooLong" });
});
