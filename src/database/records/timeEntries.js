import { findOverlap, overlapProblem } from "@voltdocket/domain/times";

export const runningTimers = (tx, userId) =>
  tx.select("timeEntry", 'WHERE user_id = ? AND "end" IS NULL ORDER BY start', [userId]);

/** Whether the entry is one of these timers, or a part that stopping one of them leaves. */
export const stemsFromTimer = (entry, timers) =>
  timers.some(
    ({ id, jobId, type, start }) =>
      id === entry.id || (entry.end && jobId === entry.jobId && type === entry.type && start <= entry.start),
  );

/**
 * Judges entries that were just written. `timers` ran before the write: two phones may each have started one,
 * and stopping must succeed all the same, so what stems from them is not held against each other.
 */
export async function refuseOverlaps(tx, entries, timers, now) {
  if (entries.length === 0) return;
  const running = await runningTimers(tx, entries[0].userId);
  const stopped = timers.filter((timer) => !running.some(({ id }) => id === timer.id));
  for (const entry of entries) {
    const booked = await tx.select("timeEntry", 'WHERE user_id = ? AND "end" > ? AND start <= ?', [
      entry.userId,
      entry.start,
      entry.end ?? entry.start,
    ]);
    const isStop = stemsFromTimer(entry, stopped);
    const others = [...booked, ...running].filter(
      (other) =>
        !(isStop && stemsFromTimer(other, timers) && (!other.end || entries.some(({ id }) => id === other.id))),
    );
    const other = findOverlap(entry, others, entry.end ? now : undefined);
    if (other) throw overlapProblem(other);
  }
}
