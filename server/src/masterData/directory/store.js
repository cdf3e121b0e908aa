import { toColumnName } from "@voltdocket/domain/columns";
import { explainConstraint } from "../refusals.js";
import { matchEveryWord, selectPage } from "../lists.js";

const matchName = (pattern) => `fold_text(name) LIKE ${pattern}`;

/** How each list is read. A record stays with the `parent` it was added to, because jobs name both. */
const LISTS = {
  customers: {
    select: `SELECT id, number, name, active,
      (SELECT count(*) FROM sites WHERE customer_id = customers.id AND sites.active) AS site_count FROM customers`,
    matchWord: (pattern) => `search_text LIKE ${pattern}
      OR id IN (SELECT customer_id FROM sites WHERE company_id = $1 AND search_text LIKE ${pattern})`,
    order: "fold_text(name)",
  },
  sites: {
    select: `SELECT sites.id, customer_id, name AS customer_name, number AS customer_number, label, address_text,
      sites.active FROM sites JOIN customers ON customers.id = customer_id AND customers.company_id = $1`,
    parent: "customer_id",
    isActive: "sites.active AND customers.active",
    matchWord: (pattern) => `customers.search_text LIKE ${pattern} OR sites.search_text LIKE ${pattern}`,
    order: "fold_text(name), customers.id, fold_text(label)",
  },
  circuits: {
    select: "SELECT id, site_id, name, loop_impedance_limit, active FROM circuits",
    parent: "site_id",
    matchWord: matchName,
    order: "fold_text(name)",
  },
  activity_types: {
    select: "SELECT id, name, active FROM activity_types",
    matchWord: matchName,
    order: "fold_text(name)",
  },
};

export function listRecords(db, table, companyId, { search, parentId, active, ...page }) {
  const { select, parent, matchWord, order, isActive = "active" } = LISTS[table];
  const params = [companyId];
  const conditions = [`${table}.company_id = $1`, matchEveryWord(search, params, matchWord)];
  if (parentId) conditions.push(`${parent} = $${params.push(parentId)}`);
  if (active !== undefined) conditions.push(`(${isActive}) = $${params.push(active)}`);
  return selectPage(db, `${select} WHERE ${conditions.join(" AND ")} ORDER BY ${order}, ${table}.id`, params, page);
}

export function findRecord(db, table, companyId, id) {
  return db.get(`${LISTS[table].select} WHERE ${table}.company_id = $1 AND ${table}.id = $2`, [companyId, id]);
}

/** Adds or edits. Gives null, and changes nothing, if the id belongs to another company. */
export async function saveRecord(db, table, companyId, id, fields) {
  const columns = Object.keys(fields).map(toColumnName);
  const editable = columns.filter((column) => column !== LISTS[table].parent);
  await db
    .run(
      `INSERT INTO ${table} (company_id, id, ${columns}) VALUES ($1, $2, ${columns.map((_, index) => `$${index + 3}`)})
       ON CONFLICT (id) DO UPDATE SET ${editable.map((column) => `${column} = excluded.${column}`)}
       WHERE ${table}.company_id = $1`,
      [companyId, id, ...Object.values(fields)],
    )
    .catch(explainConstraint);
  return findRecord(db, table, companyId, id);
}
