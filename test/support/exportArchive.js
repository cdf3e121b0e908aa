import { unzipSync } from "fflate";
import Papa from "papaparse";

export const parseCsv = (text, delimiter = ",") =>
  Papa.parse(text, { delimiter, header: true, skipEmptyLines: true }).data;

/** An export's zip: its `files` by name, and the `text` or `rows` of one CSV file. */
export function readArchive(bytes, delimiter) {
  const files = unzipSync(bytes);
  const text = (name) => Buffer.from(files[`${name}.csv`]).toString();
  return { files, text, rows: (name) => parseCsv(text(name), delimiter) };
}
