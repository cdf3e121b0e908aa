import { useLocalSearchParams } from "expo-router";
import OfficeJobDetail from "@/components/office/jobs/OfficeJobDetail";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeJob } from "@/hooks/office/useOfficeJobs";

export default function OfficeJobRoute() {
  const { t } = useWording();
  const { jobId } = useLocalSearchParams();
  return (
    <LoadedScreen query={useOfficeJob(jobId)} title={t("jobs.job")}>
      {(job) => <OfficeJobDetail job={job} />}
    </LoadedScreen>
  );
}
