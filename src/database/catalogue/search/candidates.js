import { readArticles } from "../articleRows.js";
import { BAND_SIZE } from "../schema.js";
import { endingsExpression, tierExpressions } from "./expression.js";
import { closestFirst, judge } from "./rank.js";

export const PAGE_SIZE = 50;
const SHARE_OF_FIRST_PAGE = 20;
const MOST_FETCHES = 8;

const indexSource = (expression) => ({
  selectIds: `SELECT rowid % ${BAND_SIZE} AS id FROM article_terms($wanted)`,
  wanted: expression,
});

/**
 * Where to look for hits, best first. Starts of numbers and ends of compounds each get a share of the first page,
 * or a thousand short texts with "Dose" would hide every Steckdose.
 */
export function sourcesOf(query, numberSource = null) {
  if (query.words.length === 0) return [];
  const endings = endingsExpression(query);
  const shares = [numberSource, endings && indexSource(endings)].filter(Boolean);
  return [
    ...shares.map((source) => ({ ...source, isShare: true })),
    ...tierExpressions(query).map(indexSource),
    ...(numberSource ? [numberSource] : []),
  ];
}

function toHit(query, article, { costOf }) {
  const hit = judge(query, article);
  return costOf ? { article, placesByWord: [], ...hit, cost: Math.min(costOf(article), hit?.cost ?? Infinity) } : hit;
}

/** The next page of `hits`, closest first, and the `rest` to pass in for the page after it (null at the end). */
export async function nextHits(db, query, rest) {
  const [sources, seenIds, hits] = [[...rest.sources], new Set(rest.seenIds), []];
  let missing = PAGE_SIZE;

  for (let fetches = 0; sources.length > 0 && missing > 0 && fetches < MOST_FETCHES; fetches += 1) {
    const source = sources[0];
    const limit = source.isShare ? SHARE_OF_FIRST_PAGE : PAGE_SIZE;
    const articles = await readArticles(
      db,
      `SELECT DISTINCT id FROM (${source.selectIds}) WHERE id NOT IN (SELECT value FROM json_each($seen)) LIMIT ${limit}`,
      { $wanted: source.wanted, $seen: JSON.stringify([...seenIds]) },
    );
    const found = articles.map((article) => toHit(query, article, source)).filter(Boolean);
    for (const { id } of articles) seenIds.add(id);
    hits.push(...found);
    if (!source.isShare) missing -= found.length;
    if (source.isShare || articles.length < limit) sources.shift();
    else if (missing < PAGE_SIZE / 2) break;
  }
  return { hits: closestFirst(query, hits), rest: sources.length > 0 ? { sources, seenIds } : null };
}
