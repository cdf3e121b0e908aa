import { seamsOf } from "./conditions.js";
import { startsAside } from "./wordings.js";

// What makes a hit less close. For scale: ten more characters of text cost 0.2.
const COST = {
  endOfCompound: 0.15,
  endOfOther: 1.2,
  startOfWord: 0.7,
  startOfNumber: 1.6,
  middle: 2,
  partOfChunk: 0.15,
  acrossSpace: 1.2,
  otherSeams: 0.5,
  aside: 0.6,
  notShown: 0.8,
  taken: 2,
};
const SHORTEST_UNSHOWN = 3;

function tokenIndexAt(offsets, position) {
  let index = 0;
  while (offsets[index + 1] <= position) index += 1;
  return index;
}

function isInAside({ run, offsets }, tokenIndex) {
  for (let index = 1; index < tokenIndex; index += 1) {
    if (startsAside(run.slice(offsets[index], offsets[index + 1]))) return true;
  }
  return false;
}

/** What it costs that the characters begin or end inside a token, or null where they may not. */
function edgeCost(wanted, covered, startsToken, endsToken) {
  if ((!startsToken && !wanted.mayStartInside) || (!endsToken && !wanted.mayEndInside)) return null;
  if (startsToken && endsToken) return 0;
  const crossesSpace = covered.some((token, index) => index > 0 && !token.isJoined);
  const isLong = wanted.key.length > 3;
  if (!startsToken && !endsToken) return isLong && !crossesSpace ? COST.middle : null;
  const spaceCost = crossesSpace ? COST.acrossSpace : 0;
  if (endsToken) return spaceCost + (isLong && covered[0].kind === "word" ? COST.endOfCompound : COST.endOfOther);
  return spaceCost + (covered[covered.length - 1].kind === "number" ? COST.startOfNumber : COST.startOfWord);
}

function judgePlace(wanted, spelling, from) {
  const { tokens, offsets, isShown } = spelling;
  const to = from + wanted.key.length;
  const [first, last] = [tokenIndexAt(offsets, from), tokenIndexAt(offsets, to - 1)];
  const covered = tokens.slice(first, last + 1);
  let cost = edgeCost(wanted, covered, offsets[first] === from, offsets[last + 1] === to);
  if (cost === null) return null;

  if (seamsOf(covered) !== wanted.seams) {
    if (!wanted.isTypeNumber) return null;
    cost += COST.otherSeams;
  }
  if (tokens[first].isJoined || tokens[last + 1]?.kind === "times") cost += COST.partOfChunk;
  if (!isShown) cost += COST.notShown;
  else if (tokens[first].kind === "word" && isInAside(spelling, first)) cost += COST.aside;
  return { cost, places: [{ spelling, from, to, first, last }] };
}

const cheaper = (best, other) => (other && (!best || other.cost < best.cost) ? other : best);

const overlaps = (place, other) =>
  place.spelling.tokens === other.spelling.tokens && place.from < other.to && other.from < place.to;

function matchRun(wanted, spellings, taken) {
  let best = null;
  for (const spelling of spellings) {
    if (!spelling.isShown && wanted.key.length < SHORTEST_UNSHOWN) break;
    for (let at = spelling.run.indexOf(wanted.key); at >= 0; at = spelling.run.indexOf(wanted.key, at + 1)) {
      const found = judgePlace(wanted, spelling, at);
      if (found && taken.some((other) => overlaps(found.places[0], other))) found.cost += COST.taken;
      best = cheaper(best, found);
    }
  }
  return best;
}

function matchAll(parts, spellings, taken) {
  const whole = { cost: 0, places: [] };
  for (const part of parts) {
    const found = match(part, spellings, [...taken, ...whole.places]);
    if (!found) return null;
    whole.cost += found.cost;
    whole.places.push(...found.places);
  }
  return whole;
}

/**
 * The closest way in which an article's spellings meet a condition, as `{ cost, places }`, or null.
 * It avoids the places that earlier words have `taken`: in "akku 12v 12", the second 12 asks for another one.
 */
export function match(condition, spellings, taken = []) {
  const { parts, options, cost = 0 } = condition;
  let found = null;
  if (parts) found = matchAll(parts, spellings, taken);
  else if (options) for (const option of options) found = cheaper(found, match(option, spellings, taken));
  else found = matchRun(condition, spellings, taken);
  if (found) found.cost += cost;
  return found;
}
