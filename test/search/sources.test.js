import assert from "node:assert/strict";
import { test } from "node:test";
import { PAGE_SIZE } from "../../src/database/catalogue/search/candidates.js";
import { MAX_QUERY_LENGTH, search } from "../../src/database/catalogue/search/search.js";
import { openCatalogue, storeArticles } from "../support/catalogue.js";

const createArticles = (count, name) => Array.from({ length: count }, (_, size) => ({ text: `${name} ${size}` }));

async function captureSearchStatements(db, typed) {
  const statements = [];
  const wrapWithLogging = (call) => (sql, params) => {
    statements.push(sql);
    return call(sql, params);
  };
  const transaction = (work) => work({ get: wrapWithLogging(db.get), all: wrapWithLogging(db.all) });
  await search({ transaction }, typed, []);
  return statements;
}

test("a query with less than a page of matches scans the text index once", async () => {
  const { master } = await openCatalogue({ articles: createArticles(3, "Cable ties black") });
  const statements = await captureSearchStatements(master.db, "cable ties bla");

  assert.equal(statements.filter((sql) => sql.includes("article_terms")).length, 1);
});

test("number lookups without a match take no statement of their own", async () => {
  const { master } = await openCatalogue({ articles: createArticles(2 * PAGE_SIZE, "Gland M20") });

  assert.equal((await captureSearchStatements(master.db, "gland m20")).length, 2);
});

for (const shorterCount of [PAGE_SIZE - 2, PAGE_SIZE - 1, PAGE_SIZE]) {
  test(`a finished word ranks before ${shorterCount} shorter texts that only start with it`, async () => {
    const expected = "Box for hollow walls";
    const articles = [...createArticles(shorterCount, "Boxer"), { text: expected }];
    const { catalogue } = await openCatalogue({ articles });

    assert.equal((await catalogue.search("box")).articles[0].text, expected);
  });
}

test("an article that is deactivated after the first page is not on a later page", async () => {
  const deactivated = { id: 1, text: "Boxer" };
  const { master, catalogue } = await openCatalogue({ articles: [deactivated, ...createArticles(PAGE_SIZE, "Box")] });
  const firstPage = await catalogue.search("box");
  await storeArticles(master, [{ ...deactivated, active: 0 }]);

  assert.deepEqual((await firstPage.more()).articles, []);
});

test("a query of the maximum length with one letter a word finds its article", async () => {
  const toLetter = (index) => String.fromCharCode("一".charCodeAt(0) + index);
  const text = Array.from({ length: MAX_QUERY_LENGTH / 2 }, (_, index) => toLetter(index)).join(" ");
  const { catalogue } = await openCatalogue({ articles: [{ text }] });

  assert.equal((await catalogue.search(text)).articles.length, 1);
});
