import { View } from "react-native";
import Icon from "./Icon";
import Tappable from "./Tappable";
import Text from "./Text";

const ICONS_BY_ROLE = {
  checkbox: { checked: "checkbox-marked", unchecked: "checkbox-blank-outline" },
  radio: { checked: "radiobox-marked", unchecked: "radiobox-blank" },
};

export default function Checkbox({ role = "checkbox", label, detail, value, onChange, ...props }) {
  const icons = ICONS_BY_ROLE[role];
  return (
    <Tappable
      role={role}
      aria-checked={Boolean(value)}
      radius={8}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3 py-1"
      {...props}
    >
      <Icon name={value ? icons.checked : icons.unchecked} size={30} />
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
