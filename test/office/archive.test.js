import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { JOB_ENTITIES, parseRecord } from "@voltdocket/domain/records";
import { takeSnapshot } from "@voltdocket/domain/reports";
import { buildArchive } from "@voltdocket/server/exports/archive";
import { exportTables } from "@voltdocket/server/exports/tables";
import { strFromU8, unzipSync } from "fflate";
import { readSheet } from "read-excel-file/node";
import { readArchive } from "../support/exportArchive.js";

const GERMAN = { separator: "semicolon", decimalMark: "comma" };
const ENGLISH = { separator: "comma", decimalMark: "point" };
const author = { userId: randomUUID(), userName: "Tom Berger" };

const time = (type, start, end, more) => ({ type, start, end, timeZone: "Europe/Berlin", ...more });
const at = (clock) => `2027-01-07T${clock}:00+01:00`;
const cable = { materialId: 1, articleNo: "0110320", text: "NYM-J 3x1,5", unit: "m", price: "85", priceBasis: 100 };

function signedJob({ number = "1042", afterSigning = [], ...entered }) {
  const job = { id: randomUUID(), number, title: "Kitchen", customerNumber: "00417", customerName: "Bäckerei Süß" };
  const record = (entity) => (fields) => ({
    id: randomUUID(),
    ...author,
    ...parseRecord(entity, { jobId: job.id, ...fields }),
  });
  const records = Object.fromEntries(
    JOB_ENTITIES.map((entity) => [entity, entered[entity]?.map(record(entity)) ?? []]),
  );
  const report = {
    signedAt: "2027-01-07T11:30:00.000Z",
    signerName: "Anna Süß",
    heading: { timeZone: "Europe/Berlin" },
    snapshot: takeSnapshot(job, records),
  };
  records.timeEntry.push(...afterSigning.map(record("timeEntry")));
  return { job, records, report, pdf: Buffer.from(`%PDF of ${job.id}`) };
}

async function exported(jobs, csvFormat = ENGLISH) {
  const bytes = await buildArchive(jobs.map(signedJob), { csvFormat, currency: "EUR" });
  return readArchive(bytes, csvFormat === GERMAN ? ";" : ",");
}

const columnsOf = (rows, ...names) => rows.map((row) => names.map((name) => row[name]));

test("billable minutes leave out shared break minutes, and the drive back is marked", async () => {
  const { rows } = await exported([
    {
      timeEntry: [
        time("work", at("08:00"), at("12:00")),
        time("break", at("11:45"), at("12:15")),
        time("travel", at("07:36"), at("08:00")),
      ],
      afterSigning: [time("travel", at("12:30"), at("12:50"))],
    },
  ]);
  assert.deepEqual(columnsOf(rows("times"), "type", "minutes", "billable_minutes", "after_signature"), [
    ["travel", "24", "24", ""],
    ["work", "240", "225", ""],
    ["break", "30", "0", ""],
    ["travel", "20", "20", "yes"],
  ]);
  assert.deepEqual(columnsOf(rows("invoice-lines"), "kind", "quantity", "unit", "after_signature", "price_missing"), [
    ["work", "225", "min", "", ""],
    ["travel", "24", "min", "", ""],
    ["travel", "20", "min", "yes", ""],
  ]);
  assert.deepEqual(columnsOf(rows("jobs"), "work_minutes", "travel_minutes", "signed_at"), [
    ["225", "44", "2027-01-07 12:30"],
  ]);
});

test("times print in the zone they were recorded in, and a change of the clocks counts real minutes", async () => {
  const timeEntry = [
    time("work", "2026-10-25T01:30:00+02:00", "2026-10-25T03:30:00+01:00"),
    time("work", "2027-01-06T22:00:00Z", "2027-01-07T00:05:00Z", { timeZone: "Europe/London" }),
  ];
  const { rows } = await exported([{ timeEntry }]);
  assert.deepEqual(columnsOf(rows("times"), "start", "end", "time_zone", "minutes"), [
    ["2026-10-25 01:30", "2026-10-25 03:30", "Europe/Berlin", "180"],
    ["2027-01-06 22:00", "2027-01-07 00:05", "Europe/London", "125"],
  ]);
});

test("a net price is only ever a cost, and missing prices and metal surcharges are marked", async () => {
  const materialLine = [
    { ...cable, priceKind: "list", quantity: "7", metalSurcharge: true },
    { ...cable, priceKind: "list", quantity: "5", metalSurcharge: true },
    { materialId: 2, text: "Breaker B16", unit: "piece", quantity: "2", price: "4.10", priceKind: "net" },
    { text: "Wall bracket", unit: "piece", quantity: "1" },
  ];
  const { rows } = await exported([{ materialLine }]);
  const names = ["quantity", "price", "price_per", "total", "cost_total", "price_missing", "plus_metal_surcharge"];
  assert.deepEqual(columnsOf(rows("invoice-lines"), ...names), [
    ["12", "85.00", "100", "10.20", "", "", "yes"],
    ["2", "", "1", "", "8.20", "yes", ""],
    ["1", "", "", "", "", "yes", ""],
  ]);
  assert.deepEqual(columnsOf(rows("material"), "price", "cost_price").slice(2), [
    ["", "4.10"],
    ["", ""],
  ]);
  assert.deepEqual(columnsOf(rows("jobs"), "material_total", "material_cost_total", "prices_missing"), [
    ["10.20", "8.20", "2"],
  ]);
});

test("the format changes separators and decimal marks, and leaves texts alone", async () => {
  const measurement = [{ position: "1.2", text: 'Tray; 3/4", 1.5 mm', length: "4.5", width: 2, count: 3, unit: "m²" }];
  const lineOf = async (format) => (await exported([{ measurement }], format)).text("measurements").split("\r\n");
  const [heading, german] = await lineOf(GERMAN);
  assert.ok(heading.startsWith("\ufeffjob_number;person;"));
  assert.equal(german, '1042;Tom Berger;1.2;"Tray; 3/4"", 1.5 mm";4,5;2;3;27,00;m²');
  assert.equal((await lineOf(ENGLISH))[1], '1042,Tom Berger,1.2,"Tray; 3/4"", 1.5 mm",4.5,2,3,27.00,m²');
});

test("readings carry their sign, limit and result", async () => {
  const testReading = [
    { circuit: "Oven", kind: "insulation", value: "999", greaterThan: true },
    { circuit: "Oven", kind: "insulation", value: "0" },
    { circuit: "Oven", kind: "loopImpedance", value: "0.42" },
  ];
  const { rows } = await exported([{ testReading }]);
  assert.deepEqual(columnsOf(rows("readings"), "greater_than", "value", "unit", "limit", "result"), [
    ["yes", "999", "MΩ", "1", "passed"],
    ["", "0", "MΩ", "1", "failed"],
    ["", "0.42", "Ω", "", "not assessed"],
  ]);
});

test("users' text never becomes a formula", async () => {
  const texts = ["=1+1", "+49 170 1", "-5 °C", "@SUM(A1)", "=1+1\nsecond line"];
  const { rows, files } = await exported([{ diaryEntry: texts.map((workDone) => ({ date: "2027-01-07", workDone })) }]);
  assert.deepEqual(
    rows("diary").map((row) => row.work_done),
    texts.map((text) => `'${text}`),
  );
  const workbook = Buffer.from(files["all-tables.xlsx"]);
  const [headings, ...cells] = await readSheet(workbook, "diary");
  assert.deepEqual(
    cells.map((row) => row[headings.indexOf("work_done")]),
    texts,
  );
  for (const part of Object.values(unzipSync(workbook))) assert.doesNotMatch(strFromU8(part), /<f[ >]/);
});

test("leading zeros survive in the CSV files and as text cells in the workbook", async () => {
  const materialLine = [{ ...cable, text: "Bell \u0007<wire> & 🔌", priceKind: "list", quantity: "12" }];
  const { rows, files } = await exported([{ materialLine }]);
  assert.deepEqual(columnsOf(rows("invoice-lines"), "customer_number", "article_number"), [["00417", "0110320"]]);
  const [headings, cells] = await readSheet(Buffer.from(files["all-tables.xlsx"]), "invoice-lines");
  const values = ["customer_number", "article_number", "text", "total"].map((name) => cells[headings.indexOf(name)]);
  assert.deepEqual(values, ["00417", "0110320", "Bell <wire> & 🔌", 10.2]);
});

test("each job keeps its own report inside the reports folder, whatever its number", async () => {
  const { rows, files } = await exported([{ number: "B-17" }, { number: "b-17" }, { number: "../../x" }]);
  const names = rows("jobs").map((row) => row.report_file);
  assert.deepEqual(names, ["reports/report-B-17.pdf", "reports/report-b-17_.pdf", "reports/report-______x.pdf"]);
  assert.equal(new Set(names.map((name) => strFromU8(files[name]))).size, 3);
});

test("the manual lists every file and column", () => {
  const sections = readFileSync(new URL("../../docs/export.md", import.meta.url), "utf8").split(/^#+ /m);
  for (const { name, columns } of exportTables([], "EUR")) {
    const section = sections.find((text) => text.startsWith(`${name}.csv`));
    const listed = section.match(/^\|[^|]+/gm).flatMap((cell) => cell.match(/(?<=`)\w+(?=`)/g) ?? []);
    assert.deepEqual(listed, Object.keys(columns));
  }
});
