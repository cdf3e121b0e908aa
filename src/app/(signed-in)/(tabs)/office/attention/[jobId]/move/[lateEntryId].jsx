import { useLocalSearchParams } from "expo-router";
import MoveLateEntry from "@/components/office/attention/MoveLateEntry";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useLateEntry } from "@/hooks/office/useOfficeJobs";

export default function MoveLateEntryRoute() {
  const { t } = useWording();
  const { jobId, lateEntryId } = useLocalSearchParams();
  return (
    <LoadedScreen query={useLateEntry(jobId, lateEntryId)} title={t("office.late.confirmMove")}>
      {(entry) => <MoveLateEntry entry={entry} />}
    </LoadedScreen>
  );
}
