import { useLocalSearchParams } from "expo-router";
import JobReport from "@/components/report/JobReport";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useJobReports } from "@/hooks/report/useJobReports";

export default function JobReportRoute() {
  const { t } = useWording();
  const { jobId } = useLocalSearchParams();
  return (
    <LoadedScreen query={useJobReports(jobId)} title={t("report.title")}>
      {(reports) => <JobReport reports={reports} />}
    </LoadedScreen>
  );
}
