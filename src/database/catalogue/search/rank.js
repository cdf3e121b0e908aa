import { spellingsOf } from "../text/spellings.js";
import { match } from "./match.js";

const COST = { character: 0.02, lateStart: 0.25, gap: 0.15, missingFiller: 0.8, samePlace: 2 };

function orderCost(places) {
  let cost = places.some(({ spelling, first }) => spelling.isShown && first === 0) ? 0 : COST.lateStart;
  places.slice(1).forEach((place, index) => {
    const inSameField = (other) => other.spelling.tokens === place.spelling.tokens;
    if (!inSameField(places[index]) || place.first - places[index].last > 1 || place.from < places[index].from) {
      cost += COST.gap;
    }
    // In "akku 12v 12", the second 12 asks for another one.
    const overlaps = (other) => inSameField(other) && other.from < place.to && place.from < other.to;
    if (places.slice(0, index + 1).some(overlaps)) cost += COST.samePlace;
  });
  return cost;
}

/** `{ article, cost, placesByWord }` if the article has every word of the query, and null if not. */
export function judge(query, article, spellings = spellingsOf(article)) {
  const placesByWord = [];
  let cost = article.text.length * COST.character;
  for (const { condition } of query.words) {
    const found = match(condition, spellings);
    if (!found) return null;
    cost += found.cost;
    placesByWord.push(found.places);
  }
  cost += query.fillers.filter((filler) => !match(filler, spellings)).length * COST.missingFiller;
  return { article, cost: cost + orderCost(placesByWord.flat()), placesByWord };
}

export const byCloseness = (left, right) => left.cost - right.cost || left.article.id - right.article.id;
