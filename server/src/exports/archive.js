import { strToU8, zipSync } from "fflate";
import { toCsv, toWorkbook } from "./spreadsheets.js";
import { exportTables } from "./tables.js";

const ALREADY_COMPRESSED = { level: 0 };

/** A phone chooses its own job numbers, so one must neither leave the folder nor overwrite another job's report. */
function withPdfNames(signedJobs) {
  const taken = new Set();
  return signedJobs.map((signedJob) => {
    let name = signedJob.job.number.replace(/[^\w-]/g, "_");
    while (taken.has(name.toLowerCase())) name += "_";
    taken.add(name.toLowerCase());
    return { ...signedJob, pdfName: `reports/report-${name}.pdf` };
  });
}

/** The bytes of an export's zip. `signedJobs` are `{ job, records, report, pdf }`. */
export async function buildArchive(signedJobs, { csvFormat, currency }) {
  const named = withPdfNames(signedJobs);
  const tables = exportTables(named, currency);
  return zipSync({
    ...Object.fromEntries(tables.map((table) => [`${table.name}.csv`, strToU8(toCsv(table, csvFormat))])),
    "all-tables.xlsx": [await toWorkbook(tables), ALREADY_COMPRESSED],
    ...Object.fromEntries(named.map(({ pdfName, pdf }) => [pdfName, [pdf, ALREADY_COMPRESSED]])),
  });
}
