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
  async function findForeignIds(table, ids) {
    const rows = await select(`SELECT id FROM ${table} WHERE company_id <> $1 AND id = ANY ($2)`, ids);
    return new Set(rows.map((row) => row.id));
  }
  // Ids that no company has are accepted: the record carries a copy of the text, and a restore may have lost the row.
  const foreignArticleIds = await findForeignIds("articles", records.flatMap(articleIdsOf));
  const foreignActivityTypeIds = await findForeignIds("activity_types", idsIn("activityTypeId"));

  return function checkReferences(fields) {
    const site = sites.find(({ id }) => id === fields.siteId);
    const hasCustomer = customers.some(({ id }) => id === fields.customerId);
    if ((fields.siteId && !site) || (fields.customerId && !hasCustomer)) throw new Problem("siteUnknown", {}, "siteId");
    if (articleIdsOf(fields).some((id) => foreignArticleIds.has(id))) throw new Problem("articleUnknown");
    if (foreignActivityTypeIds.has(fields.activityTypeId)) throw new Problem("activityUnknown", {}, "activityTypeId");
    return site && fields.customerId ? { ...fields, customerId: site.customerId } : fields;
  };
}
