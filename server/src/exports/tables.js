import { amountsOf, billableTimes, materialTotals, pricedMaterial } from "@voltdocket/domain/invoicing";
import { verdictOf } from "@voltdocket/domain/readings";
import { isAfterSignature } from "@voltdocket/domain/reports";
import { netMinutes, totalMinutes } from "@voltdocket/domain/times";
import { localTime } from "./localTime.js";
import { mark, number, text } from "./spreadsheets.js";

// Invoicing programs are set up against these headings, which docs/export.md lists. Add new columns at the end.

const VERDICTS = { passed: "passed", failed: "failed", notAssessed: "not assessed" };

const jobs = {
  name: "jobs",
  rowsOf: ({ job, records, report, pdfName }) => [
    { ...job, ...materialTotals(records.materialLine), minutes: totalMinutes(records.timeEntry), report, pdfName },
  ],
  columns: {
    title: text("title"),
    description: text("description"),
    customer_number: text("customerNumber"),
    customer: text("customerName"),
    site: text("siteLabel"),
    address: text("siteAddress"),
    planned_date: text("plannedDate"),
    assigned_to: text("assignedUserName"),
    signed_at: text(({ report }) => localTime(report.signedAt, report.heading.timeZone)),
    signed_by: text(({ report }) => report.signerName),
    customer_absent_reason: text(({ report }) => report.customerAbsentReason),
    work_minutes: number(({ minutes }) => minutes.work),
    travel_minutes: number(({ minutes }) => minutes.travel),
    break_minutes: number(({ minutes }) => minutes.break),
    material_total: number("sellingTotal"),
    material_cost_total: number("costTotal"),
    prices_missing: number("withoutSellingPrice"),
    currency: text("currency"),
    report_file: text("pdfName"),
  },
};

const times = {
  name: "times",
  rowsOf: ({ records: { timeEntry }, report }) =>
    [...timeEntry]
      .sort((left, right) => left.start.localeCompare(right.start))
      .map((entry) => ({
        ...entry,
        billableMinutes: entry.type === "break" ? 0 : netMinutes(entry, timeEntry),
        afterSignature: isAfterSignature(entry, report),
      })),
  columns: {
    person: text("userName"),
    type: text("type"),
    activity: text("activityName"),
    start: text(({ start, timeZone }) => localTime(start, timeZone)),
    end: text(({ end, timeZone }) => localTime(end, timeZone)),
    time_zone: text("timeZone"),
    minutes: number("minutes"),
    billable_minutes: number("billableMinutes"),
    after_signature: mark("afterSignature"),
    note: text("note"),
  },
};

const material = {
  name: "material",
  rowsOf: ({ records }) => records.materialLine.map((line) => ({ ...line, ...amountsOf(line) })),
  columns: {
    person: text("userName"),
    supplier: text("supplierName"),
    article_number: text("articleNo"),
    text: text("text"),
    quantity: number("quantity"),
    unit: text("unit"),
    price: number("sellingPrice"),
    cost_price: number("costPrice"),
    price_per: number((line) => line.price && line.priceBasis),
    price_missing: mark((line) => line.sellingPrice === null),
    plus_metal_surcharge: mark("metalSurcharge"),
  },
};

const measurements = {
  name: "measurements",
  rowsOf: ({ records }) => records.measurement,
  columns: {
    person: text("userName"),
    position: text("position"),
    text: text("text"),
    length: number("length"),
    width: number("width"),
    count: number("count"),
    quantity: number("quantity"),
    unit: text("unit"),
  },
};

const readings = {
  name: "readings",
  rowsOf: ({ records }) => records.testReading,
  columns: {
    person: text("userName"),
    circuit: text("circuit"),
    kind: text("kind"),
    greater_than: mark("greaterThan"),
    value: number("value"),
    unit: text("unit"),
    limit: number("limit"),
    result: text((reading) => VERDICTS[verdictOf(reading)]),
  },
};

const diary = {
  name: "diary",
  rowsOf: ({ records }) => records.diaryEntry,
  columns: {
    person: text("userName"),
    date: text("date"),
    weather: text("weather"),
    staff: text("staff"),
    work_done: text("workDone"),
    obstacles: text("obstacles"),
  },
};

const invoiceLines = {
  name: "invoice-lines",
  rowsOf: ({ records, report }) => [
    ...billableTimes(records.timeEntry, report).map(({ type, userName, activityName, minutes, afterSignature }) => ({
      kind: type,
      person: userName,
      text: activityName,
      quantity: minutes,
      unit: "min",
      afterSignature,
    })),
    ...pricedMaterial(records.materialLine).map((row) => ({ ...row, kind: "material" })),
    ...records.measurement.map((row) => ({ ...row, kind: "measurement" })),
  ],
  columns: {
    customer_number: text("customerNumber"),
    kind: text("kind"),
    person: text("person"),
    position: text("position"),
    supplier: text("supplierName"),
    article_number: text("articleNo"),
    text: text("text"),
    quantity: number("quantity"),
    unit: text("unit"),
    price: number("sellingPrice"),
    price_per: material.columns.price_per,
    total: number("sellingTotal"),
    cost_price: number("costPrice"),
    cost_total: number("costTotal"),
    currency: text((row) => row.price && row.currency),
    price_missing: material.columns.price_missing,
    plus_metal_surcharge: mark("metalSurcharge"),
    after_signature: mark("afterSignature"),
  },
};

/** `signedJobs` are `{ job, records, report, pdfName }`. Every row starts with its job's number. */
export function exportTables(signedJobs, currency) {
  return [invoiceLines, jobs, times, material, measurements, readings, diary].map(({ name, rowsOf, columns }) => ({
    name,
    columns: { job_number: text("jobNumber"), ...columns },
    rows: signedJobs.flatMap((signedJob) => {
      const { number: jobNumber, customerNumber } = signedJob.job;
      return rowsOf(signedJob).map((row) => ({ ...row, jobNumber, customerNumber, currency }));
    }),
  }));
}
