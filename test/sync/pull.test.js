import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { setLicenceState } from "@voltdocket/server/licence/store";
import { releaseMasterData } from "../../dev/demo/masterData.js";
import { addLine, addTypedJob, CABLE } from "../support/fieldWork.js";
import { addSite } from "../support/officeJobs.js";
import { startTestServer } from "../support/server.js";
import { buildInsert, buildLineInsert, pushOps } from "./support/ops.js";
import { getLastProblemCode, interceptSync, listIds, recordSync } from "./support/phoneState.js";
import { createScenario } from "./support/scenario.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

test("an idle sync is one request", async (t) => {
  const { phone, assignJob } = await createScenario(t, server);
  await assignJob();

  assert.deepEqual(
    (await recordSync(phone)).map((request) => request.path),
    ["/sync"],
  );
});

test("a pull in pages of two delivers every record", async (t) => {
  const { phone, assignJob } = await createScenario(t, server);
  const job = await assignJob();
  await pushOps(
    phone.api,
    Array.from({ length: 7 }, () => buildLineInsert(job.id)),
  );
  const requests = await interceptSync(phone, (request, send) =>
    send({ ...request, body: { ...request.body, limit: 2 } }),
  );

  assert.equal(requests.length, 4);
  assert.equal((await listIds(phone, "materialLine")).length, 7);
});

test("a page of large records ends before the count limit", async (t) => {
  const { phone, assignJob } = await createScenario(t, server);
  const payload = { jobId: (await assignJob()).id, date: "2025-01-07", workDone: "x".repeat(3000) };
  await pushOps(
    phone.api,
    Array.from({ length: 5 }, () => buildInsert("diaryEntry", payload)),
  );

  const page = await phone.api.post("/sync", { limit: 10 });
  assert.deepEqual(
    [page.changes.map((change) => change.entity), page.more],
    [["job", "diaryEntry", "diaryEntry"], true],
  );
});

test("the cursor does not advance when its page cannot be saved", async (t) => {
  const { phone, assignJob } = await createScenario(t, server);
  const insert = buildLineInsert((await assignJob()).id);
  await pushOps(phone.api, [insert]);
  await phone.records.db.exec(
    "CREATE TRIGGER reject BEFORE INSERT ON material_lines BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END",
  );
  await phone.sync.run();
  assert.equal(getLastProblemCode(phone), "diskFull");

  await phone.records.db.exec("DROP TRIGGER reject");
  await phone.syncFully();
  assert.deepEqual(await listIds(phone, "materialLine"), [insert.recordId]);
});

test("a job arrives with the name and address of an unreleased site", async (t) => {
  const { phone, assignJob } = await createScenario(t, server);
  const job = await phone.records.get("job", (await assignJob()).id);

  assert.deepEqual(await phone.master.sites(), []);
  assert.deepEqual(
    [job.customerName, job.siteLabel, job.siteAddress],
    ["Harbour Bakery", "Ground floor", "Mill Lane 4"],
  );
});

test("a corrected site address reaches the phone's jobs with the release", async (t) => {
  const { phone, office, assignJob } = await createScenario(t, server);
  const site = await addSite(office);
  const job = await assignJob({ siteId: site.id });
  await office.put(`/office/sites/${site.id}`, { ...site, addressText: "Mill Lane 44" });
  await phone.syncFully();
  assert.equal((await phone.records.get("job", job.id)).siteAddress, "Mill Lane 4");

  await releaseMasterData(office);
  await phone.syncFully();
  assert.equal((await phone.records.get("job", job.id)).siteAddress, "Mill Lane 44");
});

test("a release resends only the jobs of the customer that it renamed", async (t) => {
  const { phone, office, assignJob } = await createScenario(t, server);
  const job = await assignJob();
  await assignJob();
  await releaseMasterData(office);
  const { cursor } = await phone.api.post("/sync", {});
  await office.put(`/office/customers/${job.customerId}`, { name: "Harbour Café" });
  await releaseMasterData(office);

  const { changes } = await phone.api.post("/sync", { cursor });
  assert.deepEqual(
    changes.map(({ record }) => [record.id, record.customerName]),
    [[job.id, "Harbour Café"]],
  );
});

test("the sync after a download reports the received master data version", async (t) => {
  const { phone, office } = await createScenario(t, server);
  await addSite(office);
  await releaseMasterData(office);
  await phone.syncFully();
  await phone.syncFully();

  const device = await server.db.get("SELECT * FROM devices WHERE id = $1", [phone.session.device.id]);
  assert.equal(device.masterDataVersionReceived, 1);
});

test("a colleague pulls material sets but not favourites", async (t) => {
  const { phone, company, addPhone } = await createScenario(t, server);
  const set = await phone.add("materialSet", { name: "Socket", lines: [CABLE] });
  await phone.add("favourite", { materialId: 1 });
  await phone.syncFully();

  const colleague = await addPhone(await company.addUser());
  assert.deepEqual([await listIds(colleague, "materialSet"), await listIds(colleague, "favourite")], [[set.id], []]);
});

test("a first pull excludes jobs invoiced more than 90 days ago", async (t) => {
  const { office, assignJob, exportJob, addPhone } = await createScenario(t, server);
  async function createInvoicedJob(ageInDays) {
    const job = await assignJob();
    await exportJob(job);
    await office.post("/office/jobs/invoiced", { jobIds: [job.id] });
    await server.db.run("UPDATE jobs SET invoiced_at = invoiced_at - $2 * interval '24 hours' WHERE id = $1", [
      job.id,
      ageInDays,
    ]);
    return job;
  }
  await createInvoicedJob(91);
  const recentJob = await createInvoicedJob(89);

  const newPhone = await addPhone();
  assert.deepEqual(await listIds(newPhone, "job"), [recentJob.id]);
  assert.equal((await listIds(newPhone, "workReport")).length, 1);
});

test("a change of role restarts the cursor", async (t) => {
  const { phone, assignJob } = await createScenario(t, server);
  const job = await assignJob();
  const { cursor } = await phone.api.post("/sync", {});
  await server.db.run("UPDATE users SET role = 'office' WHERE id = $1", [phone.userId]);

  const { changes } = await phone.api.post("/sync", { cursor });
  assert.deepEqual(
    changes.map(({ record }) => record.id),
    [job.id],
  );
});

test("unlicensed: a push is accepted", async (t) => {
  const { phone, loadJob } = await createScenario(t, server, { licence: "unlicensed" });
  const job = await addTypedJob(phone);
  await addLine(phone, job);
  await phone.syncFully();

  assert.equal((await loadJob(job)).records.materialLine.length, 1);
});

test("unlicensed: a device pulls only what it wrote itself", async (t) => {
  const { phone, assignJob, addPhone } = await createScenario(t, server, { licence: "unlicensed" });
  const ownJob = await addTypedJob(phone);
  await assignJob();

  assert.deepEqual(await listIds(phone, "job"), [ownJob.id]);
  assert.deepEqual(await listIds(await addPhone(), "job"), []);
});

test("unlicensed: master data is still delivered", async (t) => {
  const { phone, office } = await createScenario(t, server, { licence: "unlicensed" });
  await addSite(office);
  await releaseMasterData(office);
  await phone.syncFully();

  assert.equal((await phone.master.sites()).length, 1);
});

test("a licence restarts the cursor, so jobs assigned while unlicensed arrive", async (t) => {
  const { phone, company, assignJob } = await createScenario(t, server, { licence: "unlicensed" });
  const job = await assignJob();
  await setLicenceState(server.db, company.id, "licensed");
  await phone.syncFully();

  assert.deepEqual(await listIds(phone, "job"), [job.id]);
});

test("after the trial expires the phone keeps its jobs and still pushes to them", async (t) => {
  const { phone, company, assignJob, loadJob } = await createScenario(t, server, { licence: "trial" });
  const job = await assignJob();
  await server.db.run("UPDATE companies SET trial_ends_at = now() - interval '1 day' WHERE id = $1", [company.id]);
  await phone.syncFully();
  assert.equal(phone.account.getState().session.licence.state, "unlicensed");

  await addLine(phone, job);
  await phone.syncFully();
  assert.equal((await loadJob(job)).records.materialLine.length, 1);
});
