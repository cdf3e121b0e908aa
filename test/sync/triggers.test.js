import assert from "node:assert/strict";
import { test } from "node:test";
import { startTriggers } from "../../src/services/sync/triggers.js";
import { createStore } from "../../src/utils/store.js";
import { addTypedJob } from "../support/fieldWork.js";
import { openMemoryPhone } from "./support/memoryPhone.js";

const timeout = 30_000;

function waitForSyncState(phone, predicate) {
  return new Promise((resolve) => phone.sync.subscribe((state) => predicate(state) && resolve()));
}

/** The seconds at which the triggers start a sync within `durationSeconds`, if each ends with `lastProblem`. */
function listRunTimes(t, { durationSeconds, lastProblem = null, isConnected = true }) {
  let seconds = 0;
  t.mock.timers.enable({ apis: ["setTimeout"] });
  t.mock.method(performance, "now", () => seconds * 1000);
  const store = createStore({ isSyncing: false });
  const runTimes = [];
  function run() {
    runTimes.push(seconds);
    store.setState({ isSyncing: true });
    store.setState({ isSyncing: false, lastProblem });
  }
  const connectivity = { subscribe: (listener) => listener(isConnected) };
  startTriggers({ run, store, connectivity, records: createStore({}), masterDownload: createStore({}) });

  t.mock.timers.tick(0);
  for (seconds = 1; seconds <= durationSeconds; seconds += 1) t.mock.timers.tick(1000);
  return runTimes;
}

test("an idle app syncs once a minute", (t) => {
  assert.deepEqual(listRunTimes(t, { durationSeconds: 130 }), [0, 60, 120]);
});

test("retries back off exponentially, up to one minute", (t) => {
  assert.deepEqual(listRunTimes(t, { durationSeconds: 190, lastProblem: {} }), [0, 2, 6, 14, 30, 62, 122, 182]);
});

test("no sync starts without connectivity", (t) => {
  assert.deepEqual(listRunTimes(t, { durationSeconds: 130, isConnected: false }), []);
});

test("a save triggers a sync", { timeout }, async (t) => {
  const { phone, serverRecords } = await openMemoryPhone(t);
  phone.sync.start();
  await waitForSyncState(phone, (state) => state.lastSyncAt && !state.isSyncing);
  const job = await addTypedJob(phone);
  await waitForSyncState(phone, (state) => state.pendingCount === 0);

  assert.equal(serverRecords.getRecord(job.id).title, job.title);
});

test("returning connectivity triggers a sync", { timeout }, async (t) => {
  const { phone, serverRecords } = await openMemoryPhone(t);
  const job = await addTypedJob(phone);
  phone.setReception(false);
  phone.sync.start();
  phone.setReception(true);
  await waitForSyncState(phone, (state) => state.pendingCount === 0);

  assert.equal(serverRecords.getRecord(job.id).title, job.title);
});

test("calls made during a sync share one more run, after it", async (t) => {
  const { phone, faults } = await openMemoryPhone(t);
  await addTypedJob(phone);
  faults.delayMs = 50;
  const firstRun = phone.sync.run();
  await waitForSyncState(phone, (state) => state.isSyncing);
  await Promise.all([firstRun, phone.sync.run(), phone.sync.run(), phone.sync.run()]);

  const syncRequests = phone.requests.filter((request) => request.path === "/sync");
  assert.deepEqual(
    syncRequests.map((request) => request.body.ops.length),
    [1, 0],
  );
});
