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
  const [swaps, insertions, deletions, substitutions] = [[], [], [], []];
  for (let index = 0; index <= word.length; index += 1) {
    const [head, current, tail] = [word.slice(0, index), word.charAt(index), word.slice(index + 1)];
    letters.forEach((letter) => insertions.push(head + letter + current + tail));
    if (current === "") break;
    swaps.push(head + tail.charAt(0) + current + tail.slice(1));
    deletions.push(head + tail);
    letters.forEach((letter) => substitutions.push(head + letter + tail));
  }
  // Any other edit of a three-letter word would match dozens of unrelated ones.
  const edits = word.length < SHORTEST_WORD ? swaps : swaps.concat(insertions, deletions, substitutions);
  return edits.filter((edit) => edit !== word);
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
