import { z } from "zod";
import { decimal, flag, id, optional, recordSchema, text } from "./fields.js";
import { compareDecimals } from "./numbers.js";

/** Loop impedance has no fixed limit: the office sets one on the circuit. */
export const READING_KINDS = {
  insulation: { unit: "MΩ", limit: "1", limitIsMinimum: true },
  loopImpedance: { unit: "Ω" },
  rcdTime: { unit: "ms", limit: "300" },
  rcdCurrent: { unit: "mA", limit: "30" },
};

export const loopImpedanceLimit = optional(decimal({ places: 3 }));

/** `greaterThan` is the ">" that a tester shows past the end of its range. */
export const testReadingSchema = recordSchema({
  jobId: id,
  circuit: text(120),
  kind: z.enum(Object.keys(READING_KINDS)),
  value: decimal({ places: 4, allowZero: true }),
  greaterThan: flag,
  limit: loopImpedanceLimit,
});

function passes({ value, greaterThan }, limit, limitIsMinimum) {
  if (limit === null) return null;
  const order = compareDecimals(value, limit);
  // "More than a value below the limit" could lie on either side of it.
  if (greaterThan) return order < 0 ? null : limitIsMinimum;
  return limitIsMinimum ? order >= 0 : order <= 0;
}

/** The unit, the limit applied and `pass`, which is null when the reading cannot be assessed. */
export function assessReading(reading) {
  const { unit, limit = reading.limit ?? null, limitIsMinimum = false } = READING_KINDS[reading.kind];
  return { unit, limit, pass: passes(reading, limit, limitIsMinimum) };
}

export function verdictOf({ pass }) {
  if (pass === null) return "notAssessed";
  return pass ? "passed" : "failed";
}
