import { keepPreviousData } from "@tanstack/react-query";
import { readTodaysJobs } from "@/database/jobQueries";
import { readRunningTimers, readTodaysEntries } from "@/database/timeQueries";
import { localDate } from "@/utils/dates";
import { useLocalQuery } from "../useLocalQuery";

const withJobs = (records, timers) =>
  Promise.all(timers.map(async (timer) => ({ ...timer, job: await records.get("job", timer.jobId) })));

/** My running timers, each with its `job` unless I have been taken off it. */
export const useRunningTimers = () =>
  useLocalQuery(["runningTimers"], async ({ records, userId }) =>
    withJobs(records, await readRunningTimers(records, userId)),
  );

/** What Today shows: `{ jobs, entries, running }`. */
export const useDay = (now) =>
  useLocalQuery(
    ["day", localDate(now)],
    async ({ records, userId }) => {
      const entries = await readTodaysEntries(records, userId, now);
      const running = await withJobs(
        records,
        entries.filter((entry) => !entry.end),
      );
      return { jobs: await readTodaysJobs(records, now), entries, running };
    },
    { placeholderData: keepPreviousData },
  );

export const useActivityTypes = () => useLocalQuery(["activityTypes"], ({ master }) => master.activityTypes());
