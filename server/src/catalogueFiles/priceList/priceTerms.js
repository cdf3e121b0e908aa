import { knownUnit } from "../units.js";

const PRICE_TERMS =
  /(?:\/|\b(?:je|pro|per)(?![a-z]))\s*(1[.,' ]000|[1-9]\d{0,3}(?![\d.,]))?\s*([\p{L}²³]+[23]?\.?)?/giu;
const YEAR = /^20[1-9]\d$/;
export const METRES_PER_KILOMETRE = 1000;

/**
 * Finds the quantity that a price applies to in a heading ("Price per 100 m") or a cell ("1.20 €/m").
 * Returns `{ priceBasis, unit, matchedText }`, where `unit` may be undefined, or null if `text` has no such terms.
 */
export function findPriceTerms(text) {
  for (const [matchedText, quantityText, unitText = ""] of text.matchAll(PRICE_TERMS)) {
    const priceBasis = Number(quantityText?.replace(/\D/g, "") ?? 1);
    if (/^km$/i.test(unitText)) return { priceBasis: priceBasis * METRES_PER_KILOMETRE, unit: "m", matchedText };

    const unit = knownUnit(unitText);
    // Without a unit, the slash in "Price 2026/27" or "Price 01/10/2027" belongs to a date.
    const isDate = YEAR.test(quantityText) || /\d\/\d/.test(text);
    if (unit || (quantityText && !isDate)) return { priceBasis, unit, matchedText };
  }
  return null;
}
