import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useWording } from "@/contexts/WordingContext";
import { useTheme } from "@/styles/theme";
import Button from "./Button";
import Icon from "./Icon";
import Sheet from "./Sheet";
import Text from "./Text";
import ValueButton from "./ValueButton";

/** The phone's own picker, for more than five `options` (`{ value, label }`). */
export default function Select({ label, options, value, onChange }) {
  const { t } = useWording();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const hasChoice = options.some((option) => option.value === value);
  const items = hasChoice ? options : [{ value, label: t("common.choose") }, ...options];
  const chosen = items.findIndex((item) => item.value === value);

  // Positions stand in for the values, which the pickers would turn into text.
  const picker = (props) => (
    <Picker
      accessibilityLabel={label}
      selectedValue={String(chosen)}
      onValueChange={(_, index) => onChange(items[index].value)}
      {...props}
    >
      {items.map((item, index) => (
        <Picker.Item key={index} value={String(index)} label={item.label} />
      ))}
    </Picker>
  );

  // The picker is a tall wheel on iOS, so it opens in a sheet.
  if (Platform.OS === "ios") {
    const close = () => setIsOpen(false);
    return (
      <>
        <ValueButton label={label} value={items[chosen].label} icon="chevron-down" onPress={() => setIsOpen(true)} />
        {isOpen && (
          <Sheet title={label} onClose={close} footer={<Button kind="main" label={t("common.done")} onPress={close} />}>
            {picker({ itemStyle: { color: colors.ink } })}
          </Sheet>
        )}
      </>
    );
  }

  // Elsewhere it lies unseen over our own box, whose text can wrap and grow.
  return (
    <View className="rounded-[14px] border border-outline bg-card">
      <View aria-hidden className="min-h-target flex-row items-center gap-2 px-4 py-1">
        <Text className="grow">{items[chosen].label}</Text>
        <Icon name="chevron-down" />
      </View>
      {picker({ prompt: label, style: [StyleSheet.absoluteFill, { width: "100%", height: "100%", opacity: 0 }] })}
    </View>
  );
}
