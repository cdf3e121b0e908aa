import { MAX_ARTICLE_NO_LENGTH, MAX_ARTICLE_TEXT_LENGTH, PRICE_BASES } from "@voltdocket/domain/articles";
import { toPrice } from "@voltdocket/domain/numbers";
import Big from "big.js";
import { looksMisdecoded, shorten } from "./files/text.js";
import { UnreadableRow } from "./findings.js";
import { knownUnit } from "./units.js";

const MAX_UNIT_LENGTH = 20;
const MAX_NAME_LENGTH = 120;
const MAX_PRICE_DIGITS = 9;
const PRICE_DECIMALS = 6;

export const roundPrice = (value) => toPrice(new Big(value).round(PRICE_DECIMALS, Big.roundHalfUp));

export const nameOrNull = (text, length = MAX_NAME_LENGTH) => (text ? shorten(text, length) : null);

export function checkArticleNo(articleNo) {
  if (articleNo === "") throw new UnreadableRow("rowWithoutArticleNo");
  if (articleNo.length > MAX_ARTICLE_NO_LENGTH) {
    throw new UnreadableRow("articleNoTooLong", { maximum: MAX_ARTICLE_NO_LENGTH });
  }
  return articleNo;
}

/** Gives the digits, null where there are none, and undefined for something that is no EAN. */
function readEan(written) {
  if (!written || /^(0+|-)$/.test(written)) return null;
  if (/^\d{7,14}$/.test(written)) return written;
  // A spreadsheet's 4.01E+12 has lost its digits. With all of them written out, it has not.
  const [, first, rest, exponent] = /^(\d)[.,](\d+)e\+?(\d+)$/i.exec(written) ?? [];
  if (first && rest.length !== Number(exponent)) return undefined;
  const digits = first ? first + rest : written.normalize("NFKC").replace(/[.,]00?$|[ .,'’-]/g, "");
  return /^\d{7,14}$/.test(digits) ? digits : undefined;
}

/** A price per 50 becomes twice that per 100. */
function toUsualBasis(entry) {
  const basis = PRICE_BASES.find((usual) => usual > entry.priceBasis) ?? PRICE_BASES.at(-1);
  if (entry.price) entry.price = roundPrice(new Big(entry.price).times(basis).div(entry.priceBasis));
  entry.priceBasis = basis;
}

/**
 * Makes what every reader hands on, from cleaned texts. `action` is one of:
 * - "article": a whole article;
 * - "update": news about an article that the delivery does not describe, where null leaves a value as it is;
 * - "delete";
 * - "renumber": from `articleNo` to `newArticleNo`. All other entries use the new number.
 */
export function toEntry(action, values, findings) {
  const isWhole = action === "article";
  const ean = readEan(values.ean);
  const mainGroup = nameOrNull(values.mainGroup);
  const entry = {
    action,
    articleNo: values.articleNo,
    newArticleNo: values.newArticleNo ?? null,
    text: nameOrNull(values.text, MAX_ARTICLE_TEXT_LENGTH),
    unit: values.unit ? (knownUnit(values.unit) ?? values.unit) : isWhole ? "piece" : null,
    price: values.price ?? null,
    priceBasis: values.priceBasis ?? (isWhole ? 1 : null),
    priceKind: values.priceKind ?? (isWhole ? "list" : null),
    ean: ean ?? null,
    manufacturerNo: nameOrNull(values.manufacturerNo, MAX_ARTICLE_NO_LENGTH),
    keywords: nameOrNull(values.keywords),
    mainGroup,
    subGroup: mainGroup && nameOrNull(values.subGroup),
    metalSurcharge: values.metalSurcharge ?? (isWhole ? false : null),
    file: values.file,
    line: values.line,
  };
  const hasOddBasis = entry.priceBasis !== null && !PRICE_BASES.includes(entry.priceBasis);
  if (hasOddBasis) toUsualBasis(entry);

  if (isWhole && !entry.text) throw new UnreadableRow("rowWithoutText");
  if (entry.unit?.length > MAX_UNIT_LENGTH) throw new UnreadableRow("unreadableUnit", { value: entry.unit });
  if (entry.price?.indexOf(".") > MAX_PRICE_DIGITS) throw new UnreadableRow("unreadablePrice", { value: entry.price });

  if (hasOddBasis) findings.count("priceBasesConverted", entry);
  if (ean === undefined) findings.count("eansLeftOut", entry);
  if (isWhole && values.unit === "") findings.count("unitsAssumed", entry);
  if (isWhole && entry.text !== values.text) findings.count("textsShortened", entry);
  if (isWhole && looksMisdecoded(entry.text)) findings.count("strangeCharacters", entry);
  return entry;
}
