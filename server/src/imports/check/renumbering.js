/**
 * Fills the temporary table `renumbered` with the articles that take a new number and keep their id.
 * A number can be taken if it is free, or freed by another renumbering. Where the supplier already has an article
 * under the new number, that one replaces the old, which counts as deleted.
 */
export async function planRenumbering(tx, supplierId) {
  await tx.run(`CREATE TEMPORARY TABLE renumbered (id integer PRIMARY KEY, old_no text COLLATE "C", new_no text COLLATE "C")
    ON COMMIT DROP`);
  await tx.run(
    `WITH RECURSIVE wanted AS (
       SELECT id, article_no AS old_no, new_article_no AS new_no
       FROM delivered JOIN articles USING (article_no) WHERE action = 'renumber' AND supplier_id = $1
     ), possible AS (
       SELECT * FROM wanted WHERE NOT EXISTS (SELECT FROM articles WHERE supplier_id = $1 AND article_no = new_no)
       UNION SELECT wanted.* FROM wanted JOIN possible ON wanted.new_no = possible.old_no
     )
     INSERT INTO renumbered SELECT * FROM possible`,
    [supplierId],
  );
  await tx.run(`
    ANALYZE renumbered;
    UPDATE delivered old SET action = 'delete'
    WHERE action = 'renumber'
      AND NOT EXISTS (SELECT FROM renumbered WHERE old_no = old.article_no)
      AND NOT EXISTS (SELECT FROM delivered WHERE action = 'renumber' AND new_article_no = old.article_no)
      AND NOT EXISTS (SELECT FROM delivered WHERE action <> 'renumber' AND article_no = old.article_no)`);
}

/** Selects the articles of supplier $2, each with the `number` that the delivery knows it by. */
export const STORED_ARTICLES = `
  SELECT articles.*, coalesce(new_no, article_no) AS number
  FROM articles LEFT JOIN renumbered USING (id) WHERE supplier_id = $2`;
