import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { SYNC_LIMITS } from "@voltdocket/domain/sync";
import fc from "fast-check";
import { addLine, CABLE, signJob, timeFields, TYPED_JOB } from "../support/fieldWork.js";
import { addSite } from "../support/officeJobs.js";
import { startTestServer } from "../support/server.js";
import {
  buildDelete,
  buildInsert,
  buildJobInsert,
  buildLineInsert,
  buildUpdate,
  getOutcomes,
  pullRecord,
  pushOps,
} from "./support/ops.js";
import { createScenario } from "./support/scenario.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

async function createAssignedJob(t) {
  const scenario = await createScenario(t, server);
  return { ...scenario, api: scenario.phone.api, job: await scenario.assignJob() };
}

const INVALID_OPS = {
  "a NUL": ["unstorableText", (jobId) => buildLineInsert(jobId, { text: "a\0b" })],
  "a lone high surrogate": ["unstorableText", (jobId) => buildLineInsert(jobId, { text: "a\ud83d" })],
  "a lone low surrogate": ["unstorableText", (jobId) => buildLineInsert(jobId, { text: "😀\ude00" })],
  "a quantity of 0": ["notAboveZero", (jobId) => buildLineInsert(jobId, { quantity: "0" })],
  "an oversized text": ["tooLong", (jobId) => buildLineInsert(jobId, { text: "x".repeat(501) })],
  "an unknown entity": ["invalidValue", () => buildInsert("users", {})],
  "no payload": ["required", () => buildInsert("job", undefined)],
  "an unknown site": ["siteUnknown", () => buildJobInsert({ customerId: randomUUID(), siteId: randomUUID() })],
};

for (const [name, [expectedCode, buildOp]] of Object.entries(INVALID_OPS)) {
  test(`an op with ${name} gets its own error, and the rest of the batch is applied`, async (t) => {
    const { api, job, loadJob } = await createAssignedJob(t);
    const results = await pushOps(api, [buildLineInsert(job.id), buildOp(job.id), buildLineInsert(job.id)]);

    assert.deepEqual(getOutcomes(results), ["ok", expectedCode, "ok"]);
    assert.equal((await loadJob(job)).records.materialLine.length, 2);
  });
}

test("no value in any field fails the whole request", async (t) => {
  const { api, phone, job } = await createAssignedJob(t);
  const jobId = job.id;
  const payloads = {
    job: { ...TYPED_JOB, number: "A-1", description: "", customerId: null, siteId: null },
    timeEntry: { ...timeFields(job, "08:00", "09:00"), activityTypeId: null, note: "" },
    materialLine: { jobId, ...CABLE, materialId: 1, price: "1", priceBasis: 1, priceKind: "net" },
    measurement: { jobId, position: "1", length: "9999999", width: "9999999", count: null, unit: "m" },
    testReading: { jobId, circuit: "F1", kind: "loopImpedance", value: "1", limit: "2", greaterThan: false },
    diaryEntry: { jobId, date: "2025-01-07", workDone: "Wiring" },
    materialOrder: { jobId, siteId: null, deliveryAddress: "Depot", neededBy: "2025-01-09", lines: [CABLE] },
    workReport: await signJob(phone, jobId),
    materialSet: { name: "Set", lines: [CABLE] },
    favourite: { materialId: 1 },
  };
  const boundaryDates = ["2025-02-30", "2000-01-01T00:00:00+14:00", "2099-12-31T23:59:59-12:00"];
  const values = [
    "\0",
    "\ud800",
    "",
    "1e400",
    2 ** 31,
    1e21,
    -1,
    ...boundaryDates,
    ...fc.sample(fc.jsonValue(), { seed: 1, numRuns: 30 }),
  ];

  for (const [entity, payload] of Object.entries(payloads)) {
    for (const field of [...Object.keys(payload), "createdAt"]) {
      const ops = values.map((value) => buildInsert(entity, { ...payload, [field]: value }));
      // A first record makes the server rewrite its job's status, which validates the stored job again.
      if (entity === "job") ops.push(...ops.map((op) => buildLineInsert(op.recordId)));
      await assert.doesNotReject(pushOps(api, ops), `${entity}.${field}`);
    }
  }
});

test("quotes, markup, backslashes and emoji reach another phone unchanged", async (t) => {
  const { phone, job, addPhone } = await createAssignedJob(t);
  const text = `'; DROP TABLE jobs; -- "<b>" \\u0000 {"a":1} Ω 👷‍♀️`;
  const line = await addLine(phone, job, { text });
  await phone.syncFully();

  assert.equal((await (await addPhone()).records.get("materialLine", line.id)).text, text);
});

test("a request with more than 100 ops is rejected", async (t) => {
  const { api, job } = await createAssignedJob(t);
  const ops = Array.from({ length: 101 }, () => buildLineInsert(job.id));

  await assert.rejects(pushOps(api, ops), { code: "batchTooLarge", status: 413 });
});

test("a request that decompresses to more than the body limit is rejected", async (t) => {
  const { api, job } = await createAssignedJob(t);
  const op = buildLineInsert(job.id, { text: "x".repeat(SYNC_LIMITS.requestBytes) });

  await assert.rejects(pushOps(api, [op]), { code: "requestTooLarge" });
});

test("a record over the size limit gets its own error", async (t) => {
  const { api, phone, job } = await createAssignedJob(t);
  const report = await signJob(phone, job.id);
  const materialLine = Array.from({ length: 2000 }, () => ({ ...CABLE, id: randomUUID(), text: "x".repeat(500) }));
  const op = buildInsert("workReport", { ...report, snapshot: { ...report.snapshot, materialLine } });

  assert.deepEqual(getOutcomes(await pushOps(api, [op])), ["recordTooLarge"]);
});

const DERIVED_FIELDS = [
  ["timeEntry", "minutes", 97, (job) => ({ ...timeFields(job, "08:00", "09:37"), minutes: 600 })],
  [
    "measurement",
    "quantity",
    "27.00",
    () => ({ position: "1", length: "4.5", width: "2", count: "3", unit: "m", quantity: "99" }),
  ],
  ["testReading", "pass", false, () => ({ circuit: "F1", kind: "insulation", value: "0.8", limit: "0.1", pass: true })],
];

for (const [entity, field, expected, buildPayload] of DERIVED_FIELDS) {
  test(`the server recomputes ${entity}.${field}`, async (t) => {
    const { api, job } = await createAssignedJob(t);
    const op = buildInsert(entity, { jobId: job.id, ...buildPayload(job) });
    await pushOps(api, [op]);

    assert.equal((await pullRecord(api, op.recordId))[field], expected);
  });
}

test("a job at a deactivated site is accepted", async (t) => {
  const { api, office } = await createAssignedJob(t);
  const site = await addSite(office);
  await office.put(`/office/sites/${site.id}`, { ...site, active: false });
  const op = buildJobInsert({ customerId: site.customerId, siteId: site.id });

  assert.deepEqual(getOutcomes(await pushOps(api, [op])), ["ok"]);
});

test("a job number that is already taken is replaced", async (t) => {
  const { api } = await createAssignedJob(t);
  const ops = [buildJobInsert({ number: "B-1" }), buildJobInsert({ number: "B-1" })];
  await pushOps(api, ops);

  const jobs = await Promise.all(ops.map((op) => pullRecord(api, op.recordId)));
  assert.deepEqual(
    jobs.map((job) => job.number),
    ["B-1", "1002"],
  );
});

test("overlaps are checked on the state that the whole batch leaves", async (t) => {
  const { api, job } = await createAssignedJob(t);
  const [early, late] = [timeFields(job, "08:00", "09:00"), timeFields(job, "09:00", "10:00")];
  const [first, second] = [buildInsert("timeEntry", early), buildInsert("timeEntry", late)];
  await pushOps(api, [first, second]);

  const swap = [buildUpdate(first, 1, late), buildUpdate(second, 1, early)];
  assert.deepEqual(getOutcomes(await pushOps(api, swap)), ["ok", "ok"]);
});

test("of two overlapping entries in one batch, the later op is rejected and names the other", async (t) => {
  const { api, job } = await createAssignedJob(t);
  const work = buildInsert("timeEntry", timeFields(job, "08:00", "09:00"));
  const results = await pushOps(api, [work, buildInsert("timeEntry", timeFields(job, "08:59", "10:00", "travel"))]);

  assert.deepEqual(getOutcomes(results), ["ok", "timeOverlap"]);
  assert.equal(results[1].params.other.id, work.recordId);
});

test("a signed report can be neither updated nor deleted", async (t) => {
  const { api, phone, job } = await createAssignedJob(t);
  const insert = buildInsert("workReport", await signJob(phone, job.id));
  const ops = [insert, buildUpdate(insert, 1, { signerName: "Other" }), buildDelete(insert, 1)];

  assert.deepEqual(getOutcomes(await pushOps(api, ops)), ["ok", "reportFinal", "reportFinal"]);
});

test("a job that has records cannot be deleted", async (t) => {
  const { api } = await createAssignedJob(t);
  const insert = buildJobInsert();
  await pushOps(api, [insert, buildLineInsert(insert.recordId)]);

  assert.deepEqual(getOutcomes(await pushOps(api, [buildDelete(insert, 1)])), ["jobInUse"]);
});
