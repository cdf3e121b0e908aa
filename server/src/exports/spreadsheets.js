import { DECIMAL_MARKS, SEPARATORS } from "@voltdocket/domain/office";
import Papa from "papaparse";
import writeExcelFile from "write-excel-file/node";

// A table is `{ name, columns, rows }`. `columns` maps each heading to one of these kinds of column.

const pick = (source) => (typeof source === "function" ? source : (row) => row[source]);

export const text = (source) => ({ read: pick(source), isNumber: false });
export const number = (source) => ({ read: pick(source), isNumber: true });
export const mark = (source) => text((row) => (pick(source)(row) ? "yes" : null));

// Papa Parse's own pattern misses a formula that runs over several lines.
const FORMULA_START = /^[=+\-@\t\r\n＝＋－＠]/;

// Without it Excel reads UTF-8 as the computer's legacy character set.
const BYTE_ORDER_MARK = "\ufeff";

function cellsOf({ columns, rows }, toNumberCell) {
  const cellOf = (row, { read, isNumber }) => {
    const value = read(row) ?? "";
    if (value === "") return null;
    return isNumber ? toNumberCell(value) : value;
  };
  return rows.map((row) => Object.values(columns).map((column) => cellOf(row, column)));
}

export function toCsv(table, { separator, decimalMark }) {
  const cells = cellsOf(table, (value) => String(value).replace(".", DECIMAL_MARKS[decimalMark]));
  const body = Papa.unparse([Object.keys(table.columns), ...cells], {
    delimiter: SEPARATORS[separator],
    escapeFormulae: FORMULA_START,
  });
  return `${BYTE_ORDER_MARK}${body}\r\n`;
}

/** Excel turns a CSV's 0110320 into 110320 and position 1.2 into a date. A workbook's cells keep their type. */
export function toWorkbook(tables) {
  const sheets = tables.map((table) => {
    const headings = Object.keys(table.columns);
    return {
      sheet: table.name,
      data: [headings.map((value) => ({ value, fontWeight: "bold" })), ...cellsOf(table, Number)],
      columns: headings.map((heading) => ({ width: heading === "text" ? 50 : 18 })),
      stickyRowsCount: 1,
    };
  });
  return writeExcelFile(sheets).toBuffer();
}
