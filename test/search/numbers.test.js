import assert from "node:assert/strict";
import { test } from "node:test";
import { openCatalogue } from "../support/catalogue.js";

const { catalogue } = await openCatalogue({
  articles: [
    { articleNo: "900", text: "Lid for 0110320" },
    { articleNo: "901", text: "Rocker", manufacturerNo: "0110320" },
    { articleNo: "0110320", text: "Sheathed cable, grey, in a coil of 100 m", ean: "4012345678901" },
    { articleNo: "0110330", text: "Wire", ean: "0012345678905" },
    { articleNo: "17 AH / 12V", text: "Battery", manufacturerNo: "5SV3-344.6", keywords: "YUASA" },
    { articleNo: "15", text: "Tape", manufacturerNo: "NYM 5x2,5" },
  ],
});
const findArticleNumbers = async (typed) =>
  (await catalogue.search(typed)).articles.map((article) => article.articleNo);

test("an article's own number comes before a manufacturer's, and both before a text that names it", async () => {
  assert.deepEqual(await findArticleNumbers("0110320"), ["0110320", "901", "900"]);
});

test("a number is found by its start and without its leading zeros", async () => {
  assert.equal((await findArticleNumbers("110320"))[0], "0110320");
  assert.deepEqual((await findArticleNumbers("01103")).slice(0, 2), ["0110320", "0110330"]);
  assert.deepEqual(await findArticleNumbers("11033"), ["0110330"]);
});

test("an EAN is found whole, by its start, and as a UPC or a GTIN-14", async () => {
  for (const typed of ["4012345678901", "401234", "04012345678901", "4 012345 678901"]) {
    assert.deepEqual(await findArticleNumbers(typed), ["0110320"], typed);
  }
  assert.deepEqual(await findArticleNumbers("012345678905"), ["0110330"]);
});

test("separators in a number do not matter, and it can be mixed with words", async () => {
  for (const typed of ["17 ah / 12v", "17AH12V", "5sv33446", "5SV3-344.6", "5sv3 344", "battery 5sv3", "yuasa"]) {
    assert.deepEqual(await findArticleNumbers(typed), ["17 AH / 12V"], typed);
  }
});

test("a number of digits alone can be mixed with words", async () => {
  assert.deepEqual(await findArticleNumbers("wire 01103"), ["0110330"]);
});

test("a size does not match the middle of an article number", async () => {
  assert.deepEqual(await findArticleNumbers("wire 1033"), []);
});

test("a size is not taken for the number with the same digits", async () => {
  assert.deepEqual(await findArticleNumbers("1,5"), []);
  assert.deepEqual(await findArticleNumbers("nym 5x25"), []);
});

test("only whole numbers are marked exact, which is what a scanner opens", async () => {
  const countExactMatches = async (typed) =>
    (await catalogue.search(typed)).articles.filter((article) => article.isExact).length;
  assert.equal(await countExactMatches("4012345678901"), 1);
  assert.equal(await countExactMatches("401234567890"), 0);
});
