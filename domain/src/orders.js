import { date, id, optional, recordSchema, text } from "./fields.js";
import { articleList } from "./material.js";
import { sumAmounts } from "./materialAmounts.js";
import { parseDecimal } from "./numbers.js";

export const ORDER_STATUSES = ["draft", "sent", "confirmed"];

/** `deliveryAddress` spells the site out, since a job for a typed-in customer has no site yet. */
export const materialOrderSchema = recordSchema({
  jobId: optional(id),
  siteId: optional(id),
  deliveryAddress: text(800),
  neededBy: date,
  lines: articleList,
});

/** Reads the quantities of lines that are still being typed. One that is no number yet counts as 0. */
export const readTypedLines = (lines) =>
  lines.map((line) => ({ ...line, quantity: parseDecimal(line.quantity) ?? "0" }));

/** An order has one line for each article and unit. */
export const addToOrder = (lines, added) => sumAmounts([...readTypedLines(lines), ...added]);

/** What a job has `used` of the articles that are not on the order yet. */
export const missingFromOrder = (lines, used) => addToOrder(lines, used).slice(addToOrder(lines, []).length);
