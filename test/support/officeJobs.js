import { randomUUID } from "node:crypto";

/** A new customer's site, through an office user's `api`. */
export async function addSite(api, { name = "Harbour Bakery", number = "", label = "Ground floor" } = {}) {
  const customer = await api.put(`/office/customers/${randomUUID()}`, { name, number });
  return api.put(`/office/sites/${randomUUID()}`, { customerId: customer.id, label, addressText: "Mill Lane 4" });
}

/** A job for `assignedUserId`, at a new site unless `siteId` is given. */
export async function addJob(api, plan) {
  const siteId = plan.siteId ?? (await addSite(api)).id;
  const defaults = { id: randomUUID(), title: "Kitchen rewiring", plannedDate: "2025-01-07" };
  return api.post("/office/jobs", { ...defaults, ...plan, siteId });
}
