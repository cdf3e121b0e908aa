import { getNumberBoundaries } from "./conditions.js";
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
  otherNumberBoundaries: 0.5,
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
function getEdgeCost(pattern, covered, startsToken, endsToken) {
  if ((!startsToken && !pattern.mayStartInside) || (!endsToken && !pattern.mayEndInside)) return null;
  if (startsToken && endsToken) return 0;
  const crossesSpace = covered.some((token, index) => index > 0 && !token.isJoined);
  const isLong = pattern.key.length > 3;
  if (!startsToken && !endsToken) return isLong && !crossesSpace ? COST.middle : null;
  const spaceCost = crossesSpace ? COST.acrossSpace : 0;
  if (endsToken) return spaceCost + (isLong && covered[0].kind === "word" ? COST.endOfCompound : COST.endOfOther);
  return spaceCost + (covered[covered.length - 1].kind === "number" ? COST.startOfNumber : COST.startOfWord);
}

function scoreSpan(pattern, spelling, from) {
  const { tokens, offsets, isShown } = spelling;
  const to = from + pattern.key.length;
  const [first, last] = [tokenIndexAt(offsets, from), tokenIndexAt(offsets, to - 1)];
  const covered = tokens.slice(first, last + 1);
  let cost = getEdgeCost(pattern, covered, offsets[first] === from, offsets[last + 1] === to);
  if (cost === null) return null;

  if (getNumberBoundaries(covered) !== pattern.numberBoundaries) {
    if (!pattern.isTypeNumber) return null;
    cost += COST.otherNumberBoundaries;
  }
  if (tokens[first].isJoined || tokens[last + 1]?.kind === "times") cost += COST.partOfChunk;
  if (!isShown) cost += COST.notShown;
  else if (tokens[first].kind === "word" && isInAside(spelling, first)) cost += COST.aside;
  return { cost, spans: [{ spelling, from, to, first, last }] };
}

const pickLowerCost = (best, other) => (other && (!best || other.cost < best.cost) ? other : best);

const doSpansOverlap = (span, other) =>
  span.spelling.tokens === other.spelling.tokens && span.from < other.to && other.from < span.to;

function matchRun(pattern, spellings, taken) {
  let best = null;
  // React Native compiles for...of to an iterator helper, which is slow in this innermost loop.
  for (let index = 0; index < spellings.length; index += 1) {
    const spelling = spellings[index];
    if (!spelling.isShown && pattern.key.length < SHORTEST_UNSHOWN) break;
    for (let at = spelling.run.indexOf(pattern.key); at >= 0; at = spelling.run.indexOf(pattern.key, at + 1)) {
      const found = scoreSpan(pattern, spelling, at);
      if (found && taken.some((other) => doSpansOverlap(found.spans[0], other))) found.cost += COST.taken;
      best = pickLowerCost(best, found);
    }
  }
  return best;
}

function matchAll(parts, spellings, taken) {
  const whole = { cost: 0, spans: [] };
  for (const part of parts) {
    const found = matchCondition(part, spellings, [...taken, ...whole.spans]);
    if (!found) return null;
    whole.cost += found.cost;
    whole.spans.push(...found.spans);
  }
  return whole;
}

const matchAny = (options, spellings, taken) =>
  options.reduce((best, option) => pickLowerCost(best, matchCondition(option, spellings, taken)), null);

/**
 * The closest way in which an article's spellings meet a condition, as `{ cost, spans }`, or null.
 * It avoids the spans that earlier words have `taken`: in "akku 12v 12", the second 12 asks for another one.
 */
export function matchCondition(condition, spellings, taken = []) {
  const { parts, options, cost = 0 } = condition;
  let found = null;
  if (parts) found = matchAll(parts, spellings, taken);
  else if (options) found = matchAny(options, spellings, taken);
  else found = matchRun(condition, spellings, taken);
  if (found) found.cost += cost;
  return found;
}
