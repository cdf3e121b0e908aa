import assert from "node:assert/strict";
import { test } from "node:test";
import { createWorkbook } from "./support/createWorkbook.js";
import { readCsv, readFiles, selectFields } from "./support/readFiles.js";

const readPrices = (cells, options) =>
  readCsv(["SKU;Description;Price", ...cells.map((cell, index) => `${index};Cable;${cell}`)], options);

const listQuestionCodes = ({ summary }) => summary.questions.map(({ code }) => code);

for (const cell of ["1234,5", "1.234,50", "1,234.50", "1 234,50 €", "EUR 1234.50", "CHF 1'234.50", "1,2345E+03"]) {
  test(`the price "${cell}" is 1234.50`, async () => {
    assert.equal((await readPrices([cell])).entries[0].price, "1234.50");
  });
}

for (const cell of ["", "0,00", "- €", "auf Anfrage", "POA"]) {
  test(`the price "${cell}" means no price`, async () => {
    assert.equal((await readPrices([cell])).entries[0].price, null);
  });
}

for (const cell of ["-3,00", "ab 3,00", "12. Mai", "1.2.27", "12/13", "#REF!", "####"]) {
  test(`the price "${cell}" makes its row unreadable`, async () => {
    const { unreadableRows } = await readPrices([cell]);
    assert.deepEqual(selectFields(unreadableRows, "line", "code"), [[2, "unreadablePrice"]]);
  });
}

test("an ambiguous decimal mark yields a question and no entries", async () => {
  const result = await readPrices(["1.234", "12"]);
  assert.deepEqual([listQuestionCodes(result), result.entries], [["whichDecimalMark"], []]);
});

test("an unambiguous price settles the decimal mark for the list", async () => {
  assert.equal((await readPrices(["1.234", "0,45"])).entries[0].price, "1234.00");
  assert.equal((await readPrices(["1.234", "0.45"])).entries[0].price, "1.234");
});

test("a list that mixes both decimal marks settles nothing", async () => {
  assert.deepEqual(listQuestionCodes(await readPrices(["1.234", "0,45", "0.45"])), ["whichDecimalMark"]);
});

test("the decimalMark option answers the question", async () => {
  assert.equal((await readPrices(["1.234"], { decimalMark: "," })).entries[0].price, "1234.00");
});

test("a numeric XLSX cell is never ambiguous", async () => {
  const workbook = await createWorkbook({
    Prices: [
      ["SKU", "Description", "Price"],
      ["1", "Cable", 1.234],
    ],
  });
  assert.equal((await readFiles({ "list.xlsx": workbook })).entries[0].price, "1.234");
});

test("the priceScale option divides prices", async () => {
  assert.equal((await readPrices(["552"], { priceScale: 100 })).entries[0].price, "5.52");
});

for (const [heading, cell, expected] of [
  ["Price per 100 m", "85,00", ["85.00", 100, "m"]],
  ["€/100 m", "85,00", ["85.00", 100, "m"]],
  ["Preis €/km", "850,00", ["850.00", 1000, "m"]],
  ["Preis pro Meter", "0,85", ["0.85", 1, "m"]],
  ["Preis je 50 Stk", "5,00", ["10.00", 100, "piece"]],
  ["Preis 2026/27", "5,00", ["5.00", 1, "piece"]],
  ["Preis / 2027", "5,00", ["5.00", 1, "piece"]],
  ["Preis", "85,00 €/100 m", ["85.00", 100, "m"]],
  ["Preis je 100 m", "1,20 € pro Stück", ["1.20", 1, "piece"]],
]) {
  test(`"${cell}" under the heading "${heading}" is ${expected[0]} per ${expected[1]} ${expected[2]}`, async () => {
    const { entries } = await readCsv([`SKU;Description;${heading}`, `1;Cable;${cell}`]);
    assert.deepEqual(selectFields(entries, "price", "priceBasis", "unit"), [expected]);
  });
}

test("a price per kilometre becomes a price per 1000 metres", async () => {
  const { entries } = await readCsv(["SKU;Description;Unit;Price", "1;Cable;km;850,00"]);
  assert.deepEqual(selectFields(entries, "price", "priceBasis", "unit"), [["850.00", 1000, "m"]]);
});

test("the net price is used only where there is no list price", async () => {
  const { entries } = await readCsv(["SKU;Description;Netto;Brutto", "1;Cable;6,00;10,00", "2;Box;3,00;"]);
  assert.deepEqual(selectFields(entries, "price", "priceKind"), [
    ["10.00", "list"],
    ["3.00", "net"],
  ]);
});

for (const headings of [
  "Listenpreis alt;Listenpreis neu",
  "Price;New price",
  "UVP;Listenpreis",
  "Preis inkl. MwSt.;Preis exkl. MwSt.",
]) {
  test(`of "${headings}" the second column is the price`, async () => {
    const { entries } = await readCsv([`SKU;Description;${headings}`, "1;Cable;11,90;10,00"]);
    assert.equal(entries[0].price, "10.00");
  });
}

for (const headings of ["Preis 2026;Preis 2027", "Preis CHF;Preis EUR", "Preis brutto;Preis netto"]) {
  test(`"${headings}" with 11,90 and 10,00 yields a question about the price column`, async () => {
    const result = await readCsv([`SKU;Description;${headings}`, "1;Cable;11,90;10,00"]);
    assert.deepEqual([listQuestionCodes(result), result.entries], [["whichPriceColumn"], []]);
  });
}

test("a currency column sets the list's currency", async () => {
  const { summary } = await readCsv(["SKU;Description;Price;Currency", "1;Cable;10,00;CHF"]);
  assert.equal(summary.currency, "CHF");
});
