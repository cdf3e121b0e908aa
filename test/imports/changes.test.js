import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { generateArticles } from "../../dev/demo/articles.js";
import { toDatanorm } from "../../dev/demo/datanorm.js";
import { acceptImport, checkCatalogue, importCatalogue } from "../../dev/demo/masterData.js";
import { article, datanormOf, deliveryOf, openMasterPhone, openOffice, recordsOf } from "../support/masterData.js";
import { startTestServer } from "../support/server.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const GROUP = { mainCode: "1", mainName: "Cables", code: "10", name: "Sheathed" };
const CABLE = article("0110320", {
  text: "NYM-J 3x1,5 \\N",
  unit: "m",
  price: "79.50",
  priceBasis: 100,
  ean: "4000000000013",
  group: GROUP,
});
const NOTHING = { new: 0, changed: 0, unchanged: 0, deleted: 0, missing: 0, unreadable: 0, groups: 0 };

async function openStockedOffice() {
  const office = await openOffice(server);
  await importCatalogue(office.api, datanormOf([CABLE, article("2"), article("3")]));
  await office.release();
  const onSale = async () => (await office.articles()).filter(({ active }) => active).map(({ articleNo }) => articleNo);
  return { ...office, onSale };
}

test("the check counts the changes, shows old prices beside new, and changes nothing itself", async () => {
  const { api, overview } = await openStockedOffice();
  const { counts, samples } = await checkCatalogue(
    api,
    datanormOf([{ ...CABLE, price: "85.00" }, article("2"), article("4")]),
  );

  assert.deepEqual(counts, { ...NOTHING, new: 1, changed: 1, unchanged: 1, missing: 1 });
  assert.deepEqual(
    samples.map(({ change, articleNo, price, old }) => [change, articleNo, price, old?.price]),
    [
      ["changed", "0110320", "85.00", "79.50"],
      ["new", "4", "1.00", undefined],
      ["missing", "3", "1.00", "1.00"],
    ],
  );
  assert.equal(samples[0].text, CABLE.text);
  assert.equal((await overview()).isWaiting, false);
});

test("missing articles are deactivated only for a complete list, and come back with their id", async () => {
  const { api, findArticle, onSale } = await openStockedOffice();
  const { id } = await findArticle("3");
  await importCatalogue(api, datanormOf([article("2")]));
  assert.deepEqual(await onSale(), ["0110320", "2", "3"]);
  await importCatalogue(api, datanormOf([article("2")], { isCompleteList: true }));
  assert.deepEqual(await onSale(), ["2"]);
  await importCatalogue(api, datanormOf([article("3")]));
  assert.deepEqual([await onSale(), (await findArticle("3")).id], [["2", "3"], id]);
  assert.equal((await api.get("/office/suppliers")).items[0].articleCount, 2);
});

test("an unreadable row has its line and reason, and never deactivates its article", async () => {
  const { api, onSale } = await openStockedOffice();
  const { id, counts } = await checkCatalogue(
    api,
    recordsOf("DATANORM.001", "A;N;2;Article 2;;PCE;1;1;1x0;", "A;N;3;Article 3;;PCE;1;1;100;"),
  );
  assert.deepEqual(counts, { ...NOTHING, unchanged: 1, missing: 1, unreadable: 1 });
  const [row] = (await api.get(`/office/imports/${id}/unreadable`)).items;
  assert.deepEqual([row.file, row.line, row.articleNo, row.code], ["DATANORM.001", 2, "2", "unreadablePrice"]);

  await acceptImport(api, id, { isCompleteList: true });
  assert.deepEqual(await onSale(), ["2", "3"]);
});

test("neither a cut-off file nor prices alone can count as the complete list", async () => {
  const { api } = await openStockedOffice();
  const deliveries = [
    recordsOf("DATANORM.001", "A;N;2;Two;;PCE;1;1;100;", "A;N;3;Thr"),
    recordsOf("DATPREIS.001", "P;2;1;1;200;"),
  ];
  for (const delivery of deliveries) {
    const { id, canBeCompleteList, counts } = await checkCatalogue(api, delivery);
    assert.deepEqual([canBeCompleteList, counts.missing, counts.changed], [false, 0, 1]);
    await assert.rejects(acceptImport(api, id, { isCompleteList: true }), { code: "notACompleteList" });
  }
});

test("a price file alone keeps text and basis, keeps list prices from net ones, and reports unknown numbers", async () => {
  const { api, findArticle } = await openStockedOffice();
  const before = await findArticle("0110320");
  const prices = "P;A;0110320;1;8500;;;;;;;2;2;60;;;;;;;404;1;100;;;;;;;";
  const { id, counts } = await checkCatalogue(api, deliveryOf("DATPREIS.001", toDatanorm([], { version: 4 }) + prices));
  assert.deepEqual(counts, { ...NOTHING, changed: 1, unchanged: 1, unreadable: 1 });
  const [row] = (await api.get(`/office/imports/${id}/unreadable`)).items;
  assert.deepEqual([row.line, row.articleNo, row.code], [2, "404", "unknownArticle"]);

  await acceptImport(api, id);
  assert.deepEqual(await findArticle("0110320"), { ...before, price: "85.00", isDraft: true });
  assert.equal((await findArticle("2")).price, "1.00");
});

test("deleting and renumbering keep the id, and doing it twice changes nothing more", async () => {
  const { api, findArticle, onSale } = await openStockedOffice();
  const { id } = await findArticle("2");
  const delivery = recordsOf("DATANORM.001", "B;X;2;20;", "B;L;3;", "B;L;404;", "P;20;1;1;250;");
  assert.deepEqual((await importCatalogue(api, delivery)).counts, { ...NOTHING, changed: 1, deleted: 1 });
  assert.deepEqual((await importCatalogue(api, delivery)).counts, { ...NOTHING, unchanged: 1 });

  const renumbered = await findArticle("20");
  assert.deepEqual([renumbered.id, renumbered.price, await onSale()], [id, "2.50", ["0110320", "20"]]);
});

test("renumbering onto a number in use retires the old article", async () => {
  const { api, findArticle, onSale } = await openStockedOffice();
  await importCatalogue(api, recordsOf("DATANORM.001", "B;X;2;3;"));
  assert.deepEqual([await onSale(), (await findArticle("3")).text], [["0110320", "3"], "Article 3"]);
});

test("the same file twice changes nothing", async () => {
  const { api, release } = await openOffice(server);
  const delivery = datanormOf([...generateArticles({ count: 3000, seed: 2, language: "de" })], {
    isCompleteList: true,
  });
  assert.equal((await importCatalogue(api, delivery)).counts.new, 3000);
  assert.equal(await release(), 1);
  assert.deepEqual((await importCatalogue(api, delivery)).counts, { ...NOTHING, unchanged: 3000 });
  assert.equal(await release(), 1);
});

test("suppliers never overwrite each other", async () => {
  const { api, articles } = await openStockedOffice();
  const before = await articles();
  const { counts } = await importCatalogue(
    api,
    datanormOf([article("2", { text: "Other" })], { supplier: "South", isCompleteList: true }),
  );
  assert.deepEqual(counts, { ...NOTHING, new: 1 });
  assert.deepEqual(await articles({ supplierId: before[0].supplierId }), before);
});

test("a list with fewer columns keeps what it does not mention", async () => {
  const { api, editArticle, findArticle } = await openStockedOffice();
  const before = await editArticle("0110320", { metalSurcharge: true });
  await importCatalogue(api, deliveryOf("texts.csv", "Article number;Description\n0110320;Grey cable\n"));
  assert.deepEqual(await findArticle("0110320"), { ...before, text: "Grey cable" });
});

test("the check warns of prices that jump, as when a list leaves out their basis", async () => {
  const { api } = await openStockedOffice();
  const list = "Article number;Description;Price\n0110320;Cable;81,25\n2;Two;0,10\n3;Three;1,90\n";
  const { summary } = await checkCatalogue(api, deliveryOf("prices.csv", list));
  assert.deepEqual(summary.warnings[0], { code: "pricesJump", params: { count: 2, articleNo: "0110320", factor: 5 } });
});

test("groups reach the phone, and a group file alone renames them", async () => {
  const { api, release } = await openStockedOffice();
  const { counts } = await importCatalogue(api, recordsOf("DATANORM.WRG", "S;1;10;Sheathed cable;"));
  assert.deepEqual(counts, { ...NOTHING, groups: 1 });
  const { master, download } = await openMasterPhone(api);
  await download.catchUp(await release());
  const groups = await master.db.all(`SELECT main.name AS main, sub.name AS sub FROM articles
    JOIN product_groups sub ON sub.id = group_id JOIN product_groups main ON main.id = sub.parent_id`);
  assert.deepEqual(groups, [{ main: "Cables", sub: "Sheathed cable" }]);
});
