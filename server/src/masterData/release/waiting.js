import { toColumnName } from "@voltdocket/domain/columns";
import { MASTER_RECORD_KINDS } from "@voltdocket/domain/masterData";
import { COMPANY_DETAILS } from "../company.js";

const ofCompany = (table) => `${table} WHERE company_id = $1`;
// Lookups by id omit company_id: with outdated statistics, PostgreSQL would scan the company's rows once per id.
const filterEdited = (table) =>
  `${table} WHERE id = ANY (ARRAY(SELECT record_id FROM ${ofCompany("directory_edits")}))`;

/** Where each kind's current rows come from, and the fields that phones get. */
const SOURCES = {
  company: [
    `(SELECT $1::uuid AS id, * FROM (${COMPANY_DETAILS}) details) company`,
    ["name", "address", "phone", "email", "currency"],
  ],
  customers: [filterEdited("customers"), ["number", "name", "active"]],
  sites: [filterEdited("sites"), ["customerId", "label", "addressText", "active"]],
  circuits: [filterEdited("circuits"), ["siteId", "name", "loopImpedanceLimit", "active"]],
  activityTypes: [ofCompany("activity_types"), ["name", "active"]],
  // A supplier that never had an article means nothing to a phone.
  suppliers: [`${ofCompany("suppliers")} AND revision > 0`, ["name"]],
  productGroups: [
    `product_groups WHERE supplier_id IN (SELECT id FROM ${ofCompany("suppliers")})`,
    ["supplierId", "parentId", "name"],
  ],
};

function selectCurrent(kind) {
  const [source, fields] = SOURCES[kind];
  const valueOf = (field) => (field === "loopImpedanceLimit" ? "loop_impedance_limit::text" : toColumnName(field));
  const pairs = ["id", ...fields].map((field) => `'${field}', ${valueOf(field)}`);
  return `SELECT '${kind}' AS kind, id::text, jsonb_build_object(${pairs}) AS record FROM ${source}`;
}

/**
 * Selects the records of company $1 that differ from their released copy.
 * Comparing needs no lock: a record that is edited during a release still differs afterwards.
 */
export const CHANGED_RECORDS = `
  SELECT * FROM (${MASTER_RECORD_KINDS.map(selectCurrent).join(" UNION ALL ")}) current_records
  WHERE record IS DISTINCT FROM (
    SELECT record FROM released_records WHERE (kind, id) = (current_records.kind, current_records.id)
  )`;

/** How many records of each kind, and how many articles, the next release would send. */
export async function countWaiting(db, companyId, releasedVersion) {
  const counts = await db.all(
    `SELECT kind, count(*) FROM (${CHANGED_RECORDS}) changed
     -- Details that nobody has entered go out with the first release, but are no reason for one.
     WHERE kind <> 'company' OR EXISTS (SELECT FROM company_details WHERE company_id = $1) GROUP BY kind
     UNION ALL
     SELECT 'articles', count(*) FROM articles WHERE company_id = $1 AND version > $2`,
    [companyId, releasedVersion],
  );
  const waiting = Object.fromEntries(MASTER_RECORD_KINDS.map((kind) => [kind, 0]));
  for (const { kind, count } of counts) waiting[kind] = count;
  return { waiting, isWaiting: counts.some(({ count }) => count > 0) };
}
