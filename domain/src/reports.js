import isEqual from "fast-deep-equal";
import { z } from "zod";
import { diaryEntrySchema } from "./diary.js";
import { date, id, instant, optional, optionalText, recordSchema, text, timeZone } from "./fields.js";
import { materialLineSchema } from "./material.js";
import { measurementSchema } from "./measurements.js";
import { testReadingSchema } from "./readings.js";
import { timeEntrySchema, toWholeMinute } from "./times.js";

const MAX_SIGNED_RECORDS = 2000;
const MAX_NAME_LENGTH = 120;
const MAX_REASON_LENGTH = 300;

// The customer signs for what was entered. Prices are left out, so the office can still price a line.
const UNSIGNED_FIELDS = ["jobId", "createdAt", "price", "priceBasis", "priceKind", "metalSurcharge"];

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

const signedShape = ({ shape }) => ({
  id,
  ...Object.fromEntries(Object.entries(shape).filter(([name]) => !UNSIGNED_FIELDS.includes(name))),
});

const SIGNED_SHAPES = {
  timeEntry: { ...signedShape(timeEntrySchema), userId: id },
  materialLine: signedShape(materialLineSchema),
  measurement: signedShape(measurementSchema),
  testReading: signedShape(testReadingSchema),
  diaryEntry: signedShape(diaryEntrySchema),
};

const snapshotSchema = z.object({
  job: z.object({ title: text(120), description: optionalText(2000), site: text(500) }),
  ...mapValues(SIGNED_SHAPES, (shape) => z.array(z.object(shape)).max(MAX_SIGNED_RECORDS, "tooManyLines")),
});

/** The strokes, as SVG path data in a box of that size, travel in the record. The PNG follows as file `fileId`. */
const signatureSchema = z.object({
  fileId: id,
  width: z.number().positive().max(10_000),
  height: z.number().positive().max(10_000),
  path: z
    .string()
    .max(100_000, "tooLong")
    .regex(/^M[ML\d\s.,-]+$/),
});

/** What the report prints around the snapshot. Later changes to any of it leave the signature standing. */
const headingSchema = z.object({
  language: z.enum(["en", "de"]),
  timeZone,
  companyName: text(120),
  companyAddress: optionalText(300),
  companyContact: optionalText(400),
  jobNumber: text(20),
  customerName: text(200),
  siteLabel: optionalText(200),
  siteAddress: optionalText(300),
  userNames: z.record(id, text(120)),
});

export const workReportSchema = recordSchema({
  jobId: id,
  date,
  signedAt: instant,
  heading: headingSchema,
  snapshot: snapshotSchema,
  signerName: optionalText(MAX_NAME_LENGTH),
  customerSignature: optional(signatureSchema),
  customerAbsentReason: optionalText(MAX_REASON_LENGTH),
  technicianSignature: signatureSchema,
  pdfRef: id,
}).refine((report) => (report.customerSignature ? report.signerName : report.customerAbsentReason), {
  message: "customerSignatureMissing",
  path: ["customerSignature"],
});

export const signerSchema = z.object({ signerName: text(MAX_NAME_LENGTH) });
export const absenceSchema = z.object({ customerAbsentReason: text(MAX_REASON_LENGTH) });

/** What a signature given now would cover. `records` are lists by entity, in the order to print. */
export function takeSnapshot(job, records) {
  const isSignable = (record) => record.jobId === job.id && record.end !== null;
  return {
    job: {
      title: job.title,
      description: job.description,
      // The typed-in customer stays on a job that the office has linked, so linking changes nothing here.
      site: job.typedAddress ? `${job.typedCustomerName}, ${job.typedAddress}` : job.siteId,
    },
    ...mapValues(SIGNED_SHAPES, (shape, entity) =>
      records[entity].filter(isSignable).map((record) => mapValues(shape, (_, name) => record[name])),
    ),
  };
}

/** The drive back, or a break on it: not signed for, and no reason to sign again. */
export function isAfterSignature(entry, report) {
  return (
    entry.type !== "work" &&
    entry.start >= toWholeMinute(report.signedAt) &&
    !report.snapshot.timeEntry.some((signed) => signed.id === entry.id)
  );
}

const withoutOrder = ({ job, ...lists }) => ({
  job,
  ...mapValues(lists, (list) => Object.fromEntries(list.map((record) => [record.id, record]))),
});

export const isSameSnapshot = (left, right) => isEqual(withoutOrder(left), withoutOrder(right));

export const newestFirst = (reports) =>
  [...reports].sort((left, right) => (left.signedAt + left.id < right.signedAt + right.id ? 1 : -1));

/** A new report must count as the latest, even if the clock that dated an earlier one ran ahead. */
export function nextSigningTime(earlierReports, now) {
  const justAfterEach = earlierReports.map((report) => Date.parse(report.signedAt) + 1);
  return new Date(Math.max(new Date(now).getTime(), ...justAfterEach)).toISOString();
}

/** The job's latest report, if it still matches the job's records. */
export function standingReport(job, records) {
  const [report] = newestFirst(records.workReport);
  if (!report) return null;
  const timeEntry = records.timeEntry.filter((entry) => !isAfterSignature(entry, report));
  const workResumed = timeEntry.some((entry) => !entry.end && entry.start >= toWholeMinute(report.signedAt));
  const current = takeSnapshot(job, { ...records, timeEntry });
  return !workResumed && isSameSnapshot(current, report.snapshot) ? report : null;
}
