import { lineTotal, sumLines } from "./material.js";
import { sumDecimals, toHundredths } from "./numbers.js";
import { isAfterSignature } from "./reports.js";
import { netMinutes } from "./times.js";

/** A net `price` is a cost, never a selling price. A line with a selling price may have a separate `costPrice`. */
export function amountsOf(line) {
  const isNet = line.priceKind === "net";
  const sellingPrice = isNet ? null : line.price;
  const costPrice = isNet ? line.price : (line.costPrice ?? null);
  return {
    sellingPrice,
    sellingTotal: lineTotal({ ...line, price: sellingPrice }),
    costPrice,
    costTotal: lineTotal({ ...line, price: costPrice }),
  };
}

/** Quantities are summed before they are priced, so each row is rounded once. */
export const pricedMaterial = (lines) => sumLines(lines).map((row) => ({ ...row, ...amountsOf(row) }));

/** Work and travel less breaks: a row for each person, type and activity, and apart for time after the signature. */
export function billableTimes(entries, report) {
  const rows = new Map();
  for (const entry of entries.filter(({ type }) => type !== "break")) {
    const { type, userId, userName, activityName } = entry;
    const afterSignature = isAfterSignature(entry, report);
    const key = JSON.stringify([type, userId, activityName, afterSignature]);
    const minutes = (rows.get(key)?.minutes ?? 0) + netMinutes(entry, entries);
    rows.set(key, { type, userName, activityName, afterSignature, minutes });
  }
  return [...rows.values()].filter(({ minutes }) => minutes > 0);
}

export function materialTotals(lines) {
  const material = pricedMaterial(lines);
  const sumOf = (name) => toHundredths(sumDecimals(material.map((row) => row[name] ?? 0)));
  return {
    sellingTotal: sumOf("sellingTotal"),
    costTotal: sumOf("costTotal"),
    withoutSellingPrice: material.filter((row) => row.sellingPrice === null).length,
  };
}
