import { id, optional, optionalText, quantity, recordSchema, text, unit } from "./fields.js";
import { multiplyDecimals, sumDecimals, toHundredths } from "./numbers.js";

/** The direct quantity, or else the product of the factors given. Null when there is neither. */
export function measuredQuantity({ length, width, count, directQuantity }) {
  const factors = directQuantity != null ? [directQuantity] : [length, width, count].filter((factor) => factor != null);
  return factors.length > 0 ? toHundredths(multiplyDecimals(factors)) : null;
}

/** The unit implied by the given dimensions: m² for two, m for one, piece for a `count` alone, otherwise null. */
export function inferUnit({ length, width, count }) {
  if (length && width) return "m²";
  if (length || width) return "m";
  return count ? "piece" : null;
}

export const measurementSchema = recordSchema({
  jobId: id,
  position: text(20),
  text: optionalText(300),
  length: optional(quantity),
  width: optional(quantity),
  count: optional(quantity),
  directQuantity: optional(quantity),
  unit,
}).superRefine((measurement, context) => {
  const result = measuredQuantity(measurement);
  const refuse = (message) => context.addIssue({ code: "custom", message, path: ["quantity"] });
  if (result === null) refuse("measurementEmpty");
  if (result === "0.00") refuse("measurementTooSmall");
});

export const deriveMeasurement = (measurement) => ({ quantity: measuredQuantity(measurement) });

/** Counts up the last number and keeps its width: 1 → 2, 01.09 → 01.10. */
export const nextPosition = (position = "0") =>
  position.replace(/\d+(?=\D*$)/, (digits) => sumDecimals([digits, 1]).padStart(digits.length, "0"));
