import { View } from "react-native";
import Icon from "@/components/ui/Icon";
import Tappable from "@/components/ui/Tappable";
import Text from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";

/** A row that ends in what looks like an Add button. The whole row is the target. */
export default function AddRow({ onPress, children }) {
  const { t } = useWording();
  const { room, isCramped } = useLayout();
  return (
    <Tappable
      radius={8}
      onPress={onPress}
      className={`gap-2 py-1.5 ${isCramped ? "items-start" : "flex-row items-center"}`}
    >
      <View className={isCramped ? "w-full gap-0.5" : "flex-1 gap-0.5"}>{children}</View>
      <View className="min-h-target flex-row items-center gap-1 rounded-[28px] border border-outline px-4">
        {room >= 360 && <Icon name="plus" />}
        <Text variant="strong">{t("material.add")}</Text>
      </View>
    </Tappable>
  );
}
