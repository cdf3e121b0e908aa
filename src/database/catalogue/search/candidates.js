import { readArticles } from "../articleRows.js";
import { sortByRelevance, judge } from "./rank.js";

export const PAGE_SIZE = 50;
const SHARE_OF_FIRST_PAGE = 20;
// About three screens. Further sources are read when the list is scrolled.
const MIN_HIT_COUNT = 20;
const MAX_FETCH_COUNT = 8;
// An empty page starts the repairs, so more false candidates are read before giving up.
const MAX_FETCH_COUNT_WITHOUT_HITS = 40;

const isPageComplete = (hitCount, fetchCount) =>
  hitCount >= MIN_HIT_COUNT || fetchCount >= (hitCount > 0 ? MAX_FETCH_COUNT : MAX_FETCH_COUNT_WITHOUT_HITS);

function toHit(query, article, { costOf }) {
  // A download may deactivate an article after its id was read for a later page.
  if (!article.active) return null;
  const hit = judge(query, article);
  return costOf ? { article, spansByWord: [], ...hit, cost: Math.min(costOf(article), hit?.cost ?? Infinity) } : hit;
}

function fetchCandidates(db, { selectIds, params }, seenIds, limit) {
  if (seenIds.length === 0) return readArticles(db, `${selectIds} LIMIT ${limit}`, params);
  return readArticles(
    db,
    `SELECT id FROM (${selectIds}) WHERE id NOT IN (SELECT value FROM json_each($seen)) LIMIT ${limit}`,
    { ...params, $seen: JSON.stringify(seenIds) },
  );
}

/** The next page of `hits`, closest first, and the `rest` to pass in for the page after it (null at the end). */
export async function nextHits(db, query, rest) {
  const [seenIds, hits] = [[...rest.seenIds], []];
  let { sources } = rest;
  let hitCount = 0;

  for (let fetchCount = 0; sources.length > 0 && !isPageComplete(hitCount, fetchCount); fetchCount += 1) {
    const [source] = sources;
    const limit = source.isShare ? SHARE_OF_FIRST_PAGE : PAGE_SIZE;
    const articles = await fetchCandidates(db, source, seenIds, limit);
    const found = articles.map((article) => toHit(query, article, source)).filter(Boolean);
    seenIds.push(...articles.map(({ id }) => id));
    hits.push(...found);
    if (!source.isShare) hitCount += found.length;
    // A share has the same `params` object as its full source, so both are exhausted together.
    if (articles.length < limit) sources = sources.filter(({ params }) => params !== source.params);
    else if (source.isShare) sources = sources.slice(1);
    // A source that yields only false candidates must not use up the fetches of the later ones.
    else if (found.length === 0) sources = [...sources.slice(1), source];
  }
  return { hits: sortByRelevance(query, hits), rest: sources.length > 0 ? { sources, seenIds } : null };
}
