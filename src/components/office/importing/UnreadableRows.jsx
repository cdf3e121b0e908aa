import Card from "@/components/ui/Card";
import List from "@/components/ui/List";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";

const byPosition = (_, index) => String(index);

export default function UnreadableRows({ query, explanation, onBack }) {
  const { t, describe } = useWording();
  return (
    <Screen title={t("catalogueImport.unreadable.title")} onBack={onBack} scrolls={false}>
      <List
        query={query}
        keyOf={byPosition}
        header={<Text>{explanation}</Text>}
        renderItem={(row) => (
          <Card>
            <Text variant="strong">{t("catalogueImport.unreadable.place", { line: row.line, file: row.file })}</Text>
            <Text>{describe(row)}</Text>
            <Text variant="small" color="muted">
              {row.excerpt || row.articleNo}
            </Text>
          </Card>
        )}
      />
    </Screen>
  );
}
