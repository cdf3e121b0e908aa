import { View } from "react-native";
import { useTheme } from "@/styles/theme";
import Heading from "./Heading";
import Icon from "./Icon";
import Tappable from "./Tappable";

/** With `onPress` the whole card is one target, and must hold no other. */
export default function Card({ title, onPress, children }) {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.card, borderColor: colors.divider, borderWidth: 1 };
  const heading = title ? <Heading>{title}</Heading> : null;

  if (!onPress) {
    return (
      <View className="gap-2 rounded-2xl p-4" style={surface}>
        {heading}
        {children}
      </View>
    );
  }
  return (
    <Tappable radius={16} onPress={onPress} style={surface} className="flex-row gap-2 p-4">
      <View className="flex-1 gap-1">
        {heading}
        {children}
      </View>
      <Icon name="chevron-right" size={26} />
    </Tappable>
  );
}
