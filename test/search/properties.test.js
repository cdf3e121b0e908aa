import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { generateArticles } from "../../dev/demo/articles.js";
import { parseQuery } from "../../src/database/catalogue/search/query.js";
import { judge } from "../../src/database/catalogue/search/rank.js";
import { spellingsOf } from "../../src/database/catalogue/text/spellings.js";
import { openCatalogue, storeArticles } from "../support/catalogue.js";

const SEED = 20270107;
const AWKWARD = [
  ...`"'*^$=+-:(){}[],./\\?%_;\0\t\n  x×½ßİ\u0301\ud83d`,
  "AND",
  "OR",
  "NOT",
  "NEAR(",
  "terms:",
  "nym",
  "dose",
  "für",
  "constructor",
  "3",
  "1,5",
  "0",
  "mm²",
  "🔌",
];
const awkwardText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...AWKWARD), maxLength: 12 }),
  fc.string({ unit: fc.constantFrom(...AWKWARD), minLength: 100, maxLength: 400 }),
  fc.string({ unit: "binary" }),
  fc.string({ unit: "grapheme" }),
);

const articles = ["de", "en"].flatMap((language) => [...generateArticles({ count: 500, language })]);
const { catalogue } = await openCatalogue({ articles });

async function readAllPages(firstPage) {
  const found = [];
  for (let page = firstPage; page; page = await page.more?.()) found.push(...page.articles);
  return found;
}

test("no input causes an error, and bold parts lie in order inside their text", async () => {
  const property = fc.asyncProperty(awkwardText, async (typed) => {
    for (const { text, matches } of (await catalogue.search(typed)).articles) {
      const edges = [0, ...matches.flat(), text.length];
      assert.deepEqual(
        edges,
        [...edges].sort((left, right) => left - right),
      );
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: 1000 });
});

test("any text can be stored, and leaves its article findable", async () => {
  const own = await openCatalogue();
  const property = fc.asyncProperty(awkwardText, async (awkward) => {
    await storeArticles(own.master, [{ text: `Marker ${awkward}`, articleNo: `N${awkward}`, keywords: awkward }]);
    assert.equal((await own.catalogue.search("marker")).articles.length, 1);
  });
  await fc.assert(property, { seed: SEED, numRuns: 200 });
});

test("the index loses no article that reading every one would find", async () => {
  const spellings = articles.map(spellingsOf);
  const excerpt = fc
    .tuple(fc.constantFrom(...articles), fc.nat(30), fc.integer({ min: 2, max: 20 }))
    .map(([{ text }, start, length]) => text.slice(start, start + length));

  const property = fc.asyncProperty(excerpt, async (typed) => {
    const query = parseQuery(typed);
    fc.pre(query.words.length > 0);
    const foundIds = new Set((await readAllPages(await catalogue.search(typed))).map((article) => article.id));
    const lost = articles.filter(
      (article, index) => !foundIds.has(index + 1) && judge(query, article, spellings[index]),
    );
    assert.deepEqual(lost, []);
  });
  await fc.assert(property, { seed: SEED, numRuns: 300 });
});
