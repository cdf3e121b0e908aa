import { router } from "expo-router";
import { View } from "react-native";
import Icon from "@/components/ui/Icon";
import Tappable from "@/components/ui/Tappable";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";

const ROUTES_BY_COUNT = {
  attentionJobCount: "/office/attention",
  sentOrderCount: "/office/orders",
  completedJobCount: "/office/export",
  exportedJobCount: "/office/export/past",
};

export default function TaskTiles({ summary }) {
  const { t, format } = useWording();
  return (
    <View className="flex-row flex-wrap gap-3">
      {Object.entries(ROUTES_BY_COUNT).map(([countName, route]) => (
        <View key={countName} className="grow basis-48 rounded-2xl border border-divider bg-card">
          <Tappable
            radius={16}
            onPress={() => router.navigate(route)}
            style={{ flexGrow: 1, justifyContent: "flex-start" }}
            className="px-4 py-3"
          >
            <View className="flex-row items-center justify-between">
              <Text variant="title">{format.number(summary[countName])}</Text>
              <Icon name="chevron-right" size={26} />
            </View>
            <Text variant="small" color="muted">
              {t(`office.overview.tiles.${countName}`, { count: summary[countName] })}
            </Text>
          </Tappable>
        </View>
      ))}
    </View>
  );
}
