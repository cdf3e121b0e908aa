import { View } from "react-native";
import { ProgressBar } from "react-native-paper";
import Text from "./Text";

/** `share` runs from 0 to 1. Leave it out while the total is unknown. */
export default function Progress({ label, share }) {
  return (
    <View className="gap-2">
      <Text variant="small" color="muted">
        {label}
      </Text>
      <View className="h-2.5 overflow-hidden rounded-full">
        <ProgressBar aria-label={label} progress={share ?? 0} indeterminate={share == null} style={{ height: 10 }} />
      </View>
    </View>
  );
}
