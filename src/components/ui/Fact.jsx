import { View } from "react-native";
import Text from "./Text";

/** A value under its label. Shows nothing for an empty one. */
export default function Fact({ label, value }) {
  if (value == null || value === "") return null;
  return (
    <View className="max-w-full">
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text>{value}</Text>
    </View>
  );
}
