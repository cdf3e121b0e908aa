import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { addLine, addOrder, signJob } from "../support/fieldWork.js";
import { startTestServer } from "../support/server.js";
import { getPendingCount, listProblems } from "./support/phoneState.js";
import { createScenario } from "./support/scenario.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

async function createSignedJob(t) {
  const scenario = await createScenario(t, server);
  const job = await scenario.assignJob();
  const line = await addLine(scenario.phone, job);
  const report = await signJob(scenario.phone, job.id);
  return { ...scenario, job, line, report };
}

/** Asserts the status on the phone before it syncs, and on the server afterwards. */
async function assertStatus({ phone, job, loadJob }, expected) {
  assert.equal((await phone.records.get("job", job.id)).status, expected, "status on the phone");
  await phone.syncFully();
  assert.equal((await loadJob(job)).job.status, expected, "status on the server");
}

const startTimerAtSignature = ({ phone, job, report }, type) =>
  phone.add("timeEntry", { jobId: job.id, type, timeZone: "Europe/Berlin", start: report.signedAt });

test("the first record makes a job in_progress without a job op", async (t) => {
  const scenario = await createScenario(t, server);
  const job = await scenario.assignJob();
  await addLine(scenario.phone, job);

  assert.equal(getPendingCount(scenario.phone), 1);
  await assertStatus({ ...scenario, job }, "in_progress");
});

test("deleting the last record makes a job open again", async (t) => {
  const scenario = await createScenario(t, server);
  const job = await scenario.assignJob();
  const line = await addLine(scenario.phone, job);
  await scenario.phone.syncFully();
  await scenario.phone.remove("materialLine", line.id);

  await assertStatus({ ...scenario, job }, "open");
});

test("a status change reaches other phones and does not conflict with an edit of the title", async (t) => {
  const { phone, assignJob, addPhone } = await createScenario(t, server);
  const job = await assignJob();
  const otherPhone = await addPhone();
  await otherPhone.edit("job", job.id, { title: "Edited" });
  await addLine(phone, job);
  await phone.syncFully();
  await otherPhone.syncFully();

  const { title, status, rev } = await otherPhone.records.get("job", job.id);
  assert.deepEqual([title, status, rev], ["Edited", "in_progress", 2]);
  assert.deepEqual(await listProblems(otherPhone), []);
});

test("a signed report completes the job", async (t) => {
  await assertStatus(await createSignedJob(t), "completed");
});

test("a report does not complete a job that gained a record on another phone", async (t) => {
  const { phone, job, addPhone } = await createSignedJob(t);
  const otherPhone = await addPhone();
  await addLine(otherPhone, job);
  await otherPhone.syncFully();
  await phone.syncFully();

  assert.equal((await phone.records.get("job", job.id)).status, "in_progress");
});

const CHANGES_AFTER_SIGNING = {
  "an edited line": ["in_progress", ({ phone, line }) => phone.edit("materialLine", line.id, { quantity: "5" })],
  "a deleted line": ["in_progress", ({ phone, line }) => phone.remove("materialLine", line.id)],
  "a new title": ["in_progress", ({ phone, job }) => phone.edit("job", job.id, { title: "Edited" })],
  "resumed work": ["in_progress", (scenario) => startTimerAtSignature(scenario, "work")],
  "the drive back": ["completed", (scenario) => startTimerAtSignature(scenario, "travel")],
  "an order": ["completed", ({ phone, job }) => addOrder(phone, { jobId: job.id })],
  "a new planned date": ["completed", ({ phone, job }) => phone.edit("job", job.id, { plannedDate: "2025-02-01" })],
};

for (const [name, [expected, applyChange]] of Object.entries(CHANGES_AFTER_SIGNING)) {
  test(`a signed job is ${expected} after ${name}`, async (t) => {
    const scenario = await createSignedJob(t);
    await scenario.phone.syncFully();
    await applyChange(scenario);

    await assertStatus(scenario, expected);
  });
}
