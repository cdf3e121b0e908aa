import { stripVTControlCharacters } from "node:util";
import { Problem } from "@voltdocket/domain/problem";
import iconv from "iconv-lite";
import { detectAll } from "jschardet";

const MAX_LINE_LENGTH = 1_000_000;
const SAMPLE_LENGTH = 64_000;
const TIE_RATIO = 0.995;

const UNICODE = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be"];
const NEEDS_CLEANING = /[^ -~¡-¬®-ÿ]| {2}/;

/** One line of visible characters with single spaces, safe to store. */
export function cleanText(written) {
  const text = written.trim();
  if (!NEEDS_CLEANING.test(text)) return text;
  return stripVTControlCharacters(text.toWellFormed())
    .replace(/[\u00ad\u200b\u200e\u200f\ufeff]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .normalize("NFC");
}

// Umlauts decoded with the wrong character set: "StÃ¼ck" (UTF-8), "StŸck" (Mac), "Z„hler" (DOS), "▄bergang" (Windows).
const MISDECODED_TEXT = /[\ufffd─▄▀]|Ã[¤¶¼Ÿ„–œ]|\p{L}[ŸŠ„]\p{Ll}/u;

export const looksMisdecoded = (text) => MISDECODED_TEXT.test(text);

export const shorten = (text, length) => (text.length > length ? `${text.slice(0, length - 1).toWellFormed()}…` : text);

export const joinTexts = (first, second) => (first && second ? `${first} ${second}` : first || second);

/**
 * Returns the character set of `bytes`, or null if they are not text. With only a few umlauts the detector rates
 * several sets equally. The first of `legacySets`, the format's default, then wins.
 */
export function identifyCharacterSet(bytes, legacySets) {
  const results = detectAll(bytes, { detectEncodings: [...UNICODE, ...legacySets], minimumThreshold: 0 });
  const tiedNames = results
    .filter(({ confidence }) => confidence >= results[0].confidence * TIE_RATIO)
    .map(({ encoding }) => encoding?.toLowerCase());
  const name = legacySets.find((legacySet) => tiedNames.includes(legacySet)) ?? tiedNames[0];
  return name?.match(/^utf-\d+/)?.[0] ?? name ?? null;
}

/** The detector is shown the lines that tell character sets apart, which may stand anywhere in a long file. */
export async function detectCharacterSet(file, legacySets) {
  if (file.isUtf16) return "utf-16";
  let sample = "";
  for await (const { lines } of readLines(file, "latin1")) {
    for (const line of lines) if (/[\x80-\xff]/.test(line)) sample += `${line.replace(/[\0-\x1f]/g, " ")}\n`;
    if (sample.length > SAMPLE_LENGTH) break;
  }
  return identifyCharacterSet(Buffer.from(sample, "latin1"), legacySets) ?? legacySets[0];
}

/**
 * Gives a file's lines in batches, with the number of the first one and the bytes read so far.
 * The last batch holds only what follows the last line end.
 */
export async function* readLines(file, characterSet) {
  const decoder = iconv.getDecoder(characterSet);
  let rest = "";
  let firstLine = 1;
  let position = 0;
  let endedOnReturn = false;

  for await (const chunk of file.stream()) {
    position += chunk.length;
    const text = decoder.write(chunk);
    const lines = (rest + (endedOnReturn && text[0] === "\n" ? text.slice(1) : text)).split(/\r\n|\n|\r/);
    endedOnReturn = text.endsWith("\r");
    rest = lines.pop();
    if (rest.length > MAX_LINE_LENGTH) throw new Problem("lineTooLong", { file: file.name, line: firstLine });
    yield { lines, firstLine, position, isLast: false };
    firstLine += lines.length;
  }
  yield { lines: [rest + (decoder.end() ?? "")], firstLine, position, isLast: true };
}
