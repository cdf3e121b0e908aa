const TRIGRAM_LENGTH = 3;
const MAX_CANDIDATE_COUNT = 100;

/** SQL for a substring index over one `text` column. Its rowids are those of the table that it indexes. */
export const createTrigramIndex = (name) =>
  `CREATE VIRTUAL TABLE ${name} USING fts5(text, content = '', contentless_delete = 1, tokenize = 'trigram')`;

/**
 * Returns the rowids whose text contains every one of `words` that is long enough to be indexed. Returns null when
 * the caller should scan in list order instead: no word is long enough, or there are many matches.
 */
export async function findCandidateRowIds(db, indexName, words) {
  const phrases = words
    .filter((word) => [...word].length >= TRIGRAM_LENGTH)
    .map((word) => `"${word.replace(/"/g, '""')}"`);
  if (phrases.length === 0) return null;
  const rows = await db.all(`SELECT rowid FROM ${indexName}(?) LIMIT ?`, [phrases.join(" "), MAX_CANDIDATE_COUNT + 1]);
  return rows.length > MAX_CANDIDATE_COUNT ? null : rows.map((row) => row.rowid);
}
