import { checkArticleNo } from "../entries.js";
import { joinTexts } from "../files/text.js";
import { UnreadableRow } from "../findings.js";
import { cellText, identifierIn, saysTotal, wordsIn } from "../tables/cells.js";
import { knownUnit } from "../units.js";
import { currencyIn, readPriceBasis, readQuantityAndUnit, readWrittenPrice } from "./prices.js";
import { findPriceTerms, METRES_PER_KILOMETRE } from "./priceTerms.js";

const CURRENCY_HEADING = /^(w(ä|ae)hrung|whg\.?|currency)$/i;

function readUnitAndBasisCells(unitText, basisText) {
  if (/^km$/i.test(unitText) && !basisText) return { unit: "m", priceBasis: METRES_PER_KILOMETRE };
  const inBasis = basisText && readQuantityAndUnit(basisText);
  const inUnit = unitText && !basisText && readQuantityAndUnit(unitText);
  // A unit of "100 m" says that the price is for a hundred metres.
  if (inUnit && (!inUnit.unit || knownUnit(inUnit.unit))) return { unit: inUnit.unit, priceBasis: inUnit.quantity };
  return {
    unit: unitText || inBasis?.unit || (basisText && knownUnit(basisText)) || unitText,
    priceBasis: basisText ? readPriceBasis(basisText) : undefined,
  };
}

/** Terms in the price cell override the row's unit and basis cells, which override terms in the price heading. */
function readUnitAndBasis(unitText, basisText, { cellTerms, headingTerms }) {
  const { unit, priceBasis } = readUnitAndBasisCells(unitText, basisText);
  return {
    unit: cellTerms?.unit || unit || headingTerms?.unit || unit,
    priceBasis: cellTerms?.priceBasis ?? priceBasis ?? headingTerms?.priceBasis,
  };
}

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
    .map((each) => ({ ...each, headingTerms: findPriceTerms(headings[each.column] ?? "") }));
  const currencyColumn = headings.findIndex((heading) => CURRENCY_HEADING.test(heading));
  const seen = { marks: new Set(), currencies: new Set(), ambiguous: null };

  function noteCurrency(text = "") {
    const currency = currencyIn(text);
    if (currency) seen.currencies.add(currency);
  }
  priceColumns.forEach(({ column }) => noteCurrency(headings[column]));

  /** Gives a decimal string, its two readings by decimal mark, or null. */
  function readPrice(row, column, written) {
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

  function readPricing(row) {
    for (const { column, priceKind, headingTerms } of priceColumns) {
      const cell = cellText(row, column);
      const cellTerms = findPriceTerms(cell);
      const price = readPrice(row, column, cellTerms ? cell.replace(cellTerms.matchedText, "").trim() : cell);
      if (price) return { price, priceKind, cellTerms, headingTerms };
    }
    return { headingTerms: priceColumns[0]?.headingTerms };
  }

  function isTotal(row) {
    const articleNo = cellText(row, columns.articleNo);
    if (articleNo) return saysTotal(articleNo) && !/\p{L}/u.test(cellText(row, columns.text) ?? "");
    return row.cells.some(saysTotal);
  }

  function read(row) {
    const text = (field) => wordsIn(row, columns[field]);
    const articleNo = checkArticleNo(identifierIn(row, columns.articleNo));
    const { price, priceKind, ...terms } = readPricing(row);
    noteCurrency(row.cells[currencyColumn]);
    const [mainGroup, subGroup] = [text("mainGroup"), text("subGroup")].filter(Boolean);
    return {
      articleNo,
      text: joinTexts(text("text"), text("text2")),
      ...readUnitAndBasis(text("unit"), cellText(row, columns.priceBasis), terms),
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
