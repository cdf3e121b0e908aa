import { useLocalSearchParams } from "expo-router";
import LinkCustomerForm from "@/components/office/attention/LinkCustomerForm";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeJob } from "@/hooks/office/useOfficeJobs";

export default function LinkCustomerRoute() {
  const { t } = useWording();
  const { jobId } = useLocalSearchParams();
  return (
    <LoadedScreen query={useOfficeJob(jobId)} title={t("office.link.title")}>
      {(job) => <LinkCustomerForm job={job} />}
    </LoadedScreen>
  );
}
