import { joinKeys, tokenize } from "../text/tokens.js";
import { ABBREVIATIONS, ASIDE_WORDS, FILLER_WORDS, SILENT_UNITS } from "./abbreviations.js";

const SHORTEST_HALF_WORD = 3;

const readForms = (line) =>
  line.split(", ").map((text) => {
    const tokens = tokenize(text);
    return { text: text.replace(/^[#-]/, ""), tokens, key: joinKeys(tokens), endsCompounds: text.startsWith("-") };
  });

function indexByKey(lines) {
  const others = new Map();
  for (const forms of lines.map(readForms)) {
    for (const { key } of forms) others.set(key, [...(others.get(key) ?? []), ...forms]);
  }
  return others;
}

const lines = ABBREVIATIONS.split("\n").filter(Boolean);
const units = indexByKey(lines.filter((line) => line.startsWith("#")));
const words = indexByKey(lines.filter((line) => !line.startsWith("#")));
const keysByLength = [...words.keys()].sort((left, right) => left.length - right.length);
const [silent, fillers, asides] = [SILENT_UNITS, FILLER_WORDS, ASIDE_WORDS].map((line) => indexByKey([line]));

/** The keys of every line that has a form marked with `-`. */
export const COMPOUND_ENDINGS = [...words.keys()].filter((key) => words.get(key).some((form) => form.endsCompounds));

export const isUnit = (key) => units.has(key);
export const isSilentUnit = (key) => unitForms(key).some((form) => silent.has(form.key));
export const isFiller = (key) => fillers.has(key);
export const startsAside = (key) => asides.has(key);

/** All ways to write a unit or a word, the given one included. Empty for one that the table lacks. */
export const unitForms = (key) => units.get(key) ?? [];
export const wordForms = (key) => words.get(key) ?? [];

/** The forms of the table's shortest word that begins like this. */
export function completedForms(start) {
  if (start.length < SHORTEST_HALF_WORD) return [];
  return wordForms(keysByLength.find((key) => key.startsWith(start)));
}
