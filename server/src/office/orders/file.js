import { sumLines } from "@voltdocket/domain/material";
import { number, text, toCsv } from "../../exports/spreadsheets.js";

/** The order as a CSV file for the wholesaler. */
export function orderFile(order, csvFormat) {
  const columns = {
    supplier: text("supplierName"),
    article_number: text("articleNo"),
    text: text("text"),
    quantity: number("quantity"),
    unit: text("unit"),
    needed_by: text(() => order.neededBy),
    deliver_to: text(() => order.deliveryAddress),
    job_number: text(() => order.jobNumber),
  };
  return {
    name: `order-${order.neededBy}-${order.id.slice(0, 4)}.csv`,
    content: toCsv({ columns, rows: sumLines(order.lines) }, csvFormat),
  };
}
