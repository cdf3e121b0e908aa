import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_ARTICLE_NO_LENGTH, PRICE_BASES } from "@voltdocket/domain/articles";
import { Problem, PROBLEMS } from "@voltdocket/domain/problem";
import fc from "fast-check";
import { unzipSync, zipSync } from "fflate";
import iconv from "iconv-lite";
import { generateArticles } from "../../dev/demo/articles.js";
import { toDatanorm } from "../../dev/demo/datanorm.js";
import { createWorkbook } from "./support/createWorkbook.js";
import { createVersion4File, createVersion5File } from "./support/datanormFiles.js";
import { joinLines, readFiles } from "./support/readFiles.js";

const RUN_OPTIONS = { seed: 4, numRuns: 150 };
// A fixed timestamp keeps the archives' bytes, and so the generated mutations, reproducible.
const ZIP_OPTIONS = { mtime: new Date(2027, 0, 7) };

const ARTICLES = [...generateArticles({ count: 8, language: "de" })];
const PRICE_LIST = joinLines([
  "Preisliste 2027",
  "Art.-Nr.;Bezeichnung;ME;Preis;PE;EAN;Warengruppe",
  "0110320;NYM-J 3x1,5 mm²;m;85,00 €/100 m;100;4012345678901;Kabel",
  '0450012;"Schelle 3/4"" weiß";Stk;1.234,50;1;;Rohr',
]);
const WORKBOOK_PARTS = unzipSync(
  await createWorkbook({
    Prices: [
      ["SKU", "Description", "Unit", "Price"],
      [{ value: 17, format: "0000" }, "Nuts & bolts", "pack", 37.34],
      ["A-2", "Clip", "each", "0,45"],
    ],
  }),
);

const SAMPLES = {
  "DATANORM 4": toDatanorm(ARTICLES, { version: 4 }),
  "DATANORM 5": toDatanorm(ARTICLES),
  "DATANORM 4 price": Buffer.from(createVersion4File("P;A;1;1;9000;;;;;;;2;2;5400;;;;;;;", "A;X;3;;4;;;;;;;;;")),
  "DATANORM 5 update": Buffer.from(createVersion5File("P;1;1;50;900;", "B;X;1;2;", "B;L;3;;", "Z;N;1;01;3;", "E;6;")),
  ZIP: zipSync({ "DATANORM.001": toDatanorm(ARTICLES) }, ZIP_OPTIONS),
  CSV: Buffer.from(PRICE_LIST),
  "UTF-16 CSV": iconv.encode(PRICE_LIST, "utf-16"),
  XLSX: zipSync(WORKBOOK_PARTS, ZIP_OPTIONS),
};

const SYNTAX_TOKENS = [...';,."\n\r\t\0\x1a<>/-', "", "0", "e+99", "9".repeat(30), "&#xD800;", "__proto__"];

/** Generates copies of `bytes` with up to five splices, half of them truncated as well. */
function createMutationArbitrary(bytes) {
  const offset = fc.noBias(fc.nat(bytes.length));
  const insertion = fc.oneof(fc.constantFrom(...SYNTAX_TOKENS), fc.uint8Array({ maxLength: 3 }));
  const splices = fc.array(fc.tuple(offset, fc.nat(4), insertion), { maxLength: 5 });
  return fc.tuple(splices, fc.oneof(fc.constant(Infinity), offset)).map(([spliceList, maxLength]) => {
    const mutated = [...bytes];
    for (const [start, deleteCount, inserted] of spliceList)
      mutated.splice(start, deleteCount, ...Buffer.from(inserted));
    return Buffer.from(mutated.slice(0, maxLength));
  });
}

function assertHasMessage({ code, params }) {
  for (const [, name] of PROBLEMS[code].en.matchAll(/%\{(\w+)\}/g)) {
    assert.notEqual(params[name], undefined, `${code} lacks the parameter ${name}`);
  }
}

function assertIsStorable(entry) {
  assert.ok(entry.articleNo.length > 0 && entry.articleNo.length <= MAX_ARTICLE_NO_LENGTH);
  if (entry.price !== null) assert.match(entry.price, /^\d{1,9}\.\d{2,6}$/);
  if (entry.action === "article") assert.ok(entry.text && entry.unit && PRICE_BASES.includes(entry.priceBasis));
  // PostgreSQL rejects NUL and lone surrogates.
  assert.doesNotMatch(Object.values(entry).join(), /[\0\p{Surrogate}]/u);
}

/** Returns the entries of `bytes`, or none if they are refused. Fails on any error that is not a Problem. */
async function readOrRefuse(bytes) {
  try {
    const { entries, unreadableRows, summary } = await readFiles({ delivery: bytes });
    [...unreadableRows, ...summary.warnings, ...summary.questions].forEach(assertHasMessage);
    return entries;
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    assertHasMessage(error);
    return [];
  }
}

async function assertReadsSafely(bytes) {
  (await readOrRefuse(bytes)).forEach(assertIsStorable);
}

for (const [format, bytes] of Object.entries(SAMPLES)) {
  test(`a mutated ${format} file yields valid entries or a clear error`, () =>
    fc.assert(fc.asyncProperty(createMutationArbitrary(bytes), assertReadsSafely), RUN_OPTIONS));
}

for (const path of ["xl/workbook.xml", "xl/worksheets/sheet1.xml", "xl/sharedStrings.xml", "xl/styles.xml"]) {
  test(`a workbook with a mutated ${path} yields valid entries or a clear error`, () => {
    const workbooks = createMutationArbitrary(WORKBOOK_PARTS[path]).map((part) =>
      zipSync({ ...WORKBOOK_PARTS, [path]: part }, ZIP_OPTIONS),
    );
    return fc.assert(fc.asyncProperty(workbooks, assertReadsSafely), RUN_OPTIONS);
  });
}

for (const version of [4, 5]) {
  test(`a DATANORM ${version} file truncated at any byte never yields a wrong price`, async () => {
    const bytes = toDatanorm([{ articleNo: "0017", text: "Cabinet", unit: "piece", price: "1234.56" }], { version });
    const prices = new Set();
    for (let length = 0; length <= bytes.length; length++) {
      for (const { price } of await readOrRefuse(bytes.subarray(0, length))) prices.add(price);
    }
    assert.deepEqual([...prices], ["1234.56"]);
  });
}
