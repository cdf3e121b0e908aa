export const PRICE_BASES = [1, 10, 100, 1000];

/** A list price is what a customer is charged. A net price is what the contractor pays. */
export const PRICE_KINDS = ["list", "net"];

export const MAX_ARTICLE_NO_LENGTH = 60;
export const MAX_ARTICLE_TEXT_LENGTH = 500;

/** Articles travel from `/master` to the phone as arrays in this order. */
export const ARTICLE_COLUMNS = [
  "id",
  "supplierId",
  "articleNo",
  "text",
  "unit",
  "price",
  "priceBasis",
  "priceKind",
  "ean",
  "manufacturerNo",
  "keywords",
  "groupId",
  "metalSurcharge",
  "active",
];

/**
 * Search ranks short texts first, by keeping its index in the order (band, id).
 * The server pages a release in that order too, because the index fills three times faster that way.
 */
export const lengthBand = (text) => Math.min(15, text.length >> 3);
