import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { addCustomer } from "../../dev/demo/masterData.js";
import { openMasterPhone, openOffice } from "../support/masterData.js";
import { startTestServer } from "../support/server.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const MUELLER = {
  name: "Bäckerei Müller",
  number: "K-17",
  sites: [
    {
      label: "Backstube",
      addressText: "Große Straße 4, Köln",
      circuits: [{ name: "F10" }, { name: "F2", loopImpedanceLimit: "2,87" }],
    },
    { label: "Café", addressText: "Markt 1, Bonn" },
  ],
};
const SEARCHES = {
  MUELLER: ["Backstube", "Café"],
  "muller cafe": ["Café"],
  "grosse KOELN": ["Backstube"],
  "k-17": ["Backstube", "Café"],
  "%": ["100% Bio"],
  _: [],
  "\\": [],
};
const labelsOf = (sites) => sites.map(({ label }) => label);

test("the office and the phone find sites whatever the case and umlaut spelling", async () => {
  const { api, release } = await openOffice(server);
  await addCustomer(api, MUELLER);
  await addCustomer(api, { name: "Hofladen", sites: [{ label: "100% Bio" }] });
  const { master, download } = await openMasterPhone(api);
  await download.catchUp(await release());

  for (const [search, labels] of Object.entries(SEARCHES)) {
    assert.deepEqual(labelsOf((await api.get("/office/sites", { search })).items), labels, search);
    assert.deepEqual(labelsOf(await master.sites({ search })), labels, search);
  }
  assert.equal((await api.get("/office/customers", { search: "bonn" })).items[0].siteCount, 2);
});

test("circuits, activity types and the company's details reach the phone", async () => {
  const { api, release } = await openOffice(server);
  const { sites } = await addCustomer(api, MUELLER);
  const details = { name: "Hell GmbH", address: "Weg 1\nKöln", phone: "0221 1", email: "a@hell.de", currency: "CHF" };
  await api.put("/office/company", details);
  const { id } = await api.put(`/office/activity-types/${randomUUID()}`, { name: "Fault finding" });
  await api.put(`/office/activity-types/${randomUUID()}`, { name: "Old", active: false });
  const { master, download } = await openMasterPhone(api);
  assert.equal(await master.company(), null);
  await download.catchUp(await release());

  assert.deepEqual(await master.company(), details);
  assert.deepEqual(await master.activityTypes(), [{ id, name: "Fault finding" }]);
  const circuits = await master.circuits(sites[0].id);
  assert.deepEqual(
    circuits.map((circuit) => [circuit.name, circuit.loopImpedanceLimit]),
    [
      ["F2", "2.87"],
      ["F10", null],
    ],
  );
});

test("a deactivated customer takes its sites out of the choices, and jobs can still show them", async () => {
  const { api, release } = await openOffice(server);
  const customer = await addCustomer(api, MUELLER);
  await api.put(`/office/customers/${customer.id}`, { ...customer, active: false });
  const { master, download } = await openMasterPhone(api);
  await download.catchUp(await release());

  assert.deepEqual([await master.customers(), await master.sites()], [[], []]);
  assert.deepEqual((await api.get("/office/sites", { active: true })).items, []);
  assert.equal((await master.site(customer.sites[0].id)).label, "Backstube");
});

test("lists are paged in the order of names", async () => {
  const { api } = await openOffice(server);
  for (const name of ["Zander", "Öztürk", "adler"]) await addCustomer(api, { name });
  const first = await api.get("/office/customers", { limit: 2 });
  const second = await api.get("/office/customers", { limit: 2, after: first.next });
  assert.deepEqual(
    [...first.items, ...second.items].map(({ name }) => name),
    ["adler", "Öztürk", "Zander"],
  );
  assert.equal(second.next, null);
});

test("a customer number is used once in a company", async () => {
  const [ours, theirs] = [await openOffice(server), await openOffice(server)];
  for (const { api } of [ours, theirs]) await addCustomer(api, { name: "First", number: "1" });
  await assert.rejects(addCustomer(ours.api, { name: "Second", number: "1" }), {
    code: "customerNumberTaken",
    field: "number",
  });
});

test("another company's records can be neither read, changed nor added to", async () => {
  const [ours, { api }] = [await openOffice(server), await openOffice(server)];
  const { id, sites } = await addCustomer(ours.api, MUELLER);
  const attempts = [
    () => api.get(`/office/customers/${id}`),
    () => api.put(`/office/customers/${id}`, { name: "Taken" }),
    () => api.put(`/office/sites/${randomUUID()}`, { customerId: id, label: "Taken" }),
    () => api.put(`/office/sites/${sites[0].id}`, { customerId: id, label: "Taken" }),
    () => api.put(`/office/circuits/${randomUUID()}`, { siteId: sites[0].id, name: "Taken" }),
  ];
  for (const attempt of attempts) await assert.rejects(attempt, { code: "notFound" });
  assert.deepEqual((await api.get("/office/sites", { customerId: id })).items, []);
  assert.deepEqual(labelsOf((await ours.api.get("/office/sites", { search: "müller" })).items), ["Backstube", "Café"]);
});
