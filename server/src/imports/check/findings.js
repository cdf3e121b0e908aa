import { CHANGES } from "./changes.js";
import { STORED_ARTICLES } from "./renumbering.js";

const SAMPLES_OF_EACH_CHANGE = 10;
const SUSPICIOUS_FACTOR = 5;

/** Keeps the rows that could not be read, and the prices for articles that the supplier does not have. */
export function recordUnreadableRows(tx, { id, supplierId }) {
  return tx.run(
    `INSERT INTO import_unreadable_rows (import_id, position, report)
     SELECT $1, row_number() OVER (ORDER BY file, line), report FROM (
       SELECT file, line, report FROM delivered WHERE action = 'unreadable'
       UNION ALL
       SELECT file, line, json_build_object(
         'file', file, 'line', line, 'articleNo', article_no, 'code', 'unknownArticle', 'params', '{}'::json, 'excerpt', '')
       FROM delivered
       WHERE action = 'update' AND NOT EXISTS (SELECT FROM (${STORED_ARTICLES}) stored WHERE number = delivered.article_no)
     ) unreadable`,
    [id, supplierId],
  );
}

/** `unknownCount` of the delivery's entries name no article, so they are neither changed nor unchanged. */
export async function countChanges(tx, { id }, unknownCount) {
  const counts = await tx.get(
    `SELECT ${CHANGES.map((change) => `count(*) FILTER (WHERE change = '${change}') AS ${change}`)}
     FROM import_changes WHERE import_id = $1`,
    [id],
  );
  const { named } = await tx.get(`
    SELECT (SELECT count(*) FROM delivered WHERE action IN ('article', 'update'))
      + (SELECT count(*) FROM renumbered WHERE NOT EXISTS (
          SELECT FROM delivered WHERE action IN ('article', 'update', 'delete') AND article_no = new_no)) AS named`);
  return { ...counts, unchanged: Math.max(0, named - unknownCount - counts.new - counts.changed) };
}

/** The first few changes of each kind, with the article's old values. */
export function sampleChanges(tx, id, counts) {
  const positions = [];
  let before = 0;
  for (const change of CHANGES) {
    const length = Math.min(counts[change], SAMPLES_OF_EACH_CHANGE);
    positions.push(...Array.from({ length }, (_, index) => before + index + 1));
    before += counts[change];
  }
  return tx.all(
    `SELECT change, article_no, text, unit, price, price_basis, price_kind, (
       SELECT json_build_object('articleNo', article_no, 'text', text, 'unit', unit, 'price', price::text,
         'priceBasis', price_basis, 'priceKind', price_kind, 'active', active)
       FROM articles WHERE id = article_id) AS old
     FROM import_changes WHERE import_id = $1 AND position = ANY($2) ORDER BY position`,
    [id, positions],
  );
}

/** A wrong price basis, scale or decimal mark shows as prices that jump tenfold. Gives a list of at most one warning. */
export async function warnOfPriceJumps(tx, id) {
  const { count, articleNo } = await tx.get(
    `SELECT count(*), min(proposed.article_no) AS article_no
     FROM import_changes proposed JOIN articles stored ON stored.id = article_id
     WHERE import_id = $1 AND change = 'changed' AND proposed.unit = stored.unit
       AND proposed.price * stored.price_basis / nullif(stored.price * proposed.price_basis, 0) NOT BETWEEN 1.0 / $2 AND $2`,
    [id, SUSPICIOUS_FACTOR],
  );
  return count > 0 ? [{ code: "pricesJump", params: { count, articleNo, factor: SUSPICIOUS_FACTOR } }] : [];
}
