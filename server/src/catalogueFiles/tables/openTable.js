import { FILE_LIMITS } from "@voltdocket/domain/catalogueFiles";
import { shorten } from "../files/text.js";
import { UnreadableRow } from "../findings.js";
import { cellText, isBlankRow } from "./cells.js";
import { openCsv } from "./csv.js";
import { studyLayout } from "./layout.js";
import { openWorkbook } from "./workbook.js";

const PREVIEW_ROWS = 5;
const PREVIEW_LINES = 15;
const PREVIEW_CELL_LENGTH = 60;

/**
 * Opens a CSV or XLSX file as a table. The sheet or separator, the row of headings and the columns are those that fit
 * `vocabulary` best (see headings.js), unless `options` name them.
 */
export async function openTable(file, vocabulary, options) {
  const { readings, ...source } = await (file.kind === "workbook" ? openWorkbook : openCsv)(file, options);
  const layouts = [];
  for (const reading of readings) layouts.push(await studyLayout(reading, vocabulary, options.headingLine));
  const layout = layouts.reduce((best, other) => (other.score > best.score ? other : best));
  const { reading, headingLine, headings, sampleRows, width } = layout;
  const isCsv = source.format === "CSV";
  const lowerHeadings = headings.map((heading) => heading.toLowerCase());

  const repeatsHeadings = (row) =>
    headings.length > 0 && lowerHeadings.every((heading, column) => cellText(row, column).toLowerCase() === heading);

  /** In a text file, a separator too many or too few puts values under the wrong headings. */
  function checkWidth(row, lastNeededColumn, findings) {
    const { length } = row.cells;
    if (row.lacksLineEnd && (row.isOpen || length < width)) {
      findings.warnOfCutOff("fileCutOff", { file: file.name });
      throw new UnreadableRow("rowCutOff");
    }
    // Under headings, a row may leave out empty cells at its end. Without them, only its length shows what a row is.
    if (length < width && (length <= lastNeededColumn || headings.length === 0)) throw new UnreadableRow("tooFewCells");
    const surplus = row.cells.slice(headings.length || width);
    const mayBeShifted = reading.options.separator === "," && surplus.length > 0 && length > width;
    if (mayBeShifted || !isBlankRow({ cells: surplus })) throw new UnreadableRow("tooManyCells");
  }

  /**
   * Hands each row below the headings to `take`, and reports those for which it throws an UnreadableRow.
   * `neededColumns` are those that a row must reach, and the first of them identifies it.
   */
  async function eachRow({ neededColumns, findings, onPosition }, take) {
    const lastNeededColumn = Math.max(...neededColumns.filter((column) => column !== undefined));
    const others = layouts.filter((other) => other !== layout && other.hasKnownHeadings && other.sampleRows.length > 0);
    if (!isCsv && others.length > 0) {
      findings.warn("sheetsLeftOut", {
        ...reading.options,
        others: others.map((other) => other.reading.options.sheet).join(", "),
      });
    }

    for await (const { rows, position } of reading.batches()) {
      for (const row of rows) {
        if (row.line <= headingLine || isBlankRow(row)) continue;
        const place = { file: file.name, line: row.line };
        try {
          if (repeatsHeadings(row)) {
            findings.count("headingsAndTotalsSkipped", place);
            continue;
          }
          if (isCsv) checkWidth(row, lastNeededColumn, findings);
          take(row, place);
        } catch (reason) {
          const excerpt = row.cells.filter((cell) => cell.trim()).join(" · ");
          findings.addUnreadable(reason, { ...place, articleNo: cellText(row, neededColumns[0]), excerpt });
        }
      }
      await onPosition?.(position);
    }
  }

  /** What the clerk corrects the reading against. `inForce` are the options that belong to this kind of list. */
  function preview(inForce) {
    const show = (cells) => cells.slice(0, FILE_LIMITS.columns).map((cell) => shorten(cell, PREVIEW_CELL_LENGTH));
    const typicalRows = sampleRows.filter((row) => row.cells.length >= width && row.cells.filter(Boolean).length > 1);
    return {
      sheets: source.sheets,
      options: { ...reading.options, headingLine, ...inForce },
      headings: show(headings),
      rows: (typicalRows.length > 0 ? typicalRows : sampleRows)
        .slice(0, PREVIEW_ROWS)
        .map(({ line, cells }) => ({ line, cells: show(cells) })),
      topLines: layout.topRows
        .filter((row, index) => index < PREVIEW_LINES || row.line === headingLine)
        .map(({ line, cells }) => ({ line, text: shorten(cells.filter(Boolean).join(" · "), PREVIEW_CELL_LENGTH) })),
    };
  }

  return {
    ...source,
    size: reading.size,
    headings,
    width,
    sampleRows,
    isTable: layout.isTable,
    recognisedColumns: layout.columns,
    eachRow,
    preview,
  };
}
