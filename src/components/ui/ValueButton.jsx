import { useTheme } from "@/styles/theme";
import Icon from "./Icon";
import Tappable from "./Tappable";
import Text from "./Text";

/** Looks like a field, and opens something to choose its value from. */
export default function ValueButton({ label, value, icon, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Tappable
      aria-label={`${label}: ${value}`}
      radius={14}
      style={[{ borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.card }, style]}
      className="flex-row items-center gap-2 px-4 py-1"
      {...props}
    >
      <Text className="grow">{value}</Text>
      <Icon name={icon} />
    </Tappable>
  );
}
