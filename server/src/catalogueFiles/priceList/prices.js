import { UnreadableRow } from "../findings.js";
import { knownUnit } from "../units.js";

const CURRENCIES = {
  "€": "EUR",
  EURO: "EUR",
  "£": "GBP",
  $: "USD",
  "FR.": "CHF",
  SFR: "CHF",
  "SFR.": "CHF",
  KR: null,
  "KR.": null,
};
const CURRENCY = /[€£$]|(?<![a-z])(?:euro?|chf|gbp|usd|nok|sek|dkk|pln|czk|sfr\.?|fr\.|kr\.?)(?![a-z])/i;
const NO_PRICE =
  /^([-–—]*|(preis )?(auf|nach) (anfrage|vereinbarung|aufwand)|anfrage|a\.? ?a(nfr(age)?)?\.?|tagespreis|k\.? ?a\.?|(price )?(on|upon) (request|application)|p\.?o\.?[ar]\.?|n\/a|n\.a\.|tb[acd]|call)$/i;

const SPELLINGS = {
  ",": /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*|[-–—]+))?$/,
  ".": /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d*|[-–—]+))?$/,
};
const EXPONENT = /^\d([.,]\d+)?e[+-]\d\d?$/i;

export function currencyIn(text) {
  const sign = CURRENCY.exec(text)?.[0].toUpperCase();
  return sign in CURRENCIES ? CURRENCIES[sign] : sign;
}

function readWith(mark, digits) {
  const [, whole, fraction = ""] = SPELLINGS[mark].exec(digits) ?? [];
  return whole === undefined ? null : `${whole.replace(/\D/g, "") || 0}.${fraction.replace(/\D/g, "") || 0}`;
}

/**
 * Reads a price as people write it. It gives null for "no price", `{ value, mark }` where `mark` is the decimal mark
 * that the spelling proves, if any, and `{ readings }` by decimal mark for a spelling such as 1.234.
 */
export function readWrittenPrice(written) {
  const digits = written.normalize("NFKC").replace(CURRENCY, "").trim();
  if (NO_PRICE.test(digits)) return null;
  if (EXPONENT.test(digits)) return { value: digits.replace(",", ".") };

  const isNumber = /\d/.test(digits) && digits.length <= 40;
  const [withComma, withPoint] = isNumber ? [readWith(",", digits), readWith(".", digits)] : [];
  if (!withComma && !withPoint) throw new UnreadableRow("unreadablePrice", { value: written });
  if (withComma === withPoint) return { value: withComma };
  if (withComma && withPoint) return { readings: { ",": withComma, ".": withPoint } };
  return withComma ? { value: withComma, mark: "," } : { value: withPoint, mark: "." };
}

const BASIS_SIGNS = new Map(Object.entries({ e: 1, c: 100, h: 100, "%": 100, "‰": 1000 }));
const QUANTITY_AND_UNIT = /^(?:(?:je|pro|per) |\/ ?)?(\d{1,3}[.,' ]000|\d{1,6})(?:[.,]00?)? ?(\p{L}.*)?$/iu;

/** "per 100 m" gives `{ quantity: 100, unit: "m" }`. */
export function readQuantityAndUnit(written) {
  const [, quantity, unit = ""] = QUANTITY_AND_UNIT.exec(written) ?? [];
  return quantity ? { quantity: Number(quantity.replace(/\D/g, "")) || 1, unit } : null;
}

export function readPriceBasis(written) {
  // Three decimals are a spelling of accounting programs, and nobody prices per 100,000.
  const spelling = written.normalize("NFKC").replace(/^(10|100)[.,]000$/, "$1");
  // A bare "M" is a metre to some and a thousand to others.
  const isOneUnit = written !== "M" && knownUnit(written.replace(/^(je|pro|per) /i, ""));
  const basis = readQuantityAndUnit(spelling)?.quantity ?? BASIS_SIGNS.get(written.toLowerCase()) ?? (isOneUnit && 1);
  if (!basis) throw new UnreadableRow("unreadablePriceBasis", { value: written });
  return basis;
}
