import { TIME_TYPES } from "@voltdocket/domain/times";
import { View } from "react-native";
import Icon from "@/components/ui/Icon";
import Tappable from "@/components/ui/Tappable";
import Text from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";
import { useTheme } from "@/styles/theme";

export const TIME_ICONS = { work: "hammer-screwdriver", travel: "van-utility", break: "coffee-outline" };

/** One button for each type of time: yellow and Stop while it is `running`, else Start. */
export default function TimerButtons({ running, onStart, onStop }) {
  const { t } = useWording();
  const { colors } = useTheme();
  const { isCramped } = useLayout();

  return (
    <View className={isCramped ? "gap-2" : "flex-row gap-2"}>
      {TIME_TYPES.map((type) => {
        const isRunning = running.some((timer) => timer.type === type);
        const color = isRunning ? "onAccent" : "ink";
        return (
          <Tappable
            key={type}
            radius={16}
            onPress={() => (isRunning ? onStop(type) : onStart(type))}
            style={[
              { borderWidth: 1, borderColor: isRunning ? colors.onAccent : colors.outline },
              { backgroundColor: isRunning ? colors.accent : colors.card },
              !isCramped && { flex: 1 },
            ]}
            className={`items-center justify-center py-3 ${isCramped ? "flex-row gap-2 px-2" : "gap-1 px-1"}`}
          >
            <Icon name={isRunning ? "stop" : TIME_ICONS[type]} size={32} color={color} />
            <Text variant="label" color={color} className="text-center">
              {isRunning ? t(`times.stop.${type}`) : t(`times.start.${type}`)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
