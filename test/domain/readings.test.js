import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { verdictOf } from "@voltdocket/domain/readings";
import { parseRecord } from "@voltdocket/domain/records";

function read(kind, shown, limit) {
  const fields = { kind, value: shown.replace(">", ""), greaterThan: shown.startsWith(">"), limit };
  return parseRecord("testReading", { jobId: randomUUID(), circuit: "F3", ...fields });
}

for (const [kind, shown, verdict, limit] of [
  ["insulation", "1.00", "passed"],
  ["insulation", ">999", "passed"],
  ["insulation", ">1", "passed"],
  ["insulation", "0,8", "failed"],
  ["insulation", "0", "failed"],
  ["insulation", ">0.5", "notAssessed"],
  ["rcdTime", "300", "passed"],
  ["rcdTime", "301", "failed"],
  ["rcdTime", ">300", "failed"],
  ["rcdTime", ">40", "notAssessed"],
  ["rcdCurrent", "30", "passed"],
  ["rcdCurrent", "31", "failed"],
  ["loopImpedance", "0.4", "notAssessed"],
  ["loopImpedance", "2,87", "passed", "2.87"],
  ["loopImpedance", "2.88", "failed", "2.87"],
]) {
  test(`${kind} ${shown}${limit ? ` against ${limit}` : ""} is ${verdict}`, () => {
    assert.equal(verdictOf(read(kind, shown, limit)), verdict);
  });
}

test("a phone cannot move a fixed limit", () => {
  const { limit, unit, pass } = read("insulation", "0.8", "0.5");
  assert.deepEqual({ limit, unit, pass }, { limit: "1", unit: "MΩ", pass: false });
});
