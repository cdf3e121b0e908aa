import { cleanText } from "../files/text.js";
import { UnreadableRow } from "../findings.js";

// ="0017" and '0017 are how exports keep a spreadsheet from dropping zeros.
const FORCED_TEXT = /^="(.*)"$|^'(\d.*)$/;
const SPREADSHEET_ERROR = /^#(N\/A|NV|[A-ZÜ/0]+[!?])$/;
const EXPONENT = /^\d([.,]\d+)?E\+\d+$/i;
// Excel saves the number 1-2 as "01. Feb" or "1-Feb", and 3-16 as "Mrz 16" or "Mar-16". "MAR-16" is a real number.
const MONTH = "(Jan|Feb|Mar|Mrz|Mär|Apr|May|Mai|Jun|Jul|Aug|Sep|Oct|Okt|Nov|Dec|Dez)";
const SHORT_DATE = new RegExp(`^(\\d\\d?(\\. ?|-)${MONTH}|${MONTH}[ -]\\d\\d)$`);
const TOTAL =
  /^((zwischen|gesamt|end)?summe|gesamt(ergebnis|betrag)?|ergebnis|übertrag|(sub|grand )?totals?|sum)\b:?( \W*\d.*)?$/i;

/** A cell's cleaned text. It is undefined for a field that has no column. */
export function cellText(row, column) {
  if (column === undefined) return undefined;
  const text = cleanText(row.cells[column] ?? "");
  return text[0] === "=" || text[0] === "'" ? text.replace(FORCED_TEXT, "$1$2") : text;
}

const isErrorCell = (row, column) =>
  row.types?.[column] === "error" || SPREADSHEET_ERROR.test(row.cells[column]?.trim());

/** The text of a cell that identifies its row, unless a spreadsheet has turned it into something else. */
export function identifierIn(row, column) {
  const value = cellText(row, column);
  if (row.types?.[column] === "date" || isErrorCell(row, column) || EXPONENT.test(value) || SHORT_DATE.test(value)) {
    throw new UnreadableRow("numberSpoiled", { value });
  }
  return value;
}

/** The text of a cell of words, where a failed formula counts as empty. */
export const wordsIn = (row, column) => (isErrorCell(row, column) ? "" : cellText(row, column));

export const saysTotal = (text) => TOTAL.test(text.trim());

export const isBlankRow = (row) => row.cells.every((cell) => cell === "" || cleanText(cell) === "");
