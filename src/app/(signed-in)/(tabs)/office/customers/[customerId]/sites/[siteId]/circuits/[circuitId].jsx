import { useLocalSearchParams } from "expo-router";
import CircuitForm from "@/components/office/customers/CircuitForm";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useDirectoryEntry } from "@/hooks/useDirectoryEntry";

export default function CircuitRoute() {
  const { t } = useWording();
  const { siteId, circuitId } = useLocalSearchParams();
  return (
    <LoadedScreen
      query={useDirectoryEntry("/office/circuits", circuitId, { siteId })}
      title={t("directory.edit.circuit")}
    >
      {(circuit) => <CircuitForm circuit={circuit} />}
    </LoadedScreen>
  );
}
