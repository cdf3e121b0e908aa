/** Two imports of one company take turns, or each would add the other's customers again. */
export const lockCustomerImports = (tx, companyId) =>
  tx.run("SELECT pg_advisory_xact_lock(hashtextextended('customer import ' || $1, 0))", [companyId]);

export async function loadCustomersAndSites(db, companyId) {
  return {
    customers: await db.all("SELECT id, number, name FROM customers WHERE company_id = $1 ORDER BY active DESC, id", [
      companyId,
    ]),
    sites: await db.all(
      "SELECT id, customer_id, label, address_text FROM sites WHERE company_id = $1 ORDER BY active DESC, id",
      [companyId],
    ),
  };
}

const columnsOf = (rows, ...fields) => fields.map((field) => rows.map((row) => row[field]));

/** What the office has deactivated stays so. */
export async function saveCustomersAndSites(tx, companyId, customers) {
  await tx.run(
    `INSERT INTO customers (company_id, id, number, name) SELECT $1, * FROM unnest($2::uuid[], $3::text[], $4::text[])
     ON CONFLICT (id) DO UPDATE SET number = excluded.number, name = excluded.name`,
    [companyId, ...columnsOf(customers, "id", "number", "name")],
  );
  const sites = customers.flatMap((customer) => customer.sites);
  await tx.run(
    `INSERT INTO sites (company_id, id, customer_id, label, address_text)
     SELECT $1, * FROM unnest($2::uuid[], $3::uuid[], $4::text[], $5::text[])
     ON CONFLICT (id) DO UPDATE SET address_text = excluded.address_text`,
    [companyId, ...columnsOf(sites, "id", "customerId", "label", "addressText")],
  );
}
