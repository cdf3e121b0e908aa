import { DECIMAL_MARKS } from "@voltdocket/domain/office";
import { router } from "expo-router";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import { useWording } from "@/contexts/WordingContext";
import { useCsvFormat } from "@/hooks/office/useExports";

export default function ExportLinks() {
  const { t } = useWording();
  const { data: csvFormat } = useCsvFormat();
  const formatInWords =
    csvFormat &&
    t("office.format.current", {
      separator: t(`office.format.marks.${csvFormat.separator}`),
      example: `12${DECIMAL_MARKS[csvFormat.decimalMark]}50`,
    });

  return (
    <RowCard>
      <Row
        icon="history"
        title={t("office.export.past")}
        detail={t("office.export.pastHint")}
        onPress={() => router.navigate("/office/export/past")}
      />
      <Row
        icon="file-delimited-outline"
        title={t("office.format.title")}
        detail={formatInWords}
        onPress={() => router.navigate("/office/export/format")}
      />
    </RowCard>
  );
}
