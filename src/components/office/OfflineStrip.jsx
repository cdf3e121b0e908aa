import { View } from "react-native";
import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";

/** Office screens keep their last response while the server is unreachable. This marks it as stale. */
export default function OfflineStrip() {
  const { t } = useWording();
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 bg-soft px-4 py-1">
      <Icon name="cloud-off-outline" size={20} />
      <Text variant="label">{t("office.offline")}</Text>
    </View>
  );
}
