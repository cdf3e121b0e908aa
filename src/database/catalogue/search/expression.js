import { EDGE_LENGTH, endTerm, PIECE_LENGTH, startTerm, wholeTerm } from "../text/terms.js";
import { TIER } from "./conditions.js";

// Keys hold only letters, digits and . / +, so nothing typed can close the quotes.
const quoted = (term) => `"${term}"`;

function combine(operator, operands) {
  const distinct = [...new Set(operands)];
  return distinct.length === 1 ? distinct[0] : `(${distinct.join(` ${operator} `)})`;
}

/** The first, middle and last four characters say nearly as much as all of them, and cost less. */
function piecesOf(key) {
  const last = key.length - PIECE_LENGTH;
  const starts = last > PIECE_LENGTH ? [0, last >> 1, last] : [0, last];
  return starts.map((start) => key.slice(start, start + PIECE_LENGTH));
}

function runExpression({ key, mayStartInside, mayEndInside }, tier) {
  const isFinished = tier === TIER.finishedWords || !mayEndInside;
  const all = (...terms) => combine("AND", terms.filter(Boolean).map(quoted));

  if (key.length >= PIECE_LENGTH) {
    const startsToken = !mayStartInside || (isFinished && /^\d/.test(key));
    return all(startsToken && startTerm(key), ...piecesOf(key), isFinished && endTerm(key));
  }
  if (key.length < EDGE_LENGTH) return quoted(isFinished ? wholeTerm(key) : startTerm(key));
  if (isFinished) return all(startTerm(key), endTerm(key));
  return mayStartInside ? combine("OR", [all(startTerm(key)), all(endTerm(key))]) : all(startTerm(key));
}

function expressionOf(condition, tier) {
  const each = (conditions) => conditions.map((inner) => expressionOf(inner, tier));
  if (condition.parts) return combine("AND", each(condition.parts));
  if (condition.options) return combine("OR", each(condition.options.filter((option) => (option.tier ?? 0) <= tier)));
  return runExpression(condition, tier);
}

/** One FTS5 expression for each tier that differs from the one before. Each finds all that the earlier ones find. */
export function tierExpressions(query) {
  const everyWord = { parts: query.words.map((word) => word.condition) };
  return [...new Set(Object.values(TIER).map((tier) => expressionOf(everyWord, tier)))];
}

/** For a query of one word, the compounds that end in it. Null for any other query. */
export function endingsExpression({ words }) {
  const [token, ...others] = words.flatMap((word) => word.tokens);
  if (others.length > 0 || token.kind !== "word" || token.key.length < PIECE_LENGTH) return null;
  const terms = [...piecesOf(token.key), endTerm(token.key)];
  return `${combine("AND", terms.map(quoted))} NOT ${quoted(startTerm(token.key))}`;
}
