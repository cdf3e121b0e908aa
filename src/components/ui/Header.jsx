import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";
import Button from "./Button";
import Text from "./Text";

const TITLE_ROOM = 150;
const roomFor = (label) => (label ? 48 + 10 * label.length : 0);

/** The dark bar on top, or a plain title inside the office's pane. `aside` stands opposite the title. */
export default function Header({ title, subtitle, onBack, action, aside }) {
  const { t } = useWording();
  const { room, isPane } = useLayout();
  const { top } = useSafeAreaInsets();
  const color = isPane ? "ink" : "onBar";
  const backLabel = onBack && t("common.back");
  const isStacked = Boolean(onBack || action) && room < roomFor(backLabel) + TITLE_ROOM + roomFor(action?.label);

  const titles = (
    <View className={isStacked ? "px-2 pb-2" : "flex-1 px-2"}>
      <Text role="heading" aria-level={1} variant={onBack && !isPane ? "heading" : "title"} color={color}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" color={isPane ? "muted" : "onBarMuted"}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );

  return (
    <View className={isPane ? "px-2" : "bg-bar px-2 pb-1.5"} style={{ paddingTop: isPane ? 12 : top + 6 }}>
      <View className="min-h-target flex-row flex-wrap items-center justify-between gap-x-1">
        {onBack && <Button kind="plain" color={color} icon="chevron-left" label={backLabel} onPress={onBack} />}
        {!isStacked && titles}
        {action && <Button kind="plain" color={color} {...action} />}
        {aside && <View className="px-2">{aside}</View>}
      </View>
      {isStacked && titles}
    </View>
  );
}
