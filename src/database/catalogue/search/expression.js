import { EDGE_LENGTH, endTerm, PIECE_LENGTH, startTerm, wholeTerm } from "../text/terms.js";
import { TIER } from "./conditions.js";

// A conjunction is an array of FTS5 expressions that must all match. Every term in it costs a scan of its row ids.

// Keys hold only letters, digits and . / +, so nothing typed can close the quotes.
const quoteTerm = (term) => `"${term}"`;

const joinOperands = (operator, operands) =>
  operands.length === 1 ? operands[0] : `(${operands.join(` ${operator} `)})`;

const isSubset = (subset, superset) => subset.every((operand) => superset.includes(operand));

/** The start, middle and end of `key` narrow the catalogue nearly as much as all of its pieces. */
function selectPieces(key, endsToken) {
  const getPiece = (start) => key.slice(start, start + PIECE_LENGTH);
  const lastStart = key.length - PIECE_LENGTH;
  // An end term may belong to any token of the text, so a piece has to link it to the start.
  const needsMiddle = lastStart >= (endsToken ? EDGE_LENGTH : PIECE_LENGTH + 1);
  const middle = needsMiddle ? [getPiece((lastStart + 1) >> 1)] : [];
  return [getPiece(0), ...middle, endsToken ? endTerm(key) : getPiece(lastStart)];
}

function selectTerms({ key, mayStartInside, mayEndInside }, tier) {
  const endsToken = tier === TIER.finishedWords || !mayEndInside;
  if (key.length < EDGE_LENGTH) return [endsToken ? wholeTerm(key) : startTerm(key)];
  if (key.length === EDGE_LENGTH) return endsToken ? [startTerm(key), endTerm(key)] : [startTerm(key)];
  const startsToken = !mayStartInside || (endsToken && /^\d/.test(key));
  return [...(startsToken ? [startTerm(key)] : []), ...selectPieces(key, endsToken)];
}

function compileRun(run, tier) {
  const { key, mayStartInside, mayEndInside } = run;
  const isEitherEdge = key.length === EDGE_LENGTH && mayStartInside && mayEndInside && tier > TIER.finishedWords;
  if (isEitherEdge) return [joinOperands("OR", [startTerm(key), endTerm(key)].map(quoteTerm))];
  return [...new Set(selectTerms(run, tier).map(quoteTerm))];
}

/** Simplifies `a OR (a AND b)` to `a`, and `(a AND b) OR (a AND c)` to `a AND (b OR c)`. */
function compileAlternatives(conjunctions) {
  const branches = [];
  for (const conjunction of [...conjunctions].sort((left, right) => left.length - right.length)) {
    if (!branches.some((branch) => isSubset(branch, conjunction))) branches.push(conjunction);
  }
  if (branches.length === 1) return branches[0];
  const common = branches[0].filter((operand) => branches.every((branch) => branch.includes(operand)));
  const remainders = branches.map((branch) => branch.filter((operand) => !common.includes(operand)));
  return [
    ...common,
    joinOperands(
      "OR",
      remainders.map((remainder) => joinOperands("AND", remainder)),
    ),
  ];
}

function compileCondition(condition, tier) {
  const { parts, options } = condition;
  if (parts) return [...new Set(parts.flatMap((part) => compileCondition(part, tier)))];
  if (!options) return compileRun(condition, tier);
  const enabled = options.filter((option) => (option.tier ?? 0) <= tier);
  return compileAlternatives(enabled.map((option) => compileCondition(option, tier)));
}

/** One FTS5 expression for each tier that differs from the one before. Each finds the hits of the earlier ones. */
export function buildTierExpressions({ words }) {
  if (words.length === 0) return [];
  const everyWord = { parts: words.map((word) => word.condition) };
  return [...new Set(Object.values(TIER).map((tier) => joinOperands("AND", compileCondition(everyWord, tier))))];
}

/** For a query of one word, the compounds that end in it. Null for any other query. */
export function endingsExpression({ words }) {
  const [token, ...others] = words.flatMap((word) => word.tokens);
  if (others.length > 0 || token?.kind !== "word" || token.key.length < PIECE_LENGTH) return null;
  return `${joinOperands("AND", selectPieces(token.key, true).map(quoteTerm))} NOT ${quoteTerm(startTerm(token.key))}`;
}
