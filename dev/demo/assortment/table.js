/** Reads a table with a row per line and `|` between its cells. */
export const readTable = (text) =>
  text
    .trim()
    .split("\n")
    .map((line) => line.split("|").map((cell) => cell.trim()));

/** Reads `english=german` entries that stand between commas. An entry with no `=` serves both languages. */
export const readWords = (text) =>
  text.split(/,\s/).map((entry) => {
    const [en, de = en] = entry.trim().split("=");
    return { en, de };
  });
