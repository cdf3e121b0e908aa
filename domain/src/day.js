import { isLocked } from "./jobs.js";
import { isForgotten } from "./timers.js";

// A `day` is one person's `{ jobs, entries, running }`: today's jobs, today's time entries oldest first,
// and the running timers, each with its `job`.

const isUnfinished = (job) => job?.status === "open" || job?.status === "in_progress";

/** The timer to show: a break lies on top of the work it interrupts. */
export const leadingTimer = (running) => running.find((timer) => timer.type === "break") ?? running[0];

function lastEntry({ jobs, entries }, now) {
  const entry = entries.findLast(({ type, start }) => type !== "break" && new Date(start) <= now);
  return entry && { ...entry, job: jobs.find((job) => job.id === entry.jobId) };
}

/** The jobs that a timer started now could be meant for. With exactly one, nobody needs to be asked. */
export function jobsForTimer(type, day, now) {
  const current = (day.running[0] ?? lastEntry(day, now)) || {};
  if (type === "break" && current.job && !isLocked(current.job)) return [current.job];
  if (type === "work" && day.running.length > 0 && current.type === "travel" && isUnfinished(current.job))
    return [current.job];
  // Work on a signed job would void its signature, but the drive back belongs to it.
  const unfinished = day.jobs.filter(isUnfinished);
  const jobs = type === "work" && unfinished.length > 0 ? unfinished : day.jobs.filter((job) => !isLocked(job));
  const unlisted = day.running[0]?.job;
  return unlisted && !day.jobs.some((job) => job.id === unlisted.id) ? [unlisted, ...jobs] : jobs;
}

/** What the technician most likely does next: `{ step, job, timer }`, or null when the day is done. */
export function nextStep(day, now) {
  const forgotten = day.running.find((timer) => isForgotten(timer, now));
  if (forgotten?.job) return { step: "setEnd", job: forgotten.job, timer: forgotten };

  const timer = leadingTimer(day.running);
  if (timer?.type === "break") return { step: "endBreak", job: timer.job };
  if (timer?.type === "travel") return { step: isUnfinished(timer.job) ? "arrive" : "endTravel", job: timer.job };
  if (timer) return timer.job ? { step: "addMaterial", job: timer.job } : null;

  const last = lastEntry(day, now);
  if (isUnfinished(last?.job)) return { step: last.type === "work" ? "finish" : "arrive", job: last.job };
  const job = day.jobs.find(isUnfinished);
  return job ? { step: "drive", job } : null;
}
