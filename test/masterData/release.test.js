import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { addCustomer, awaitRelease, importCatalogue } from "../../dev/demo/masterData.js";
import {
  article,
  assertEqualToServer,
  datanormOf,
  openMasterPhone,
  openOffice,
  withTablesHeld,
} from "../support/masterData.js";
import { startTestServer } from "../support/server.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

async function openReleasedOffice() {
  const office = await openOffice(server);
  const customer = await addCustomer(office.api, { name: "Lee", sites: [{ label: "House" }, { label: "Shop" }] });
  await importCatalogue(office.api, datanormOf([article("1"), article("2"), article("3")]));
  assert.equal(await office.release(), 1);
  const editShop = (changes) =>
    office.api.put(`/office/sites/${customer.sites[1].id}`, { ...customer.sites[1], ...changes });
  return { ...office, editShop };
}

const pricesOn = async (master) =>
  (await master.db.all("SELECT price FROM articles ORDER BY article_no")).map(({ price }) => price);
const sitesOn = async (master) => (await master.sites()).map(({ label }) => label);

test("no phone sees a draft, not even on its first download", async () => {
  const { api, editArticle, editShop, overview } = await openReleasedOffice();
  await editArticle("1", { price: "5" });
  await editArticle("1", { price: "6" });
  await importCatalogue(api, datanormOf([article("2", { price: "7.00" }), article("4")]));
  await editShop({ label: "Bakery" });

  const { master, download } = await openMasterPhone(api);
  await download.catchUp(1);
  assert.deepEqual(await pricesOn(master), ["1.00", "1.00", "1.00"]);
  assert.deepEqual(await sitesOn(master), ["House", "Shop"]);
  const { waiting } = await overview();
  assert.deepEqual([waiting.articles, waiting.sites, waiting.customers], [3, 1, 0]);
});

test("a release sends only the rows that changed", async () => {
  const { api, company, editArticle, editShop, release } = await openReleasedOffice();
  const { master, download, pages } = await openMasterPhone(api);
  await download.catchUp(1);
  pages.length = 0;
  await editArticle("2", { price: "5" });
  await editShop({ active: false });
  await download.catchUp(await release());

  assert.deepEqual(
    pages.flatMap(({ records }) => Object.values(records).flat()).map(({ label }) => label),
    ["Shop"],
  );
  assert.equal(pages.flatMap(({ articles }) => articles).length, 1);
  assert.deepEqual(await sitesOn(master), ["House"]);
  await assertEqualToServer(master, server.db, company.id);
});

test("releasing nothing raises nothing, and edits that were put back are nothing", async () => {
  assert.equal(await (await openOffice(server)).release(), 0);

  const { api, editArticle, editShop, overview, release } = await openReleasedOffice();
  await editArticle("1", {});
  await editArticle("2", { price: "5" });
  await importCatalogue(api, datanormOf([article("2")]));
  await editShop({ label: "Bakery" });
  await editShop({});
  assert.equal((await overview()).isWaiting, false);
  assert.equal(await release(), 1);
});

test("during a release phones sync and see none of it, and edits made meanwhile wait for the next", async () => {
  const { api, company, editArticle, editShop, release } = await openReleasedOffice();
  const { master, download } = await openMasterPhone(api);
  await editShop({ label: "Bakery" });
  await editArticle("1", { price: "5" });

  await withTablesHeld(server.db, ["replaced_articles"], async (untilStuck) => {
    await api.post("/office/release", {});
    await api.post("/office/release", {});
    await untilStuck();
    await editShop({ label: "Butcher" });
    await assert.rejects(editArticle("2", { price: "6" }), { code: "catalogueBusy" });
    assert.equal((await api.post("/sync", {})).masterDataVersion, 1);
    await download.catchUp(1);
    assert.deepEqual(await sitesOn(master), ["House", "Shop"]);
  });

  const { version, waiting } = await awaitRelease(api);
  assert.deepEqual([version, waiting.sites], [2, 1]);
  await download.catchUp(2);
  assert.deepEqual(await sitesOn(master), ["Bakery", "House"]);
  await download.catchUp(await release());
  await assertEqualToServer(master, server.db, company.id);
});

test("a site edit that commits after a release has run waits for the next release", async () => {
  const { company, editShop, release, overview } = await openReleasedOffice();
  await editShop({ label: "Bakery" });

  await server.db.transaction(async (tx) => {
    await tx.run("UPDATE sites SET label = 'Café' WHERE company_id = $1 AND label = 'Bakery'", [company.id]);
    await release();
  });

  assert.equal((await overview()).waiting.sites, 1);
});

test("article edits that race with releases all reach the phone", async () => {
  const { api, company, editArticle, release } = await openReleasedOffice();
  const { master, download } = await openMasterPhone(api);
  const repeat = async (times, work) => {
    for (let round = 1; round <= times; round += 1) await work(round);
  };
  await Promise.all([
    repeat(5, async () => download.catchUp(await release())),
    ...["1", "2", "3"].map((number) => repeat(4 * number, (round) => editArticle(number, { price: round }))),
  ]);
  await download.catchUp(await release());
  assert.deepEqual(await pricesOn(master), ["4.00", "8.00", "12.00"]);
  await assertEqualToServer(master, server.db, company.id);
});

test("the overview says which device has which version", async () => {
  const { company, overview } = await openReleasedOffice();
  const technician = await company.technician.signIn();
  await technician.api.post("/sync", { masterDataVersionReceived: 1 });
  const { devices } = await overview();
  assert.deepEqual(
    devices.map(({ userName, version }) => [userName, version]),
    [
      ["Olivia Park", 0],
      ["Tom Weber", 1],
    ],
  );
});
