import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useSyncDecisions } from "@/hooks/sync/useSyncDecisions";

/** Offers everything that a restored server lacks in one go. */
export default function RestoreCard({ items }) {
  const { t } = useWording();
  const { sendAgain } = useSyncDecisions();
  if (items.length === 0) return null;
  return (
    <Card title={t("sync.restore.title")}>
      <Text>{t("sync.restore.message", { count: items.length })}</Text>
      <Button icon="cloud-upload-outline" label={t("sync.restore.sendAll")} onPress={() => sendAgain(items)} />
    </Card>
  );
}
