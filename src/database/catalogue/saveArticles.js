import { ARTICLE_COLUMNS, lengthBand } from "@voltdocket/domain/articles";
import { toColumnName } from "@voltdocket/domain/columns";
import { toArticle } from "./articleRows.js";
import { BAND_SIZE } from "./schema.js";
import { backwards } from "./text/fold.js";
import { spellingsOf } from "./text/spellings.js";
import { indexTerms, vocabularyOf } from "./text/terms.js";
import { numberKey } from "./text/tokens.js";

const COLUMNS = ARTICLE_COLUMNS.map(toColumnName);
const incoming = (column) => `value ->> ${COLUMNS.indexOf(column)}`;
const INDEXED_COLUMNS = ["text", "keywords", "article_no", "manufacturer_no", "ean", "active"];

const FIND_CHANGED = `
  SELECT json_group_array(json_array(key, iif(stored.active, stored.text, NULL))) AS changed
  FROM json_each(?) LEFT JOIN articles AS stored ON stored.id = ${incoming("id")}
  WHERE ${INDEXED_COLUMNS.map((column) => `stored.${column} IS NOT ${incoming(column)}`).join(" OR ")}`;

const SAVE = `REPLACE INTO articles (${COLUMNS}) SELECT ${COLUMNS.map(incoming)} FROM json_each(?)`;

const termsRowId = (id, text) => lengthBand(text) * BAND_SIZE + id;
const byRowId = (left, right) => left[0] - right[0];

const insertPairs = (tx, insert, pairs) =>
  tx.run(`${insert} SELECT value ->> 0, value ->> 1 FROM json_each(?)`, [JSON.stringify(pairs)]);

function removeFromIndex(tx, articles) {
  const ids = articles.map(({ id }) => Number(id));
  const rowIds = articles.map(({ indexedText }, index) => termsRowId(ids[index], indexedText));
  return tx.exec(
    `DELETE FROM article_terms WHERE rowid IN (${rowIds}); DELETE FROM article_numbers WHERE rowid IN (${ids})`,
  );
}

async function addToIndex(tx, articles) {
  const [terms, numbers, words] = [[], [], new Set()];
  for (const article of articles) {
    const spellings = spellingsOf(article);
    const keys = [article.articleNo, article.ean, article.manufacturerNo].filter(Boolean).map(numberKey);
    terms.push([termsRowId(article.id, article.text), indexTerms(spellings)]);
    numbers.push([article.id, keys.join(" ")]);
    for (const word of vocabularyOf(spellings)) words.add(word);
  }
  await insertPairs(tx, "INSERT INTO article_terms (rowid, terms)", terms.sort(byRowId));
  await insertPairs(tx, "INSERT INTO article_numbers (rowid, numbers)", numbers.sort(byRowId));
  const bothWays = [...words].map((word) => [word, backwards(word)]);
  await insertPairs(tx, "INSERT OR IGNORE INTO article_words (word, backwards)", bothWays);
}

/**
 * Stores a page of articles, given as arrays in the order of ARTICLE_COLUMNS, in at most six calls into SQLite.
 * Only articles whose words or numbers changed are indexed again, so new prices cost two calls.
 */
export async function saveArticles(tx, rows) {
  if (rows.length === 0) return;
  const page = JSON.stringify(rows);
  const { changed } = await tx.get(FIND_CHANGED, [page]);
  const articles = JSON.parse(changed).map(([index, indexedText]) => ({ ...toArticle(rows[index]), indexedText }));
  await tx.run(SAVE, [page]);

  const outdated = articles.filter((article) => article.indexedText !== null);
  const onSale = articles.filter((article) => article.active);
  if (outdated.length > 0) await removeFromIndex(tx, outdated);
  if (onSale.length > 0) await addToIndex(tx, onSale);
}
