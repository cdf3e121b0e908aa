import { SIZES } from "./pageStyle.js";
import { countLines } from "./textLines.js";

// iOS's WebKit neither repeats a table's head nor keeps a row whole, and Android's WebView prints with scripts off.
// So the pages are cut here, from heights that are never underestimated.

const { pageWidth, text, title, cellPadding } = SIZES;
const ROOM = SIZES.pageHeight - SIZES.runningHead;
const ROW_FRAME = 2 * cellPadding.y + 1;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

const textHeight = (value, cellWidth, style = text) =>
  countLines(value, { ...style, width: cellWidth - 2 * cellPadding.x }) * style.lineHeight;

function openingHeight({ company, reference, facts }) {
  const companyWidth = pageWidth - SIZES.titleWidth;
  return sum([
    textHeight(company.name, companyWidth, title),
    Math.max(textHeight(company.details, companyWidth), textHeight(reference, SIZES.titleWidth)),
    SIZES.letterheadRule,
    ...facts.map((fact) => textHeight(fact.value, pageWidth - SIZES.factLabelWidth) + ROW_FRAME),
  ]);
}

function rowHeight(columns, cells, isBold) {
  const freeWidth = pageWidth - sum(columns.map((column) => column.width ?? 0));
  const heights = cells.map((cell, index) => textHeight(cell, columns[index].width ?? freeWidth, { ...text, isBold }));
  return Math.max(...heights) + ROW_FRAME;
}

function closingHeight({ confirmation, signatures }) {
  const width = pageWidth / 2 - 2 * cellPadding.x;
  const tallest = (key) => Math.max(...signatures.map((signature) => textHeight(signature[key], width)));
  return sum([
    SIZES.signaturesGap,
    textHeight(confirmation, pageWidth),
    Math.max(SIZES.signatureHeight, tallest("remark")) + ROW_FRAME,
    text.lineHeight + tallest("caption") + 2 * ROW_FRAME,
  ]);
}

/**
 * Deals a report's tables out to A4 pages, the first below the letterhead and the last above the signatures.
 * A page `overflows` when it holds a single text that is taller than a page; that text runs on by itself.
 */
export function paginate(content) {
  const pages = [{ tables: [], height: openingHeight(content) }];
  const turnPage = () => pages.push({ tables: [], height: 0 });
  const lastPage = () => pages[pages.length - 1];
  const fits = (height) => lastPage().height + height <= ROOM;

  for (const table of content.tables) {
    const labels = table.columns.map((column) => column.label);
    const headHeight = SIZES.tableTitle + rowHeight(table.columns, labels, true);
    let part = null;
    for (const row of table.rows) {
      const height = rowHeight(table.columns, row.cells, Boolean(row.emphasis));
      // The last row moves with the signatures, so that nobody signs an otherwise empty page.
      const isLast = table === content.tables.at(-1) && row === table.rows.at(-1);
      const needed = height + (isLast ? closingHeight(content) : 0);
      if (!fits(needed + (part ? 0 : headHeight))) {
        turnPage();
        part = null;
      }
      if (!part) {
        part = { ...table, rows: [] };
        lastPage().tables.push(part);
        lastPage().height += headHeight;
      }
      part.rows.push(row);
      lastPage().height += height;
    }
  }
  if (!fits(closingHeight(content))) turnPage();
  return pages.map(({ tables, height }) => ({ tables, overflows: height > ROOM }));
}
