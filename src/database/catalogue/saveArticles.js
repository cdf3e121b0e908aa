import { ARTICLE_COLUMNS, lengthBand } from "@voltdocket/domain/articles";
import { toColumnName } from "@voltdocket/domain/columns";
import { toArticle } from "./articleRows.js";
import { BAND_SIZE } from "./schema.js";
import { reverseWord } from "./text/fold.js";
import { spellingsOf } from "./text/spellings.js";
import { indexTerms, vocabularyOf } from "./text/terms.js";
import { numberKey } from "./text/tokens.js";

const COLUMNS = ARTICLE_COLUMNS.map(toColumnName);
const incoming = (column) => `value ->> ${COLUMNS.indexOf(column)}`;
const INDEXED_COLUMNS = ["text", "keywords", "article_no", "manufacturer_no", "ean", "active"];

const STORED_ROW = `json_array(${COLUMNS.map((column) => `stored.${column}`)})`;

const FIND_CHANGED = `
  SELECT json_group_array(key) AS changedIndexes, json_group_array(${STORED_ROW}) FILTER (WHERE stored.active) AS outdatedRows
  FROM json_each(?) LEFT JOIN articles AS stored ON stored.id = ${incoming("id")}
  WHERE ${INDEXED_COLUMNS.map((column) => `stored.${column} IS NOT ${incoming(column)}`).join(" OR ")}`;

const SAVE = `REPLACE INTO articles (${COLUMNS}) SELECT ${COLUMNS.map(incoming)} FROM json_each(?)`;

const byRowId = (left, right) => left[0] - right[0];

/** Returns the `[rowId, text]` pairs of `articles` for both FTS5 tables, and their distinct words. */
function createIndexEntries(articles) {
  const [terms, numbers, words] = [[], [], new Set()];
  for (const article of articles) {
    const spellings = spellingsOf(article);
    const keys = [article.articleNo, article.ean, article.manufacturerNo].filter(Boolean).map(numberKey);
    terms.push([lengthBand(article.text) * BAND_SIZE + article.id, indexTerms(spellings)]);
    numbers.push([article.id, keys.join(" ")]);
    for (const word of vocabularyOf(spellings)) words.add(word);
  }
  return { terms: terms.sort(byRowId), numbers: numbers.sort(byRowId), words: [...words] };
}

/** `command` is null to insert, or "delete", for which a contentless FTS5 table needs the text that was inserted. */
async function writeIndexEntries(tx, entries, command) {
  for (const column of ["terms", "numbers"]) {
    await tx.run(
      `INSERT INTO article_${column} (article_${column}, rowid, ${column})
       SELECT ?, value ->> 0, value ->> 1 FROM json_each(?)`,
      [command, JSON.stringify(entries[column])],
    );
  }
}

const removeFromIndex = (tx, articles) => writeIndexEntries(tx, createIndexEntries(articles), "delete");

async function addToIndex(tx, articles) {
  const entries = createIndexEntries(articles);
  await writeIndexEntries(tx, entries, null);
  await tx.run(
    "INSERT OR IGNORE INTO article_words (word, backwards) SELECT value ->> 0, value ->> 1 FROM json_each(?)",
    [JSON.stringify(entries.words.map((word) => [word, reverseWord(word)]))],
  );
}

/**
 * Stores a page of articles, given as arrays in the order of ARTICLE_COLUMNS. Only articles whose words or numbers
 * changed are indexed again: new prices take two calls into SQLite, new articles five, and changed texts seven.
 */
export async function saveArticles(tx, rows) {
  if (rows.length === 0) return;
  const page = JSON.stringify(rows);
  const { changedIndexes, outdatedRows } = await tx.get(FIND_CHANGED, [page]);
  await tx.run(SAVE, [page]);

  const outdated = JSON.parse(outdatedRows).map(toArticle);
  const active = JSON.parse(changedIndexes)
    .map((index) => toArticle(rows[index]))
    .filter((article) => article.active);
  if (outdated.length > 0) await removeFromIndex(tx, outdated);
  if (active.length > 0) await addToIndex(tx, active);
}
