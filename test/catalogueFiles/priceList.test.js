import assert from "node:assert/strict";
import { test } from "node:test";
import { createWorkbook } from "./support/createWorkbook.js";
import { joinLines, readCsv, readFiles, selectFields } from "./support/readFiles.js";

const HEADINGS = "SKU;Description;Unit;Price";
const createSheet = (...rows) => [HEADINGS.split(";"), ...rows];

test("a column headed Unit that holds quantities is the price basis", async () => {
  const { entries } = await readCsv([HEADINGS, "1;Cable;100;85,00"]);
  assert.equal(entries[0].priceBasis, 100);
});

test("a column headed Artikel is the text if it holds words", async () => {
  const { entries } = await readCsv(["Nr.;Artikel;Preis", "A1;Abzweigdose grau;1,00"]);
  assert.deepEqual(selectFields(entries, "articleNo", "text"), [["A1", "Abzweigdose grau"]]);
});

test("a column headed Artikel is the number if it holds numbers", async () => {
  const { entries } = await readCsv(["Nr.;Artikel;Preis", "1;0110320;1,00"]);
  assert.deepEqual(selectFields(entries, "action", "articleNo"), [["update", "0110320"]]);
});

test("an unknown unit is kept as written", async () => {
  assert.equal((await readCsv([HEADINGS, "1;Cable;Trommel;85,00"])).entries[0].unit, "Trommel");
});

test("absent price and unit columns are reported", async () => {
  const { warningCodes } = await readCsv(["SKU;Description", "1;Cable"]);
  assert.deepEqual(warningCodes, ["listWithoutPrices", "listWithoutUnits"]);
});

for (const articleNo of ["4,01235E+12", "01. Feb", "Mrz 16", "12-Mar", "#N/A"]) {
  test(`the spreadsheet-converted number "${articleNo}" makes its row unreadable`, async () => {
    const { unreadableRows } = await readCsv([HEADINGS, `${articleNo};Cable;m;1,00`]);
    assert.deepEqual(selectFields(unreadableRows, "code"), [["numberSpoiled"]]);
  });
}

test("article numbers that merely resemble dates or exponents are kept", async () => {
  const articleNumbers = ["MAR-16", "12E3", "21.05.2010"];
  const { entries } = await readCsv([HEADINGS, ...articleNumbers.map((articleNo) => `${articleNo};Cable;m;1,00`)]);
  assert.deepEqual(selectFields(entries, "articleNo").flat(), articleNumbers);
});

test("XLSX date cells in the number or price column are unreadable", async () => {
  const date = { value: new Date("2027-02-01"), format: "dd.mm.yyyy" };
  const workbook = await createWorkbook({ Prices: createSheet([date, "Cable", "m", 1], ["2", "Box", "each", date]) });
  const { unreadableRows } = await readFiles({ "list.xlsx": workbook });
  assert.deepEqual(selectFields(unreadableRows, "code"), [["numberSpoiled"], ["priceIsDate"]]);
});

test("each invalid row is reported with its line and reason", async () => {
  const { unreadableRows } = await readCsv([
    HEADINGS,
    "1;Cable;m;1,00",
    ";Box;each;1,00",
    "3;Clip",
    "4;Clip; grey;each;1,00",
    "5;;each;1,00",
  ]);
  assert.deepEqual(selectFields(unreadableRows, "line", "code"), [
    [3, "rowWithoutArticleNo"],
    [4, "tooFewCells"],
    [5, "tooManyCells"],
    [6, "rowWithoutText"],
  ]);
});

test("an unquoted decimal comma in a comma-separated list never truncates the price", async () => {
  const { entries, unreadableRows } = await readCsv(["SKU,Description,Price", "1,Cable,1,50"]);
  assert.deepEqual([entries, unreadableRows[0].code], [[], "tooManyCells"]);
});

test("of two different rows with one number, the first is used and the second reported", async () => {
  const { entries, unreadableRows } = await readCsv([HEADINGS, "1;Cable;m;1,00", "1;Cable;m;2,00"]);
  assert.deepEqual(selectFields(entries, "price"), [["1.00"]]);
  assert.deepEqual(selectFields(unreadableRows, "line", "code"), [[3, "numberTwice"]]);
});

test("an unclosed quotation mark does not consume the following rows", async () => {
  const { entries } = await readCsv([HEADINGS, '1;"Quick clip;each;1,00', '2;Pipe 3/4";m;2,00']);
  assert.deepEqual(selectFields(entries, "text"), [['"Quick clip'], ['Pipe 3/4"']]);
});

test("a list that ends inside a row is marked as truncated", async () => {
  const { summary } = await readFiles({ "list.csv": `${joinLines([HEADINGS, "1;Cable;m;1,00"])}2;Bo` });
  assert.equal(summary.looksCutOff, true);
});

test("a list without headings yields a question about its columns", async () => {
  const { summary } = await readCsv(["0017;Cabinet;12,00", "0018;Door;3,00"]);
  assert.deepEqual(selectFields(summary.questions, "code"), [["whichColumns"]]);
});

test("the columns option reads a list without headings from its first row", async () => {
  const { entries } = await readCsv(["0017;Cabinet;12,00"], { columns: { articleNo: 0, text: 1, price: 2 } });
  assert.deepEqual(selectFields(entries, "articleNo", "price"), [["0017", "12.00"]]);
});

test("remembered columns are ignored when the headings have changed", async () => {
  const { summary } = await readCsv([HEADINGS, "1;Cable;m;1,00"], { columns: { articleNo: 0, text: 1, price: 3 } });
  const files = { "list.csv": joinLines(["SKU;Description;Price;Weight", "1;Cable;2,00;9,00"]) };
  const { entries } = await readFiles(files, { remembered: summary.remember });
  assert.equal(entries[0].price, "2.00");
});

const TWO_SHEETS = {
  "list.xlsx": await createWorkbook({
    Cables: createSheet(["1", "Cable", "m", 1]),
    Boxes: createSheet(["2", "Box", "each", 2]),
  }),
};

test("further sheets with lists are reported", async () => {
  const { summary } = await readFiles(TWO_SHEETS);
  assert.deepEqual(summary.warnings, [{ code: "sheetsLeftOut", params: { sheet: "Cables", others: "Boxes" } }]);
});

test("the sheet option selects the sheet", async () => {
  const { entries } = await readFiles(TWO_SHEETS, { options: { sheet: "Boxes" } });
  assert.deepEqual(selectFields(entries, "text"), [["Box"]]);
});
