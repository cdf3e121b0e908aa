import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { addLine, addOrder, addTypedJob } from "../support/fieldWork.js";
import { startTestServer } from "../support/server.js";
import { dropRequest, interceptSync, listIds, listProblems } from "./support/phoneState.js";
import { createScenario } from "./support/scenario.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

async function createTitleConflict(t) {
  const scenario = await createScenario(t, server);
  const { phone, assignJob, updateJob } = scenario;
  const job = await assignJob();
  await updateJob(job, { title: "Office title" });
  await phone.edit("job", job.id, { title: "Phone title" });
  await phone.syncFully();
  const [conflict] = await listProblems(phone);
  return { ...scenario, job, conflict };
}

/** Two phones of one technician that hold the same material line. */
async function createSharedLine(t) {
  const scenario = await createScenario(t, server);
  const job = await scenario.assignJob();
  const line = await addLine(scenario.phone, job);
  await scenario.phone.syncFully();
  return { ...scenario, job, line, otherPhone: await scenario.addPhone() };
}

test("on a conflict the record becomes the server's version and the item keeps the user's", async (t) => {
  const { phone, job, conflict } = await createTitleConflict(t);

  assert.equal((await phone.records.get("job", job.id)).title, "Office title");
  assert.deepEqual([conflict.kind, conflict.record.title], ["conflict", "Phone title"]);
});

test("'Use mine' sends the user's version and closes the conflict", async (t) => {
  const { phone, job, conflict, loadJob } = await createTitleConflict(t);
  await phone.sync.items.preferMine(conflict);
  await phone.syncFully();

  assert.equal((await loadJob(job)).job.title, "Phone title");
  assert.deepEqual(await listProblems(phone), []);
});

test("a conflict causes one notification, however many syncs follow", async (t) => {
  const { phone } = await createTitleConflict(t);
  await phone.syncFully();

  assert.deepEqual(
    phone.notifications.map(({ title }) => title),
    ["1 entry to check"],
  );
});

test("reopening a dismissed conflict causes no further notification", async (t) => {
  const { phone, conflict } = await createTitleConflict(t);
  await phone.sync.items.dismiss(conflict.id);
  await phone.sync.items.reopen(conflict.id);
  await phone.syncFully();

  assert.equal(phone.notifications.length, 1);
});

test("a conflict item includes the edits of the op's successors", async (t) => {
  const { phone, assignJob, updateJob } = await createScenario(t, server);
  const job = await assignJob();
  await phone.edit("job", job.id, { title: "Phone title" });
  await interceptSync(phone, dropRequest);
  await phone.edit("job", job.id, { description: "Added later" });
  await updateJob(job, { title: "Office title" });
  await phone.syncFully();

  const entered = (await listProblems(phone)).map(({ record }) => [record.title, record.description]);
  assert.deepEqual(entered, [["Phone title", "Added later"]]);
});

test("the same edit on two phones is no conflict", async (t) => {
  const { phone, otherPhone, line } = await createSharedLine(t);
  for (const device of [phone, otherPhone]) await device.edit("materialLine", line.id, { quantity: "5" });
  for (const device of [phone, otherPhone]) await device.syncFully();

  assert.deepEqual(await listProblems(otherPhone), []);
});

test("'Use mine' recreates a record that another phone deleted", async (t) => {
  const { phone, otherPhone, job, line, loadJob } = await createSharedLine(t);
  await otherPhone.remove("materialLine", line.id);
  await otherPhone.syncFully();
  await phone.edit("materialLine", line.id, { quantity: "5" });
  await phone.syncFully();
  assert.deepEqual(await listIds(phone, "materialLine"), []);

  await phone.sync.items.preferMine((await listProblems(phone))[0]);
  await phone.syncFully();
  assert.equal((await loadJob(job)).records.materialLine[0].quantity, "5");
});

test("'Use mine' deletes a record that another phone edited", async (t) => {
  const { phone, otherPhone, job, line, loadJob } = await createSharedLine(t);
  await otherPhone.edit("materialLine", line.id, { quantity: "5" });
  await otherPhone.syncFully();
  await phone.remove("materialLine", line.id);
  await phone.syncFully();
  assert.deepEqual(await listIds(phone, "materialLine"), [line.id]);

  await phone.sync.items.preferMine((await listProblems(phone))[0]);
  await phone.syncFully();
  assert.deepEqual((await loadJob(job)).records.materialLine, []);
});

test("'Use mine' keeps the price that the office set meanwhile", async (t) => {
  const { phone, office, job, line, loadJob } = await createSharedLine(t);
  await office.put(`/office/jobs/${job.id}/prices`, { lineIds: [line.id], unit: "m", price: "85", priceBasis: 100 });
  await phone.edit("materialLine", line.id, { quantity: "5" });
  await phone.syncFully();
  await phone.sync.items.preferMine((await listProblems(phone))[0]);
  await phone.syncFully();

  const [stored] = (await loadJob(job)).records.materialLine;
  assert.deepEqual([stored.quantity, stored.price], ["5", "85.00"]);
});

test("a job deleted on one phone is recreated for another phone's unsent records", async (t) => {
  const { phone, addPhone, loadJob } = await createScenario(t, server);
  const job = await addTypedJob(phone);
  await phone.syncFully();
  const otherPhone = await addPhone();
  const line = await addLine(otherPhone, job);
  await phone.remove("job", job.id);
  await phone.syncFully();
  await otherPhone.syncFully();

  assert.equal((await loadJob(job)).records.materialLine[0].id, line.id);
});

test("an order that another phone edited is not sent, and becomes a draft again", async (t) => {
  const { phone, addPhone } = await createScenario(t, server);
  const order = await addOrder(phone);
  await phone.syncFully();
  const otherPhone = await addPhone();
  await otherPhone.edit("materialOrder", order.id, { deliveryAddress: "Depot" });
  await otherPhone.syncFully();
  await phone.records.sendOrder(order.id);
  await phone.syncFully();

  const [{ kind, shown }] = await listProblems(phone);
  assert.deepEqual([kind, shown.status, shown.deliveryAddress], ["notSent", "draft", "Depot"]);
});
