const MAX_HEADING_LENGTH = 80;
const TRANSLITERATIONS = { ä: "ae", ö: "oe", ü: "ue", ß: "ss", "#": "no", "€": "eur", "£": "gbp" };

/** "Art.-Nr." becomes "artnr", so that a pattern need not know how a heading is spelled. */
export const foldHeading = (heading) =>
  heading
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[äöüß#€£]/g, (character) => TRANSLITERATIONS[character])
    .replace(/[^a-z0-9]/g, "");

export const whole = (pattern) => new RegExp(`^(${pattern})$`);

/**
 * Gives the column of each field that a row of headings names. `vocabulary` lists each field's patterns, the surest
 * first. Surer matches are settled first, so "Artikel" is the text beside "Artikelnummer" and the number beside
 * "Bezeichnung".
 */
export function matchHeadings(headings, vocabulary) {
  const folded = headings.map((heading) => (heading.length > MAX_HEADING_LENGTH ? "" : foldHeading(heading)));
  const columns = {};
  const ranks = Math.max(...Object.values(vocabulary).map((patterns) => patterns.length));
  for (let rank = 0; rank < ranks; rank++) {
    for (const [field, patterns] of Object.entries(vocabulary)) {
      const column = field in columns ? -1 : folded.findIndex((heading) => heading && patterns[rank]?.test(heading));
      if (column === -1) continue;
      columns[field] = column;
      folded[column] = "";
    }
  }
  return columns;
}
