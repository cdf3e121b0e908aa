import { PRICE_BASES } from "@voltdocket/domain/articles";
import { cleanText, joinTexts } from "../files/text.js";
import { UnreadableRow } from "../findings.js";

// Where each version keeps its fields. A record is its line split at ";", so field 0 is its letter.

const PRICE_KINDS = { "": "list", 1: "list", 2: "net" };
const V4_PRICE_BLOCKS = [2, 11, 20];

const text = (field) => (field ? cleanText(field) : "");

/** A value counts only once the semicolon behind it shows that it is whole. */
function needField(fields, index) {
  if (fields.length <= index + 1) throw new UnreadableRow("recordIncomplete");
}

function readCents(field) {
  const written = field.trim();
  if (!/^\d*$/.test(written)) throw new UnreadableRow("unreadablePrice", { value: written });
  const cents = (written[0] === "0" ? written.replace(/^0+/, "") : written).padStart(3, "0");
  return cents === "000" ? null : `${cents.slice(0, -2)}.${cents.slice(-2)}`;
}

function readPrice(kindField, priceBasis, centsField) {
  const kind = kindField.trim();
  if (!/^\d?$/.test(kind)) throw new UnreadableRow("fieldsShifted");
  return { price: readCents(centsField), priceBasis, priceKind: PRICE_KINDS[kind] ?? "other" };
}

function basisOfCode(field) {
  const basis = /^\s*\d*\s*$/.test(field) && PRICE_BASES[Number(field)];
  if (!basis) throw new UnreadableRow("unreadablePriceBasis", { value: field });
  return basis;
}

function basisOfQuantity(field) {
  if (!/^\s*\d{0,6}\s*$/.test(field)) throw new UnreadableRow("unreadablePriceBasis", { value: field });
  return Number(field) || null;
}

const version4 = {
  skipped: "TDKCJRGE",
  priceField: 9,

  article(fields) {
    needField(fields, version4.priceField);
    return {
      text: joinTexts(text(fields[4]), text(fields[5])),
      unit: text(fields[8]),
      pricing: readPrice(fields[6], basisOfCode(fields[7]), fields[9]),
      mainGroup: text(fields[11]),
    };
  },

  supplement: (fields) => ({
    keywords: joinTexts(text(fields[3]), text(fields[4])),
    metalSurcharge: fields.slice(6, 9).some((copper) => /[1-9]/.test(copper)),
    ean: text(fields[9]),
    subGroup: text(fields[11]),
  }),

  /** A P record holds up to three articles. Each becomes a P record of its own. */
  splitPrices: (fields) =>
    V4_PRICE_BLOCKS.filter((start) => text(fields[start]) || /[1-9]/.test(fields[start + 2] ?? "")).map((start) => ({
      articleNo: text(fields[start]),
      record: `P;${fields[1]};${fields.slice(start, start + 4).join(";")}`,
    })),

  price(fields) {
    needField(fields, 4);
    return readPrice(fields[3], null, fields[4]);
  },

  /** Only a record that holds nothing but a second number says clearly what the new number is. */
  newArticleNo: (fields) => (text(fields[5]) || text(fields[8]) || Number(fields[9]) ? "" : text(fields[4])),

  groups: (fields) => [
    { mainGroup: text(fields[2]), subGroup: "", name: text(fields[3]) },
    { mainGroup: text(fields[2]), subGroup: text(fields[4]), name: text(fields[4]) && text(fields[5]) },
  ],
};

const version5 = {
  skipped: "TDKCJRG",
  priceField: 8,

  article(fields) {
    needField(fields, version5.priceField);
    return {
      text: joinTexts(text(fields[3]), text(fields[4])),
      unit: text(fields[5]),
      pricing: readPrice(fields[6], basisOfQuantity(fields[7]), fields[8]),
      mainGroup: text(fields[10]),
      subGroup: text(fields[11]),
      keywords: joinTexts(joinTexts(text(fields[12]), text(fields[14])), text(fields[17])),
      manufacturerNo: text(fields[16]),
      ean: text(fields[18]),
    };
  },

  splitPrices: (fields) => [{ articleNo: text(fields[1]), record: fields.join(";") }],

  price(fields) {
    needField(fields, 4);
    return readPrice(fields[2], basisOfQuantity(fields[3]), fields[4]);
  },

  newArticleNo: (fields) => (fields[0] === "B" ? text(fields[3]) : ""),

  groups: (fields) => [{ mainGroup: text(fields[1]), subGroup: text(fields[2]), name: text(fields[3]) }],
};

export const LAYOUTS = { 4: version4, 5: version5 };

/** Field 2 of an A, B or Z record, found without splitting the whole line. */
export function articleNoOf(record) {
  const start = record.indexOf(";", 2) + 1;
  const end = record.indexOf(";", start);
  return start === 0 || end === -1 ? "" : text(record.slice(start, end));
}
