import { toColumnName } from "@voltdocket/domain/columns";
import { foldName } from "./fold.js";

const KINDS = {
  company: { fields: ["name", "address", "phone", "email", "currency"] },
  customers: { fields: ["number", "name"], searched: ["name", "number"] },
  sites: { fields: ["customerId", "label", "addressText"], searched: ["label", "addressText"] },
  circuits: { fields: ["siteId", "name", "loopImpedanceLimit"] },
  activityTypes: { fields: ["name"], searched: ["name"] },
  suppliers: { fields: ["name"] },
  productGroups: { fields: ["supplierId", "parentId", "name"] },
};

/** Stores a page's records, given as lists by kind, with one call into SQLite for each kind. */
export async function saveRecords(tx, records) {
  for (const [kind, { fields, searched }] of Object.entries(KINDS)) {
    if (!records[kind]) continue;
    const stored = ["id", "active", ...fields, ...(searched ? ["folded"] : [])];
    const rows = records[kind].map((record) => ({
      active: true,
      ...record,
      folded: searched && foldName(searched.map((field) => record[field]).join(" ")),
    }));
    await tx.run(
      `REPLACE INTO ${toColumnName(kind)} (${stored.map(toColumnName)})
       SELECT ${stored.map((field) => `value ->> '${field}'`)} FROM json_each(?)`,
      [JSON.stringify(rows)],
    );
  }
}
