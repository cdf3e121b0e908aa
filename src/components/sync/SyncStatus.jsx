import { View } from "react-native";
import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useSyncSummary } from "@/hooks/sync/useSyncSummary";

/** Says where my work is: saved on this phone, waiting to send, or with the office. */
export default function SyncStatus() {
  const { t } = useWording();
  const { icon, headline, offline, lastSync, pendingCount, problemCount } = useSyncSummary();
  const sentences = [
    offline,
    pendingCount > 0 ? t("sync.savedAndWaiting", { count: pendingCount }) : headline,
    pendingCount > 0 && problemCount > 0 && t("sync.toCheck", { count: problemCount }),
    lastSync,
  ];

  return (
    <View className="flex-row items-center gap-2">
      <Icon name={offline ? "cloud-off-outline" : icon} color="muted" />
      <Text variant="small" color="muted" className="flex-1">
        {`${sentences.filter(Boolean).join(". ")}.`}
      </Text>
    </View>
  );
}
