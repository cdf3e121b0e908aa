import { minutesBetween, mustNotOverlap, toWholeMinute } from "./times.js";

// These plan what a tap changes. `entries` are one person's running timers and whatever they may run into.

const FORGOTTEN_AFTER_MINUTES = 12 * 60;

export const isForgotten = (timer, now) => minutesBetween(timer.start, now) > FORGOTTEN_AFTER_MINUTES;

/** The spans from the timer's start until `end` that no booked entry holds. */
function freeSpans(timer, entries, end) {
  const booked = entries
    .filter((entry) => entry.end && entry.start < end && mustNotOverlap(timer, entry))
    .sort((left, right) => (left.start < right.start ? -1 : 1));
  const spans = [];
  let start = timer.start;
  for (const entry of [...booked, { start: end, end }]) {
    if (entry.start > start) spans.push({ start, end: entry.start });
    if (entry.end > start) start = entry.end;
  }
  return spans;
}

function endTimers(timers, { entries, now, newId }) {
  const end = toWholeMinute(now);
  const changes = [];
  const ended = timers.map((timer) => {
    const spans = freeSpans(timer, entries, end);
    if (spans.length === 0) changes.push({ entity: "timeEntry", id: timer.id, remove: true });
    spans.forEach((span, index) =>
      changes.push({ entity: "timeEntry", id: index === 0 ? timer.id : newId(), fields: { ...timer, ...span } }),
    );
    const minutes = spans.reduce((sum, span) => sum + minutesBetween(span.start, span.end), 0);
    return { type: timer.type, minutes, trimmed: minutes < minutesBetween(timer.start, end) };
  });
  return { changes, ended };
}

/** A break only ever affects itself; work and travel end everything that runs. */
const timersEndedBy = (type, entries) =>
  entries.filter((entry) => !entry.end && (type !== "break" || entry.type === "break"));

/** Gives the `changes` to write, and for each timer that `ended` its minutes and whether a booking trimmed it. */
export function planStop(type, situation) {
  return endTimers(timersEndedBy(type, situation.entries), situation);
}

/** Like `planStop`, with the new timer starting at the same instant. */
export function planStart({ type, jobId, timeZone }, situation) {
  const { changes, ended } = planStop(type, situation);
  const fields = { jobId, type, timeZone, start: toWholeMinute(situation.now), end: null };
  return { changes: [...changes, { entity: "timeEntry", id: situation.newId(), fields }], ended };
}

/** The entries as stopping every timer at `now` would leave them, so that live totals count no minute twice. */
export function asIfStopped(entries, now) {
  return entries.flatMap((entry) =>
    entry.end ? entry : freeSpans(entry, entries, toWholeMinute(now)).map((span) => ({ ...entry, ...span })),
  );
}
