// Widths in em, rounded up so that they hold for Helvetica, Arial and Roboto.
const CHARACTER_WIDTHS = [
  [/[ijlI.,:;'|! ]/, 0.29],
  [/[frt()/-]/, 0.38],
  [/[mwMW@%]/, 0.98],
  [/[a-z0-9äöüß·×–²³]/, 0.58],
  [/[A-ZÄÖÜ!-~]/, 0.73],
];
const WIDTH_OF_ANY_OTHER = 1.4;
const BOLD_FACTOR = 1.1;

const characterWidth = (character) =>
  CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? WIDTH_OF_ANY_OTHER;

const wordWidth = (word) => [...word].reduce((sum, character) => sum + characterWidth(character), 0);

function linesOfParagraph(paragraph, lineWidth) {
  let lines = 1;
  let used = 0;
  for (const word of paragraph.split(" ")) {
    const width = wordWidth(word);
    if (used > 0 && used + width > lineWidth) [lines, used] = [lines + 1, 0];
    // A word longer than a line is cut, and each cut can waste up to a character.
    for (used += width; used > lineWidth; used -= lineWidth - WIDTH_OF_ANY_OTHER) lines += 1;
    used += characterWidth(" ");
  }
  return lines;
}

/** Many empty lines print as one, since they could fill a page with nothing. */
export const withoutEmptyRuns = (text) => text.replace(/\n\s*\n/g, "\n\n");

/** The most lines that `text` takes when wrapped to `width`, both it and `fontSize` in pixels. */
export function countLines(text, { width, fontSize, isBold = false }) {
  const lineWidth = width / fontSize / (isBold ? BOLD_FACTOR : 1);
  return withoutEmptyRuns(text)
    .split(/\r\n?|\n/)
    .reduce((sum, paragraph) => sum + linesOfParagraph(paragraph, lineWidth), 0);
}
