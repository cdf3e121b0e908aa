import { View } from "react-native";
import Icon from "./Icon";
import Text from "./Text";
import { TONES } from "./tones";

export default function Pill({ label, icon, tone = "neutral" }) {
  const { ground, color } = TONES[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 self-start rounded-2xl px-2.5 py-0.5 ${ground}`}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="small" color={color}>
        {label}
      </Text>
    </View>
  );
}
