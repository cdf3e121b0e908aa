import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { describeReport } from "../../src/services/report/describeReport.js";
import { reportHtml } from "../../src/services/report/reportHtml.js";
import { pdfName } from "../../src/services/report/reportPdf.js";
import { sampleReport } from "../support/sampleReport.js";

function tablesOf(contents) {
  const { tables } = describeReport(sampleReport(contents));
  return Object.fromEntries(tables.map(({ title, rows }) => [title, rows.map((row) => row.cells)]));
}

const span = (type, start, end) => ({ type, start: `2027-01-07T${start}:00+01:00`, end: `2027-01-07T${end}:00+01:00` });

test("times are listed per person, in order, with each person's own breaks taken off", () => {
  const user = { id: randomUUID(), displayName: "Jana Kern" };
  const timeEntry = [
    span("break", "09:00", "09:30"),
    { ...span("work", "08:00", "12:00"), activityName: "Installation", note: "Oven" },
    span("travel", "07:36", "08:00"),
    { ...span("work", "08:00", "09:37"), user },
  ];

  assert.deepEqual(tablesOf({ timeEntry }), {
    "Times: Tom Weber": [
      ["7 Jan 2027", "07:36–08:00", "Travel", "24 min"],
      ["7 Jan 2027", "08:00–12:00", "Work: Installation (less 30 min break)\nOven", "3:30 h"],
      ["7 Jan 2027", "09:00–09:30", "Break", "30 min"],
      ["", "", "Total work", "3:30 h"],
      ["", "", "Total travel", "24 min"],
    ],
    "Times: Jana Kern": [
      ["7 Jan 2027", "08:00–09:37", "Work", "97 min"],
      ["", "", "Total work", "97 min"],
    ],
  });
});

test("a time reads as it did where it was recorded, and names that zone if it is another", () => {
  const night = { type: "work", start: "2027-01-05T22:00:00Z", end: "2027-01-06T02:00:00Z", timeZone: "Europe/London" };

  const [row] = tablesOf({ timeEntry: [night] })["Times: Tom Weber"];

  assert.deepEqual(row, ["5 Jan 2027 –\n6 Jan 2027", "22:00–02:00\nEurope/London", "Work", "4:00 h"]);
});

test("material is summed by article and unit, and no price is kept or printed", () => {
  const cable = { materialId: 1, articleNo: "0110320", text: "Cable", unit: "m", price: "85.37", priceKind: "net" };
  const materialLine = [
    { ...cable, quantity: "0.1" },
    { ...cable, quantity: "1", unit: "roll" },
    { ...cable, quantity: "0.2" },
  ];

  assert.deepEqual(tablesOf({ materialLine }).Material, [
    ["0110320", "Cable", "0.3 m"],
    ["0110320", "Cable", "1 roll"],
  ]);
  const report = sampleReport({ materialLine });
  assert.doesNotMatch(JSON.stringify(report) + reportHtml(report), /85\.37/);
});

test("measurements show their working, and readings their limit and verdict", () => {
  const tables = tablesOf({
    measurement: [
      { position: "1", text: "Duct", length: "4.5", width: "2", count: "3", unit: "m²" },
      { position: "2", length: "9", width: "9", directQuantity: "6", unit: "m" },
    ],
    testReading: [
      { circuit: "F3", kind: "insulation", value: "999", greaterThan: true },
      { circuit: "F4", kind: "rcdTime", value: "301" },
      { circuit: "F5", kind: "loopImpedance", value: "0.42" },
    ],
  });

  assert.deepEqual(tables, {
    Measurements: [
      ["1", "Duct", "4.5 × 2 × 3", "27.00 m²"],
      ["2", "", "", "6.00 m"],
    ],
    "Test readings": [
      ["F3", "Insulation", "min. 1 MΩ", "Passed", ">999 MΩ"],
      ["F4", "RCD trip time", "max. 300 ms", "Failed", "301 ms"],
      ["F5", "Loop impedance", "", "Not assessed", "0.42 Ω"],
    ],
  });
});

test("a report signed in German reads German, down to its numbers and its file's name", () => {
  const contents = { language: "de", testReading: [{ circuit: "F3", kind: "insulation", value: "0.8" }] };

  assert.deepEqual(tablesOf(contents), { Messwerte: [["F3", "Isolation", "min. 1 MΩ", "Nicht bestanden", "0,8 MΩ"]] });
  assert.match(pdfName(sampleReport(contents)), /^Arbeitsbericht-B-17-2027-01-07-\w{8}\.pdf$/);
});

test("the reason stands in place of an absent customer's signature", () => {
  const report = sampleReport({ signing: { customerSignature: null, customerAbsentReason: "Shop closed" } });

  const [customer, technician] = describeReport(report).signatures;

  assert.deepEqual(
    [customer.drawing, customer.remark, customer.caption],
    [null, "Customer not there: Shop closed", ""],
  );
  assert.equal(technician.caption, "Tom Weber\n7 Jan 2027, 16:05");
});
