import { View } from "react-native";
import Text from "@/components/ui/Text";

/** One line of the table of samples. `children` fill its last column. */
export default function SampleColumns({ variant = "small", number, text, unit, price, children }) {
  return (
    <View className="flex-row items-center gap-3 py-2.5">
      <Text variant={variant} className="w-[13%]">
        {number}
      </Text>
      <Text variant={variant} className="flex-1">
        {text}
      </Text>
      <Text variant={variant} className="w-[9%]">
        {unit}
      </Text>
      <Text variant={variant} className="w-[18%]">
        {price}
      </Text>
      <View className="w-[21%] gap-1">{children}</View>
    </View>
  );
}
