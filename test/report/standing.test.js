import assert from "node:assert/strict";
import { test } from "node:test";
import { standingReport, takeSnapshot } from "@voltdocket/domain/reports";

const job = {
  id: "job",
  title: "Oven",
  description: "",
  siteId: null,
  typedCustomerName: "Ada",
  typedAddress: "Quay 1",
};
const at = (time) => time && `2027-01-07T${time}:00.000Z`;
const time = (type, start, end) => ({ id: type + start, jobId: "job", type, start: at(start), end: at(end) });
const cable = { id: "cable", jobId: "job", text: "Cable", quantity: "12", unit: "m", price: null };
const entered = {
  timeEntry: [time("work", "08:00", "12:00")],
  materialLine: [cable],
  measurement: [],
  testReading: [],
  diaryEntry: [],
};
const report = { id: "report", signedAt: "2027-01-07T12:05:40.000Z", snapshot: takeSnapshot(job, entered) };
const withTime = (...entry) => ({ timeEntry: [...entered.timeEntry, time(...entry)] });

const standsAfter = ({ job: jobChanges, ...lists }) =>
  standingReport({ ...job, ...jobChanges }, { ...entered, workReport: [report], ...lists }) === report;

const LEAVE_IT_STANDING = {
  "an order": { materialOrder: [{ id: "order", jobId: "job" }] },
  "reassignment and a new planned date": { job: { assignedUserId: "other", plannedDate: "2027-02-01" } },
  "linking the typed-in customer": { job: { siteId: "site", customerName: "Marsh Ltd" } },
  "pricing a line": { materialLine: [{ ...cable, price: "85.00", priceBasis: 100, priceKind: "list" }] },
  "a drive back that starts in the minute of signing": withTime("travel", "12:05", "12:40"),
  "a running break on the way back": withTime("break", "12:20", null),
  "another job's material": { materialLine: [cable, { ...cable, id: "other", jobId: "other" }] },
};

const VOID_IT = {
  "a new title": { job: { title: "Hob" } },
  "another address": { job: { typedAddress: "Quay 2" } },
  "a changed quantity": { materialLine: [{ ...cable, quantity: "15" }] },
  "a deleted line": { materialLine: [] },
  "a diary entry": { diaryEntry: [{ id: "diary", jobId: "job", workDone: "More" }] },
  "travel from before signing": withTime("travel", "07:30", "08:00"),
  "starting work again": withTime("work", "12:10", null),
};

for (const [change, contents] of Object.entries(LEAVE_IT_STANDING)) {
  test(`a signature stands after ${change}`, () => assert.equal(standsAfter(contents), true));
}

for (const [change, contents] of Object.entries(VOID_IT)) {
  test(`a signature is void after ${change}`, () => assert.equal(standsAfter(contents), false));
}

test("a running timer is never signed for", () => {
  assert.deepEqual(takeSnapshot(job, { ...entered, ...withTime("work", "12:00", null) }), report.snapshot);
});
