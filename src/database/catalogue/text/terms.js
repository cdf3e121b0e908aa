// The terms of the index. They only narrow the catalogue down; search/match.js decides what is a hit.

export const PIECE_LENGTH = 4;
export const EDGE_LENGTH = PIECE_LENGTH - 1;

export const startTerm = (key) => `^${key.slice(0, EDGE_LENGTH)}`;
export const endTerm = (key) => `${key.slice(-EDGE_LENGTH)}$`;
export const wholeTerm = (key) => `=${key}`;

function addTerms(terms, { run, offsets, isShown }) {
  for (let at = 0; at + PIECE_LENGTH <= run.length; at += 1) terms.push(run.slice(at, at + PIECE_LENGTH));

  // One or two characters would match nearly every article number.
  const shortest = isShown ? 1 : EDGE_LENGTH;
  for (let index = 1; index < offsets.length; index += 1) {
    const [start, end, nextEnd] = [offsets[index - 1], offsets[index], offsets[index + 1]];
    for (let to = start + shortest; to <= Math.min(start + EDGE_LENGTH, run.length); to += 1) {
      const key = run.slice(start, to);
      terms.push(startTerm(key));
      if (key.length < EDGE_LENGTH && (to === end || to === nextEnd)) terms.push(wholeTerm(key));
    }
    if (end >= EDGE_LENGTH) terms.push(endTerm(run.slice(end - EDGE_LENGTH, end)));
  }
}

/** Every four characters in a row, how each token starts and ends, and the shortest tokens whole. */
export function indexTerms(spellings) {
  const terms = [];
  for (const spelling of spellings) addTerms(terms, spelling);
  return (spellings[1]?.isShown ? [...new Set(terms)] : terms).join(" ");
}

/** The words that a mistyped one may be corrected to. */
export const vocabularyOf = (spellings) =>
  spellings.flatMap(({ tokens, run, offsets }) =>
    tokens.flatMap((token, index) =>
      token.kind === "word" && token.key.length >= EDGE_LENGTH ? run.slice(offsets[index], offsets[index + 1]) : [],
    ),
  );
