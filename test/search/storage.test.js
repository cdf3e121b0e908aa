import assert from "node:assert/strict";
import { test } from "node:test";
import { saveArticles } from "../../src/database/catalogue/saveArticles.js";
import { openCatalogue, storeArticles, toRows } from "../support/catalogue.js";

const CABLE = { id: 1, articleNo: "0110320", text: "Sheathed cable", price: "85.00" };
const BOX = { id: 2, articleNo: "2204117", text: "Flush box", price: "0.62" };

async function captureSaveStatements(master, articles) {
  const statements = [];
  const wrapWithLogging = (call) => (sql, params) => {
    statements.push(sql);
    return call(sql, params);
  };
  await master.db.transaction((tx) =>
    saveArticles(
      { get: wrapWithLogging(tx.get), run: wrapWithLogging(tx.run), exec: wrapWithLogging(tx.exec) },
      toRows(articles),
    ),
  );
  return statements;
}

const findIds = async (catalogue, typed) => (await catalogue.search(typed)).articles.map((article) => article.id);

test("new prices are stored without touching the index", async () => {
  const { master, catalogue } = await openCatalogue({ articles: [CABLE, BOX] });
  const statements = await captureSaveStatements(master, [{ ...CABLE, price: "91.00" }]);

  assert.equal(statements.length, 2);
  assert.doesNotMatch(statements.join(), /article_(terms|numbers|words)/);
  assert.equal((await catalogue.search("cable")).articles[0].price, "91.00");
});

test("a changed article is found by its new text and number only, after at most seven calls", async () => {
  const { master, catalogue } = await openCatalogue({ articles: [CABLE, BOX] });
  const changed = { ...CABLE, articleNo: "7770001", text: "Underground wire on a drum of 500 metres" };

  assert.ok((await captureSaveStatements(master, [changed])).length <= 7);
  for (const typed of ["underground", "7770001", "77700"]) assert.deepEqual(await findIds(catalogue, typed), [1]);
  for (const typed of ["sheathed", "0110320", "01103"]) assert.deepEqual(await findIds(catalogue, typed), []);
});

test("a deactivated article is no longer found, and comes back when it is sold again", async () => {
  const { master, catalogue } = await openCatalogue({ articles: [CABLE, BOX] });
  await storeArticles(master, [{ ...CABLE, active: 0 }]);
  for (const typed of ["cable", "0110320", "01103"]) assert.deepEqual(await findIds(catalogue, typed), []);

  await storeArticles(master, [CABLE]);
  assert.deepEqual(await findIds(catalogue, "cable"), [1]);
});

test("groups lead to their articles, page by page, and empty ones are left out", async () => {
  const { master, catalogue } = await openCatalogue();
  const createGroup = (id, name, parentId = null) => ({ id, name, parentId, supplierId: 1 });
  const boxes = Array.from({ length: 60 }, (_, size) => ({ text: `Box ${size}`, groupId: 2 }));
  await storeArticles(master, [...boxes, { text: "Old lamp", groupId: 4, active: 0 }], {
    suppliers: [{ id: 1, name: "Example wholesale" }],
    productGroups: [
      createGroup(1, "Installation"),
      createGroup(2, "Boxes", 1),
      createGroup(3, "Clips", 1),
      createGroup(4, "Lighting"),
    ],
  });
  const listGroupNames = async (id) => (await catalogue.groups(id)).map(({ name }) => name);

  assert.deepEqual([await listGroupNames(null), await listGroupNames(1)], [["Installation"], ["Boxes"]]);
  const first = await catalogue.inGroup(2);
  const second = await first.more();
  assert.deepEqual([first.articles.length, second.articles.length, second.more], [50, 10, null]);
});

test("a set's lines get today's prices, but never those of another article that took over the id", async () => {
  const { catalogue } = await openCatalogue({ articles: [CABLE, BOX] });
  const line = { materialId: 1, articleNo: "0110320", text: "Cable", quantity: "3", unit: "piece" };
  const lines = await catalogue.priceLines([line, { ...line, unit: "roll" }, { ...line, materialId: 2 }]);

  assert.deepEqual(
    lines.map(({ materialId, text, price }) => [materialId, text, price]),
    [
      [1, "Sheathed cable", "85.00"],
      [1, "Sheathed cable", null],
      [null, "Cable", null],
    ],
  );
});
