import { foldHeading } from "../tables/headings.js";
import { PRICE_LIST_HEADINGS } from "./columns.js";

// Standard rates of Germany, Austria and the UK, and Switzerland.
const VAT_FACTORS = [1.19, 1.2, 1.081];
const ROUNDING_TOLERANCE = 0.011;

/** An approximate value that is only compared between two columns. Returns NaN for a cell with thousands separators. */
const estimateAmount = (cell = "") => Number(cell.replace(/[^\d.,]/g, "").replace(",", "."));

/** Columns whose headings match the same pattern as the price column's, such as "Price 2026" and "Price 2027". */
function findEquallyRankedColumns({ headings }, columns) {
  const foldedHeadings = headings.map(foldHeading);
  const pattern = PRICE_LIST_HEADINGS.price.find((candidate) => candidate.test(foldedHeadings[columns.price]));
  const isAvailable = (column) => column === columns.price || !Object.values(columns).includes(column);
  return [...headings.keys()].filter((column) => isAvailable(column) && pattern.test(foldedHeadings[column]));
}

/** "Gross" beside "net" is a wholesaler's price before discount, but a shop's price including VAT. */
function differsByVat({ headings, sampleRows }, columns) {
  if (columns.netPrice === undefined || !/brutto|gross/i.test(headings[columns.price])) return false;
  const amountPairs = sampleRows
    .map(({ cells }) => [estimateAmount(cells[columns.price]), estimateAmount(cells[columns.netPrice])])
    .filter(([gross, net]) => gross > 0 && net > 0);
  const fitsAllPairs = (factor) =>
    amountPairs.every(([gross, net]) => Math.abs(gross - net * factor) < ROUNDING_TOLERANCE);
  return amountPairs.length > 0 && VAT_FACTORS.some(fitsAllPairs);
}

/** Returns a question if more than one column of `table` could be the price in the recognised `columns`, else null. */
export function findPriceColumnQuestion(table, columns) {
  if (columns.price === undefined) return null;
  const candidateColumns = differsByVat(table, columns)
    ? [columns.netPrice, columns.price]
    : findEquallyRankedColumns(table, columns);
  if (candidateColumns.length < 2) return null;

  const candidates = candidateColumns.map((column) => ({
    column,
    heading: table.headings[column],
    example: table.sampleRows.map(({ cells }) => cells[column]).find((cell) => /\d/.test(cell)) ?? "",
  }));
  return { option: "priceColumn", code: "whichPriceColumn", params: { candidates } };
}
