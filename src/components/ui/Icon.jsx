import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useTheme } from "@/styles/theme";

/** Always stands beside a word, so screen readers skip it. */
export default function Icon({ name, size = 24, color = "ink" }) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
