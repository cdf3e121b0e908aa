import { joinKeys } from "../text/tokens.js";

// A query becomes a tree of conditions, which expression.js puts to the index and match.js to an article.
// A condition may have a `cost`, which ranks its hits lower, and a `tier`, which makes the index try it later.

/** The index is asked tier by tier until a page is full. */
export const TIER = { finishedWords: 0, halfWords: 1, otherReadings: 2 };

export const anyOf = (options, settings) => ({ options, ...settings });
export const allOf = (parts, settings) => ({ parts, ...settings });

const isDigit = (character) => character >= "0" && character <= "9";

/** Where one number directly follows another, which tells 12/2 from 122 and from 1-22. */
export const getNumberBoundaries = (tokens) =>
  joinKeys(tokens.filter((token, index) => token.kind === "number" && tokens[index + 1]?.kind === "number"));

/**
 * These characters in a row. A size or a short number must be found whole, or 5x2 would be in 15x25; only while it
 * `isBeingTyped` may more digits follow. Words and type numbers may be part of longer ones.
 */
export function run(tokens, { isBeingTyped = false, ...settings } = {}) {
  const key = joinKeys(tokens);
  const isTypeNumber = key.length >= 4 && !/[./]|\dx\d/.test(key);
  const isLetters = tokens.every((token) => token.kind === "word");
  return {
    key,
    numberBoundaries: getNumberBoundaries(tokens),
    isTypeNumber,
    mayStartInside: isLetters ? key.length >= 3 : isTypeNumber,
    mayEndInside: isBeingTyped || (isDigit(key[key.length - 1]) ? isTypeNumber : key.length > 1),
    ...settings,
  };
}

export const wordToken = (key) => ({ kind: "word", key });
