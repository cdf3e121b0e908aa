import { router } from "expo-router";
import { inOneLine } from "@/components/office/jobs/inOneLine";
import Card from "@/components/ui/Card";
import EmptyState from "@/components/ui/EmptyState";
import List from "@/components/ui/List";
import Pill from "@/components/ui/Pill";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { usePastExports } from "@/hooks/office/useExports";

function ExportCard({ made }) {
  const { t, format } = useWording();
  const count = made.uninvoicedCount;
  return (
    <Card
      title={t("office.export.numbered", { number: made.number })}
      onPress={() => router.navigate(`/office/export/${made.id}`)}
    >
      <Text variant="small" color="muted">
        {inOneLine(
          t("office.export.jobCount", { count: made.jobIds.length }),
          format.dateTime(made.createdAt),
          made.userName,
        )}
      </Text>
      {count > 0 ? (
        <Pill tone="waiting" label={t("office.invoiced.open", { count })} />
      ) : (
        <Pill tone="good" label={t("jobs.statuses.invoiced")} />
      )}
    </Card>
  );
}

export default function PastExports() {
  const { t } = useWording();
  const pastExports = usePastExports();
  return (
    <Screen title={t("office.export.past")} scrolls={false}>
      <List
        query={pastExports}
        renderItem={(made) => <ExportCard made={made} />}
        empty={<EmptyState icon="history" title={t("office.export.noPast")} message={t("office.export.noPastHint")} />}
      />
    </Screen>
  );
}
