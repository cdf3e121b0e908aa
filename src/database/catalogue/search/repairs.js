import { joinKeys } from "../text/tokens.js";
import { allOf, anyOf, run, wordToken } from "./conditions.js";
import { endsInUnit, readingsOf } from "./readings.js";
import { correctionsOf } from "./typos.js";
import { knownEndings, knownStarts, knownWords } from "./vocabulary.js";
import { wordForms } from "./wordings.js";

const SHORTEST_PART = 3;
const MOST_SUSPECTS = 3;

const isLetters = (word) => word.tokens.every((token) => token.kind === "word");
const letters = (key, settings) => run([wordToken(key)], settings);
const startsOf = (key, shortest) => Array.from(key.slice(shortest), (_, index) => key.slice(0, shortest + index));

async function asTypo(db, { tokens }) {
  const corrections = await correctionsOf(db, joinKeys(tokens));
  return corrections.map((key, index) => ({ ...readingsOf([wordToken(key)], false), cost: index / 20 }));
}

/** Deckenhalter for "Halter für Decke" */
async function asTwoWords(db, { tokens }) {
  const key = joinKeys(tokens);
  const tails = startsOf(key, 2).map((head) => key.slice(head.length));
  const known = await knownEndings(
    db,
    tails.filter((tail) => tail.length >= SHORTEST_PART),
  );
  return known.slice(0, 4).map((tail) => {
    const parts = [key.slice(0, -tail.length), tail];
    return allOf(parts.map((part) => readingsOf([wordToken(part)], false)));
  });
}

/** Akustisch for "akust." */
async function asCutShort(db, { tokens }) {
  const key = joinKeys(tokens);
  const known = await knownWords(db, startsOf(key, Math.max(SHORTEST_PART, Math.ceil(key.length / 3))));
  return known.map((start) =>
    letters(start, { mayStartInside: false, mayEndInside: false, cost: (key.length - start.length) / 5 }),
  );
}

/** Words that the catalogue does not have come first, then the longest. */
async function findSuspects(db, query) {
  const words = query.words.filter(isLetters).sort((left, right) => right.typed.length - left.typed.length);
  const keys = words.map((word) => joinKeys(word.tokens));
  const known = new Set([...(await knownStarts(db, keys)), ...(await knownEndings(db, keys))]);
  const unknown = words.filter((_, index) => !known.has(keys[index]) && wordForms(keys[index]).length === 0);
  return { unknown, suspects: (unknown.length > 0 ? unknown : words).slice(0, MOST_SUSPECTS) };
}

async function reread(db, query, suspects, ways) {
  const words = [];
  for (const word of query.words) {
    const readings = suspects.includes(word) ? (await Promise.all(ways.map((way) => way(db, word)))).flat() : [];
    const condition = anyOf([word.condition, anyOf(readings, { cost: 2 })]);
    words.push(readings.length > 0 ? { ...word, condition, asTyped: word.condition } : word);
  }
  return words.some((word) => word.asTyped) ? [{ ...query, words }] : [];
}

function withoutUnits(query) {
  const bare = (word) => anyOf([word.condition, { ...readingsOf(word.tokens.slice(0, -1), false), cost: 2 }]);
  const words = query.words.map((word) => (endsInUnit(word.tokens) ? { ...word, condition: bare(word) } : word));
  const saysMoreThanAnAmount = words.length > 1 || words[0].tokens.length > 2;
  return saysMoreThanAnAmount && query.words.some((word) => endsInUnit(word.tokens)) ? [{ ...query, words }] : [];
}

function leavingOut(query, unwanted) {
  const words = query.words.filter((word) => !unwanted.includes(word));
  const saysEnough = words.some(({ tokens }) => tokens.length > 1 || tokens[0].key.length >= SHORTEST_PART);
  return saysEnough ? [{ ...query, words, leftOut: unwanted.map((word) => word.typed) }] : [];
}

/**
 * Queries to try in turn when the typed one finds nothing, the smallest change first. A changed word keeps its first
 * condition in `asTyped`. No repair changes a digit or leaves one out.
 */
export async function* repairsOf(db, query) {
  const { unknown, suspects } = await findSuspects(db, query);
  if (unknown.length === 0) yield* withoutUnits(query);
  yield* await reread(db, query, suspects, [asTypo]);
  yield* await reread(db, query, suspects, [asTwoWords, asCutShort]);
  if (unknown.length > 0) yield* leavingOut(query, unknown);
  else
    for (const word of query.words.filter(isLetters).reverse().slice(0, MOST_SUSPECTS))
      yield* leavingOut(query, [word]);
}
