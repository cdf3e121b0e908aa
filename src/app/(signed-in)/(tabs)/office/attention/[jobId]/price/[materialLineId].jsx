import { useLocalSearchParams } from "expo-router";
import PriceForm from "@/components/office/attention/PriceForm";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useMaterialRow } from "@/hooks/office/useOfficeJobs";

export default function PriceRoute() {
  const { t } = useWording();
  const { jobId, materialLineId } = useLocalSearchParams();
  return (
    <LoadedScreen query={useMaterialRow(jobId, materialLineId)} title={t("office.price.title")}>
      {({ job, row }) => <PriceForm job={job} row={row} />}
    </LoadedScreen>
  );
}
