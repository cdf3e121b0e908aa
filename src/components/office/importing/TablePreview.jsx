import { View } from "react-native";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";
import { listColumns } from "./tableColumns";

const MAX_COLUMN_COUNT = 12;

/** The file's first columns with example values. Columns wrap, so that no horizontal swipe is needed. */
export default function TablePreview({ fileName, table }) {
  const { t } = useWording();
  const rows = table.rows.slice(0, useLayout().isWide ? 2 : 1);
  const columns = listColumns(table).filter(({ heading, examples }) => heading || examples.length > 0);
  const hiddenCount = columns.length - MAX_COLUMN_COUNT;

  return (
    <Card title={t("catalogueImport.columns.preview", { fileName })}>
      <View className="flex-row flex-wrap gap-2">
        {columns.slice(0, MAX_COLUMN_COUNT).map(({ index, letter, heading }) => (
          <View key={letter} className="max-w-full overflow-hidden rounded-lg border border-divider">
            <View className="bg-soft px-2.5 py-1">
              <Text variant="label">{heading ? `${letter}: ${heading}` : letter}</Text>
            </View>
            <View className="px-2.5 py-1">
              <Text variant="small">{rows.map(({ cells }) => cells[index]).join("\n")}</Text>
            </View>
          </View>
        ))}
      </View>
      {hiddenCount > 0 && (
        <Text variant="small" color="muted">
          {t("catalogueImport.columns.hidden", { count: hiddenCount })}
        </Text>
      )}
    </Card>
  );
}
