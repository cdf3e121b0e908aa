import { posix } from "node:path";
import { FILE_LIMITS } from "@voltdocket/domain/catalogueFiles";
import { Problem } from "@voltdocket/domain/problem";
import { totalSize } from "../files/withFiles.js";
import { readNumberFormat, showNumber } from "./numberFormats.js";
import { readXml, walkXml } from "./xml.js";

// Sheets are streamed from their XML, because an article number's leading zeros often exist only in its cell's format,
// and a whole sheet in memory takes many times its size.

const CELL_TYPES = { e: "error", d: "date" };

const decodeEscapes = (text) => text.replace(/_x([\da-f]{4})_/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

function columnOf(reference) {
  let column = 0;
  for (let index = 0; reference.charCodeAt(index) >= 65; index++)
    column = column * 26 + (reference.charCodeAt(index) & 31);
  return column - 1;
}

async function readSheetList(file, partAt) {
  const targets = new Map();
  await readXml(file.name, partAt("_rels/workbook.xml.rels"), {
    open: (name, attributes) => name === "Relationship" && targets.set(attributes().Id, attributes().Target),
  });
  const sheets = [];
  await readXml(file.name, partAt("workbook.xml"), {
    open(tag, attributes, decode) {
      if (tag !== "sheet") return;
      const { name = "", state = "visible", ...others } = attributes();
      const [, relation] = Object.entries(others).find(([key]) => key.endsWith(":id")) ?? [];
      const part = partAt(targets.get(relation) ?? "");
      if (part) sheets.push({ name: decode(name), isHidden: state !== "visible", part });
    },
  });
  return sheets;
}

async function readSharedStrings(file, part) {
  const strings = [];
  let current = "";
  let isInText = false;
  let isInPhonetics = false;
  const follow = (isOpening) => (name) => {
    if (name === "t") isInText = isOpening;
    else if (name === "rPh") isInPhonetics = isOpening;
    else if (name === "si" && isOpening) current = "";
    else if (name === "si") strings.push(decodeEscapes(current));
  };
  await readXml(file.name, part, {
    open: follow(true),
    close: follow(false),
    text: (value) => isInText && !isInPhonetics && (current += value),
  });
  return strings;
}

async function readCellFormats(file, part) {
  const codes = new Map();
  const formats = [];
  let isInCellFormats = false;
  await readXml(file.name, part, {
    open(name, attributes, decode) {
      const { numFmtId, formatCode = "" } = attributes();
      if (name === "numFmt") codes.set(numFmtId, decode(formatCode));
      if (name === "cellXfs") isInCellFormats = true;
      if (name === "xf" && isInCellFormats) formats.push(readNumberFormat(Number(numFmtId), codes.get(numFmtId)));
    },
    close: (name) => name === "cellXfs" && (isInCellFormats = false),
  });
  return formats;
}

async function* readRows(file, part, strings, formats) {
  const rows = [];
  let row = { line: 0, cells: [], types: [] };
  let cell = {};
  let value = "";
  let hasFormula = false;
  let isInValue = false;

  function contentOf({ t: type = "n", s: style = 0 }) {
    if (value === "") return hasFormula && type === "n" ? { text: "=…", type: "error" } : { text: "" };
    if (type === "n") return showNumber(value, formats[Number(style)]);
    return { text: type === "s" ? (strings[Number(value)] ?? "") : decodeEscapes(value), type: CELL_TYPES[type] };
  }

  function finishCell() {
    const column = cell.r ? columnOf(cell.r) : row.cells.length;
    if (column < 0 || column >= FILE_LIMITS.columns) return;
    while (row.cells.length < column) row.cells.push("");
    const { text, type } = contentOf(cell);
    row.cells[column] = text;
    if (type) row.types[column] = type;
  }

  const handlers = {
    open(name, attributes) {
      if (name === "c") [cell, value, hasFormula] = [attributes(), "", false];
      else if (name === "v" || name === "t") isInValue = true;
      else if (name === "f") hasFormula = true;
      else if (name === "row") row = { line: Number(attributes().r) || row.line + 1, cells: [], types: [] };
    },
    text: (text) => isInValue && (value += text),
    close(name) {
      isInValue = false;
      if (name === "c") finishCell();
      else if (name === "row") rows.push(row);
    },
  };
  for await (const position of walkXml(file.name, part, handlers)) yield { rows: rows.splice(0), position };
}

/** The ways to read an XLSX file as a table: one for each sheet that may be meant. */
export async function openWorkbook(file, options) {
  const parts = new Map(file.parts.map((part) => [`/${part.path.toLowerCase()}`, part]));
  const partAt = (path) => parts.get(posix.resolve("/xl", path).toLowerCase());
  const stringsPart = partAt("sharedStrings.xml");
  const isTooLarge =
    file.size > FILE_LIMITS.workbookBytes ||
    totalSize(file.parts) > FILE_LIMITS.unpackedWorkbookBytes ||
    stringsPart?.size > FILE_LIMITS.workbookTextBytes;
  if (isTooLarge) throw new Problem("workbookTooLarge", { file: file.name });

  const sheets = await readSheetList(file, partAt);
  const meant = sheets.filter((sheet) =>
    options.sheet === undefined ? !sheet.isHidden : sheet.name === options.sheet,
  );
  const names = sheets.map((sheet) => sheet.name);
  if (meant.length === 0 && options.sheet === undefined) throw new Problem("fileDamaged", { file: file.name });
  if (meant.length === 0) throw new Problem("noSuchSheet", { sheet: options.sheet, sheets: names.join(", ") });

  const strings = await readSharedStrings(file, stringsPart);
  const formats = await readCellFormats(file, partAt("styles.xml"));
  const readings = meant.map(({ name, part }) => ({
    options: { sheet: name },
    size: part.size,
    batches: () => readRows(file, part, strings, formats),
  }));
  return { format: "XLSX", sheets: names, readings };
}
