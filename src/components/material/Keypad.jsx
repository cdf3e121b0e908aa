import { useState } from "react";
import { View } from "react-native";
import Icon from "@/components/ui/Icon";
import Tappable from "@/components/ui/Tappable";
import Text from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";
import { useTheme } from "@/styles/theme";
import { DELETE_KEY, pressKey } from "@/utils/keypad";

const DIGIT_ROWS = ["123", "456", "789"].map((digits) => [...digits]);

/**
 * A number with large keys under it. The first key replaces the `value` it starts with.
 * `unit` stands beside the number and `note` under it.
 */
export default function Keypad({ label, value, onChange, unit, note, isWhole, isInvalid, isResting }) {
  const { t, format } = useWording();
  const { colors } = useTheme();
  const { room, isCramped } = useLayout();
  const [isUntouched, setIsUntouched] = useState(true);
  const lastRow = isWhole ? ["0"] : [".", "0"];
  const rows = [...DIGIT_ROWS, ...(isCramped ? [lastRow, [DELETE_KEY]] : [[...lastRow, DELETE_KEY]])];
  const names = { ".": t("material.keypad.point"), [DELETE_KEY]: t("material.keypad.erase") };

  function press(key) {
    onChange(pressKey(isUntouched && key !== DELETE_KEY ? "" : value, key));
    setIsUntouched(false);
  }

  const renderKey = (key) => (
    <Tappable
      key={key}
      aria-label={names[key]}
      radius={14}
      disabled={isResting}
      onPress={() => press(key)}
      style={{
        flexGrow: isWhole && key === "0" ? 2 : 1,
        flexBasis: isWhole && key === "0" ? 8 : 0,
        backgroundColor: colors.soft,
      }}
      className="items-center justify-center"
    >
      <View className="min-h-key flex-row items-center gap-1">
        {key === DELETE_KEY && room >= 360 && <Icon name="backspace-outline" />}
        <Text variant={key === DELETE_KEY ? "label" : "title"}>
          {key === DELETE_KEY ? names[key] : key.replace(".", format.decimalMark)}
        </Text>
      </View>
    </Tappable>
  );

  return (
    <View className="gap-2">
      <View className={isCramped ? "gap-2" : "flex-row items-center gap-2"}>
        <View
          role="status"
          aria-live="polite"
          aria-label={`${label} ${value.replace(".", format.decimalMark)}`}
          className={`min-h-[58px] grow items-start justify-center rounded-[14px] border-2 px-3 ${isInvalid ? "border-bad" : "border-ink"}`}
        >
          <Text
            variant={isCramped ? "heading" : "display"}
            className={`rounded-md px-1 ${isUntouched ? "bg-soft" : ""}`}
          >
            {value.replace(".", format.decimalMark)}
          </Text>
        </View>
        {unit && <View className="min-w-28 shrink">{unit}</View>}
      </View>
      {note}
      {rows.map((keys) => (
        <View key={keys[0]} className="flex-row gap-2">
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}
