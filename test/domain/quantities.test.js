import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { lineFromArticle, lineTotal, sumLines } from "@voltdocket/domain/material";
import { inferUnit, nextPosition } from "@voltdocket/domain/measurements";
import { parseRecord } from "@voltdocket/domain/records";

const jobId = randomUUID();
const measure = (fields) => parseRecord("measurement", { jobId, position: "1", unit: "m", ...fields }).quantity;
const CABLE = {
  id: 1,
  articleNo: "0110320",
  text: "NYM-J",
  unit: "m",
  price: "85.00",
  priceBasis: 100,
  priceKind: "list",
};

test("a measurement multiplies the factors given, and rounds half up", () => {
  assert.equal(measure({ length: "4.5", width: "2", count: "3" }), "27.00");
  assert.equal(measure({ length: "2.01", width: "0.5" }), "1.01");
  assert.equal(measure({ length: "1,15", width: "0,5", count: " " }), "0.58");
  assert.equal(measure({ directQuantity: "7,125" }), "7.13");
});

test("a measurement with nothing in it, or that comes to nothing, is refused", () => {
  assert.throws(() => measure({}), { code: "measurementEmpty" });
  assert.throws(() => measure({ length: "0.01", width: "0.1" }), { code: "measurementTooSmall" });
  assert.throws(() => measure({ length: "4", count: "0" }), { code: "notAboveZero", field: "count" });
});

test("what is not plainly a number is refused, never guessed", () => {
  for (const length of ["1.234,5", "-2", "1e3", "4 m", "0x10", ".", "Infinity"]) {
    assert.throws(() => measure({ length }), { code: "notANumber", field: "length" }, length);
  }
});

test("text that PostgreSQL cannot store is refused, and emoji are not", () => {
  for (const text of ["a\0b", "half \ud83d", "\ude00 half"]) {
    assert.throws(() => measure({ count: 1, text }), { code: "unstorableText" });
  }
  assert.equal(measure({ count: 1, text: "Ω 😀" }), "1.00");
});

test("the next position counts on from the last", () => {
  assert.deepEqual([undefined, "9", "01.09", "A-3b", "Hall"].map(nextPosition), ["1", "10", "01.10", "A-4b", "Hall"]);
});

test("12 m at 85.00 per 100 is 10.20", () => {
  assert.equal(lineTotal(lineFromArticle(CABLE, { quantity: "12" })), "10.20");
});

test("a line in another unit than its article's has no price", () => {
  const line = lineFromArticle(CABLE, { quantity: "2", unit: "roll" });
  assert.deepEqual([line.price, line.priceKind, lineTotal(line)], [null, null, null]);
});

test("lines of one article, unit and price are summed", () => {
  const lines = [
    lineFromArticle(CABLE, { quantity: "0.1" }),
    lineFromArticle({ ...CABLE, price: "90.00" }, { quantity: "5" }),
    lineFromArticle(CABLE, { quantity: "0.2" }),
    lineFromArticle(CABLE, { quantity: "1", unit: "roll" }),
  ];
  assert.deepEqual(
    sumLines(lines).map((row) => row.quantity),
    ["0.3", "5", "1"],
  );
});

test("inferUnit derives the unit from the dimensions that are given", () => {
  assert.equal(inferUnit({ length: "4.5", width: "2", count: "3" }), "m²");
  assert.equal(inferUnit({ length: "4.5", count: "3" }), "m");
  assert.equal(inferUnit({ count: "3" }), "piece");
  assert.equal(inferUnit({}), null);
});
