import { useWording } from "@/contexts/WordingContext";
import { useShareFile } from "./useShareFile";

/** Shares the signed PDF of one of the job's reports. */
export function useShareReport(job) {
  const { t } = useWording();
  const { shareStored } = useShareFile();
  const name = `${t("jobs.sections.workReport")} ${job.number}`.replace(/\W+/g, "-");
  return (report) => shareStored(report.pdfRef, `${name}.pdf`, "application/pdf");
}
