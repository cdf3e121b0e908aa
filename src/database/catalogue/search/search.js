import { spellingsOf } from "../text/spellings.js";
import { tokenize } from "../text/tokens.js";
import { nextHits, sourcesOf } from "./candidates.js";
import { matchedRanges } from "./highlight.js";
import { match } from "./match.js";
import { findByNumber, numberStartSource } from "./numbers.js";
import { parseQuery } from "./query.js";
import { judge } from "./rank.js";
import { repairsOf } from "./repairs.js";

export const MAX_QUERY_LENGTH = 120;

const toResult = ({ article, placesByWord }) => ({
  ...article,
  matches: matchedRanges(article.text, placesByWord.flat()),
});

/** The words that were searched in place of the typed ones, spelt as the best hit spells them. */
function correctionsIn(query, { article, placesByWord }) {
  return query.words.flatMap(({ typed, asTyped }, index) => {
    if (!asTyped || match(asTyped, spellingsOf(article))) return [];
    const places = placesByWord[index];
    const shown = matchedRanges(article.text, places).map((range) => article.text.slice(...range));
    const found = shown.length > 0 ? shown : places.map(({ spelling, from, to }) => spelling.run.slice(from, to));
    return { typed, searched: found.join(" ") };
  });
}

async function firstHits(db, query, { ownArticles, exact = [], numberSource }) {
  const exactHits = exact.map((article) => ({ article: { ...article, isExact: true }, placesByWord: [] }));
  const ownHits = ownArticles
    .filter(({ article }) => !exact.some(({ id }) => id === article.id))
    .map(({ article, spellings }) => judge(query, article, spellings))
    .filter(Boolean);
  const leading = [...exactHits, ...ownHits];
  const seenIds = leading.map((hit) => hit.article.id);
  const { hits, rest } = await nextHits(db, query, { sources: sourcesOf(query, numberSource), seenIds });
  return { hits: [...leading, ...hits], rest };
}

async function firstPage(db, typed, ownArticles) {
  const query = parseQuery(typed);
  const exact = await findByNumber(db, typed);
  const asTyped = await firstHits(db, query, { ownArticles, exact, numberSource: numberStartSource(typed) });
  if (asTyped.hits.length > 0) return { query, ...asTyped };

  for await (const repaired of repairsOf(db, query)) {
    const found = await firstHits(db, repaired, { ownArticles });
    if (found.hits.length > 0) return { query: repaired, ...found };
  }
  return { query, ...asTyped };
}

// Each page is one turn at the database, so it waits for at most one page of a download.
const toPage = (db, query, { hits, rest }) => ({
  articles: hits.map(toResult),
  more: rest && (async () => toPage(db, query, await db.transaction((tx) => nextHits(tx, query, rest)))),
});

/**
 * Finds articles for what was typed: exact numbers, then `ownArticles` in their order, then the closest texts.
 *
 * Gives `{ articles, more, corrections, leftOut }`. Each article has the `matches` of its text as `[start, end]`
 * pairs. `more` fetches the next page, and is null on the last.
 */
export async function search(db, text, ownArticles) {
  const typed = text.slice(0, MAX_QUERY_LENGTH);
  if (tokenize(typed).length === 0) return { articles: [], more: null, corrections: [], leftOut: [] };
  const { query, ...found } = await db.transaction((tx) => firstPage(tx, typed, ownArticles));
  const corrections = found.hits.length > 0 ? correctionsIn(query, found.hits[0]) : [];
  return { ...toPage(db, query, found), corrections, leftOut: query.leftOut ?? [] };
}
