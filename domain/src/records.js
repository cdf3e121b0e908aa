import isEqual from "fast-deep-equal";
import { diaryEntrySchema } from "./diary.js";
import { jobSchema } from "./jobs.js";
import { favouriteSchema, materialLineSchema, materialSetSchema } from "./material.js";
import { deriveMeasurement, measurementSchema } from "./measurements.js";
import { materialOrderSchema } from "./orders.js";
import { parse, Problem } from "./problem.js";
import { assessReading, testReadingSchema } from "./readings.js";
import { workReportSchema } from "./reports.js";
import { deriveTimeEntry, timeEntrySchema } from "./times.js";

/**
 * Every kind of record that syncs, parents first. Phone and server store each in `table`, a column per field.
 * `schema` lists what a user may write and `derive` computes the rest. All records also carry `id`, `rev`,
 * their author's `userId` and `userName`, and `updatedAt`.
 */
export const RECORD_KINDS = {
  job: { table: "jobs", schema: jobSchema },
  timeEntry: { table: "time_entries", schema: timeEntrySchema, derive: deriveTimeEntry },
  materialLine: { table: "material_lines", schema: materialLineSchema },
  measurement: { table: "measurements", schema: measurementSchema, derive: deriveMeasurement },
  testReading: { table: "test_readings", schema: testReadingSchema, derive: assessReading },
  diaryEntry: { table: "diary_entries", schema: diaryEntrySchema },
  materialOrder: { table: "material_orders", schema: materialOrderSchema },
  workReport: { table: "work_reports", schema: workReportSchema },
  materialSet: { table: "material_sets", schema: materialSetSchema },
  favourite: { table: "favourites", schema: favouriteSchema },
};

export const ENTITIES = Object.keys(RECORD_KINDS);

/** The kinds that belong to a job. */
export const JOB_ENTITIES = ENTITIES.filter((entity) => "jobId" in RECORD_KINDS[entity].schema.shape);

/** The cleaned writable fields with the values derived from them. Throws the first problem. */
export function parseRecord(entity, input) {
  const { schema, derive } = RECORD_KINDS[entity];
  const fields = parse(schema, input);
  return { ...fields, ...derive?.(fields) };
}

/** Why this user may not change or delete a stored record, or null if they may. */
export function whyUnchangeable(entity, record, userId) {
  if (entity === "timeEntry" && record.userId !== userId) return new Problem("notYourTime");
  if (entity === "materialOrder" && record.status !== "draft") return new Problem("orderAlreadySent");
  if (entity === "workReport") return new Problem("reportFinal");
  return null;
}

/** The writable fields in which two versions of a record differ. */
export function differingFields(entity, record, other) {
  return Object.keys(RECORD_KINDS[entity].schema.shape).filter(
    (field) => field !== "createdAt" && !isEqual(record[field], other[field]),
  );
}

/** False for a tombstone, and for no record at all. */
export const isLive = (record) => Boolean(record) && !record.deleted;

/** Whether two versions hold the same entries. Either may be a tombstone or missing. */
export function isSameContent(entity, record, other) {
  if (!isLive(record) || !isLive(other)) return isLive(record) === isLive(other);
  return differingFields(entity, record, other).length === 0;
}

/** The job that a record belongs to. For a job that is its own id. */
export const jobIdOf = (entity, record) => (entity === "job" ? record.id : (record.jobId ?? null));
