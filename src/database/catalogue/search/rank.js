import { spellingsOf } from "../text/spellings.js";
import { matchCondition } from "./match.js";

const COST = { character: 0.02, lateStart: 0.25, gap: 0.15, missingFiller: 0.8, repeat: 0.15 };
const FREE_REPEATS = 3;

const isAdjacentSpan = (span, previous) =>
  span.spelling.tokens === previous.spelling.tokens && span.from > previous.from && span.first <= previous.last + 1;

function orderCost(spans) {
  const startsText = spans.some(({ spelling, first }) => spelling.isShown && first === 0);
  const gaps = spans.filter((span, index) => index > 0 && !isAdjacentSpan(span, spans[index - 1]));
  return (startsText ? 0 : COST.lateStart) + gaps.length * COST.gap;
}

/** `{ article, cost, spansByWord }` if the article has every word of the query, and null if not. */
export function judge(query, article, spellings = spellingsOf(article)) {
  const [spans, spansByWord] = [[], []];
  let cost = article.text.length * COST.character;
  for (const { condition } of query.words) {
    const found = matchCondition(condition, spellings, spans);
    if (!found) return null;
    cost += found.cost;
    spans.push(...found.spans);
    spansByWord.push(found.spans);
  }
  cost += query.fillers.filter((filler) => !matchCondition(filler, spellings)).length * COST.missingFiller;
  return { article, cost: cost + orderCost(spans), spansByWord };
}

const compareByCost = (left, right) => left.cost - right.cost || left.article.id - right.article.id;

/** One word says little, so its results show different kinds of article before further sizes of one kind. */
function penalizeRepeats(hits) {
  const counts = new Map();
  return hits.map((hit) => {
    const span = hit.spansByWord[0]?.[0];
    const token = span?.spelling.tokens[span.first];
    if (token?.kind !== "word") return hit;
    counts.set(token.key, (counts.get(token.key) ?? 0) + 1);
    return { ...hit, cost: hit.cost + Math.max(0, counts.get(token.key) - FREE_REPEATS) * COST.repeat };
  });
}

export function sortByRelevance(query, hits) {
  const sorted = [...hits].sort(compareByCost);
  const isOneWord = query.words.length === 1 && query.words[0].tokens.length === 1;
  return isOneWord ? penalizeRepeats(sorted).sort(compareByCost) : sorted;
}
