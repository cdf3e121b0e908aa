import { View } from "react-native";
import Icon from "./Icon";
import Tappable from "./Tappable";
import Text from "./Text";

export default function Checkbox({ label, detail, value, onChange, ...props }) {
  return (
    <Tappable
      role="checkbox"
      aria-checked={Boolean(value)}
      radius={8}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3 py-1"
      {...props}
    >
      <Icon name={value ? "checkbox-marked" : "checkbox-blank-outline"} size={30} />
      <View className="flex-1">
        <Text>{label}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </Tappable>
  );
}
