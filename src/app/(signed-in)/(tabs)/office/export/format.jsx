import CsvFormatForm from "@/components/office/export/CsvFormatForm";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useCsvFormat } from "@/hooks/office/useExports";

export default function CsvFormatRoute() {
  const { t } = useWording();
  return (
    <LoadedScreen query={useCsvFormat()} title={t("office.format.title")}>
      {(csvFormat) => <CsvFormatForm csvFormat={csvFormat} />}
    </LoadedScreen>
  );
}
