import { foldCharacters, foldSharpS, foldUmlauts } from "./fold.js";

const LETTER = "a-z\\u00c0-\\uffff";
const FRACTION_SIGNS = { "½": "1/2", "¼": "1/4", "¾": "3/4" };
const SMALL_FRACTION = "[1357]/8|(?:[13579]|1[135])/16";

const NUMBER_RULES = [
  // 1/2, 1-1/2, 1 1/2, 11/2, 1½
  {
    kind: "number",
    pattern: `(?<![\\d/]|\\d[.,])(?:(?:(?<![${LETTER}])[1-9][-. ]?)?(?:1/2|[13]/4|[½¼¾])|(?:[1-9][- ])?(?:${SMALL_FRACTION}))(?![.,/]?\\d)`,
    toKey: (found) =>
      found.replace(/[½¼¾]/, (sign) => FRACTION_SIGNS[sign]).replace(/^(\d)(?:[-. ]|(?=\d\/[24]))/, "$1+"),
  },
  // 1.000
  {
    kind: "number",
    pattern: "(?<!\\d[.,])[1-9]\\d{0,2}[.,]000(?![.,]?\\d)",
    toKey: (found) => found.replace(/[.,]/, ""),
  },
  // 1,5 and 24.0, but not a type number such as 761526.10 or 40.52.8
  {
    kind: "number",
    pattern: "(?<!\\d[.,])(?:\\d[.,]\\d{1,3}|\\d{2,4}[.,]\\d{1,2})(?![.,]?\\d)",
    toKey: (found) => found.replace(",", ".").replace(/\.?0*$/, ""),
  },
  { kind: "number", pattern: "\\d+", toKey: (found) => found },
];

const OTHER_RULES = [
  // 3x1,5, 3 * 1,5, 80 mm x 80, 3G1,5, 4x2xAWG23; the second x is Cyrillic
  {
    kind: "times",
    pattern: `(?<=\\d {0,3})(?:(?:(?:mm|"|in\\.?) ?)?[xх*](?= *\\d)|g(?=\\d| +\\d[.,]\\d))|(?<=\\d)(?:\\*|x(?=[${LETTER}]{3}))`,
    toKey: () => "x",
  },
  { kind: "word", pattern: `(?:mm\\^?2(?![.,]?\\d)|(?:qmm|sq ?mm)(?![${LETTER}]))`, toKey: () => "mm" },
  { kind: "word", pattern: `(?<=[\\d½¼¾])(?:"|'')`, toKey: () => "in" },
  { kind: "word", pattern: "(?<=\\d)'", toKey: () => "ft" },
  // A question mark in a word is a letter that the wholesaler's export lost.
  { kind: "word", pattern: `\\??[${LETTER}][${LETTER}?]*`, toKey: foldSharpS },
];

// The first rule that matches wins. Its `toKey` returns what the token is compared by.
const RULES = [...NUMBER_RULES, ...OTHER_RULES];

const joinPatterns = (rules) => rules.map(({ pattern }) => `(${pattern})`).join("|");

// The two lookaheads change no match. They skip the rules that cannot start at a space or a letter.
const TOKEN = new RegExp(`(?! )(?:(?=[\\d½¼¾])(?:${joinPatterns(NUMBER_RULES)})|${joinPatterns(OTHER_RULES)})`, "g");

const hasSeparator = (gap) => gap === " " || (gap !== "" && /[\s,;]/.test(gap));

/**
 * Cuts article texts and queries alike into words, numbers and times signs.
 * `key` is what is compared, `literal` is the key with ae, oe and ue left as written, and `isJoined` says that no
 * space parts the token from the one before.
 */
export function tokenize(text) {
  // Harmonised cable types such as H07RN-F are often written with a letter O.
  const folded = foldCharacters(text).replace(/\bho(?=[357])/g, "h0");
  const tokens = [];
  let previous = null;
  TOKEN.lastIndex = 0;
  for (let found = TOKEN.exec(folded); found; found = TOKEN.exec(folded)) {
    const { kind, toKey } = RULES[found.indexOf(found[0], 1) - 1];
    const literal = toKey(found[0]);
    if (!literal) continue;
    const isJoined =
      previous !== null &&
      (kind === "times" || previous.kind === "times" || !hasSeparator(folded.slice(previous.end, found.index)));
    const key = kind === "word" ? foldUmlauts(literal) : literal;
    previous = { kind, key, literal, start: found.index, end: TOKEN.lastIndex, isJoined };
    tokens.push(previous);
  }
  return tokens;
}

export const joinKeys = (tokens) => tokens.map((token) => token.key).join("");

/** An article number, EAN or manufacturer's number without its separators. Only a size keeps its decimal mark. */
export const numberKey = (text) =>
  foldSharpS(foldCharacters(text)).replace(
    /(?<![\d.,])(\d\d?)[.,](?=\d\d?(?![.,]?\d))|[^a-z\d\u00c0-\uffff]/g,
    (_, whole) => (whole ? `${whole}.` : ""),
  );
