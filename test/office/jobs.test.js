import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { PAGE_SIZE } from "@voltdocket/server/office/pages";
import { releaseMasterData } from "../../dev/demo/masterData.js";
import { addLine, addTime } from "../support/fieldWork.js";
import { openNewDesk } from "../support/officeDesk.js";
import { addJob, addSite } from "../support/officeJobs.js";
import { openPhone } from "../support/phone.js";
import { startTestServer } from "../support/server.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

test("a request that is sent again makes one job, and undoes no later change", async (t) => {
  const { api, company, itemsOf } = await openNewDesk(t, server);
  const plan = { id: randomUUID(), siteId: (await addSite(api)).id, assignedUserId: company.technician.id };
  await Promise.all([addJob(api, plan), addJob(api, plan)]);
  await api.patch(`/office/jobs/${plan.id}`, { title: "Phase 2" });
  await addJob(api, plan);
  assert.deepEqual(
    (await itemsOf("jobs")).map(({ number, title }) => [number, title]),
    [["1001", "Phase 2"]],
  );
});

test("a reassigned job reaches the new person with its records, and keeps all else", async (t) => {
  const { api, company, phone, assignJob } = await openNewDesk(t, server);
  const job = await assignJob({ description: "Six sockets" });
  await addLine(phone, job);
  await addTime(phone, job, "08:00", "09:37");
  await phone.syncFully();
  const colleague = await company.addUser({ displayName: "Mia Lang" });
  const other = await openPhone(server, colleague);
  t.after(() => other.close());

  const changed = await api.patch(`/office/jobs/${job.id}`, { assignedUserId: colleague.id });
  assert.deepEqual(
    [changed.assignedUserName, changed.description, changed.status],
    ["Mia Lang", "Six sockets", "in_progress"],
  );
  await other.syncFully();
  const { timeEntry, materialLine } = await other.records.ofJob(job.id);
  assert.deepEqual([timeEntry[0].minutes, materialLine[0].quantity], [97, "12"]);
});

test("a job is never given a deactivated or foreign site or person, but keeps the one it has", async (t) => {
  const { api, company, assignJob } = await openNewDesk(t, server);
  const strangers = await openNewDesk(t, server);
  const site = await addSite(api);
  const job = await assignJob({ siteId: site.id });
  await api.put(`/office/sites/${site.id}`, { ...site, active: false });
  const leaver = await company.addUser();
  await api.patch(`/office/team/${leaver.id}`, { active: false });

  for (const { id: siteId } of [site, await addSite(strangers.api)]) {
    await assert.rejects(assignJob({ siteId }), { code: "siteNotAvailable", field: "siteId" });
  }
  for (const { id: assignedUserId } of [leaver, strangers.company.technician]) {
    await assert.rejects(api.patch(`/office/jobs/${job.id}`, { assignedUserId }), { code: "personNotAvailable" });
  }
  await assert.rejects(strangers.assignJob({ id: job.id }), { code: "notFound" });
  assert.equal(
    (await api.patch(`/office/jobs/${job.id}`, { siteId: site.id, title: "Still here" })).title,
    "Still here",
  );
});

test("planning leaves a signature standing, and a new title needs the office's consent", async (t) => {
  const { api, company, assignJob, sign, detailOf } = await openNewDesk(t, server);
  const job = await assignJob();
  await sign(job);
  const change = (fields) => api.patch(`/office/jobs/${job.id}`, fields);

  assert.equal((await change({ plannedDate: "2025-02-01", assignedUserId: company.office.id })).status, "completed");
  await assert.rejects(change({ title: "Other work" }), { code: "wouldVoidSignature" });
  assert.equal((await detailOf(job)).title, job.title);
  const reopened = await change({ title: "Other work", voidSignature: true });
  assert.deepEqual([reopened.status, reopened.records.workReport[0].stands], ["in_progress", false]);
});

test("pages hold every job once, the latest planned first, under each filter", async (t) => {
  const { api, company, phone } = await openNewDesk(t, server);
  const siteId = (await addSite(api)).id;
  const jobs = [];
  for (let index = 0; index < 2 * PAGE_SIZE; index += 1) {
    const assignedUserId = (index % 4 ? company.technician : company.office).id;
    jobs.push(await addJob(api, { siteId, assignedUserId, plannedDate: `2025-01-0${1 + (index % 3)}` }));
  }
  await phone.syncFully();
  await addLine(phone, jobs[1]);
  await phone.syncFully();

  async function numbersOf(filter, after) {
    const { items, next } = await api.get("/office/jobs", { ...filter, after });
    return [...items.map((job) => job.number), ...(next ? await numbersOf(filter, next) : [])];
  }
  const inOrder = (list) =>
    list
      .map((job) => job.plannedDate + job.number)
      .sort()
      .reverse()
      .map((key) => key.slice(10));
  const assignedUserId = company.technician.id;
  const theirs = jobs.filter((job) => job.assignedUserId === assignedUserId);
  assert.deepEqual(await numbersOf({}), inOrder(jobs));
  assert.deepEqual(await numbersOf({ assignedUserId }), inOrder(theirs));
  assert.deepEqual(await numbersOf({ assignedUserId, status: "open" }), inOrder(theirs.slice(1)));
  assert.deepEqual(await numbersOf({ status: "in_progress" }), [jobs[1].number]);
});

test("a job assigned while unlicensed reaches the phone once the trial starts", async (t) => {
  const { api, phone, assignJob } = await openNewDesk(t, server, { licence: "unlicensed" });
  const job = await assignJob();
  assert.equal(await phone.records.get("job", job.id), null);
  await api.post("/office/licence/trial");
  await phone.syncFully();
  assert.equal((await phone.records.get("job", job.id)).customerName, "Harbour Bakery");
});

test("the checklist follows what the office has done, and can be hidden", async (t) => {
  const { api } = await openNewDesk(t, server, { licence: "unlicensed" });
  const steps = {
    company: () => api.put("/office/company", { name: "Bright", address: "Quay 1", currency: "EUR" }),
    customers: () => addSite(api),
    async catalogue() {
      const supplier = await api.post("/office/suppliers", { name: "Wholesale" });
      await api.post("/office/articles", { supplierId: supplier.id, articleNo: "1", text: "Clip", unit: "piece" });
    },
    licence: () => api.post("/office/licence/trial"),
    release: () => releaseMasterData(api),
  };
  for (const [name, doStep] of Object.entries(steps)) {
    assert.equal((await api.get("/office/setup")).done[name], false, name);
    await doStep();
    assert.equal((await api.get("/office/setup")).done[name], true, name);
  }
  await api.post("/office/setup/hide");
  assert.equal((await api.get("/office/setup")).isHidden, true);
});
