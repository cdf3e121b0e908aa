import { canBeCompleteList } from "../store.js";
import { STORED_ARTICLES } from "./renumbering.js";

/** Changes are stored in this order, each kind by article number. */
export const CHANGES = ["changed", "new", "deleted", "missing"];

const deliveredOrStored = (column) => `coalesce(entry.${column}, stored.${column})`;
const storedOrDelivered = (column) => `coalesce(stored.${column}, entry.${column})`;

/** SQL for each value of an article, given its `stored` row and the delivery's `entry`, of which one may be missing. */
function valueRules(absentFields) {
  // What a list has no column for is only a default for new articles.
  const listed = (field) => (absentFields.includes(field) ? storedOrDelivered : deliveredOrStored);
  // A price file's net price is what the contractor pays, so it never replaces a list price.
  const takesPrice = `stored.id IS NULL
    OR (action = 'article' AND ${!absentFields.includes("price")})
    OR (action = 'update' AND entry.price IS NOT NULL
      AND (entry.price_kind = 'net' AND stored.price_kind = 'list') IS NOT TRUE)`;
  const withPrice = (column, value) => `CASE WHEN ${takesPrice} THEN ${value} ELSE stored.${column} END`;

  return {
    article_no: "coalesce(entry.article_no, stored.number)",
    band: deliveredOrStored("band"),
    text: deliveredOrStored("text"),
    unit: listed("unit")("unit"),
    price: withPrice("price", "entry.price"),
    price_basis: withPrice("price_basis", listed("priceBasis")("price_basis")),
    price_kind: withPrice(
      "price_kind",
      `CASE WHEN entry.price IS NOT NULL THEN ${deliveredOrStored("price_kind")} END`,
    ),
    ean: deliveredOrStored("ean"),
    manufacturer_no: deliveredOrStored("manufacturer_no"),
    keywords: deliveredOrStored("keywords"),
    metal_surcharge: listed("metalSurcharge")("metal_surcharge"),
    active: "CASE action WHEN 'article' THEN true WHEN 'delete' THEN false ELSE stored.active END",
  };
}

/** Fills import_changes with each article that the staged delivery would change, as it would then be. */
export function recordChanges(tx, { id, supplierId }, summary) {
  const rules = valueRules(summary.absentFields);
  const columns = Object.keys(rules);
  return tx.run(
    `WITH compared AS (
       SELECT stored.id AS article_id, entry.main_code, entry.group_code,
         ${columns.map((column) => `${rules[column]} AS ${column}`)},
         CASE
           WHEN stored.id IS NULL THEN CASE WHEN action = 'article' THEN 'new' END
           WHEN action = 'delete' AND stored.active THEN 'deleted'
           WHEN (${Object.values(rules)}) IS DISTINCT FROM (${columns.map((column) => `stored.${column}`)}) THEN 'changed'
           WHEN entry.main_code IS NOT NULL
             AND (entry.main_code, entry.group_code) IS DISTINCT FROM (its_group.main_code, its_group.code) THEN 'changed'
           WHEN action IS NULL AND stored.active AND $3 THEN 'missing'
         END AS change
       FROM (SELECT * FROM delivered WHERE action IN ('article', 'update', 'delete')) entry
       FULL JOIN (${STORED_ARTICLES}) stored ON stored.number = entry.article_no
       LEFT JOIN product_groups its_group ON its_group.id = stored.group_id
     )
     INSERT INTO import_changes (import_id, position, change, article_id, main_code, group_code, ${columns})
     SELECT $1, row_number() OVER (ORDER BY array_position($4, change), article_no),
       change, article_id, main_code, group_code, ${columns}
     FROM compared
     WHERE change IS NOT NULL AND NOT EXISTS (
       SELECT FROM delivered WHERE change = 'missing' AND action = 'unreadable' AND article_no = compared.article_no)`,
    [id, supplierId, canBeCompleteList(summary), CHANGES],
  );
}
