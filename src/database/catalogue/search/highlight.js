import { foldCharacters, foldSharpS, foldUmlauts } from "../text/fold.js";

/** Where a position in a spelling's run lies in the text. Folding makes ß longer and "ue" shorter. */
function positionInText(text, { tokens, offsets }, tokenIndex, position) {
  const { kind, key, start, end } = tokens[tokenIndex];
  const [depth, length] = [position - offsets[tokenIndex], offsets[tokenIndex + 1] - offsets[tokenIndex]];
  if (depth === length) return end;
  if (depth === 0 || kind !== "word" || length === end - start) return Math.min(end, start + depth);

  const letters = foldCharacters(text.slice(start, end));
  const fold = (part) => (length === key.length ? foldUmlauts(foldSharpS(part)) : foldSharpS(part));
  let taken = letters.length;
  while (fold(letters.slice(0, taken)).length > depth) taken -= 1;
  return start + taken;
}

/** The matched parts of a text as `[start, end]` pairs, in order and apart from each other. */
export function matchedRanges(text, spans) {
  const ranges = spans
    .filter((span) => span.spelling.isShown)
    .map(({ spelling, from, to, first, last }) => [
      positionInText(text, spelling, first, from),
      positionInText(text, spelling, last, to),
    ])
    .sort((left, right) => left[0] - right[0]);

  const merged = [];
  for (const [start, end] of ranges) {
    const previous = merged[merged.length - 1];
    if (previous && start <= previous[1]) previous[1] = Math.max(previous[1], end);
    else if (start < end) merged.push([start, end]);
  }
  return merged;
}
