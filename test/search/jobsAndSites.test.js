import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { releaseMasterData } from "../../dev/demo/masterData.js";
import { findJobs } from "../../src/database/jobQueries.js";
import { addTypedJob } from "../support/fieldWork.js";
import { openNewDesk } from "../support/officeDesk.js";
import { addSite } from "../support/officeJobs.js";
import { startTestServer } from "../support/server.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const findJobTitles = async (phone, search) =>
  (await findJobs(phone.records, { search, limit: 2 })).map((job) => job.title);

const findSiteLabels = async (phone, search) => (await phone.master.sites({ search })).map((site) => site.label);

async function releaseAndSync({ api, phone }) {
  await releaseMasterData(api);
  await phone.syncFully();
}

const JOB_SEARCHES = [
  ["part of a word", "dose"],
  ["an umlaut in the other case", "KÜCHE"],
  ["a word shorter than a trigram", "k7"],
  ["words from several fields", "marsh k7 küche"],
  ["quotes and wildcards as plain text", '3/4"*'],
];

for (const [description, search] of JOB_SEARCHES) {
  test(`the job search matches ${description}`, async (t) => {
    const { phone } = await openNewDesk(t, server);
    const { title } = await addTypedJob(phone, { title: 'Steckdosen Küche K7 3/4"*' });
    await addTypedJob(phone, { title: "Wallbox" });

    assert.deepEqual(await findJobTitles(phone, search), [title]);
  });
}

test("the job search finds a job by its edited title", async (t) => {
  const { phone } = await openNewDesk(t, server);
  const job = await addTypedJob(phone);

  await phone.edit("job", job.id, { title: "Wallbox" });

  assert.deepEqual(await findJobTitles(phone, "wallbox"), ["Wallbox"]);
});

test("the job search finds a job that reuses the rowid of a deleted one", async (t) => {
  const { phone } = await openNewDesk(t, server);
  await phone.remove("job", (await addTypedJob(phone)).id);

  await addTypedJob(phone, { title: "Wallbox" });

  assert.deepEqual(await findJobTitles(phone, "wallbox"), ["Wallbox"]);
});

test("a job search with many matches returns the newest", async (t) => {
  const { phone } = await openNewDesk(t, server);
  for (let number = 1; number <= 120; number += 1) await addTypedJob(phone, { title: `Wallbox ${number}` });

  assert.deepEqual(await findJobTitles(phone, "wallbox"), ["Wallbox 120", "Wallbox 119"]);
});

test("the site search finds a site by its edited label", async (t) => {
  const desk = await openNewDesk(t, server);
  const site = await addSite(desk.api);
  await releaseAndSync(desk);

  await desk.api.put(`/office/sites/${site.id}`, { ...site, label: "Warehouse" });
  await releaseAndSync(desk);

  assert.deepEqual(await findSiteLabels(desk.phone, "bakery warehouse"), ["Warehouse"]);
});

test("the site search finds a site by its customer's edited name", async (t) => {
  const desk = await openNewDesk(t, server);
  const site = await addSite(desk.api);
  await releaseAndSync(desk);

  await desk.api.put(`/office/customers/${site.customerId}`, { name: "Müller Joinery" });
  await releaseAndSync(desk);

  assert.deepEqual(await findSiteLabels(desk.phone, "müller ground"), [site.label]);
});
