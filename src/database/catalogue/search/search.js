import { spellingsOf } from "../text/spellings.js";
import { tokenize } from "../text/tokens.js";
import { nextHits } from "./candidates.js";
import { matchedRanges } from "./highlight.js";
import { matchCondition } from "./match.js";
import { readExactArticles } from "./numbers.js";
import { parseQuery } from "./query.js";
import { judge } from "./rank.js";
import { generateRepairs } from "./repairs.js";
import { planSearch } from "./sources.js";

export const MAX_QUERY_LENGTH = 120;

const NO_REPAIR = { corrections: [], leftOut: [], isPartial: false };

const toResult = ({ article, spansByWord }) => ({
  ...article,
  matches: matchedRanges(article.text, spansByWord.flat()),
});

/** The words that were searched in span of the typed ones, spelt as the best hit spells them. */
function correctionsIn(query, { article, spansByWord }) {
  return query.words.flatMap(({ typed, asTyped }, index) => {
    if (!asTyped || matchCondition(asTyped, spellingsOf(article))) return [];
    const spans = spansByWord[index];
    const shown = matchedRanges(article.text, spans).map((range) => article.text.slice(...range));
    const found = shown.length > 0 ? shown : spans.map(({ spelling, from, to }) => spelling.run.slice(from, to));
    return { typed, searched: found.join(" ") };
  });
}

/** `typed` is also looked up as a number. A repaired query has none. */
async function firstHits(db, query, { ownArticles, typed = "" }) {
  const { exactIds, sources } = query.plan ?? (await planSearch(db, query, typed));
  const exact = await readExactArticles(db, typed, exactIds);
  const exactHits = exact.map((article) => ({ article: { ...article, isExact: true }, spansByWord: [] }));
  const ownHits = ownArticles
    .filter(({ article }) => !exact.some(({ id }) => id === article.id))
    .map(({ article, spellings }) => judge(query, article, spellings))
    .filter(Boolean);
  const leading = [...exactHits, ...ownHits];
  const seenIds = leading.map((hit) => hit.article.id);
  const { hits, rest } = await nextHits(db, query, { sources, seenIds });
  return { query, hits: [...leading, ...hits], rest };
}

/** Returns a `{ query, hits, rest }` for the typed query, or else for each query of the first repair that has hits. */
async function findResultSets(db, typed, ownArticles) {
  const query = parseQuery(typed);
  const asTyped = await firstHits(db, query, { ownArticles, typed });
  if (asTyped.hits.length > 0) return [asTyped];

  for await (const repairedQueries of generateRepairs(db, query)) {
    const attempts = await Promise.all(repairedQueries.map((repaired) => firstHits(db, repaired, { ownArticles })));
    const resultSets = attempts.filter(({ hits }) => hits.length > 0);
    // Fewer hits mean that the more specific words were kept.
    if (resultSets.length > 0) return resultSets.sort((left, right) => left.hits.length - right.hits.length);
  }
  return [asTyped];
}

const continueResultSets = (db, resultSets) =>
  Promise.all(resultSets.map(async ({ query, rest }) => ({ query, ...(await nextHits(db, query, rest)) })));

/** Takes one hit from each result set in turn, and skips repeats and the articles in `shownIds`. */
function interleaveHits(resultSets, shownIds) {
  const hitsById = new Map();
  const maxHitCount = Math.max(...resultSets.map(({ hits }) => hits.length));
  for (let index = 0; index < maxHitCount; index += 1) {
    for (const { hits } of resultSets) {
      const id = hits[index]?.article.id;
      if (id !== undefined && !shownIds.has(id) && !hitsById.has(id)) hitsById.set(id, hits[index]);
    }
  }
  return [...hitsById.values()];
}

function toPage(db, resultSets, shownIds = new Set()) {
  const articles = interleaveHits(resultSets, shownIds).map(toResult);
  const unfinished = resultSets.filter(({ rest }) => rest).map(({ query, rest }) => ({ query, rest }));

  // Each page is one turn at the database, so it waits for at most one page of a download.
  async function fetchNextPage() {
    const continued = await db.transaction((tx) => continueResultSets(tx, unfinished));
    return toPage(db, continued, new Set([...shownIds, ...articles.map(({ id }) => id)]));
  }
  return { articles, more: unfinished.length > 0 ? fetchNextPage : null };
}

/** What the technician is told about a repair. Result sets that omit different words make the answer `isPartial`. */
function describeRepair(resultSets) {
  const [{ query, hits }] = resultSets;
  if (hits.length === 0) return NO_REPAIR;
  if (resultSets.length > 1) return { ...NO_REPAIR, isPartial: true };
  return { ...NO_REPAIR, corrections: correctionsIn(query, hits[0]), leftOut: query.leftOut ?? [] };
}

/**
 * Finds articles for what was typed: exact numbers, then `ownArticles` in their order, then the closest texts.
 *
 * Gives `{ articles, more, corrections, leftOut, isPartial }`. Each article has the `matches` of its text as
 * `[start, end]` pairs. `more` fetches the next page, and is null on the last.
 */
export async function search(db, text, ownArticles) {
  const typed = text.slice(0, MAX_QUERY_LENGTH);
  if (tokenize(typed).length === 0) return { articles: [], more: null, ...NO_REPAIR };
  const resultSets = await db.transaction((tx) => findResultSets(tx, typed, ownArticles));
  return { ...toPage(db, resultSets), ...describeRepair(resultSets) };
}
