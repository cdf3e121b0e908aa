import { spellingsOf } from "../text/spellings.js";
import { match } from "./match.js";

const COST = { character: 0.02, lateStart: 0.25, gap: 0.15, missingFiller: 0.8, repeat: 0.15 };
const FREE_REPEATS = 3;

const follows = (place, previous) =>
  place.spelling.tokens === previous.spelling.tokens && place.from > previous.from && place.first <= previous.last + 1;

function orderCost(places) {
  const startsText = places.some(({ spelling, first }) => spelling.isShown && first === 0);
  const gaps = places.filter((place, index) => index > 0 && !follows(place, places[index - 1]));
  return (startsText ? 0 : COST.lateStart) + gaps.length * COST.gap;
}

/** `{ article, cost, placesByWord }` if the article has every word of the query, and null if not. */
export function judge(query, article, spellings = spellingsOf(article)) {
  const [places, placesByWord] = [[], []];
  let cost = article.text.length * COST.character;
  for (const { condition } of query.words) {
    const found = match(condition, spellings, places);
    if (!found) return null;
    cost += found.cost;
    places.push(...found.places);
    placesByWord.push(found.places);
  }
  cost += query.fillers.filter((filler) => !match(filler, spellings)).length * COST.missingFiller;
  return { article, cost: cost + orderCost(places), placesByWord };
}

const byCost = (left, right) => left.cost - right.cost || left.article.id - right.article.id;

/** One word says little, so its results show different kinds of article before further sizes of one kind. */
function withVariety(hits) {
  const counts = new Map();
  return hits.map((hit) => {
    const place = hit.placesByWord[0]?.[0];
    const token = place?.spelling.tokens[place.first];
    if (token?.kind !== "word") return hit;
    counts.set(token.key, (counts.get(token.key) ?? 0) + 1);
    return { ...hit, cost: hit.cost + Math.max(0, counts.get(token.key) - FREE_REPEATS) * COST.repeat };
  });
}

export function closestFirst(query, hits) {
  const sorted = [...hits].sort(byCost);
  const isOneWord = query.words.length === 1 && query.words[0].tokens.length === 1;
  return isOneWord ? withVariety(sorted).sort(byCost) : sorted;
}
