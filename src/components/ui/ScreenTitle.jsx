import { View } from "react-native";
import Text from "./Text";

export default function ScreenTitle({ title, subtitle, variant, isOnBar, className }) {
  return (
    <View className={className}>
      <Text role="heading" aria-level={1} variant={variant} color={isOnBar ? "onBar" : "ink"}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" color={isOnBar ? "onBarMuted" : "muted"}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
