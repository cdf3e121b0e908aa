import { date, id, optional, recordSchema, text } from "./fields.js";
import { articleList } from "./material.js";

export const ORDER_STATUSES = ["draft", "sent", "confirmed"];

/** `deliveryAddress` spells the site out, since a job for a typed-in customer has no site yet. */
export const materialOrderSchema = recordSchema({
  jobId: optional(id),
  siteId: optional(id),
  deliveryAddress: text(600),
  neededBy: date,
  lines: articleList,
});
