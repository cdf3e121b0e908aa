import { decimal } from "./fields.js";
import { sumLines } from "./material.js";
import { compareDecimals, multiplyDecimals } from "./numbers.js";

const USUAL_MAXIMUM = { m: 1000, piece: 500 };
const USUAL_MAXIMUM_OF_OTHERS = 200;

/** How many times a set is added in one go. */
export const setCount = decimal({ places: 0, maximum: 999 });

/** More than a job normally takes, so perhaps a slip of the finger. It may still be saved. */
export const isUnusuallyLarge = (quantity, unit) =>
  compareDecimals(quantity, Object.hasOwn(USUAL_MAXIMUM, unit) ? USUAL_MAXIMUM[unit] : USUAL_MAXIMUM_OF_OTHERS) > 0;

/** One line for each article and unit, whatever the prices were. */
export const sumAmounts = (lines) =>
  sumLines(
    lines.map(({ materialId, supplierName, articleNo, text, quantity, unit }) => ({
      materialId,
      supplierName,
      articleNo,
      text,
      quantity,
      unit,
    })),
  ).map(({ lines, ...amount }) => amount);

export const multiplyLines = (lines, times) =>
  lines.map((line) => ({ ...line, quantity: multiplyDecimals([line.quantity, times]) }));
