import { BAND_SIZE } from "../schema.js";
import { reverseWord } from "../text/fold.js";
import { PAGE_SIZE } from "./candidates.js";
import { buildTierExpressions, endingsExpression } from "./expression.js";
import { createExactSource, numberStartSource } from "./numbers.js";

// A source is `{ selectIds, params }`: a SELECT of distinct `id` values, and its named parameters.

const createIndexSource = (expression) => ({
  selectIds: `SELECT rowid % ${BAND_SIZE} AS id FROM article_terms($expression)`,
  params: { $expression: expression },
});

const createIdSource = (ids) => ({
  selectIds: "SELECT value AS id FROM json_each($ids)",
  params: { $ids: JSON.stringify(ids) },
});

/** Yields the words of the vocabulary that end in `key` and are longer, in place of article ids. */
const createCompoundSource = (key) => ({
  selectIds: "SELECT word AS id FROM article_words WHERE backwards > $ending AND backwards <= $ending || char(0xfffd)",
  params: { $ending: reverseWord(key) },
});

const toShare = (source) => ({ ...source, isShare: true });

/** Returns the first PAGE_SIZE ids of each source, and none for a null one. It takes one call into SQLite. */
async function probeSources(db, sources) {
  const idLists = sources.map((source) =>
    source ? `json((SELECT json_group_array(id) FROM (${source.selectIds} LIMIT ${PAGE_SIZE})))` : "json_array()",
  );
  const params = Object.assign({}, ...sources.map((source) => source?.params));
  const { result } = await db.get(`SELECT json_array(${idLists}) AS result`, params);
  return JSON.parse(result);
}

/**
 * `widestIds` are the first matches of the last tier, which contains the hits of every other text source. If they are
 * less than a page, they replace those sources, each of which would scan the index to its end.
 */
function listTextSources(shares, tiers, widestIds) {
  if (widestIds.length === 0) return [];
  if (widestIds.length < PAGE_SIZE) return [createIdSource(widestIds)];
  return [...shares, ...tiers.slice(0, -1), createIdSource(widestIds), tiers.at(-1)];
}

/**
 * Returns the `exactIds` of the articles whose number is `typedNumber`, and the `sources` of other hits, best first.
 * Starts of numbers and ends of compounds each get a share of the first page, or a thousand short texts with "Dose"
 * would hide every Steckdose.
 */
export async function planSearch(db, query, typedNumber) {
  const tiers = buildTierExpressions(query).map(createIndexSource);
  const numberSource = numberStartSource(typedNumber);
  const endings = endingsExpression(query);
  const [exactIds, numberIds, widestIds, compounds] = await probeSources(db, [
    createExactSource(typedNumber),
    numberSource,
    tiers.at(-1),
    endings && createCompoundSource(query.words[0].tokens[0].key),
  ]);

  const textShares = compounds.length > 0 ? [toShare(createIndexSource(endings))] : [];
  const sources = listTextSources(textShares, tiers, widestIds);
  return { exactIds, sources: numberIds.length > 0 ? [toShare(numberSource), ...sources, numberSource] : sources };
}
