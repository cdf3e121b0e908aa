import { id } from "@voltdocket/domain/fields";
import { z } from "zod";

export const PAGE_SIZE = 25;

export const idParams = z.object({ id });
export const pageQuery = z.object({ after: id.optional() });

/**
 * One page of a company's rows, found by index however many came before. `select` reads from `table`, which `keys`
 * order without ties. A row is listed if it meets one of `anyOf`: conditions on the table alone, with `params` from $2.
 */
export async function selectPage(db, companyId, list) {
  const { table, keys, select, anyOf = ["true"], params = [], descending = false, after, pageSize = PAGE_SIZE } = list;
  const values = [companyId, ...params];
  const order = keys.map((key) => `${table}.${key} ${descending ? "DESC" : "ASC"}`);
  const firstRows = `ORDER BY ${order} LIMIT ${pageSize + 1}`;
  const lastSeen = after && `SELECT ${keys} FROM ${table} WHERE company_id = $1 AND id = $${values.push(after)}`;
  const isUnseen = after ? `(${keys}) ${descending ? "<" : ">"} (${lastSeen})` : "true";
  const ids = anyOf
    .map((condition) => `(SELECT id FROM ${table} WHERE company_id = $1 AND ${condition} AND ${isUnseen} ${firstRows})`)
    .join(" UNION ");
  const rows = await db.all(
    `${select} WHERE ${table}.company_id = $1 AND ${table}.id = ANY (ARRAY(${ids})) ${firstRows}`,
    values,
  );
  return { items: rows.slice(0, pageSize), next: rows.length > pageSize ? rows[pageSize - 1].id : null };
}
