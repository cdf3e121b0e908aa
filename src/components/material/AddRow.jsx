import { View } from "react-native";
import Icon from "@/components/ui/Icon";
import Tappable from "@/components/ui/Tappable";
import Text from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";

/** A row that ends in what looks like an Add button, kept narrow so that most texts fit one line. The whole row is the target. */
export default function AddRow({ onPress, children }) {
  const { t } = useWording();
  const { isCramped } = useLayout();
  return (
    <Tappable
      radius={8}
      onPress={onPress}
      className={`gap-2 py-1 ${isCramped ? "items-start" : "flex-row items-center"}`}
    >
      <View className={isCramped ? "w-full gap-0.5" : "flex-1 gap-0.5"}>{children}</View>
      <View
        className={`min-h-target min-w-target items-center justify-center rounded-2xl border border-outline ${isCramped ? "flex-row gap-1 px-4" : "px-1.5"}`}
      >
        <Icon name="plus" size={22} />
        <Text variant="label">{t("material.add")}</Text>
      </View>
    </Tappable>
  );
}
