import { Problem } from "@voltdocket/domain/problem";
import { changeJobData } from "../../sync/jobData.js";
import { selectPage } from "../pages.js";

const ORDERS = `
  SELECT material_orders.id, material_orders.status, job_id, delivery_address, needed_by, lines, sent_at, confirmed_at,
    users.display_name AS user_name, jobs.number AS job_number, jobs.title AS job_title
  FROM material_orders
  JOIN users ON users.id = material_orders.user_id
  LEFT JOIN jobs ON jobs.id = material_orders.job_id`;

/** Waiting orders come most urgent first, confirmed ones latest first. */
export const listOrders = (db, companyId, { status, after }) =>
  selectPage(db, companyId, {
    table: "material_orders",
    keys: ["needed_by", "id"],
    select: ORDERS,
    anyOf: ["status = $2"],
    params: [status],
    descending: status === "confirmed",
    after,
  });

/** A draft is still the technician's own. */
export async function findOrder(db, companyId, id) {
  const order = await db.get(`${ORDERS} WHERE material_orders.company_id = $1 AND material_orders.id = $2`, [
    companyId,
    id,
  ]);
  if (!order || order.status === "draft") throw new Problem("notFound");
  return order;
}

export function confirmOrder(db, companyId, id) {
  return changeJobData(db, companyId, async (tx, changes) => {
    const { status } = await findOrder(tx, companyId, id);
    if (status === "sent") await changes.save("materialOrder", [{ id, status: "confirmed", confirmedAt: changes.now }]);
    return findOrder(tx, companyId, id);
  });
}
