import { foldUmlauts } from "../text/fold.js";
import { COMPOUND_ENDINGS, wordForms } from "./wordings.js";
import { knownEndings, knownStarts } from "./vocabulary.js";

const ALPHABETS = ["abcdefghijklmnopqrstuvwxyz", "абвгдежзиіклмнопрстуфхцчшщъыьэюя", "αβγδεζηθικλνξοπρστυφχψω"];
const SHORTEST_WORD = 4;
const MIN_SWAPPED_LENGTH = 3;
const LONGEST_WORD = 40;
const MOST_CORRECTIONS = 8;

/** Every word one slip away, the likeliest slips first: swapped, missing, extra and wrong letters. */
function oneEditFrom(word) {
  const letters = [...(ALPHABETS.find((alphabet) => alphabet.includes(word[1])) ?? word)];
  const cuts = Array.from({ length: word.length + 1 }, (_, at) => [word.slice(0, at), word.slice(at)]);
  const inner = cuts.slice(0, -1);
  const swaps = inner.map(([head, tail]) => head + tail.charAt(1) + tail[0] + tail.slice(2));
  // Any other edit of a three-letter word would match dozens of unrelated ones.
  if (word.length < SHORTEST_WORD) return swaps.filter((swap) => swap !== word);
  const edits = new Set([
    ...swaps,
    ...cuts.flatMap(([head, tail]) => letters.map((letter) => head + letter + tail)),
    ...inner.map(([head, tail]) => head + tail.slice(1)),
    ...inner.flatMap(([head, tail]) => letters.map((letter) => head + letter + tail.slice(1))),
  ]);
  edits.delete(word);
  return [...edits];
}

/** Mantelleitung is a word even where the catalogue only has "Mantelltg". */
const endsInLongForm = (edit, word) =>
  (edit.length >= SHORTEST_WORD && wordForms(edit).length > 0) ||
  COMPOUND_ENDINGS.some((ending) => ending.length >= SHORTEST_WORD && edit.endsWith(ending) && !word.endsWith(ending));

/** The words of the catalogue and of the abbreviation table that a word of letters may be a slip for. */
export async function correctionsOf(db, word) {
  if (word.length < MIN_SWAPPED_LENGTH || word.length > LONGEST_WORD) return [];
  // Umlauts are folded after the edit, because a typo can create or break an "ae", "oe" or "ue".
  const edits = oneEditFrom(word).map(foldUmlauts);
  const key = foldUmlauts(word);
  const finished = [...edits.filter((edit) => endsInLongForm(edit, key)), ...(await knownEndings(db, edits))];
  return [...new Set([...finished, ...(await knownStarts(db, edits))])].slice(0, MOST_CORRECTIONS);
}
