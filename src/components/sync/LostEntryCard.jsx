import ButtonRow from "@/components/ui/ButtonRow";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useSyncDecisions } from "@/hooks/sync/useSyncDecisions";
import ItemName from "./ItemName";

/** An insert, edit or delete that a restored server lacks. */
export default function LostEntryCard({ item }) {
  const { t } = useWording();
  const { sendAgain, discard, cancelDelete } = useSyncDecisions();
  const isDelete = item.record.deleted;
  const actions = isDelete
    ? [
        { label: t("sync.restore.deleteAgain"), onPress: () => sendAgain([item]) },
        { label: t("sync.restore.keep"), onPress: () => cancelDelete(item) },
      ]
    : [
        { label: t("sync.sendAgain"), onPress: () => sendAgain([item]) },
        { label: t("sync.discard.button"), kind: "danger", onPress: () => discard(item) },
      ];

  return (
    <Card>
      <ItemName item={item} />
      <Text>{t(isDelete ? "sync.restore.deleted" : "sync.restore.missing")}</Text>
      <ButtonRow actions={actions} />
    </Card>
  );
}
