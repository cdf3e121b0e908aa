import { randomUUID } from "node:crypto";
import { createRecordStore } from "./recordStore.js";

const createUser = (role, displayName) => ({
  id: randomUUID(),
  role,
  displayName,
  login: `${role}-${randomUUID()}@example.com`,
  password: "three green fuses",
});

/** All state of one company. A master data row's `version` is the release that publishes it. */
export function createMemoryCompany({ licence = "licensed", name = "Bright Electrical" } = {}) {
  const masterRows = new Map();

  function describeSite({ customerId, siteId, typedCustomerName, typedAddress }) {
    const [customer, site] = [customerId, siteId].map((id) => masterRows.get(id)?.record);
    return {
      customerName: customer?.name ?? typedCustomerName,
      siteLabel: site?.label ?? "",
      siteAddress: site?.addressText ?? typedAddress,
    };
  }

  return {
    id: randomUUID(),
    name,
    licence: { state: licence, trialEndsAt: null },
    office: createUser("office", "Olivia Park"),
    technician: createUser("technician", "Tom Weber"),
    masterDataVersion: 0,
    masterRows,
    records: createRecordStore(describeSite),
  };
}
