import { joinKeys } from "../text/tokens.js";
import { allOf, anyOf, run, wordToken } from "./conditions.js";
import { numberStartSource } from "./numbers.js";
import { endsInUnit, readingsOf } from "./readings.js";
import { correctionsOf } from "./typos.js";
import { knownEndings, knownStarts, knownWords } from "./vocabulary.js";
import { wordForms } from "./wordings.js";

const SHORTEST_PART = 3;
const MOST_SUSPECTS = 3;
const MAX_LOOSENED_WORDS = 4;
const MAX_CONTRACTED_CONSONANTS = 7;

const isLetters = (word) => word.tokens.every((token) => token.kind === "word");
const letters = (key, settings) => run([wordToken(key)], settings);
const startsOf = (key, shortest) => Array.from(key.slice(shortest), (_, index) => key.slice(0, shortest + index));

async function asTypo(db, { tokens }) {
  const corrections = await correctionsOf(db, tokens.map((token) => token.literal).join(""));
  return corrections.map((key, index) => ({ ...readingsOf([wordToken(key)], false), cost: index / 20 }));
}

/** Returns the endings of `key` that also end a word of the catalogue, the longest first. */
function findKnownTails(db, key) {
  const tails = startsOf(key, 2).map((head) => key.slice(head.length));
  return knownEndings(
    db,
    tails.filter((tail) => tail.length >= SHORTEST_PART),
  );
}

/** Deckenhalter for "Halter für Decke" */
async function splitCompound(db, { tokens }) {
  const key = joinKeys(tokens);
  return (await findKnownTails(db, key)).slice(0, 4).map((tail) => {
    const parts = [key.slice(0, -tail.length), tail];
    return allOf(parts.map((part) => readingsOf([wordToken(part)], false)));
  });
}

/** Wagoklemme for any Klemme: the last part of a compound names the kind of thing. */
async function findCompoundSuffix(db, { tokens }) {
  const key = joinKeys(tokens);
  const tails = await knownWords(db, await findKnownTails(db, key));
  return tails
    .filter((tail) => tail.length > SHORTEST_PART)
    .map((tail) => letters(tail, { mayEndInside: false, cost: (key.length - tail.length) / 5 }));
}

/** Akustisch for "akust." */
async function asCutShort(db, { tokens }) {
  const key = joinKeys(tokens);
  const known = await knownWords(db, startsOf(key, Math.max(SHORTEST_PART, Math.ceil(key.length / 3))));
  return known.map((start) =>
    letters(start, { mayStartInside: false, mayEndInside: false, cost: (key.length - start.length) / 5 }),
  );
}

/** Adapter for "ADPTR": the first letter, and at least half of the other consonants in their order. */
async function findContractions(db, { tokens }) {
  const key = joinKeys(tokens);
  const consonants = key.slice(1).replace(/[aeiou]/g, "");
  if (consonants.length > MAX_CONTRACTED_CONSONANTS) return [];
  let contractions = [key[0]];
  for (const consonant of consonants) contractions = contractions.flatMap((start) => [start + consonant, start]);
  const minLength = Math.max(SHORTEST_PART, 1 + consonants.length / 2);
  const known = await knownWords(
    db,
    [...new Set(contractions)].filter((word) => word.length >= minLength && word !== key),
  );
  return known.map((word) =>
    letters(word, { mayStartInside: false, mayEndInside: false, cost: (key.length - word.length) / 5 }),
  );
}

/** `unknown` words neither start nor end a word of the catalogue. If there are none, word fragments are the `suspects`. */
async function findSuspects(db, query) {
  const words = query.words.filter(isLetters).sort((left, right) => right.typed.length - left.typed.length);
  const keys = words.map((word) => joinKeys(word.tokens));
  const known = new Set([...(await knownStarts(db, keys)), ...(await knownEndings(db, keys))]);
  // The vocabulary holds no word under SHORTEST_PART letters, so it cannot tell whether one of those is known.
  const isUnknown = (key) => key.length >= SHORTEST_PART && !known.has(key) && wordForms(key).length === 0;
  const unknown = words.filter((_, index) => isUnknown(keys[index]));
  const wholeWords = await knownWords(db, unknown.length > 0 ? [] : keys);
  const fragments = words.filter((_, index) => !wholeWords.includes(keys[index]));
  return { unknown, suspects: (unknown.length > 0 ? unknown : fragments).slice(0, MOST_SUSPECTS) };
}

async function reread(db, query, suspects, ways) {
  const words = [];
  for (const word of query.words) {
    const isSuspect = suspects.some(({ tokens }) => tokens === word.tokens);
    const readings = isSuspect ? (await Promise.all(ways.map((way) => way(db, word)))).flat() : [];
    const condition = anyOf([word.condition, anyOf(readings, { cost: 2 })]);
    words.push(readings.length > 0 ? { ...word, condition, asTyped: word.asTyped ?? word.condition } : word);
  }
  return words.some((word) => !query.words.includes(word)) ? [{ ...query, words }] : [];
}

function withoutUnits(query) {
  const bare = (word) => anyOf([word.condition, { ...readingsOf(word.tokens.slice(0, -1), false), cost: 2 }]);
  const words = query.words.map((word) => (endsInUnit(word.tokens) ? { ...word, condition: bare(word) } : word));
  const saysMoreThanAnAmount = words.length > 1 || words[0].tokens.length > 2;
  return saysMoreThanAnAmount && query.words.some((word) => endsInUnit(word.tokens)) ? [{ ...query, words }] : [];
}

/** "0110320 cable": the articles whose number starts with one word, filtered by the other words. */
function buildNumberQueries(query) {
  const number = query.words.find(({ typed }) => /^\d{5,}$/.test(typed));
  const words = query.words.filter((word) => word !== number);
  if (!number || words.length === 0) return [];
  const { selectIds, params } = numberStartSource(number.typed);
  return [{ ...query, words, plan: { exactIds: [], sources: [{ selectIds, params }] } }];
}

function omitWords(query, omitted) {
  const words = query.words.filter((word) => !omitted.includes(word));
  const isSpecific = words.some(({ tokens }) => tokens.length > 1 || tokens[0].key.length >= SHORTEST_PART);
  return isSpecific ? [{ ...query, words, leftOut: omitted.map((word) => word.typed) }] : [];
}

/**
 * Yields what to try in turn when the typed query finds nothing, the smallest change first. Each step is an array
 * of equally likely queries. A changed word keeps its first condition in `asTyped`. No repair changes or omits a digit.
 */
export async function* generateRepairs(db, query) {
  yield buildNumberQueries(query);
  const { unknown, suspects } = await findSuspects(db, query);
  if (unknown.length === 0) yield withoutUnits(query);
  yield await reread(db, query, suspects, [asTypo]);

  const letterWords = query.words.filter(isLetters).reverse().slice(0, MAX_LOOSENED_WORDS);
  let loosened = query;
  for (const [words, ways] of [
    [letterWords, [splitCompound, asCutShort, findContractions]],
    [suspects, [findCompoundSuffix]],
  ]) {
    const queries = await reread(db, loosened, words, ways);
    yield queries;
    loosened = queries[0] ?? loosened;
  }

  if (unknown.length > 0) yield omitWords(query, unknown);
  const knownLetterWords = letterWords.filter((word) => !unknown.includes(word));
  yield knownLetterWords.flatMap((word) => omitWords(query, [...unknown, word]));
}
