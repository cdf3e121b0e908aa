import { View } from "react-native";
import Choice from "@/components/ui/Choice";
import Text from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";

/** One choice about how a file is read, with an `example` from the file under it. Two fit side by side on a tablet. */
export default function Setting({ as: Control = Choice, example, ...choice }) {
  const { isWide } = useLayout();
  return (
    <View className={`gap-1.5 ${isWide ? "w-[48.5%]" : "w-full"}`}>
      <Text variant="strong">{choice.label}</Text>
      <Control {...choice} />
      {example ? (
        <Text variant="small" color="muted">
          {example}
        </Text>
      ) : null}
    </View>
  );
}
