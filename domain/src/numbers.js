import Big from "big.js";

// Quantities and money travel as decimal strings, so no binary rounding ever touches them.

const TYPED_DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Reads a number typed with a comma or a point. Returns null for anything else. */
export function parseDecimal(typed) {
  const text = String(typed ?? "").trim();
  return TYPED_DECIMAL.test(text) ? new Big(text.replace(",", ".")).toFixed() : null;
}

export const toHundredths = (value) => new Big(value).toFixed(2, Big.roundHalfUp);

/** Prices keep all their decimals, and show at least two. */
export function toPrice(value) {
  const price = new Big(value);
  return price.eq(price.round(2)) ? price.toFixed(2) : price.toFixed();
}

export const sumDecimals = (values) => values.reduce((sum, value) => sum.plus(value), new Big(0)).toFixed();

export const multiplyDecimals = (values) =>
  values.reduce((product, value) => product.times(value), new Big(1)).toFixed();

export const divideDecimal = (value, divisor) => new Big(value).div(divisor).toFixed();

/** Negative, zero or positive, as for sorting. */
export const compareDecimals = (left, right) => new Big(left).cmp(right);
