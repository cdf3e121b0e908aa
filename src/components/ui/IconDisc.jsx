import { View } from "react-native";
import Icon from "./Icon";
import { TONES } from "./tones";

export default function IconDisc({ name, tone = "neutral", size = 44 }) {
  const { ground, color } = TONES[tone];
  return (
    <View className={`items-center justify-center rounded-full ${ground}`} style={{ width: size, height: size }}>
      <Icon name={name} size={Math.round(size * 0.56)} color={color} />
    </View>
  );
}
