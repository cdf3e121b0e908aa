import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { addLine, addTime, at } from "../support/fieldWork.js";
import { startTestServer } from "../support/server.js";
import { pullRecord } from "./support/ops.js";
import { listIds, listProblems } from "./support/phoneState.js";
import { createScenario } from "./support/scenario.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

/** A synced job with one line, and `reassignJob()`, which gives it to a colleague unless a user is named. */
async function createJobWithColleague(t) {
  const scenario = await createScenario(t, server);
  const job = await scenario.assignJob();
  const line = await addLine(scenario.phone, job);
  await scenario.phone.syncFully();
  const colleague = await scenario.company.addUser();
  const reassignJob = (user = colleague) => scenario.updateJob(job, { assignedUserId: user.id });
  return { ...scenario, job, line, reassignJob, colleaguePhone: await scenario.addPhone(colleague) };
}

test("a new assignee receives records that are older than their cursor", async (t) => {
  const { colleaguePhone, line, reassignJob } = await createJobWithColleague(t);
  await reassignJob();
  await colleaguePhone.syncFully();

  assert.deepEqual(await listIds(colleaguePhone, "materialLine"), [line.id]);
});

test("a former assignee delivers the queue, and the phone then hides the job", async (t) => {
  const { phone, job, reassignJob, loadJob } = await createJobWithColleague(t);
  await addLine(phone, job);
  await reassignJob();
  await phone.syncFully();

  assert.equal((await loadJob(job)).records.materialLine.length, 2);
  assert.deepEqual(await listIds(phone, "job"), []);
});

test("a former assignee does not pull the new assignee's records", async (t) => {
  const { phone, colleaguePhone, job, reassignJob } = await createJobWithColleague(t);
  await reassignJob();
  await colleaguePhone.syncFully();
  const newLine = await addLine(colleaguePhone, job);
  await colleaguePhone.syncFully();

  assert.equal(await pullRecord(phone.api, newLine.id), undefined);
});

test("a reassigned job stays visible until the user's timer on it is stopped", async (t) => {
  const { phone, job, reassignJob } = await createJobWithColleague(t);
  const timer = await addTime(phone, job, "08:00", null);
  await reassignJob();
  await phone.syncFully();
  assert.deepEqual(await listIds(phone, "job"), [job.id]);

  await phone.edit("timeEntry", timer.id, { end: at("09:00") });
  await phone.syncFully();
  assert.deepEqual(await listIds(phone, "job"), []);
});

test("a reassigned job stays visible until its conflict is resolved", async (t) => {
  const { phone, job, reassignJob, updateJob } = await createJobWithColleague(t);
  await phone.edit("job", job.id, { title: "Phone title" });
  await updateJob(job, { title: "Office title" });
  await reassignJob();
  await phone.syncFully();
  assert.deepEqual(await listIds(phone, "job"), [job.id]);

  await phone.sync.items.dismiss((await listProblems(phone))[0].id);
  await phone.syncFully();
  assert.deepEqual(await listIds(phone, "job"), []);
});

test("a job that is assigned back includes the inserts and deletes made meanwhile", async (t) => {
  const { phone, colleaguePhone, company, job, line, reassignJob } = await createJobWithColleague(t);
  await reassignJob();
  await Promise.all([phone.syncFully(), colleaguePhone.syncFully()]);
  await colleaguePhone.remove("materialLine", line.id);
  const newLine = await addLine(colleaguePhone, job);
  await colleaguePhone.syncFully();
  await reassignJob(company.technician);
  await phone.syncFully();

  assert.deepEqual(await listIds(phone, "materialLine"), [newLine.id]);
});
