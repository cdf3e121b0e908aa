import { reverseWord } from "../text/fold.js";

const hasWordFrom = (column, start) =>
  `EXISTS (SELECT 1 FROM article_words WHERE ${column} BETWEEN ${start} AND ${start} || char(0xfffd))`;

async function keep(db, keys, condition) {
  if (keys.length === 0) return [];
  const rows = await db.all(`SELECT value FROM json_each(?) WHERE ${condition}`, [JSON.stringify(keys)]);
  return rows.map((row) => row.value);
}

// Each gives those of the keys that the catalogue's texts have in that place.

export const knownWords = (db, keys) => keep(db, keys, "value IN (SELECT word FROM article_words)");

export const knownStarts = (db, keys) => keep(db, keys, hasWordFrom("word", "value"));

export const knownEndings = async (db, keys) =>
  (await keep(db, keys.map(reverseWord), hasWordFrom("backwards", "value"))).map(reverseWord);
