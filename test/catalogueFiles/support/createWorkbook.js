import writeExcelFile from "write-excel-file/node";

/** Returns an XLSX file. `sheets` holds rows by sheet name; a cell is a value or `{ value, format }`. */
export function createWorkbook(sheets) {
  return writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}
