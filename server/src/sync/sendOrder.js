import { Problem } from "@voltdocket/domain/problem";
import { isLive } from "@voltdocket/domain/records";
import { changeJobData, findRecords } from "./jobData.js";
import { findOpenChanges } from "./lookUp.js";

/** Sends a draft as it was at `rev`. An order that is already sent stays as it is, so a retry changes nothing. */
export function sendOrder(db, account, id, rev) {
  return changeJobData(db, account.companyId, async (tx, changes) => {
    const [{ entity, record: order } = {}] = await findOpenChanges(tx, account, [id]);
    if (entity !== "materialOrder" || !isLive(order)) throw new Problem("notFound");
    if (rev !== undefined && rev !== order.rev) throw new Problem("orderChanged");
    if (order.status !== "draft") return order;
    await changes.save(entity, [{ id, status: "sent", sentAt: changes.now }]);
    return (await findRecords(tx, account.companyId, entity, [id]))[0];
  });
}
