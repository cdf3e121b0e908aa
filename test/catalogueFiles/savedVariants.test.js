import assert from "node:assert/strict";
import { test } from "node:test";
import { zipSync } from "fflate";
import iconv from "iconv-lite";
import { createWorkbook } from "./support/createWorkbook.js";
import { joinLines, readFiles, selectFields } from "./support/readFiles.js";

const HEADINGS = ["Art.-Nr.", "Bezeichnung", "ME", "Preis", "PE"];
const ROWS = [
  ["0110320", "NYM-J 3x1,5 mm² grün", "m", "85,50", "100"],
  ["0017", "Zählerschrank für 2 Zähler", "Stück", "1.234,50", "1"],
  ["A-450", 'Schelle 3/4" weiß', "Stk", "0,4525", "1"],
];
const EXPECTED_ARTICLES = [
  ["0110320", "NYM-J 3x1,5 mm² grün", "m", "85.50", 100],
  ["0017", "Zählerschrank für 2 Zähler", "piece", "1234.50", 1],
  ["A-450", 'Schelle 3/4" weiß', "piece", "0.4525", 1],
];

const quoteCell = (cell) => `"${cell.replaceAll('"', '""')}"`;

function formatLines({ rows = [HEADINGS, ...ROWS], separator = ";" } = {}) {
  const formatCell = (cell) => (cell.includes(separator) || /["\n]/.test(cell) ? quoteCell(cell) : cell);
  return rows.map((row) => row.map(formatCell).join(separator));
}

const formatCsv = (options) => joinLines(formatLines(options));
const formatWithHeadings = (...headingRows) => formatCsv({ rows: [...headingRows, ...ROWS] });
const formatWithCells = (formatCell) => joinLines([HEADINGS, ...ROWS].map((row) => row.map(formatCell).join(";")));

const VARIANTS = {
  semicolons: formatCsv(),
  commas: formatCsv({ separator: "," }),
  tabs: formatCsv({ separator: "\t" }),
  "vertical bars": formatCsv({ separator: "|" }),
  "a sep= line": `sep=;\r\n${formatCsv()}`,
  "LF line endings": formatCsv().replaceAll("\r", ""),
  "CR line endings": formatCsv().replaceAll("\n", ""),
  "no final newline": formatCsv().trimEnd(),
  "a byte order mark": `\ufeff${formatCsv()}`,
  "Windows-1252": iconv.encode(formatCsv(), "windows-1252"),
  "UTF-16 and tabs": iconv.encode(formatCsv({ separator: "\t" }), "utf-16"),
  "UTF-16BE and no byte order mark": iconv.encode(formatCsv(), "utf-16be"),
  "every cell quoted": formatWithCells(quoteCell),
  "a bare inch mark": formatWithCells((cell) => cell),
  "padded cells": formatWithCells((cell) => ` ${cell}\u00a0`),
  "line breaks inside cells": formatWithCells((cell) => quoteCell(cell.replace(" ", "\n"))),
  "numbers forced to text": formatCsv().replace("0017", '="0017"').replace("0110320", "'0110320"),
  "each line quoted as one cell": joinLines(formatLines({ separator: "," }).map(quoteCell)),
  "commas and trailing semicolons": joinLines(formatLines({ separator: "," }).map((line) => `${line};;`)),
  "upper-case headings": formatWithHeadings(HEADINGS.map((heading) => heading.toUpperCase())),
  "English headings": formatWithHeadings(["Item #", "Description", "UOM", "List price (EUR)", "Price per"]),
  "headings on two lines": formatWithHeadings(
    ["Artikel-", "Bezeichnung", "Mengen-", "Listen-", "Preis-"],
    ["nummer", "", "einheit", "preis", "einheit"],
  ),
  "title rows": formatWithHeadings(["Preisliste, Januar 2027"], [""], ["Kunde", "4711"], HEADINGS),
  "empty rows": formatCsv({ rows: [HEADINGS, ...ROWS.flatMap((row) => [["", "", "", "", ""], row, [""]])] }),
  "repeated headings": formatCsv({ rows: ROWS.flatMap((row) => [HEADINGS, row]) }),
  "a totals row": formatCsv({ rows: [HEADINGS, ...ROWS, ["Summe", "", "", "1.320,45", ""]] }),
  "reversed columns": formatCsv({ rows: [HEADINGS, ...ROWS].map((row) => row.toReversed()) }),
  "563 columns": formatCsv({ rows: [HEADINGS, ...ROWS].map((row) => [...Array(558).fill("x"), ...row]) }),
  "ZIP compression": zipSync({ "prices.csv": Buffer.from(formatCsv()) }),
  "XLSX text cells": await createWorkbook({ Prices: [HEADINGS, ...ROWS] }),
  "XLSX data on the second sheet": await createWorkbook({ Cover: [["Preisliste 2027"]], Prices: [HEADINGS, ...ROWS] }),
  "XLSX number cells": await createWorkbook({
    Prices: [
      HEADINGS,
      [{ value: 110320, format: "0000000" }, ROWS[0][1], "m", 85.50000000000001, 100],
      [{ value: 17, format: "0000" }, ROWS[1][1], "Stück", { value: 1234.5, format: '#,##0.00 "€"' }, 1],
      ["A-450", ROWS[2][1], "Stk", 0.4525, 1],
    ],
  }),
};

for (const [description, content] of Object.entries(VARIANTS)) {
  test(`a price list saved with ${description} yields the same articles`, async () => {
    const { entries, unreadableRows } = await readFiles({ list: content });
    assert.deepEqual(selectFields(entries, "articleNo", "text", "unit", "price", "priceBasis"), EXPECTED_ARTICLES);
    assert.deepEqual(unreadableRows, []);
  });
}

for (const characterSet of ["macintosh", "cp850"]) {
  const files = { "list.csv": iconv.encode(formatCsv(), characterSet) };

  test(`a price list in ${characterSet} gets a warning about its character set`, async () => {
    assert.deepEqual((await readFiles(files)).warningCodes, ["strangeCharacters"]);
  });

  test(`the characterSet option decodes a price list in ${characterSet}`, async () => {
    const { entries } = await readFiles(files, { options: { characterSet } });
    assert.equal(entries[1].text, "Zählerschrank für 2 Zähler");
  });
}
