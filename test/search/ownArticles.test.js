import assert from "node:assert/strict";
import { after, test } from "node:test";
import { lineFromArticle } from "@voltdocket/domain/material";
import { subDays } from "date-fns/subDays";
import { storeArticles } from "../support/catalogue.js";
import { addLine, addTypedJob } from "../support/fieldWork.js";
import { openPhone } from "../support/phone.js";
import { startTestServer } from "../support/server.js";

const ARTICLES = [
  { id: 1, text: "Box" },
  { id: 2, text: "Box, deep" },
  { id: 3, text: "Box, deep and airtight" },
  { id: 4, text: "Box, like 4711 but with a lid" },
  { id: 5, text: "Lid", articleNo: "4711" },
];

const server = await startTestServer();
after(() => server.stop());
const getIds = (articles) => articles.map((article) => article.id);

async function openPhoneWithJob(context) {
  const phone = await openPhone(server, (await server.createCompany()).technician);
  context.after(() => phone.close());
  await storeArticles(phone.master, ARTICLES);
  const job = await addTypedJob(phone);

  async function recordArticle(id, daysAgo = 0) {
    const [article] = await phone.catalogue.articles([id]);
    const createdAt = subDays(new Date(), daysAgo).toISOString();
    return addLine(phone, job, { ...lineFromArticle(article, { quantity: "1" }), createdAt });
  }
  return { phone, recordArticle, search: async (typed) => getIds((await phone.catalogue.search(typed)).articles) };
}

test("Recent goes by how often and how lately", async (context) => {
  const { phone, recordArticle } = await openPhoneWithJob(context);
  for (const daysAgo of [92, 91, 90]) await recordArticle(1, daysAgo);
  for (const daysAgo of [3, 2]) await recordArticle(2, daysAgo);
  await recordArticle(3);

  assert.deepEqual(getIds(await phone.catalogue.recent()), [2, 3, 1]);
});

test("an exact number comes first, then what is used, then favourites, then the closest text", async (context) => {
  const { phone, recordArticle, search } = await openPhoneWithJob(context);
  assert.deepEqual(await search("box"), [1, 2, 3, 4]);
  await recordArticle(4);
  await phone.add("favourite", { materialId: 3 });

  assert.deepEqual(await search("box"), [4, 3, 1, 2]);
  assert.deepEqual(await search("4711"), [5, 4]);
  assert.deepEqual(getIds(await phone.catalogue.favourites()), [3]);
});

test("a line that was taken back and an article that is no longer sold leave Recent", async (context) => {
  const { phone, recordArticle } = await openPhoneWithJob(context);
  const line = await recordArticle(1);
  await recordArticle(2);
  await recordArticle(3);
  await phone.remove("materialLine", line.id);
  await storeArticles(phone.master, [{ ...ARTICLES[1], active: 0 }]);

  assert.deepEqual(getIds(await phone.catalogue.recent()), [3]);
});
