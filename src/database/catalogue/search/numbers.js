import { articlesById } from "../articleRows.js";
import { numberKey } from "../text/tokens.js";

const SHORTEST_NUMBER_PART = 3;
const MOST_EXACT_HITS = 20;
const MOST_LEADING_ZEROS = 8;

const withoutZeros = (key) => key.replace(/^0+(?=.)/, "");

/** A UPC is an EAN without its first zero, and people leave the zeros of an article number out. */
function paddings(key) {
  if (!/^\d/.test(key) || key.length < SHORTEST_NUMBER_PART) return [key];
  const padded = Array.from({ length: MOST_LEADING_ZEROS + 1 }, (_, zeros) => "0".repeat(zeros) + withoutZeros(key));
  return [...new Set([key, ...padded])];
}

/** Lower is better; -1 for a manufacturer's number so short that it matches by chance. */
const exactness = (article, typed, key) =>
  [
    article.articleNo.toLowerCase() === typed.trim().toLowerCase(),
    numberKey(article.articleNo) === key,
    withoutZeros(numberKey(article.articleNo)) === withoutZeros(key),
    key.length >= SHORTEST_NUMBER_PART && numberKey(article.manufacturerNo ?? "") !== key,
    key.length >= SHORTEST_NUMBER_PART,
  ].indexOf(true);

/** A source of the articles whose number, EAN or manufacturer's number is `typed`, or null if its key is empty. */
export function createExactSource(typed) {
  const key = numberKey(typed);
  if (key === "") return null;
  const terms = paddings(key).map((padded) => `"${padded}"`);
  return { selectIds: "SELECT rowid AS id FROM article_numbers($numbers)", params: { $numbers: terms.join(" OR ") } };
}

/** Reads the exact source's `ids`, ordered by the field that matched: article number, EAN, manufacturer's number. */
export async function readExactArticles(db, typed, ids) {
  const key = numberKey(typed);
  const articles = await articlesById(db, ids.slice(0, MOST_EXACT_HITS));
  return articles
    .map((article) => ({ article, rank: exactness(article, typed, key) }))
    .filter(({ rank }) => rank >= 0)
    .sort((left, right) => left.rank - right.rank)
    .map(({ article }) => article);
}

/** A source of the articles with a number that starts as typed, or null if too little was typed. */
export function numberStartSource(typed) {
  const key = numberKey(typed);
  if (key.length < SHORTEST_NUMBER_PART || !/\d/.test(key)) return null;
  const startingWith = (start) =>
    `SELECT doc AS id FROM article_number_list WHERE term >= ${start} AND term <= ${start} || char(0xfffd)`;
  const starts = /^\d/.test(key) ? ["$key", "'0' || $key", "'00' || $key"] : ["$key"];
  return {
    selectIds: `SELECT DISTINCT id FROM (${starts.map(startingWith).join(" UNION ALL ")})`,
    params: { $key: key },
    // A few digits are more often a size than the start of a number.
    costOf: (article) => (key.length > 4 ? 1 : 2.2) + (numberKey(article.articleNo).includes(key) ? 0 : 0.5),
  };
}
