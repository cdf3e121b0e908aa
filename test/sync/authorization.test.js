import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { CABLE, timeFields } from "../support/fieldWork.js";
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

const OUTSIDERS = {
  "a colleague who is not on the job": (company) => company.addUser(),
  "a user of another company": async () => (await server.createCompany()).technician,
};

/** A technician's job, line and order as insert ops, and the API client of a user without access to them. */
async function createPrivateRecords(t, createOutsider) {
  const { phone, company } = await createScenario(t, server);
  const job = buildJobInsert();
  const order = buildInsert("materialOrder", { deliveryAddress: "Depot", neededBy: "2025-01-09", lines: [CABLE] });
  const inserts = [job, buildLineInsert(job.recordId), order];
  await pushOps(phone.api, inserts);
  const { api: outsider } = await (await createOutsider(company)).signIn();
  return { job, order, inserts, outsider };
}

for (const [name, createOutsider] of Object.entries(OUTSIDERS)) {
  test(`${name} pulls none of the records`, async (t) => {
    const { outsider } = await createPrivateRecords(t, createOutsider);

    assert.deepEqual((await outsider.post("/sync", {})).changes, []);
  });

  test(`${name} gets an error without the record, whether or not the rev matches`, async (t) => {
    const { job, inserts, outsider } = await createPrivateRecords(t, createOutsider);
    const ops = inserts.flatMap((insert) => [buildUpdate(insert, 1), buildUpdate(insert, 9), buildDelete(insert, 1)]);

    for (const result of await pushOps(outsider, [...ops, buildLineInsert(job.recordId)])) {
      assert.deepEqual([result.status, result.record], ["error", undefined]);
    }
  });

  test(`${name} cannot replay another user's op ids`, async (t) => {
    const { inserts, outsider } = await createPrivateRecords(t, createOutsider);

    assert.deepEqual(
      (await pushOps(outsider, inserts)).map((result) => result.status),
      ["error", "error", "error"],
    );
  });

  test(`${name} cannot look the records up`, async (t) => {
    const { inserts, outsider } = await createPrivateRecords(t, createOutsider);
    const recordIds = inserts.map((insert) => insert.recordId);

    assert.deepEqual((await outsider.post("/sync/look-up", { recordIds, fileIds: [] })).records, []);
  });

  test(`${name} cannot send the order`, async (t) => {
    const { order, outsider } = await createPrivateRecords(t, createOutsider);

    await assert.rejects(outsider.post(`/orders/${order.recordId}/send`), { code: "notFound" });
  });
}

test("author, assignee, device and status come from the server, not from the payload", async (t) => {
  const { phone, company } = await createScenario(t, server);
  const otherId = company.office.id;
  const op = buildJobInsert({
    companyId: randomUUID(),
    userId: otherId,
    assignedUserId: otherId,
    createdOnDeviceId: randomUUID(),
    status: "invoiced",
  });
  await pushOps(phone.api, [op]);

  const job = await pullRecord(phone.api, op.recordId);
  assert.deepEqual(
    [job.userId, job.assignedUserId, job.createdOnDeviceId, job.status],
    [phone.userId, phone.userId, phone.session.device.id, "open"],
  );
});

test("a new assignee cannot change a colleague's time entry", async (t) => {
  const { phone, company, assignJob, updateJob } = await createScenario(t, server);
  const job = await assignJob();
  const insert = buildInsert("timeEntry", timeFields(job, "08:00", "09:00"));
  await pushOps(phone.api, [insert]);
  const colleague = await company.addUser();
  await updateJob(job, { assignedUserId: colleague.id });

  const results = await pushOps((await colleague.signIn()).api, [
    buildUpdate(insert, 1, { note: "Changed" }),
    buildDelete(insert, 1),
  ]);
  assert.deepEqual(getOutcomes(results), ["notYourTime", "notYourTime"]);
});

test("a record cannot be moved to another job", async (t) => {
  const { phone, assignJob } = await createScenario(t, server);
  const [job, otherJob] = [await assignJob(), await assignJob()];
  const insert = buildLineInsert(job.id);

  const results = await pushOps(phone.api, [insert, buildUpdate(insert, 1, { jobId: otherJob.id })]);
  assert.deepEqual(getOutcomes(results), ["ok", "jobFixed"]);
});

test("a job cannot reference another company's site", async (t) => {
  const { phone } = await createScenario(t, server);
  const site = await addSite((await createScenario(t, server)).office);

  const results = await pushOps(phone.api, [buildJobInsert({ customerId: site.customerId, siteId: site.id })]);
  assert.deepEqual(getOutcomes(results), ["siteUnknown"]);
});
