import { ARTICLE_COLUMNS } from "@voltdocket/domain/articles";
import { toColumnName } from "@voltdocket/domain/columns";

const COLUMNS = ARTICLE_COLUMNS.map((field) => `articles.${toColumnName(field)}`);

const FIELDS = [...ARTICLE_COLUMNS, "supplierName"];
// Copies of one template share a hidden class, which objects that grow key by key do not.
const EMPTY_ARTICLE = Object.fromEntries(FIELDS.map((field) => [field, null]));

/** An article from an array in the order of ARTICLE_COLUMNS, which the supplier's name may follow. */
export function toArticle(row) {
  const article = { ...EMPTY_ARTICLE };
  FIELDS.forEach((field, index) => (article[field] = row[index]));
  return article;
}

/**
 * The articles whose `id` the given SELECT yields, in its order and with their `supplierName`.
 * They come as one JSON text, because a phone pays for every single value that leaves SQLite.
 */
export async function readArticles(db, selectIds, params) {
  const { rows } = await db.get(
    `SELECT json_group_array(json_array(${COLUMNS}, ifnull(suppliers.name, ''))) AS rows
     FROM (${selectIds}) AS found CROSS JOIN articles ON articles.id = found.id
     LEFT JOIN suppliers ON suppliers.id = articles.supplier_id`,
    params,
  );
  return JSON.parse(rows).map(toArticle);
}

/** Includes articles that are no longer sold. */
export const articlesById = async (db, ids) =>
  ids.length === 0 ? [] : readArticles(db, "SELECT value AS id FROM json_each(?)", [JSON.stringify(ids)]);

/** After the server was restored from a backup, a line's `materialId` may belong to another article. */
export const isArticleOf = (line, article) => article.articleNo === line.articleNo || article.text === line.text;
