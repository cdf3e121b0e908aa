import { useLocalSearchParams } from "expo-router";
import ExportDetail from "@/components/office/export/ExportDetail";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useExport } from "@/hooks/office/useExports";

export default function ExportRoute() {
  const { t } = useWording();
  const { exportId } = useLocalSearchParams();
  return (
    <LoadedScreen query={useExport(exportId)} title={t("common.officeSections.export")}>
      {(made) => <ExportDetail made={made} />}
    </LoadedScreen>
  );
}
