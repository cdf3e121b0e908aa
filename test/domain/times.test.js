import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { parseRecord } from "@voltdocket/domain/records";
import { asIfStopped, isForgotten, planStart, planStop } from "@voltdocket/domain/timers";
import { findOverlap, TIME_TYPES, totalMinutes } from "@voltdocket/domain/times";
import fc from "fast-check";
import { localDate, localDaySpan } from "../../src/utils/dates.js";

process.env.TZ = "Europe/Berlin";

const [KITCHEN, SCHOOL] = [randomUUID(), randomUUID()];
const at = (clock) => new Date(clock.includes("T") ? clock : `2027-01-07T${clock}`).toISOString();

function entry(type, start, end, more = {}) {
  const fields = { jobId: KITCHEN, type, start: at(start), end: end && at(end), timeZone: "Europe/Berlin", ...more };
  return { id: randomUUID(), userId: more.userId ?? "ada", ...parseRecord("timeEntry", fields) };
}

/** One person's entries, changed the way the timer buttons change them. */
function createTimesheet(entries = []) {
  function apply({ changes, ended }) {
    for (const { id, fields } of changes) {
      entries = entries.filter((stored) => stored.id !== id);
      if (fields) entries.push({ id, userId: "ada", ...parseRecord("timeEntry", fields) });
    }
    return ended;
  }
  const situation = (now) => ({ entries, now: at(now), newId: randomUUID });
  const clock = (instant) => (instant ? new Date(instant).toTimeString().slice(0, 5) : "");
  return {
    entries: () => entries,
    book: (booked) => entries.push(booked),
    start: (type, now, jobId = KITCHEN) => apply(planStart({ type, jobId, timeZone: "Europe/Berlin" }, situation(now))),
    stop: (type, now) => apply(planStop(type, situation(now))),
    lines: () => entries.map(({ type, start, end }) => `${clock(start)}-${clock(end)} ${type}`).sort(),
  };
}

test("seconds are dropped at capture: taps at 08:00:50 and 09:37:10 give 97 minutes", () => {
  const sheet = createTimesheet();
  sheet.start("work", "08:00:50");
  sheet.stop("work", "09:37:10");
  assert.deepEqual(sheet.lines(), ["08:00-09:37 work"]);
  assert.equal(sheet.entries()[0].minutes, 97);
});

test("switching timers uses one instant", () => {
  const sheet = createTimesheet();
  sheet.start("work", "08:00");
  sheet.start("travel", "09:00:59");
  assert.deepEqual(sheet.lines(), ["08:00-09:00 work", "09:00- travel"]);
});

test("a start and stop in the same minute leaves no entry, and says so", () => {
  const sheet = createTimesheet();
  sheet.start("work", "08:00:05");
  assert.deepEqual(sheet.stop("work", "08:00:55"), [{ type: "work", minutes: 0, trimmed: false }]);
  assert.deepEqual(sheet.lines(), []);
});

test("a break leaves work running, and ends when work stops or travel starts", () => {
  for (const [end, rest] of [
    [(sheet) => sheet.stop("work", "09:30"), []],
    [(sheet) => sheet.start("travel", "09:30"), ["09:30- travel"]],
  ]) {
    const sheet = createTimesheet();
    sheet.start("work", "08:00");
    sheet.start("break", "09:00");
    assert.deepEqual(sheet.lines(), ["08:00- work", "09:00- break"]);
    end(sheet);
    assert.deepEqual(sheet.lines(), ["08:00-09:30 work", "09:00-09:30 break", ...rest]);
  }
});

test("a timer that ran through a booking keeps the free parts, and says so", () => {
  const sheet = createTimesheet([entry("travel", "10:00", "10:30", { jobId: SCHOOL })]);
  sheet.start("work", "08:00");
  assert.deepEqual(sheet.stop("work", "12:00"), [{ type: "work", minutes: 210, trimmed: true }]);
  assert.deepEqual(sheet.lines(), ["08:00-10:00 work", "10:00-10:30 travel", "10:30-12:00 work"]);
});

test("only the minutes that a break shares with work are subtracted", () => {
  const work = entry("work", "08:00", "12:00");
  assert.deepEqual(totalMinutes([work, entry("break", "09:00", "09:30")]), { work: 210, travel: 0, break: 30 });
  assert.equal(totalMinutes([work, entry("break", "11:45", "12:15")]).work, 225);
  assert.equal(totalMinutes([work, entry("break", "09:00", "09:30", { userId: "bo" })]).work, 240);
});

test("entries may touch, but only a break on the same job may overlap", () => {
  const booked = [entry("work", "08:00", "12:00"), entry("break", "13:00", "13:30")];
  const clashOf = (...args) => booked.indexOf(findOverlap(entry(...args), booked));
  assert.equal(clashOf("travel", "12:00", "12:30"), -1);
  assert.equal(clashOf("travel", "07:30", "08:01", { jobId: SCHOOL }), 0);
  assert.equal(clashOf("work", "09:00", "10:00", { userId: "bo" }), -1);
  assert.equal(clashOf("break", "09:00", "09:30"), -1);
  assert.equal(clashOf("break", "09:00", "09:30", { jobId: SCHOOL }), 0);
  assert.equal(clashOf("break", "13:29", "13:40"), 1);
});

test("a running timer holds the minutes up to now, and leaves the future free", () => {
  const timer = entry("work", "08:00", null);
  assert.equal(findOverlap(entry("travel", "08:30", "08:45"), [timer], at("09:00")), timer);
  assert.equal(findOverlap(entry("travel", "16:00", "16:30"), [timer], at("09:00")), undefined);
});

test("the end must be after the start", () => {
  assert.throws(() => entry("work", "08:00:10", "08:00:50"), { code: "endNotAfterStart", field: "end" });
});

test("clock changes count real minutes", () => {
  assert.equal(entry("work", "2026-10-25T01:30", "2026-10-25T03:30").minutes, 180);
  assert.equal(entry("work", "2027-03-28T01:30", "2027-03-28T03:30").minutes, 60);
});

test("a night shift is one entry, and counts to each of its days", () => {
  const entries = [entry("work", "22:00", "2027-01-08T02:00")];
  const workOn = (day) => totalMinutes(entries, { within: localDaySpan(at(`${day}T12:00`)) }).work;
  assert.deepEqual(["2027-01-07", "2027-01-08", "2027-01-09"].map(workOn), [120, 120, 0]);
});

test("today is the phone's own day", () => {
  assert.equal(localDate(new Date("2027-01-07T23:30:00Z")), "2027-01-08");
});

test("a timer is forgotten once it is older than 12 hours", () => {
  const timer = entry("work", "08:00", null);
  assert.deepEqual([isForgotten(timer, at("20:00")), isForgotten(timer, at("20:01"))], [false, true]);
});

test("no run of taps and bookings makes entries overlap or counts a minute twice", () => {
  const minute = (count) => new Date(Date.UTC(2027, 0, 7, 6, count)).toISOString();
  const step = fc.record({
    action: fc.constantFrom("start", "stop", "book"),
    type: fc.constantFrom(...TIME_TYPES),
    jobId: fc.constantFrom(KITCHEN, SCHOOL),
    wait: fc.nat(40),
    offset: fc.integer({ min: -60, max: 60 }),
    length: fc.integer({ min: 1, max: 45 }),
  });

  const holds = fc.property(fc.array(step, { minLength: 5, maxLength: 25 }), (steps) => {
    const sheet = createTimesheet();
    let now = 0;
    for (const { action, type, jobId, wait, offset, length } of steps) {
      now += wait;
      const trial = createTimesheet([...sheet.entries()]);
      const booking = entry(type, minute(now + offset), minute(now + offset + length), { jobId });
      if (action === "stop") sheet.stop(type, minute(now));
      if (action === "book" && !findOverlap(booking, sheet.entries(), minute(now))) sheet.book(booking);
      if (action === "start") {
        trial.start(type, minute(now), jobId);
        if (!findOverlap(trial.entries().at(-1), trial.entries())) sheet.start(type, minute(now), jobId);
      }
      for (const stored of sheet.entries()) assert.equal(findOverlap(stored, sheet.entries()), undefined);
    }

    const entries = asIfStopped(sheet.entries(), minute(now));
    const counted = { work: 0, travel: 0, break: 0 };
    for (let count = -60; count < now + 105; count += 1) {
      const instant = minute(count);
      const types = entries.filter(({ start, end }) => start <= instant && instant < end).map(({ type }) => type);
      if (types.length > 0) counted[types.includes("break") ? "break" : types[0]] += 1;
    }
    assert.deepEqual(totalMinutes(entries), counted);
  });
  fc.assert(holds, { seed: 20270107, numRuns: 300 });
});
