import { Fragment } from "react";
import ButtonRow from "@/components/ui/ButtonRow";
import Card from "@/components/ui/Card";
import Divider from "@/components/ui/Divider";
import Fact from "@/components/ui/Fact";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { useSyncDecisions } from "@/hooks/sync/useSyncDecisions";
import { describeDifferences } from "@/services/sync/describeItems";
import ItemName from "./ItemName";

function BothVersions({ item: { entity, record, shown } }) {
  const wording = useWording();
  const { t } = wording;
  if (record.deleted) return <Text>{t("sync.conflict.deletedHere")}</Text>;
  if (!shown) return <Text>{t("sync.conflict.deletedThere")}</Text>;
  return describeDifferences(entity, record, shown, wording).map(({ field, label, mine, theirs }, index) => (
    <Fragment key={field}>
      {index > 0 && <Divider />}
      <Fact label={t("sync.conflict.now", { label })} value={theirs} />
      <Fact label={t("sync.conflict.mine")} value={mine} />
    </Fragment>
  ));
}

export default function ConflictCard({ item }) {
  const { t } = useWording();
  const { userId } = useWorkspace();
  const { keepTheirs, preferMine } = useSyncDecisions();
  const person = item.changedBy === userId ? "me" : "colleague";
  const who = item.changedBy ? person : "office";
  const what = t(item.entity === "job" ? "sync.conflict.job" : "sync.conflict.entry");

  return (
    <Card>
      <ItemName
        item={{ ...item, record: item.shown ?? item.record }}
        headline={t(`sync.conflict.by.${who}`, { what })}
      />
      <BothVersions item={item} />
      <ButtonRow
        actions={[
          { label: t("sync.conflict.keepTheirs"), onPress: () => keepTheirs(item) },
          { label: t("sync.conflict.useMine"), onPress: () => preferMine(item) },
        ]}
      />
    </Card>
  );
}
