import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { addLine, addTypedJob } from "../support/fieldWork.js";
import { startTestServer } from "../support/server.js";
import {
  dropRequest,
  dropResponse,
  getLastProblemCode,
  getPendingCount,
  interceptSync,
  listIds,
  listOps,
  listProblems,
} from "./support/phoneState.js";
import { createScenario } from "./support/scenario.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

test("a record is rolled back when its op cannot be written", async (t) => {
  const { phone } = await createScenario(t, server);
  await phone.records.db.exec("CREATE TRIGGER reject BEFORE INSERT ON ops BEGIN SELECT RAISE(ABORT, 'injected'); END");

  await assert.rejects(addTypedJob(phone), /injected/);
  assert.deepEqual(await listIds(phone, "job"), []);
});

test("a record that is missing after its save is reported and queues no op", async (t) => {
  const { phone } = await createScenario(t, server);
  await phone.records.db.exec("CREATE TRIGGER skip BEFORE INSERT ON jobs BEGIN SELECT RAISE(IGNORE); END");

  await assert.rejects(addTypedJob(phone), { code: "notAllSaved" });
  assert.deepEqual(await listOps(phone), []);
});

test("edits merge into an op that was never attempted", async (t) => {
  const { phone } = await createScenario(t, server);
  const job = await addTypedJob(phone);
  await phone.edit("job", job.id, { title: "Edited" });

  assert.deepEqual(
    (await listOps(phone)).map((op) => op.record.title),
    ["Edited"],
  );
});

test("deleting a record that was never attempted empties the queue", async (t) => {
  const { phone } = await createScenario(t, server);
  const job = await addTypedJob(phone);
  await phone.remove("job", job.id);

  assert.deepEqual(await listOps(phone), []);
});

test("an attempted op is not changed by a later edit", async (t) => {
  const { phone } = await createScenario(t, server);
  const job = await addTypedJob(phone);
  const [firstAttempt] = await interceptSync(phone, dropRequest);
  await phone.edit("job", job.id, { title: "Edited" });
  const [secondAttempt] = await interceptSync(phone, dropRequest);

  assert.deepEqual(secondAttempt.body.ops, firstAttempt.body.ops);
});

test("an edit after a lost response takes its rev from the replayed result", async (t) => {
  const { phone, loadJob } = await createScenario(t, server);
  const job = await addTypedJob(phone);
  await interceptSync(phone, dropResponse);
  await phone.edit("job", job.id, { title: "Edited" });
  await phone.syncFully();

  const stored = (await loadJob(job)).job;
  assert.deepEqual([stored.title, stored.rev], ["Edited", 2]);
  assert.deepEqual(await listProblems(phone), []);
});

test("a delete after a lost response reaches the server", async (t) => {
  const { phone, assignJob, loadJob } = await createScenario(t, server);
  const job = await assignJob();
  const line = await addLine(phone, job);
  await interceptSync(phone, dropResponse);
  await phone.remove("materialLine", line.id);
  await phone.syncFully();

  assert.deepEqual((await loadJob(job)).records.materialLine, []);
});

test("an edit made while a request is in flight survives its response", async (t) => {
  const { phone, loadJob } = await createScenario(t, server);
  const job = await addTypedJob(phone);
  await interceptSync(phone, async (request, send) => {
    const response = await send(request);
    await phone.edit("job", job.id, { title: "Edited" });
    return response;
  });

  assert.equal((await loadJob(job)).job.title, "Edited");
});

test("a pull changes neither a pending op's base rev nor the unsent edit", async (t) => {
  const { phone, assignJob, updateJob } = await createScenario(t, server);
  const job = await assignJob();
  await updateJob(job, { title: "Office title" });
  const [, push] = await interceptSync(phone, async (request, send) => {
    if (request.body.ops.length > 0) return dropRequest();
    await phone.edit("job", job.id, { title: "Phone title" });
    return send(request);
  });

  assert.equal(push.body.ops[0].rev, 1);
  assert.equal((await phone.records.get("job", job.id)).title, "Phone title");
});

const INVALID_RESULTS = {
  "names another op": (result) => ({ ...result, id: "another-op" }),
  "has no rev": (result) => ({ ...result, rev: undefined }),
  "has an unknown status": (result) => ({ ...result, status: "accepted" }),
};

for (const [name, corruptResult] of Object.entries(INVALID_RESULTS)) {
  test(`an op stays pending when the result ${name}`, async (t) => {
    const { phone } = await createScenario(t, server);
    await addTypedJob(phone);
    await interceptSync(phone, async (request, send) => {
      const response = await send(request);
      return { ...response, results: response.results.map(corruptResult) };
    });

    assert.equal(getPendingCount(phone), 1);
  });
}

test("the queue survives a crash", async (t) => {
  const { phone, loadJob } = await createScenario(t, server);
  const job = await addTypedJob(phone);
  await phone.crash();
  await phone.syncFully();

  assert.equal((await loadJob(job)).job.title, job.title);
});

test("a 401 signs the user out and keeps the queue for the next sign-in", async (t) => {
  const { phone, loadJob } = await createScenario(t, server);
  const job = await addTypedJob(phone);
  await server.db.run("DELETE FROM tokens WHERE device_id = $1", [phone.session.device.id]);
  await phone.sync.run();
  assert.equal(getLastProblemCode(phone), "signInExpired");
  assert.equal(phone.account.getState().session, null);

  await phone.signIn();
  await phone.syncFully();
  assert.equal((await loadJob(job)).job.title, job.title);
});

test("each user of a device has separate records and a separate queue", async (t) => {
  const { phone, company } = await createScenario(t, server);
  async function switchUser(user) {
    await phone.account.signOut();
    await phone.account.signIn(user);
    await phone.restart();
  }
  const job = await addTypedJob(phone);

  await switchUser(await company.addUser());
  assert.deepEqual([await listIds(phone, "job"), getPendingCount(phone)], [[], 0]);
  await switchUser(company.technician);
  assert.deepEqual([await listIds(phone, "job"), getPendingCount(phone)], [[job.id], 1]);
});
