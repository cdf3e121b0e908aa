import { useLocalSearchParams } from "expo-router";
import SignedReport from "@/components/report/SignedReport";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useSignedReport } from "@/hooks/report/useJobReports";

export default function SignedReportRoute() {
  const { t } = useWording();
  const { jobId, workReportId } = useLocalSearchParams();
  return (
    <LoadedScreen query={useSignedReport(jobId, workReportId)} title={t("report.title")}>
      {(signed) => <SignedReport {...signed} />}
    </LoadedScreen>
  );
}
