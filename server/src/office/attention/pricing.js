import { Problem } from "@voltdocket/domain/problem";
import { changeJobData, findRecords } from "../../sync/jobData.js";
import { saveLineCosts } from "../jobs/lineCosts.js";
import { findUnlockedJob } from "../jobs/plan.js";

/** `unit` is the one that the office saw. A price for metres must not land on a line that now counts rolls. */
export function priceLines(db, companyId, jobId, { lineIds, unit, price, costPrice, priceBasis }) {
  const priceFields = price === null ? { price: costPrice, priceKind: "net" } : { price, priceKind: "list" };
  return changeJobData(db, companyId, async (tx, changes) => {
    await findUnlockedJob(tx, companyId, jobId);
    const lines = await findRecords(tx, companyId, "materialLine", lineIds);
    const isAsSeen = (id) => lines.some((line) => line.id === id && line.jobId === jobId && line.unit === unit);
    if (!lineIds.every(isAsSeen)) throw new Problem("lineChangedMeanwhile");
    await changes.save(
      "materialLine",
      lines.map(({ id }) => ({ id, ...priceFields, priceBasis })),
    );
    await saveLineCosts(tx, companyId, lineIds, costPrice);
  });
}
