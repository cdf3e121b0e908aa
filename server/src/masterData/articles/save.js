import { lengthBand } from "@voltdocket/domain/articles";
import { toColumnName } from "@voltdocket/domain/columns";
import { formTransaction, found } from "../refusals.js";
import { beginDrafting, endDrafting, redraftArticles } from "./drafts.js";
import { findArticle } from "./search.js";

/** `write` stores the row, and gives its `id` and whether it `wasActive`. */
function draftArticle(db, companyId, article, write) {
  return formTransaction(db, async (tx) => {
    const { version } = await beginDrafting(tx, companyId, article.supplierId);
    const priceKind = article.price === null ? null : (article.priceKind ?? "list");
    const row = { ...article, priceKind, companyId, version, band: lengthBand(article.text) };
    const values = Object.values(row);
    const columns = Object.keys(row).map(toColumnName);
    const placeholders = values.map((_, index) => `$${index + 1}`);
    const { id, wasActive } = await write(tx, { version, columns, placeholders, values });
    await endDrafting(tx, article.supplierId, Number(article.active) - Number(wasActive));
    return findArticle(tx, companyId, id);
  });
}

export const addArticle = (db, companyId, article) =>
  draftArticle(db, companyId, article, (tx, { columns, placeholders, values }) =>
    tx.get(`INSERT INTO articles (${columns}) VALUES (${placeholders}) RETURNING id, false AS was_active`, values),
  );

/** An article stays with its supplier. */
export const editArticle = (db, companyId, id, article) =>
  draftArticle(db, companyId, article, async (tx, { version, columns, placeholders, values }) => {
    const sql = "SELECT id, active AS was_active FROM articles WHERE id = $1 AND supplier_id = $2";
    const stored = found(await tx.get(sql, [id, article.supplierId]));
    await redraftArticles(tx, [id], version, () =>
      tx.run(`UPDATE articles SET (${columns}) = (${placeholders}) WHERE id = $${values.length + 1}`, [...values, id]),
    );
    return stored;
  });
