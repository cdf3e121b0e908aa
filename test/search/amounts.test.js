import assert from "node:assert/strict";
import { test } from "node:test";
import { isUnusuallyLarge, multiplyLines, sumAmounts } from "@voltdocket/domain/materialAmounts";
import { DELETE_KEY, pressKey } from "../../src/utils/keypad.js";

const pressKeys = (keys) => [...keys].reduce((typed, key) => pressKey(typed, key === "<" ? DELETE_KEY : key), "");

test("the keypad only ever makes a number that can be saved, or zero", () => {
  const typed = ["12", "007", ".5", "1..5", "0.12345", "12345678", "12<5", "1<<"].map(pressKeys);
  assert.deepEqual(typed, ["12", "7", "0.5", "1.5", "0.123", "123456", "15", ""]);
});

test("what counts as unusually much depends on the unit", () => {
  assert.equal(isUnusuallyLarge("600", "m"), false);
  assert.equal(isUnusuallyLarge("600", "piece"), true);
  assert.equal(isUnusuallyLarge("1200", "m"), true);
  assert.equal(isUnusuallyLarge("12", "VE"), false);
});

test("a set sums an article across prices and keeps none, and multiplies exactly", () => {
  const cable = { materialId: 1, supplierName: "Example", articleNo: "1", text: "Cable", unit: "m" };
  const lines = sumAmounts([
    { ...cable, quantity: "0.1", price: "85.00", priceKind: "net" },
    { ...cable, quantity: "1", price: "91.00", priceKind: "net" },
  ]);
  assert.deepEqual(multiplyLines(lines, "3"), [{ ...cable, quantity: "3.3" }]);
});
