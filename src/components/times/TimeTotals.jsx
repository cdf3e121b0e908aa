import { TIME_TYPES } from "@voltdocket/domain/times";
import { View } from "react-native";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";

export default function TimeTotals({ totals }) {
  const { t, format } = useWording();
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {TIME_TYPES.map((type) => (
        <View key={type} accessible className="grow">
          <Text variant="small" color="muted">
            {t(`times.types.${type}`)}
          </Text>
          <Text variant="strong">{format.duration(totals[type])}</Text>
        </View>
      ))}
    </View>
  );
}
