const ALPHABET_LENGTH = 26;

/** A, B … Z, AA, as in a spreadsheet. */
function getColumnLetter(index) {
  const prefix = index >= ALPHABET_LENGTH ? getColumnLetter(Math.floor(index / ALPHABET_LENGTH) - 1) : "";
  return prefix + String.fromCharCode(65 + (index % ALPHABET_LENGTH));
}

/** Returns `{ index, letter, heading, examples }` for each column of a table preview. */
export function listColumns({ headings, rows }) {
  const columnCount = Math.max(headings.length, ...rows.map(({ cells }) => cells.length));
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    letter: getColumnLetter(index),
    heading: headings[index] ?? "",
    examples: [...new Set(rows.map(({ cells }) => cells[index]))].filter(Boolean),
  }));
}
