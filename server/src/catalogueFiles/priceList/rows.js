import { checkArticleNo } from "../entries.js";
import { joinTexts } from "../files/text.js";
import { UnreadableRow } from "../findings.js";
import { cellText, identifierIn, saysTotal, wordsIn } from "../tables/cells.js";
import { knownUnit } from "../units.js";
import { basisInHeading } from "./columns.js";
import { currencyIn, readPriceBasis, readQuantityAndUnit, readWrittenPrice } from "./prices.js";

/**
 * Reads the rows of one price list into the values of an article. On the way it gathers what only the whole list can
 * tell: its decimal marks, its currencies, and the first price that can be read two ways.
 */
export function createRowReader(headings, { columns, priceKind }) {
  const priceColumns = [
    { column: columns.price, priceKind },
    { column: columns.netPrice, priceKind: "net" },
  ]
    .filter(({ column }) => column !== undefined)
    .map((each) => ({ ...each, basis: basisInHeading(headings[each.column]) }));
  const seen = { marks: new Set(), currencies: new Set(), ambiguous: null };

  function noteCurrency(text = "") {
    const currency = currencyIn(text);
    if (currency) seen.currencies.add(currency);
  }
  priceColumns.forEach(({ column }) => noteCurrency(headings[column]));

  /** Gives a decimal string, its two readings by decimal mark, or null. */
  function priceIn(row, column) {
    const written = cellText(row, column);
    const type = row.types?.[column];
    if (type === "date") throw new UnreadableRow("priceIsDate", { value: written });
    const { value, mark, readings } = readWrittenPrice(written) ?? {};
    // What a workbook stores as a number has a point, whatever the cells of text beside it have.
    if (type === "number") return readings?.["."] ?? (Number(value) > 0 ? value : null);
    noteCurrency(written);
    if (mark) seen.marks.add(mark);
    if (readings) seen.ambiguous ??= { value: written, line: row.line, readings };
    return readings ?? (Number(value) > 0 ? value : null);
  }

  function pricingOf(row) {
    for (const each of priceColumns) {
      const price = priceIn(row, each.column);
      if (price) return { ...each, price };
    }
    return { basis: priceColumns[0]?.basis };
  }

  function unitAndBasisOf(unitText, basisText, headingBasis) {
    const inBasis = basisText && readQuantityAndUnit(basisText);
    const inUnit = unitText && !basisText && readQuantityAndUnit(unitText);
    // A unit of "100 m" says that the price is for a hundred metres.
    if (inUnit && (!inUnit.unit || knownUnit(inUnit.unit))) return { unit: inUnit.unit, priceBasis: inUnit.quantity };
    return {
      unit: unitText || inBasis?.unit || (basisText && knownUnit(basisText)) || unitText,
      priceBasis: basisText ? readPriceBasis(basisText) : headingBasis,
    };
  }

  function isTotal(row) {
    const articleNo = cellText(row, columns.articleNo);
    if (articleNo) return saysTotal(articleNo) && !/\p{L}/u.test(cellText(row, columns.text) ?? "");
    return row.cells.some(saysTotal);
  }

  function read(row) {
    const text = (field) => wordsIn(row, columns[field]);
    const articleNo = checkArticleNo(identifierIn(row, columns.articleNo));
    const { price, priceKind, basis } = pricingOf(row);
    const [mainGroup, subGroup] = [text("mainGroup"), text("subGroup")].filter(Boolean);
    return {
      articleNo,
      text: joinTexts(text("text"), text("text2")),
      ...unitAndBasisOf(text("unit"), cellText(row, columns.priceBasis), basis),
      price,
      priceKind,
      ean: cellText(row, columns.ean),
      manufacturerNo: text("manufacturerNo"),
      keywords: text("keywords"),
      mainGroup,
      subGroup,
    };
  }

  return { isTotal, read, seen };
}
