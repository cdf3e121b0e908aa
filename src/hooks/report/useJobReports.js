import { isLocked } from "@voltdocket/domain/jobs";
import { newestFirst, standingReport } from "@voltdocket/domain/reports";
import { useAccount } from "@/contexts/AccountContext";
import { useWording } from "@/contexts/WordingContext";
import { readJob } from "@/database/jobQueries";
import { useLocalQuery } from "@/hooks/useLocalQuery";
import { previewReport } from "@/services/report/previewReport";
import { localTimeZone } from "@/utils/dates";

/** A job's `standing` report, those it `replaced`, and a `preview` of what could be signed now. */
export function useJobReports(jobId, options) {
  const { session } = useAccount();
  const { language } = useWording();

  async function read(workspace) {
    const { job, records } = (await readJob(workspace.records, jobId)) ?? {};
    if (!job) return null;
    // Before the first release, the phone knows only the company's name.
    const company = (await workspace.master.company()) ?? session.company;
    const reports = newestFirst(records.workReport);
    const standing = isLocked(job) ? reports[0] : standingReport(job, records);
    return {
      job,
      standing,
      replaced: reports.filter((report) => report !== standing),
      runningTimers: records.timeEntry.filter((entry) => !entry.end),
      preview: previewReport({ job, records, company, user: session.user, language, timeZone: localTimeZone() }),
    };
  }

  return useLocalQuery(["reports", jobId, language], read, options);
}

/** `{ report, isReplaced }`, or null if the job has no such report. */
export const useSignedReport = (jobId, reportId) =>
  useJobReports(jobId, {
    select(reports) {
      const report = reports && [reports.standing, ...reports.replaced].find((signed) => signed?.id === reportId);
      return report ? { report, isReplaced: report !== reports.standing } : null;
    },
  });
