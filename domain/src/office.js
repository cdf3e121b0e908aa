import { z } from "zod";
import { id, optional, price } from "./fields.js";
import { jobSchema } from "./jobs.js";
import { materialLineSchema } from "./material.js";
import { Problem } from "./problem.js";

export const MAX_EXPORT_JOBS = 50;

export const SEPARATORS = { semicolon: ";", comma: "," };
export const DECIMAL_MARKS = { comma: ",", point: "." };

const { title, description, plannedDate } = jobSchema.shape;

/** What the office decides about a job. The site names its customer. */
export const jobPlanSchema = z.object({ siteId: id, title, description, plannedDate, assignedUserId: id });

/** Only the fields that are named change, so a technician's edit of the others stays. */
export const jobChangeSchema = jobPlanSchema.extend({ description: description.unwrap() }).partial();

/** `price` is the selling price. Both prices are for `priceBasis` units, and at least one is required. */
export const linePriceSchema = z
  .object({ price: optional(price), costPrice: optional(price), priceBasis: materialLineSchema.shape.priceBasis })
  .refine((prices) => prices.price !== null || prices.costPrice !== null, { message: "required", path: ["price"] });

export const csvFormatSchema = z.object({
  separator: z.enum(Object.keys(SEPARATORS)),
  decimalMark: z.enum(Object.keys(DECIMAL_MARKS)),
});

export const jobIdsSchema = z
  .array(id)
  .min(1, "noJobsChosen")
  .max(MAX_EXPORT_JOBS, "tooManyJobs")
  .transform((ids) => [...new Set(ids)]);

/** Why something that arrived after its job's export cannot go on another job, or null if it can. */
export function whyUnmovable({ entity, change, payload }) {
  if (change !== "new" || entity === "workReport" || entity === "job") return new Problem("lateEntryNotMovable");
  if (entity === "timeEntry" && !payload.end) return new Problem("lateTimerRunning");
  return null;
}
