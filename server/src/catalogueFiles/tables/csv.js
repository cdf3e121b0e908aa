import { SEPARATORS } from "@voltdocket/domain/catalogueFiles";
import Papa from "papaparse";
import { detectCharacterSet, readLines } from "../files/text.js";

const MAX_LINES_IN_A_ROW = 200;
const SEPARATOR_LINE = /^"?sep=(.)"?[;,\t]*$/i;

function createSplitter(separator) {
  const spaceBeforeQuote = new RegExp(`(^|[${separator}]) +(?="(?!")|""([${separator}]|$))`, "g");
  const splitPlainly = (line) => line.split(separator).map((cell) => cell.replace(/^"(.*)"$/, "$1"));

  function parse(text) {
    const { data, errors } = Papa.parse(text.replace(spaceBeforeQuote, "$1"), { delimiter: separator, newline: "\n" });
    return { cells: data[0], fault: errors[0]?.code };
  }

  /**
   * Gives the row that starts at `lines[start]` and how many lines it takes, or null if that needs more lines.
   * A quote that is not closed properly is an inch mark or a name in quotes, and must not swallow the rows below.
   */
  return function splitRow(lines, start, isEndOfFile) {
    const line = lines[start];
    if (!line.includes('"')) return { cells: line.split(separator), length: 1 };

    for (let end = start; end < start + MAX_LINES_IN_A_ROW; end++) {
      if (end === lines.length) return isEndOfFile ? { cells: splitPlainly(line), length: 1, isOpen: true } : null;
      if (!lines[end].includes('"')) continue;
      const taken = lines.slice(start, end + 1);
      const { cells, fault } = parse(taken.join("\n"));
      if (fault === "MissingQuotes") continue;
      const areWholeRows = end > start && taken.every((each) => each.split(separator).length === cells.length);
      if (fault || areWholeRows) break;
      return { cells, length: taken.length };
    }
    return { cells: splitPlainly(line), length: 1 };
  };
}

/**
 * A spreadsheet that expects another separator loads each line into one cell. It then saves that cell in quotes, or
 * pads the line with its own separators. Returns the line as it was before.
 */
function unwrapLine(line, separator) {
  const unpadded = separator === "," && line.endsWith(";") ? line.replace(/(?<!;);+$/, "") : line;
  if (!unpadded.startsWith('"') || !unpadded.endsWith('"')) return unpadded;
  const content = unpadded.slice(1, -1);
  const isSingleCell = !content.replaceAll('""', "").includes('"');
  return isSingleCell && content.indexOf(separator) > 0 ? content.replaceAll('""', '"') : unpadded;
}

async function* readRows(file, characterSet, separator) {
  const splitRow = createSplitter(separator);
  let carried = [];
  for await (const batch of readLines(file, characterSet)) {
    const lines = carried.concat(batch.lines.map((line) => unwrapLine(line, separator)));
    const firstLine = batch.firstLine - carried.length;
    const rows = [];
    let index = firstLine === 1 && SEPARATOR_LINE.test(lines[0]) ? 1 : 0;
    while (index < lines.length) {
      const row = splitRow(lines, index, batch.isLast);
      if (!row) break;
      const lacksLineEnd = batch.isLast && index + row.length === lines.length;
      rows.push({ line: firstLine + index, cells: row.cells, lacksLineEnd, isOpen: row.isOpen });
      index += row.length;
    }
    carried = lines.slice(index);
    yield { rows, position: batch.position };
  }
}

/** The ways to read a text file as a table: one for each separator that it may have. */
export async function openCsv(file, options) {
  const detectedCharacterSet = await detectCharacterSet(file, ["windows-1252"]);
  const characterSet = options.characterSet ?? detectedCharacterSet;
  const readings = (options.separator ? [options.separator] : SEPARATORS).map((separator) => ({
    options: { separator, characterSet },
    size: file.size,
    batches: () => readRows(file, characterSet, separator),
  }));
  return { format: "CSV", sheets: [], detectedCharacterSet, readings };
}
