import { Problem } from "@voltdocket/domain/problem";

const articleIdsOf = (fields) => (fields.lines ?? [fields]).flatMap((line) => line.materialId ?? []);

/**
 * Looks up the master data that these records name, active or not. Gives a function that throws if a record names
 * what is not the company's, and otherwise gives its fields with the customer that its site belongs to.
 */
export async function loadReferences(db, companyId, records) {
  const select = async (sql, ids) => (ids.length > 0 ? db.all(sql, [companyId, ids]) : []);
  const idsIn = (field) => records.flatMap((record) => record[field] ?? []);
  const sites = await select(
    "SELECT id, customer_id FROM sites WHERE company_id = $1 AND id = ANY ($2)",
    idsIn("siteId"),
  );
  const customers = await select(
    "SELECT id FROM customers WHERE company_id = $1 AND id = ANY ($2)",
    idsIn("customerId"),
  );
  // An article that nobody has is accepted: a line carries its own copy, and a restore may have lost the original.
  const foreignArticles = await select(
    "SELECT id FROM articles WHERE company_id <> $1 AND id = ANY ($2)",
    records.flatMap(articleIdsOf),
  );
  const foreignArticleIds = new Set(foreignArticles.map((article) => article.id));

  return function checkReferences(fields) {
    const site = sites.find(({ id }) => id === fields.siteId);
    const hasCustomer = customers.some(({ id }) => id === fields.customerId);
    if ((fields.siteId && !site) || (fields.customerId && !hasCustomer)) throw new Problem("siteUnknown", {}, "siteId");
    if (articleIdsOf(fields).some((id) => foreignArticleIds.has(id))) throw new Problem("articleUnknown");
    return site && fields.customerId ? { ...fields, customerId: site.customerId } : fields;
  };
}
