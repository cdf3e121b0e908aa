/** Stores `costPrice` for the current article, unit and price basis of each line. Null removes the cost. */
export async function saveLineCosts(tx, companyId, lineIds, costPrice) {
  await tx.run("DELETE FROM line_costs WHERE company_id = $1 AND line_id = ANY ($2)", [companyId, lineIds]);
  if (costPrice === null) return;
  await tx.run(
    `INSERT INTO line_costs (company_id, line_id, material_id, unit, price_basis, cost_price)
     SELECT company_id, id, material_id, unit, price_basis, $3 FROM material_lines
     WHERE company_id = $1 AND id = ANY ($2)`,
    [companyId, lineIds, costPrice],
  );
}

/** Returns a map from line id to cost price, for the material lines of `jobIds` whose stored cost still applies. */
export async function findLineCosts(tx, companyId, jobIds) {
  const rows = await tx.all(
    `SELECT line_id, cost_price FROM material_lines AS line JOIN line_costs AS cost
       ON (cost.company_id, cost.line_id, cost.unit, cost.price_basis) = ($1, line.id, line.unit, line.price_basis)
       AND cost.material_id IS NOT DISTINCT FROM line.material_id
     WHERE line.job_id = ANY ($2) AND line.price_kind = 'list'`,
    [companyId, jobIds],
  );
  return new Map(rows.map((row) => [row.lineId, row.costPrice]));
}
