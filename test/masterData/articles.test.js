import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { importCatalogue } from "../../dev/demo/masterData.js";
import { article, datanormOf, openOffice } from "../support/masterData.js";
import { startTestServer } from "../support/server.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const numbersOf = (articles) => articles.map(({ articleNo }) => articleNo);

test("the office adds, edits and deactivates an article, and the supplier's count follows", async () => {
  const { api, editArticle } = await openOffice(server);
  const { id: supplierId } = await api.post("/office/suppliers", { name: "Own stock" });
  assert.equal((await api.post("/office/suppliers", { name: "OWN STOCK" })).id, supplierId);
  const countArticles = async () => (await api.get("/office/suppliers")).items[0].articleCount;

  const added = await api.post("/office/articles", { supplierId, ...article("007", { price: "0,1234" }) });
  assert.deepEqual([added.articleNo, added.price, added.isDraft, await countArticles()], ["007", "0.1234", true, 1]);
  await assert.rejects(api.post("/office/articles", added), { code: "articleNumberTaken", field: "articleNo" });

  const edited = await editArticle("007", { articleNo: "008", price: "" });
  assert.deepEqual([edited.id, edited.price, edited.priceKind], [added.id, null, null]);
  assert.equal((await editArticle("008", { active: false })).active, false);
  assert.equal(await countArticles(), 0);
});

test("the office finds articles by number, EAN and parts of words, the exact number first", async () => {
  const { api, articles } = await openOffice(server);
  await importCatalogue(
    api,
    datanormOf([
      article("9", { text: "Fits 110" }),
      article("110", { text: "NYM-J 3x1,5 mm² Mantelleitung grau", ean: "4000000000013" }),
      article("1101", { text: "Steckdose weiß" }),
    ]),
  );
  const { supplierId } = await importCatalogue(
    api,
    datanormOf([article("D1", { text: "Dose" })], { supplier: "Other" }),
  );

  const searches = {
    110: ["110", "1101", "9"],
    4000000000013: ["110"],
    "mm2 3x1.5 nym": ["110"],
    DOSE: ["D1", "1101"],
    weiss: ["1101"],
    "%": [],
  };
  for (const [search, numbers] of Object.entries(searches))
    assert.deepEqual(numbersOf(await articles({ search })), numbers, search);
  assert.deepEqual(numbersOf(await articles({ search: "dose", supplierId })), ["D1"]);
  assert.deepEqual(numbersOf(await articles({ after: 2, limit: 2 })), ["9", "D1"]);
});

test("another company's articles and suppliers are out of reach", async () => {
  const [ours, theirs] = [await openOffice(server), await openOffice(server)];
  const { id: importId, supplierId } = await importCatalogue(ours.api, datanormOf([article("1")]));
  const stored = await ours.findArticle("1");
  const { api } = theirs;
  const ownSupplier = await api.post("/office/suppliers", { name: "Theirs" });

  const attempts = [
    () => api.get(`/office/articles/${stored.id}`),
    () => api.put(`/office/articles/${stored.id}`, stored),
    () => api.put(`/office/articles/${stored.id}`, { ...stored, supplierId: ownSupplier.id }),
    () => api.post("/office/articles", { ...stored, articleNo: "2" }),
    () => api.put(`/office/suppliers/${supplierId}`, { name: "Taken" }),
    () => api.post("/office/imports", { supplierId, uploadIds: [importId] }),
    () => api.get(`/office/imports/${importId}/unreadable`),
    () => api.delete(`/office/imports/${importId}`),
  ];
  for (const attempt of attempts) await assert.rejects(attempt, { code: "notFound" });
  assert.deepEqual(
    [await theirs.articles({ supplierId }), await theirs.articles({ search: "1", supplierId })],
    [[], []],
  );
  assert.deepEqual(await ours.articles(), [stored]);
});
