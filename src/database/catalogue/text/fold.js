const ACCENT = "\u0301";

// Most input needs no folding, and `test` is much cheaper than a `replace` that finds nothing.
const NON_ASCII = /[\u0080-\uffff]/;
const SHARP_S_OR_ACCENT = /[ß\u0301]/;
const UMLAUT_DIGRAPH = /[aou]e/;

// What Unicode's own decomposition leaves alone, or would turn into several characters.
const plainCharacters = new Map(
  Object.entries({ æ: "a", œ: "o", ø: "o", đ: "d", ł: "l", ı: "i", ς: "σ", µ: "u", μ: "u" }).concat(
    ["×*", "–-", "‑-", "⁄/", '″"', '”"', '“"', "’'", "\ufffd?", "½½", "¼¼", "¾¾"].map((pair) => [...pair]),
  ),
);

function toPlainCharacter(character) {
  const lower = character.toLowerCase()[0];
  if (plainCharacters.has(lower)) return plainCharacters.get(lower);
  if (/[\u0300-\u036f\u00ad]/.test(lower)) return ACCENT;
  const base = lower.normalize("NFKD").replace(/[\u0300-\u036f]/g, "");
  const plain = base.length === 1 ? base.toLowerCase() : lower;
  return /[\p{L}\p{M}\d]/u.test(plain) ? plain : " ";
}

function foldCharacter(character) {
  if (!plainCharacters.has(character)) plainCharacters.set(character, toPlainCharacter(character));
  return plainCharacters.get(character);
}

/** Lower case without accents, in any script. Every character keeps its position. */
export function foldCharacters(text) {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .replace(/[øØ](?= ?\d)/g, " ")
    .replace(/[\u0080-\uffff]/g, foldCharacter)
    .toLowerCase();
}

export const foldSharpS = (letters) =>
  SHARP_S_OR_ACCENT.test(letters) ? letters.replaceAll("ß", "ss").replaceAll(ACCENT, "") : letters;

/** Makes "ue" the same as "ü", which has already become "u". */
export const foldUmlauts = (letters) => (UMLAUT_DIGRAPH.test(letters) ? letters.replace(/([aou])e/g, "$1") : letters);

export function reverseWord(word) {
  let reversed = "";
  for (let index = word.length - 1; index >= 0; index -= 1) reversed += word[index];
  return reversed;
}
