import { foldUmlauts } from "./fold.js";
import { tokenize } from "./tokens.js";

const LOST_LETTERS = ["a", "o", "u", "ss"];

/** `run` is all keys in a row, so that spaces and hyphens never matter. Token n begins at `offsets[n]`. */
function spell(tokens, keyOf, isShown) {
  const keys = tokens.map(keyOf);
  const offsets = [0];
  keys.forEach((key, index) => offsets.push(offsets[index] + key.length));
  return { tokens, run: keys.join(""), offsets, isShown };
}

function guessLostLetters(tokens) {
  const hasTwoInAWord = tokens.some((token) => /\?.*\?/.test(token.key));
  return LOST_LETTERS.flatMap((first) =>
    (hasTwoInAWord ? LOST_LETTERS : [first]).map(
      (later) => (token) => foldUmlauts(token.literal.replace("?", first).replace(/\?/g, later)),
    ),
  );
}

function spellingsOfField(text, isShown) {
  if (!text) return [];
  const tokens = tokenize(text);
  const folded = spell(tokens, (token) => token.key, isShown);
  const hasLostLetters = folded.run.includes("?");
  const spellings = hasLostLetters ? guessLostLetters(tokens).map((keyOf) => spell(tokens, keyOf, isShown)) : [folded];
  // The "oe" in Schukoeinsatz is no umlaut, and folding it would hide "einsatz".
  if (tokens.some((token) => token.key !== token.literal)) {
    spellings.push(spell(tokens, (token) => token.literal.replaceAll("?", "u"), isShown));
  }
  return spellings;
}

/** Every way to read an article's searchable fields. Most fields have one. */
export const spellingsOf = (article) => [
  ...spellingsOfField(article.text, true),
  ...spellingsOfField(article.keywords, false),
  ...spellingsOfField(article.manufacturerNo, false),
  // An article number of digits alone is in `article_numbers` only: parts of it would match sizes by chance.
  ...(/\D/.test(article.articleNo) ? spellingsOfField(article.articleNo, false) : []),
];
