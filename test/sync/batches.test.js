import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { addLine, addOrder, addTime, addTypedJob, at, signJob } from "../support/fieldWork.js";
import { startTestServer } from "../support/server.js";
import {
  dropRequest,
  dropResponse,
  getPendingCount,
  interceptSync,
  listIds,
  listOps,
  listProblems,
  recordSync,
} from "./support/phoneState.js";
import { createScenario } from "./support/scenario.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const getBatchSizes = (requests) => requests.map((request) => request.body.ops.length);

async function queueLines(t, lineCount) {
  const { phone, assignJob } = await createScenario(t, server);
  const job = await assignJob();
  for (let index = 0; index < lineCount; index += 1) await addLine(phone, job);
  return phone;
}

const addJobAtUnknownSite = (phone) =>
  addTypedJob(phone, {
    customerId: randomUUID(),
    siteId: randomUUID(),
    customerName: "Unknown",
    siteLabel: "",
    siteAddress: "Unknown",
  });

/** Queues a time entry that overlaps one which another phone has already synced. */
async function queueOverlap(t) {
  const scenario = await createScenario(t, server);
  const job = await scenario.assignJob();
  const otherPhone = await scenario.addPhone();
  await addTime(otherPhone, job, "08:00", "09:00");
  await otherPhone.syncFully();
  return { ...scenario, job, entry: await addTime(scenario.phone, job, "08:30", "10:00") };
}

test("a batch holds at most 100 ops", async (t) => {
  const phone = await queueLines(t, 130);

  assert.deepEqual(getBatchSizes(await recordSync(phone)), [100, 30]);
});

test("a batch holds at most 200,000 characters", async (t) => {
  const { phone, assignJob } = await createScenario(t, server);
  const job = await assignJob();
  const fields = { jobId: job.id, date: "2025-01-07", workDone: "x".repeat(4000), obstacles: "x".repeat(4000) };
  for (let index = 0; index < 30; index += 1) await phone.add("diaryEntry", fields);

  assert.deepEqual(getBatchSizes(await recordSync(phone)), [24, 6]);
});

test("the batch size and the page limit halve after each timeout", async (t) => {
  const phone = await queueLines(t, 100);
  const requests = [];
  for (let attempt = 0; attempt < 3; attempt += 1) requests.push(...(await interceptSync(phone, dropRequest)));

  assert.deepEqual(getBatchSizes(requests), [100, 50, 25]);
  assert.deepEqual(
    requests.map((request) => request.body.limit),
    [500, 250, 125],
  );
});

test("the batch size doubles again after each fast response", async (t) => {
  const phone = await queueLines(t, 175);
  await interceptSync(phone, dropRequest);
  await interceptSync(phone, dropRequest);
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });

  assert.deepEqual(getBatchSizes(await recordSync(phone)), [25, 50, 100]);
});

test("a timer's stop reaches the server before the next start", async (t) => {
  const { phone, assignJob } = await createScenario(t, server);
  const job = await assignJob();
  const work = await addTime(phone, job, "08:00", null);
  await interceptSync(phone, dropResponse);
  await phone.edit("timeEntry", work.id, { end: at("09:00") });
  const travel = await addTime(phone, job, "09:00", null, "travel");

  const batches = (await recordSync(phone)).map(({ body }) => body.ops.map((op) => op.recordId));
  assert.deepEqual(batches, [[work.id], [work.id, travel.id]]);
  assert.deepEqual(await listOps(phone), []);
});

test("an order's send follows its edits", async (t) => {
  const { phone, office } = await createScenario(t, server);
  const order = await addOrder(phone);
  await interceptSync(phone, dropResponse);
  await phone.edit("materialOrder", order.id, { deliveryAddress: "Depot" });
  await phone.records.sendOrder(order.id);
  await phone.syncFully();

  const stored = await office.get(`/office/orders/${order.id}`);
  assert.deepEqual([stored.status, stored.deliveryAddress], ["sent", "Depot"]);
});

test("files are uploaded after all records", async (t) => {
  const { phone, assignJob } = await createScenario(t, server);
  await signJob(phone, (await assignJob()).id);
  await addTypedJob(phone);

  const [push, ...uploads] = await recordSync(phone);
  assert.deepEqual(
    push.body.ops.map((op) => op.entity),
    ["workReport", "job"],
  );
  assert.deepEqual([...new Set(uploads.map(({ path }) => path.split("/")[1]))], ["uploads"]);
});

test("a failed op blocks neither other records nor the pull", async (t) => {
  const { phone, job, loadJob, updateJob } = await queueOverlap(t);
  await phone.syncFully();
  await addLine(phone, job);
  await updateJob(job, { title: "Office title" });
  await phone.syncFully();

  assert.deepEqual(
    (await listProblems(phone)).map(({ problem }) => problem.code),
    ["timeOverlap"],
  );
  assert.equal((await loadJob(job)).records.materialLine.length, 1);
  assert.equal((await phone.records.get("job", job.id)).title, "Office title");
});

test("fixing a failed op replaces it and its successors under a new id", async (t) => {
  const { phone, entry } = await queueOverlap(t);
  await interceptSync(phone, dropRequest);
  await phone.edit("timeEntry", entry.id, { note: "Successor" });
  await phone.syncFully();
  const oldIds = (await listOps(phone)).map((op) => op.id);
  assert.equal(oldIds.length, 2);

  await phone.edit("timeEntry", entry.id, { start: at("09:00") });
  const ops = await listOps(phone);
  assert.deepEqual(
    ops.map((op) => [oldIds.includes(op.id), op.problem, op.record.note]),
    [[false, null, "Successor"]],
  );
});

test("a failed new job blocks its records until it is fixed", async (t) => {
  const { phone, loadJob } = await createScenario(t, server);
  const job = await addJobAtUnknownSite(phone);
  await addLine(phone, job);
  await phone.syncFully();
  assert.deepEqual(getBatchSizes(await recordSync(phone)), [0]);

  await phone.edit("job", job.id, { customerId: null, siteId: null });
  await phone.syncFully();
  assert.equal((await loadJob(job)).records.materialLine.length, 1);
});

test("discarding a failed new job removes its records and their ops", async (t) => {
  const { phone } = await createScenario(t, server);
  const job = await addJobAtUnknownSite(phone);
  await addLine(phone, job);
  await phone.syncFully();
  await phone.sync.items.discard(job.id);

  assert.deepEqual(
    [await listIds(phone, "job"), await listIds(phone, "materialLine"), getPendingCount(phone)],
    [[], [], 0],
  );
});

test("discarding a failed edit restores the server's version", async (t) => {
  const { phone, assignJob, addPhone } = await createScenario(t, server);
  const job = await assignJob();
  const entry = await addTime(phone, job, "07:00", "08:00");
  await phone.syncFully();
  const otherPhone = await addPhone();
  await addTime(otherPhone, job, "08:00", "09:00");
  await otherPhone.syncFully();
  await phone.edit("timeEntry", entry.id, { end: at("08:30") });
  await phone.syncFully();
  await phone.sync.items.discard(entry.id);

  assert.equal((await phone.records.get("timeEntry", entry.id)).end, at("08:00"));
});
