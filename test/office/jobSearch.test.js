import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { addTypedJob } from "../support/fieldWork.js";
import { openDesk } from "../support/officeDesk.js";
import { addSite } from "../support/officeJobs.js";
import { startTestServer } from "../support/server.js";

let server;
let desk;

before(async () => {
  server = await startTestServer();
  desk = await openDesk(server, await server.createCompany());
  const site = await addSite(desk.api, { name: "Müller GmbH", number: "K-77", label: "Warehouse" });
  await desk.assignJob({ title: "Kitchen sockets" });
  await desk.assignJob({ title: "Dimmer 50%", siteId: site.id, assignedUserId: desk.company.office.id });
  await addTypedJob(desk.phone, { title: "Garage sockets", typedCustomerName: "Ada Marsh" });
  await desk.phone.syncFully();
});

after(async () => {
  await desk.phone.close();
  await server.stop();
});

const findTitles = async (filter) => (await desk.itemsOf("jobs", filter)).map((job) => job.title).sort();

const CASES = [
  ["a job number", "1001", ["Kitchen sockets"]],
  ["part of a title", "SOCKET", ["Garage sockets", "Kitchen sockets"]],
  ["a customer's name", "müller", ["Dimmer 50%"]],
  ["a customer's number", "k-77", ["Dimmer 50%"]],
  ["a site", "warehouse", ["Dimmer 50%"]],
  ["a typed-in customer", "marsh", ["Garage sockets"]],
  ["words from several fields", "bakery sockets", ["Kitchen sockets"]],
  ["a LIKE wildcard as plain text", "%", ["Dimmer 50%"]],
];

for (const [description, search, expected] of CASES) {
  test(`the job search matches ${description}`, async () => {
    assert.deepEqual(await findTitles({ search }), expected);
  });
}

test("the job search combines with the person and status filters", async () => {
  const filter = { search: "mill lane", assignedUserId: desk.company.technician.id, status: "open" };
  assert.deepEqual(await findTitles(filter), ["Kitchen sockets"]);
});
