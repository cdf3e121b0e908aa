/**
 * Adds each order's `stage`: its status, except that a sent one is "queued" until the office has it,
 * and "refused" if the server turned it down.
 */
async function withStages(records, orders) {
  const ops = await records.db.all("SELECT record_id AS id, state FROM ops WHERE entity = 'materialOrder'");
  return orders.map((order) => {
    const states = ops.filter((op) => op.id === order.id).map((op) => op.state);
    if (order.status !== "sent" || states.length === 0) return { ...order, stage: order.status };
    return { ...order, stage: states.includes("failed") ? "refused" : "queued" };
  });
}

/** A job's orders, or with no `jobId` the user's own, newest first. */
export async function findOrders(records, { jobId, userId, limit }) {
  const tail = `WHERE ${jobId ? "job_id" : "user_id"} = ? ORDER BY created_at DESC LIMIT ?`;
  return withStages(records, await records.select("materialOrder", tail, [jobId ?? userId, limit]));
}

export async function readOrder(records, id) {
  const [order = null] = await withStages(records, await records.select("materialOrder", "WHERE id = ?", [id]));
  return order;
}
