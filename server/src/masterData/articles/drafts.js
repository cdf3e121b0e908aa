import { lockForDrafting } from "../release/lock.js";
import { found } from "../refusals.js";

const VALUE_COLUMNS = [
  "article_no",
  "text",
  "unit",
  "price",
  "price_basis",
  "price_kind",
  "ean",
  "manufacturer_no",
  "keywords",
  "group_id",
  "metal_surcharge",
  "active",
];
const KEPT_COLUMNS = ["id", "company_id", "supplier_id", "version", "band", ...VALUE_COLUMNS];

const valuesOf = (table) => VALUE_COLUMNS.map((column) => `${table}.${column}`);

/** Every writer of a supplier's articles starts here. Gives the supplier's `revision` and the drafts' `version`. */
export async function beginDrafting(tx, companyId, supplierId) {
  const version = await lockForDrafting(tx, companyId);
  const sql = "SELECT revision FROM suppliers WHERE company_id = $1 AND id = $2 FOR NO KEY UPDATE";
  const { revision } = found(await tx.get(sql, [companyId, supplierId]));
  return { version, revision };
}

/**
 * Runs `update`, which overwrites the articles with these ids and stamps them with `version`.
 * Phones keep getting their released values, and an article that is put back to those is no longer a draft.
 */
export async function redraftArticles(tx, ids, version, update) {
  await tx.run(
    `INSERT INTO replaced_articles (${KEPT_COLUMNS})
     SELECT ${KEPT_COLUMNS} FROM articles WHERE id = ANY($1) AND version < $2`,
    [ids, version],
  );
  await update();
  await tx.run(
    `WITH restored AS (
       DELETE FROM replaced_articles released USING articles
       WHERE released.id = ANY($1) AND articles.id = released.id
         AND (${valuesOf("articles")}) IS NOT DISTINCT FROM (${valuesOf("released")})
       RETURNING released.id, released.version)
     UPDATE articles SET version = restored.version FROM restored WHERE articles.id = restored.id`,
    [ids],
  );
}

/** Ends a change that made `activeDifference` more (or fewer) of the supplier's articles active. */
export function endDrafting(tx, supplierId, activeDifference) {
  const sql = "UPDATE suppliers SET revision = revision + 1, article_count = article_count + $2 WHERE id = $1";
  return tx.run(sql, [supplierId, activeDifference]);
}
