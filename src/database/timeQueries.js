import { localDaySpan } from "../utils/dates.js";

export const readRunningTimers = (records, userId) =>
  records.select("timeEntry", 'WHERE user_id = ? AND "end" IS NULL', [userId]);

/** A user's running timers, and every entry of theirs that ends after `moment` or after one of those timers began. */
export async function readEntriesSince(records, userId, moment) {
  const running = await readRunningTimers(records, userId);
  const [since] = [moment, ...running.map((timer) => timer.start)].sort();
  const ended = await records.select("timeEntry", 'WHERE user_id = ? AND "end" > ? ORDER BY "end"', [userId, since]);
  return [...ended, ...running];
}

export const readTodaysEntries = (records, userId, now) => readEntriesSince(records, userId, localDaySpan(now).start);
