import { View } from "react-native";
import NumberField from "@/components/form/NumberField";
import Button from "@/components/ui/Button";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";

export default function OrderLine({ line: { text, articleNo, unit }, index, onRemove }) {
  const { t, format } = useWording();
  const remove = t("orders.lines.remove");
  return (
    <NumberField
      name={`lines.${index}.quantity`}
      label={text}
      hint={articleNo}
      trailing={
        <View className="flex-row flex-wrap items-center justify-end gap-x-3">
          <Text>{format.unit(unit)}</Text>
          <Button kind="link" label={remove} aria-label={`${remove}: ${text}`} onPress={onRemove} />
        </View>
      }
    />
  );
}
