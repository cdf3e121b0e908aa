import assert from "node:assert/strict";
import { test } from "node:test";
import { zipSync } from "fflate";
import iconv from "iconv-lite";
import { generateArticles } from "../../dev/demo/articles.js";
import { toDatanorm } from "../../dev/demo/datanorm.js";
import { createVersion4File, createVersion5File } from "./support/datanormFiles.js";
import { joinLines, readFiles, selectFields } from "./support/readFiles.js";

const CABLE_V4 = "A;N;0110320;00;NYM-J 3x1,5;grey;1;2;M;8500;;01;;";
const CABLE_V5 = "A;N;0110320;NYM-J 3x1,5;grey;MTR;1;100;8500;";

const readVersion4 = (...records) => readFiles({ "DATANORM.001": createVersion4File(...records) });
const readVersion5 = (...records) => readFiles({ "DATANORM.001": createVersion5File(...records) });

test("version 4 encodes the price basis as a code", async () => {
  const { entries } = await readVersion4(...[0, 1, 2, 3].map((code) => `A;N;${code};00;Clip;;1;${code};ST;100;;;;`));
  assert.deepEqual(selectFields(entries, "priceBasis"), [[1], [10], [100], [1000]]);
});

test("version 5 encodes the price basis as the quantity", async () => {
  const { entries } = await readVersion5(CABLE_V5);
  assert.deepEqual(selectFields(entries, "articleNo", "text", "unit", "price", "priceBasis"), [
    ["0110320", "NYM-J 3x1,5 grey", "m", "85.00", 100],
  ]);
});

test("quotation marks are text, and runs of spaces are folded", async () => {
  const { entries } = await readVersion5('A;N;17 AH / 12V;"Quick"  clip ;3/8";PCE;1;1;45;');
  assert.deepEqual(selectFields(entries, "articleNo", "text"), [["17 AH / 12V", '"Quick" clip 3/8"']]);
});

test("a zero or empty price means no price", async () => {
  const { entries } = await readVersion5("A;N;1;Clip;;PCE;1;1;0;", "A;N;2;Box;;PCE;1;1;;");
  assert.deepEqual(selectFields(entries, "price"), [[null], [null]]);
});

test("a version 4 B record supplements its article, even when it comes first", async () => {
  const { entries } = await readVersion4("B;N;0110320;NYM;;;150;1;43;4012345678901;;12;0;1;;;", CABLE_V4);
  assert.deepEqual(selectFields(entries, "keywords", "ean", "subGroup", "metalSurcharge"), [
    ["NYM", "4012345678901", "12", true],
  ]);
});

test("a version 5 Z record marks a metal surcharge without changing the price", async () => {
  const { entries } = await readVersion5(CABLE_V5, "Z;N;0110320;01;3;CU;");
  assert.deepEqual(selectFields(entries, "price", "metalSurcharge"), [["85.00", true]]);
});

test("flag L deletes an article in both versions", async () => {
  for (const { entries } of [await readVersion4("A;L;7;;;;;;;;;;;"), await readVersion5("B;L;7;;")]) {
    assert.deepEqual(selectFields(entries, "action", "articleNo"), [["delete", "7"]]);
  }
});

test("a chain of renumberings resolves to its last number", async () => {
  const { entries } = await readVersion5("B;X;1;2;", "B;X;2;3;");
  assert.deepEqual(selectFields(entries, "action", "articleNo", "newArticleNo"), [["renumber", "1", "3"]]);
});

test("a version 4 price file keeps the article's basis and prefers the list price", async () => {
  const { entries } = await readFiles({
    "DATPREIS.001": createVersion4File("P;A;0110320;1;9000;;;;;;;0110320;2;5400;;;;;;;"),
    "DATANORM.001": createVersion4File(CABLE_V4),
  });
  assert.deepEqual(selectFields(entries, "price", "priceBasis", "priceKind"), [["90.00", 100, "list"]]);
});

test("a price file alone yields updates", async () => {
  const { entries } = await readFiles({ "DATPREIS.001": createVersion5File("P;0110320;2;100;5400;") });
  assert.deepEqual(selectFields(entries, "action", "text", "price", "priceKind"), [["update", null, "54.00", "net"]]);
});

test("zipped volumes are read in ascending order, whatever their letter case and directory", async () => {
  const archive = zipSync({
    "2027/datanorm.002": Buffer.from(joinLines(["A;A;0110320;NYM-J 3x1,5;white;MTR;1;100;9000;"])),
    "2027/Datanorm.001": Buffer.from(createVersion5File(CABLE_V5)),
  });
  const { entries } = await readFiles({ "delivery.zip": archive });
  assert.deepEqual(selectFields(entries, "text"), [["NYM-J 3x1,5 white"]]);
});

test("a group file names main groups and subgroups", async () => {
  const { summary } = await readFiles({ "DATANORM.WRG": createVersion5File("S;01;;Cable;", "S;01;12;Sheathed;") });
  assert.deepEqual(summary.groups, [
    { mainGroup: "01", subGroup: null, name: "Cable" },
    { mainGroup: "01", subGroup: "12", name: "Sheathed" },
  ]);
});

test("each volume has its own character set", async () => {
  const text = "Zählerschrank für Außenwände";
  const encodeVolume = (articleNo, characterSet) =>
    iconv.encode(createVersion5File(`A;N;${articleNo};${text};;PCE;1;1;100;`), characterSet);
  const { entries } = await readFiles({
    "DATANORM.001": encodeVolume(1, "cp850"),
    "DATANORM.002": encodeVolume(2, "windows-1252"),
    "DATANORM.003": encodeVolume(3, "utf-8"),
  });
  assert.deepEqual(selectFields(entries, "text"), [[text], [text], [text]]);
});

for (const text of ["Übergang", "Öffner 1-polig", "DÜBEL", "weiß", "Bogen 90°"]) {
  test(`a CP850 file whose only special character is in "${text}" is read as CP850`, async () => {
    const { entries } = await readFiles({ "DATANORM.001": toDatanorm([{ articleNo: "1", text, unit: "piece" }]) });
    assert.equal(entries[0].text, text);
  });
}

test("a missing final newline and a final 0x1A are harmless", async () => {
  const content = createVersion5File(CABLE_V5);
  for (const variant of [content.trimEnd(), `${content}\x1a`]) {
    const { entries, warningCodes } = await readFiles({ "DATANORM.001": variant });
    assert.deepEqual([entries.length, warningCodes], [1, []]);
  }
});

test("a last record without its semicolon is unreadable and marks the file as truncated", async () => {
  const { unreadableRows, summary } = await readVersion5(CABLE_V5, "A;N;2;Box;;PCE;1;1;21");
  assert.deepEqual(selectFields(unreadableRows, "line", "articleNo", "code"), [[3, "2", "rowCutOff"]]);
  assert.equal(summary.looksCutOff, true);
});

test("a wrong line count marks the file as truncated", async () => {
  const { summary, warningCodes } = await readVersion5(CABLE_V5, "E;900;");
  assert.deepEqual([summary.looksCutOff, warningCodes], [true, ["lineCountOff"]]);
});

test("a missing volume marks the delivery as truncated", async () => {
  const { summary, warningCodes } = await readFiles({ "DATANORM.002": createVersion5File(CABLE_V5) });
  assert.deepEqual([summary.looksCutOff, warningCodes], [true, ["volumeMissing"]]);
});

test("each invalid record is reported with its line and reason", async () => {
  const { unreadableRows } = await readVersion5(
    "A;N;;Clip;;PCE;1;1;45;",
    "not a record",
    "A;N;1;Clip;;PCE;1;1;4,50;",
    "A;N;2;Clip; grey;;PCE;1;1;45;",
    CABLE_V5,
  );
  assert.deepEqual(selectFields(unreadableRows, "line", "code"), [
    [2, "rowWithoutArticleNo"],
    [3, "unknownRecord"],
    [4, "unreadablePrice"],
    [5, "fieldsShifted"],
  ]);
});

test("a delivery large enough to spill to disk yields every article once", async () => {
  const articles = [...generateArticles({ count: 70_000, language: "de" })];
  const content = toDatanorm(articles, { version: 4 });
  assert.ok(content.length > 8 * 1024 * 1024);

  const { entries } = await readFiles({ "DATANORM.001": content });
  const listKeys = (rows) => rows.map(({ articleNo, ean, price }) => [articleNo, ean, Number(price)].join()).sort();
  assert.deepEqual(listKeys(entries), listKeys(articles));
});
