/**
 * Fills the temporary table `renumbered` with the articles that take a new number and keep their id.
 * Where the supplier already has an article under the new number, that one replaces the old, which counts as deleted.
 */
export async function planRenumbering(tx, supplierId) {
  await tx.run(
    `UPDATE delivered SET action = 'delete'
     WHERE action = 'renumber' AND EXISTS (SELECT FROM articles WHERE supplier_id = $1 AND article_no = new_article_no)`,
    [supplierId],
  );
  await tx.run(
    `CREATE TEMPORARY TABLE renumbered ON COMMIT DROP AS
     SELECT id, new_article_no AS new_no
     FROM delivered JOIN articles USING (article_no) WHERE action = 'renumber' AND supplier_id = $1`,
    [supplierId],
  );
  await tx.run("ANALYZE renumbered");
}

/** Selects the articles of supplier $2, each with the `number` that the delivery knows it by. */
export const STORED_ARTICLES = `
  SELECT articles.*, coalesce(new_no, article_no) AS number
  FROM articles LEFT JOIN renumbered USING (id) WHERE supplier_id = $2`;
