/** The results that these ops were given before, by id. */
export async function findResults(tx, userId, opIds) {
  const rows = await tx.all("SELECT result FROM op_results WHERE user_id = $1 AND op_id = ANY ($2)", [userId, opIds]);
  return new Map(rows.map(({ result }) => [result.id, result]));
}

/** A result that asks for a retry describes a passing state, and is not kept. */
export async function saveResults(tx, userId, results) {
  const final = results.filter((result) => !result.retry);
  if (final.length === 0) return;
  await tx.run("INSERT INTO op_results (user_id, op_id, result) SELECT $1, * FROM unnest($2::uuid[], $3::json[])", [
    userId,
    final.map((result) => result.id),
    final.map((result) => JSON.stringify(result)),
  ]);
}
