import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { addLine, addOrder, addTypedJob } from "../support/fieldWork.js";
import { openNewDesk } from "../support/officeDesk.js";
import { startTestServer } from "../support/server.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const NO_TASKS = { attentionJobCount: 0, sentOrderCount: 0, completedJobCount: 0, exportedJobCount: 0 };

test("a job with a typed customer and an unpriced line counts once", async (t) => {
  const { api, phone } = await openNewDesk(t, server);
  await addLine(phone, await addTypedJob(phone));
  await phone.syncFully();
  assert.deepEqual(await api.get("/office/summary"), { ...NO_TASKS, attentionJobCount: 1 });
});

test("an order counts from sending until confirmation", async (t) => {
  const { api, phone } = await openNewDesk(t, server);
  const order = await addOrder(phone);
  await phone.syncFully();
  assert.deepEqual(await api.get("/office/summary"), NO_TASKS);
  await phone.records.sendOrder(order.id);
  await phone.syncFully();
  assert.deepEqual(await api.get("/office/summary"), { ...NO_TASKS, sentOrderCount: 1 });
  await api.post(`/office/orders/${order.id}/confirm`);
  assert.deepEqual(await api.get("/office/summary"), NO_TASKS);
});

test("a signed job counts as completed, then as exported, until it is invoiced", async (t) => {
  const { api, assignJob, sign, exportJobs } = await openNewDesk(t, server);
  const job = await assignJob();
  await sign(job);
  assert.deepEqual(await api.get("/office/summary"), { ...NO_TASKS, completedJobCount: 1 });
  await exportJobs([job]);
  assert.deepEqual(await api.get("/office/summary"), { ...NO_TASKS, exportedJobCount: 1 });
  await api.post("/office/jobs/invoiced", { jobIds: [job.id] });
  assert.deepEqual(await api.get("/office/summary"), NO_TASKS);
});
