import assert from "node:assert/strict";
import { test } from "node:test";
import { Problem } from "@voltdocket/domain/problem";
import { createTransport } from "../../src/services/transport.js";
import { log } from "../../src/utils/log.js";
import { addOrder, addTypedJob } from "../support/fieldWork.js";
import { openMemoryPhone } from "./support/memoryPhone.js";
import { getLastProblemCode, getPendingCount, interceptSync, listProblems } from "./support/phoneState.js";

const [HTML, JSON_TYPE] = ["text/html", "application/json"];

const FAILURES = {
  "a captive portal's page": ["unreachable", { status: 200, contentType: HTML, body: "<h1>Guest Wi-Fi</h1>" }],
  "a captive portal's JSON": ["unreachable", { status: 200, contentType: JSON_TYPE, body: '{"status":"ok"}' }],
  "a proxy's 401": ["unreachable", { status: 401, contentType: HTML, body: "Unauthorized" }],
  "a gateway's 502": ["unreachable", { status: 502, contentType: HTML, body: "Bad Gateway" }],
  "a truncated response": ["unreachable", { status: 200, contentType: JSON_TYPE, body: '{"results":[' }],
  "the server's 500": [
    "unexpected",
    { status: 500, contentType: JSON_TYPE, body: JSON.stringify(new Problem("unexpected")) },
  ],
};

for (const [name, [expectedCode, response]] of Object.entries(FAILURES)) {
  test(`after ${name} an op stays pending, and the next sync delivers it`, async (t) => {
    const { phone, faults, serverRecords } = await openMemoryPhone(t);
    const job = await addTypedJob(phone);
    faults.response = response;
    await phone.sync.run();
    assert.deepEqual([getLastProblemCode(phone), getPendingCount(phone)], [expectedCode, 1]);

    faults.response = null;
    await phone.syncFully();
    assert.equal(serverRecords.getRecord(job.id).title, job.title);
  });

  test(`after ${name} an order's send stays queued`, async (t) => {
    const { phone, faults, serverRecords } = await openMemoryPhone(t);
    const order = await addOrder(phone);
    await phone.syncFully();
    await phone.records.sendOrder(order.id);
    faults.response = response;
    await phone.sync.run();
    assert.equal(getPendingCount(phone), 1);

    faults.response = null;
    await phone.syncFully();
    assert.equal(serverRecords.getRecord(order.id).status, "sent");
  });
}

test("an op whose response exceeds the timeout stays pending and is applied once", async (t) => {
  const { phone, faults, serverRecords } = await openMemoryPhone(t);
  const job = await addTypedJob(phone);
  faults.delayMs = 60_000;
  await interceptSync(phone, createTransport({ timeout: 100 }));
  assert.deepEqual([phone.sync.getState().lastProblem.params.timedOut, getPendingCount(phone)], [true, 1]);

  faults.delayMs = 0;
  await phone.syncFully();
  assert.deepEqual([serverRecords.getRecord(job.id).rev, getPendingCount(phone)], [1, 0]);
});

test("a conflict is listed in the app when notifications fail", async (t) => {
  const notify = t.mock.fn(() => Promise.reject(new Error("Injected notification failure")));
  t.mock.method(log, "warn", () => {});
  const { phone, faults } = await openMemoryPhone(t, { device: { notifications: { notify } } });
  const job = await addTypedJob(phone);
  await phone.syncFully();
  await phone.edit("job", job.id, { title: "Edited" });
  faults.forceConflict = true;
  await phone.syncFully();

  assert.equal(notify.mock.callCount(), 1);
  assert.deepEqual(
    (await listProblems(phone)).map((item) => item.kind),
    ["conflict"],
  );
});
