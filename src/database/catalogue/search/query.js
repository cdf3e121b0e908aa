import { joinKeys, tokenize } from "../text/tokens.js";
import { allOf, anyOf, TIER } from "./conditions.js";
import { endsInUnit, readingsOf } from "./readings.js";
import { isFiller, wordForms } from "./wordings.js";

const LONGEST_PHRASE = 3;

function toChunks(tokens) {
  const chunks = [];
  for (const token of tokens) {
    if (token.isJoined) chunks[chunks.length - 1].push(token);
    else chunks.push([token]);
  }
  return chunks;
}

/** "30 ma", "b 16", "ip 65", "c 16 a" */
function isRating(tokens) {
  const hasLetter = /^([a-z]|ip|cat|ral|gu|pg)$/.test(tokens[0].key);
  const amount = tokens.slice(hasLetter ? 1 : 0, endsInUnit(tokens) ? -1 : undefined);
  return amount.length > 0 && amount.every((token, index) => token.kind === (index % 2 ? "times" : "number"));
}

/** Groups chunks that mean one thing although spaces part them. */
function toPhrases(chunks) {
  const belongTogether = (tokens) => isRating(tokens) || wordForms(joinKeys(tokens)).length > 0;
  const phrases = [];
  for (let start = 0; start < chunks.length;) {
    let end = Math.min(chunks.length, start + LONGEST_PHRASE);
    while (end > start + 1 && !belongTogether(chunks.slice(start, end).flat())) end -= 1;
    phrases.push(chunks.slice(start, end));
    start = end;
  }
  return phrases;
}

/**
 * Reads what was typed as `words` that a hit must all have, each `{ typed, tokens, isBeingTyped, condition }`,
 * and `fillers` that it may have.
 */
export function parseQuery(typed) {
  const text = typed.replace(/[?\ufffd]/g, " ");
  const chunks = toChunks(tokenize(text));
  const isBeingTyped = (tokens) => /^[.,/-]?$/.test(text.slice(tokens[tokens.length - 1].end));
  const read = (tokens) => readingsOf(tokens, isBeingTyped(tokens));
  const needed = chunks.filter((chunk) => !isFiller(joinKeys(chunk)));

  const words = toPhrases(needed.length > 0 ? needed : chunks).map((phrase) => {
    const tokens = phrase.flat();
    const apart = phrase.length > 1 ? [allOf(phrase.map(read), { cost: 0.5, tier: TIER.halfWords })] : [];
    return {
      typed: text.slice(tokens[0].start, tokens[tokens.length - 1].end),
      tokens,
      isBeingTyped: isBeingTyped(tokens),
      condition: anyOf([read(tokens), ...apart]),
    };
  });
  return { words, fillers: needed.length > 0 ? chunks.filter((chunk) => !needed.includes(chunk)).map(read) : [] };
}
