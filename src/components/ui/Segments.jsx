import { View } from "react-native";
import { useTheme } from "@/styles/theme";
import Tappable from "./Tappable";
import Text from "./Text";

/** Up to five `options` (`{ value, label }`) as buttons, of which one is chosen. */
export default function Segments({ label, options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            radius={12}
            onPress={() => onChange(option.value)}
            style={{ flexGrow: 1, backgroundColor: isChosen ? colors.primary : colors.soft }}
            className="items-center justify-center px-1.5 py-1"
          >
            <Text variant="label" color={isChosen ? "onPrimary" : "ink"} className="text-center">
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
