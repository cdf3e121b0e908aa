import { CURRENCIES } from "@voltdocket/domain/masterData";

/** Selects the details of company $1, also before the office has saved any. */
export const COMPANY_DETAILS = `
  SELECT coalesce(details.name, companies.name) AS name, coalesce(details.address, '') AS address,
    coalesce(details.phone, '') AS phone, coalesce(details.email, '') AS email,
    coalesce(details.currency, '${CURRENCIES[0]}') AS currency
  FROM companies LEFT JOIN company_details details ON details.company_id = companies.id
  WHERE companies.id = $1`;

export const findCompanyDetails = (db, companyId) => db.get(COMPANY_DETAILS, [companyId]);

export function saveCompanyDetails(db, companyId, { name, address, phone, email, currency }) {
  return db.get(
    `INSERT INTO company_details (company_id, name, address, phone, email, currency) VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (company_id) DO UPDATE SET name = $2, address = $3, phone = $4, email = $5, currency = $6
     RETURNING name, address, phone, email, currency`,
    [companyId, name, address, phone, email, currency],
  );
}
