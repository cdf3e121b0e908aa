import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";

export default function LastSync({ device: { lastSyncAt } }) {
  const { t, format } = useWording();
  return (
    <Text variant="small" color="muted">
      {lastSyncAt ? t("team.devices.lastSync", { when: format.moment(lastSyncAt) }) : t("team.devices.neverSynced")}
    </Text>
  );
}
