import { readDelivery } from "@voltdocket/server/catalogueFiles/readDelivery";

export function createSource(name, content) {
  const bytes = Buffer.from(content);
  return { name, size: bytes.length, stream: () => [bytes] };
}

/** Runs the catalogue readers on `files`, an object of contents by file name, and collects all their output. */
export async function readFiles(files, readerOptions) {
  const entries = [];
  const unreadableRows = [];
  const sources = Object.entries(files).map(([name, content]) => createSource(name, content));
  const summary = await readDelivery(sources, {
    ...readerOptions,
    onEntries: (batch) => entries.push(...batch),
    onUnreadable: (batch) => unreadableRows.push(...batch),
  });
  return { entries, unreadableRows, summary, warningCodes: summary.warnings.map(({ code }) => code) };
}

export const joinLines = (lines) => lines.map((line) => `${line}\r\n`).join("");

export const readCsv = (lines, options) => readFiles({ "list.csv": joinLines(lines) }, { options });

/** Maps each of `rows` to the array of its values for `fields`. */
export const selectFields = (rows, ...fields) => rows.map((row) => fields.map((field) => row[field]));
