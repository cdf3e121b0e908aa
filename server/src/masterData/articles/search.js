import { containsWords, selectPage } from "../lists.js";

// Ranking every match of a common word among a million would take seconds. Another word narrows it.
const MAX_MATCHES = 1000;

const selectArticles = (source) => `
  SELECT articles.id, supplier_id, suppliers.name AS supplier_name, article_no, text, unit, price, price_basis,
    price_kind, ean, manufacturer_no, keywords, metal_surcharge, active,
    version > (SELECT master_data_version FROM companies WHERE id = $1) AS is_draft
  FROM ${source} articles JOIN suppliers ON suppliers.id = supplier_id AND suppliers.company_id = $1`;

export const findArticle = (db, companyId, id) =>
  db.get(`${selectArticles("articles")} WHERE articles.id = $2`, [companyId, id]);

const CHOSEN_SUPPLIERS = "(SELECT id FROM suppliers WHERE company_id = $1 AND ($2::integer IS NULL OR id = $2)) chosen";

/** The first articles of each chosen supplier whose number starts with $3, straight from the index. */
const byNumber = (limit) => `
  SELECT numbered.* FROM ${CHOSEN_SUPPLIERS}, LATERAL (
    SELECT * FROM articles WHERE supplier_id = chosen.id AND article_no >= $3 AND article_no < $3 || U&'\\+10FFFF'
    ORDER BY article_no LIMIT ${limit}) numbered`;

function browseArticles(db, companyId, { supplierId, ...page }) {
  const sql = `${selectArticles(`(${byNumber("$4")})`)} ORDER BY suppliers.name, article_no`;
  return selectPage(db, sql, [companyId, supplierId, "", page.after + page.limit + 1], page);
}

/** Drafts included. An exact number comes first, then numbers that start so, then the shortest texts. */
export function searchArticles(db, companyId, { search, supplierId = null, ...page }) {
  if (!search) return browseArticles(db, companyId, { supplierId, ...page });
  const params = [companyId, supplierId, search];
  const byWords = `
    SELECT * FROM articles WHERE company_id = $1 AND ($2::integer IS NULL OR supplier_id = $2)
      AND ${containsWords("search_text", search, params)} LIMIT ${MAX_MATCHES}`;
  const sql = `${selectArticles(`(${byNumber(MAX_MATCHES)} UNION (${byWords}))`)}
    ORDER BY article_no = $3 DESC, starts_with(article_no, $3) DESC, active DESC, band, article_no, articles.id`;

  return db.transaction(
    async (tx) => {
      // Each page must be cut from the same matches, so scans have to start at the same place.
      await tx.run(
        "SET LOCAL synchronize_seqscans = off; SET LOCAL max_parallel_workers_per_gather = 0; SET LOCAL jit = off",
      );
      return selectPage(tx, sql, params, page);
    },
    { readOnly: true },
  );
}
