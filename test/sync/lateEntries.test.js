import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { addLine, addTime, at, signJob } from "../support/fieldWork.js";
import { startTestServer } from "../support/server.js";
import { dropResponse, interceptSync, listProblems } from "./support/phoneState.js";
import { createScenario } from "./support/scenario.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

/** A job with one line, exported before the phone has pulled the new status. */
async function createExportedJob(t) {
  const scenario = await createScenario(t, server);
  const job = await scenario.assignJob();
  const line = await addLine(scenario.phone, job);
  await scenario.exportJob(job);
  const listLateEntries = async () =>
    (await scenario.office.get("/office/attention")).items.flatMap((item) => item.lateEntries);
  return { ...scenario, job, line, listLateEntries };
}

const LATE_CHANGES = {
  new: ({ phone, job }) => addLine(phone, job),
  edit: ({ phone, line }) => phone.edit("materialLine", line.id, { quantity: "5" }),
  delete: ({ phone, line }) => phone.remove("materialLine", line.id),
};

for (const [change, applyChange] of Object.entries(LATE_CHANGES)) {
  test(`a late "${change}" is listed for the office, and the phone says so`, async (t) => {
    const scenario = await createExportedJob(t);
    await applyChange(scenario);
    await scenario.phone.syncFully();

    assert.deepEqual(
      (await scenario.listLateEntries()).map((entry) => entry.change),
      [change],
    );
    assert.deepEqual(
      (await listProblems(scenario.phone)).map((item) => item.problem.code),
      ["keptAsLateEntry"],
    );
  });

  test(`a late "${change}" leaves the exported records unchanged on server and phone`, async (t) => {
    const scenario = await createExportedJob(t);
    const { phone, job, loadJob } = scenario;
    const exported = await loadJob(job);
    await applyChange(scenario);
    await phone.syncFully();

    assert.deepEqual(await loadJob(job), exported);
    assert.deepEqual(await phone.records.ofJob(job.id), exported.records);
  });
}

test("a late record that is edited after a lost response is listed once, in its last state", async (t) => {
  const { phone, job, listLateEntries } = await createExportedJob(t);
  const line = await addLine(phone, job);
  await interceptSync(phone, dropResponse);
  await phone.edit("materialLine", line.id, { quantity: "5" });
  await phone.syncFully();

  assert.deepEqual(
    (await listLateEntries()).map((entry) => entry.payload.quantity),
    ["5"],
  );
});

test("a late record that is deleted after a lost response is withdrawn", async (t) => {
  const { phone, job, listLateEntries } = await createExportedJob(t);
  const line = await addLine(phone, job);
  await interceptSync(phone, dropResponse);
  await phone.remove("materialLine", line.id);
  await phone.syncFully();

  assert.deepEqual(await listLateEntries(), []);
});

test("a timer started on an exported job can be stopped, and the office gets its end", async (t) => {
  const { phone, job, listLateEntries } = await createExportedJob(t);
  const timer = await addTime(phone, job, "16:00", null, "travel");
  await phone.syncFully();
  await phone.edit("timeEntry", timer.id, { end: at("16:30") });
  await phone.syncFully();

  assert.deepEqual(
    (await listLateEntries()).map((entry) => entry.payload.minutes),
    [30],
  );
});

test("a former assignee's late stop of a timer that another phone stopped does not leave it running", async (t) => {
  const { phone, office, company, assignJob, addPhone, updateJob } = await createScenario(t, server);
  const job = await assignJob();
  const timer = await addTime(phone, job, "08:00", null);
  await phone.syncFully();
  const otherPhone = await addPhone();
  await phone.edit("timeEntry", timer.id, { end: at("09:00") });
  await signJob(phone, job.id);
  await phone.syncFully();
  await updateJob(job, { assignedUserId: company.office.id });
  await office.post("/office/exports", { id: randomUUID(), jobIds: [job.id] });

  await otherPhone.edit("timeEntry", timer.id, { end: at("10:00") });
  await otherPhone.syncFully();
  assert.equal((await otherPhone.records.get("timeEntry", timer.id)).end, at("09:00"));
});

test("the phone rejects writes once it has pulled the export", async (t) => {
  const { phone, job } = await createExportedJob(t);
  await phone.syncFully();

  await assert.rejects(addLine(phone, job), { code: "jobLocked" });
});
