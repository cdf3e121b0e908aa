import { cleanText, joinTexts } from "../files/text.js";
import { isBlankRow } from "./cells.js";
import { matchHeadings } from "./headings.js";

const ROWS_TO_STUDY = 100;

const filledCount = (row) => row.cells.filter(Boolean).length;
const hasNumber = (row) => row.cells.some((cell) => /^\W*\d[\d\W]*$/.test(cell));

async function readTopRows(reading) {
  const top = [];
  for await (const { rows } of reading.batches()) {
    top.push(...rows.filter((row) => !isBlankRow(row)).slice(0, ROWS_TO_STUDY - top.length));
    if (top.length === ROWS_TO_STUDY) break;
  }
  return top.map((row) => ({ ...row, cells: row.cells.map(cleanText) }));
}

/** The number of cells that most rows have, and how many rows have it. */
function commonWidth(rows) {
  const counts = new Map();
  for (const { cells } of rows) counts.set(cells.length, (counts.get(cells.length) ?? 0) + 1);
  const [width, count] = [...counts].sort((left, right) => right[1] - left[1] || right[0] - left[0])[0] ?? [0, 0];
  return { width, count };
}

const countKnownHeadings = (cells, vocabulary) => Object.keys(matchHeadings(cells, vocabulary)).length;

/** The cells of `rows[index]`, joined with the line above if headings span both, as "List" above "price" does. */
function getHeadingCells(rows, index, vocabulary) {
  const { line, cells } = rows[index];
  const previousRow = rows[index - 1];
  if (previousRow?.line !== line - 1 || hasNumber(rows[index])) return cells;
  const joinedCells = Array.from({ length: Math.max(cells.length, previousRow.cells.length) }, (_, column) =>
    joinTexts(previousRow.cells[column], cells[column] ?? ""),
  );
  return countKnownHeadings(joinedCells, vocabulary) > countKnownHeadings(cells, vocabulary) ? joinedCells : cells;
}

function findHeadingRow(rows, vocabulary) {
  const scores = rows.map((_, index) => countKnownHeadings(getHeadingCells(rows, index, vocabulary), vocabulary));
  const best = Math.max(0, ...scores);
  if (best >= 2) return rows[scores.indexOf(best)];

  // Headings in words that we do not know: the first full row, if it has no number and the next one has.
  const fullest = Math.max(...rows.map(filledCount));
  const index = rows.findIndex((row) => filledCount(row) > Math.max(1, fullest / 2));
  return rows[index] && rows[index + 1] && !hasNumber(rows[index]) && hasNumber(rows[index + 1]) ? rows[index] : null;
}

/** Looks at the top of one reading of a file: where its headings are, and how much it looks like the wanted table. */
export async function studyLayout(reading, vocabulary, chosenHeadingLine) {
  const topRows = await readTopRows(reading);
  const headingLine = chosenHeadingLine ?? findHeadingRow(topRows, vocabulary)?.line ?? 0;
  const headingIndex = topRows.findIndex((row) => row.line === headingLine);
  const headings = headingIndex === -1 ? [] : getHeadingCells(topRows, headingIndex, vocabulary);
  const sampleRows = topRows.filter((row) => row.line > headingLine);
  const columns = matchHeadings(headings, vocabulary);

  const wholeRows = sampleRows.filter((row) => !row.lacksLineEnd);
  const { width } = commonWidth(wholeRows.length > 0 ? wholeRows : [{ cells: headings }]);
  const tableRows = sampleRows.filter((row) => filledCount(row) > 1 && hasNumber(row));
  const regularity = commonWidth(tableRows).count / (sampleRows.length || 1);
  const knownHeadings = Object.keys(columns).length;
  return {
    reading,
    topRows,
    headingLine,
    headings,
    sampleRows,
    columns,
    width,
    hasKnownHeadings: knownHeadings >= 2,
    isTable: knownHeadings >= 2 || tableRows.length > sampleRows.length / 2,
    score: (knownHeadings >= 2 ? knownHeadings : 0) + (regularity > 0.5 ? 0.5 : regularity / 2),
  };
}
