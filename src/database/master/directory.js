import { findCandidateRowIds } from "../trigramIndex.js";
import { foldName } from "./fold.js";

const MAX_SEARCH_WORDS = 10;

const SITE_FIELDS = `sites.id, customer_id AS customerId, customers.name AS customerName,
  customers.number AS customerNumber, label, address_text AS addressText, sites.active AND customers.active AS active`;

const withFlag = (row) => row && { ...row, active: Boolean(row.active) };
const wordsOf = (search) =>
  foldName(search ?? "")
    .split(/[\s,\0]+/)
    .filter(Boolean)
    .slice(0, MAX_SEARCH_WORDS);
const containing = (folded, words) => words.map(() => `AND instr(${folded}, ?)`).join(" ");

// Puts circuit F2 before F10.
const sortKey = ({ name }) => foldName(name).replace(/\d+/g, (digits) => digits.padStart(8, "0"));
const byName = (left, right) => (sortKey(left) < sortKey(right) ? -1 : 1);

/** Lists give what can be chosen. `site` also finds a deactivated one, for the jobs that are there. */
export const directoryOf = (db) => ({
  company: () => db.get("SELECT name, address, phone, email, currency FROM company"),

  async customers({ search, limit = -1 } = {}) {
    const words = wordsOf(search);
    const sql = `SELECT id, number, name, active FROM customers WHERE active ${containing("folded", words)} ORDER BY folded LIMIT ?`;
    return (await db.all(sql, [...words, limit])).map(withFlag);
  },

  async sites({ customerId, search, limit = -1 } = {}) {
    const words = wordsOf(search);
    const candidateRowIds = await findCandidateRowIds(db, "site_search", words);
    const sites = await db.all(
      `SELECT ${SITE_FIELDS} FROM customers CROSS JOIN sites ON customers.id = customer_id
       WHERE sites.active AND customers.active ${customerId ? "AND customers.id = ?" : ""}
         ${candidateRowIds ? `AND customers.id IN (SELECT customer_id FROM sites WHERE rowid IN (${candidateRowIds}))` : ""}
         ${containing("customers.folded || ' ' || sites.folded", words)}
       ORDER BY customers.folded, customers.id, sites.folded LIMIT ?`,
      [...(customerId ? [customerId] : []), ...words, limit],
    );
    return sites.map(withFlag);
  },

  async site(id) {
    const sql = `SELECT ${SITE_FIELDS} FROM sites JOIN customers ON customers.id = customer_id WHERE sites.id = ?`;
    return withFlag(await db.get(sql, [id]));
  },

  async circuits(siteId) {
    const sql =
      "SELECT id, name, loop_impedance_limit AS loopImpedanceLimit FROM circuits WHERE site_id = ? AND active";
    return (await db.all(sql, [siteId])).sort(byName);
  },

  activityTypes: () => db.all("SELECT id, name FROM activity_types WHERE active ORDER BY folded"),
});
