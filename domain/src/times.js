import { z } from "zod";
import { id, instant, optional, optionalText, recordSchema, timeZone } from "./fields.js";
import { Problem } from "./problem.js";

export const TIME_TYPES = ["work", "travel", "break"];

const MINUTE = 60_000;
const millis = (moment) => new Date(moment).getTime();

/** Seconds are dropped at capture, so the minutes always equal what the shown times suggest. */
export const toWholeMinute = (moment) => new Date(Math.floor(millis(moment) / MINUTE) * MINUTE).toISOString();

export const minutesBetween = (start, end) => Math.max(0, Math.floor((millis(end) - millis(start)) / MINUTE));

const wholeMinute = instant.transform(toWholeMinute);

/** An entry with no end is a running timer. */
export const timeEntrySchema = recordSchema({
  jobId: id,
  type: z.enum(TIME_TYPES),
  start: wholeMinute,
  end: optional(wholeMinute),
  timeZone,
  activityTypeId: optional(id),
  activityName: optionalText(120),
  note: optionalText(1000),
}).refine((entry) => entry.end === null || entry.end > entry.start, { message: "endNotAfterStart", path: ["end"] });

export const deriveTimeEntry = ({ start, end }) => ({ minutes: end ? minutesBetween(start, end) : 0 });

/** Of one person's entries, only a break and work or travel on the same job may share minutes. */
export function mustNotOverlap(entry, other) {
  if (entry.id === other.id || entry.userId !== other.userId) return false;
  return (entry.type === "break") === (other.type === "break") || entry.jobId !== other.jobId;
}

/**
 * The first of `others` that `entry` overlaps. A running timer holds its first minute, and with `now`
 * every minute since. Stored entries are judged without `now`, as a timer may run through a later booking.
 */
export function findOverlap(entry, others, now = 0) {
  const endOf = ({ start, end }) => (end ? millis(end) : Math.max(millis(start) + MINUTE, millis(toWholeMinute(now))));
  return others.find(
    (other) =>
      mustNotOverlap(entry, other) &&
      ((!entry.end && !other.end) || (millis(entry.start) < endOf(other) && millis(other.start) < endOf(entry))),
  );
}

/** Carries the other entry, so that the app can name it and link to it. */
export function overlapProblem({ id, jobId, type, start, end }) {
  return new Problem("timeOverlap", { other: { id, jobId, type, start, end } });
}

function minutesWithin(spans, now) {
  const start = Math.max(...spans.map((span) => millis(span.start)));
  const end = Math.min(...spans.map((span) => millis(span.end ?? now ?? span.start)));
  return minutesBetween(start, end);
}

/**
 * An entry's minutes, less those it shares with that person's breaks on the same job.
 * Running timers count up to `now`; `within` (`{ start, end }`) limits the count to a day or any other span.
 */
export function netMinutes(entry, entries, { now, within } = {}) {
  const spans = within ? [entry, within] : [entry];
  const gross = minutesWithin(spans, now);
  if (entry.type === "break") return gross;
  return entries
    .filter((other) => other.type === "break" && other.userId === entry.userId && other.jobId === entry.jobId)
    .reduce((rest, pause) => rest - minutesWithin([...spans, pause], now), gross);
}

/** Net minutes by type: `{ work, travel, break }`. Takes the options of `netMinutes`. */
export function totalMinutes(entries, options) {
  const totals = { work: 0, travel: 0, break: 0 };
  for (const entry of entries) totals[entry.type] += netMinutes(entry, entries, options);
  return totals;
}
