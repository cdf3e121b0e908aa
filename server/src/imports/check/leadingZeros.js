/**
 * A spreadsheet that opens a CSV file turns every 0110320 into 110320. If no number in `delivered` has a leading zero,
 * each unknown number takes the stored number that differs only by such zeros, provided that there is exactly one.
 * Returns a list of at most one warning.
 */
export async function restoreLeadingZeros(tx, supplierId) {
  if (await tx.get("SELECT 1 FROM delivered WHERE article_no ~ '^0[0-9]+$' LIMIT 1")) return [];

  const { count, articleNo } = await tx.get(
    `WITH stored AS (
       SELECT ltrim(article_no, '0') AS stripped_no, min(article_no) AS article_no
       FROM articles WHERE supplier_id = $1 AND article_no ~ '^[0-9]+$' GROUP BY 1 HAVING count(*) = 1
     ), restored AS (
       UPDATE delivered SET article_no = stored.article_no FROM stored
       WHERE delivered.article_no = stripped_no AND stored.article_no <> stripped_no
       RETURNING delivered.article_no
     )
     SELECT count(*), min(article_no) AS article_no FROM restored`,
    [supplierId],
  );
  return count > 0 ? [{ code: "leadingZerosRestored", params: { count, articleNo } }] : [];
}
