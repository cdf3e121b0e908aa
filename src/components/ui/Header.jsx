import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";
import Button from "./Button";
import ScreenTitle from "./ScreenTitle";

const MIN_TITLE_WIDTH = 150;
const estimateButtonWidth = (label) => (label ? 48 + 10 * label.length : 0);

/** The dark app bar, or a plain title inside the office's pane. `aside` is rendered at the trailing edge. */
export default function Header({ title, subtitle, onBack, action, aside }) {
  const { t } = useWording();
  const { room, isPane } = useLayout();
  const { top } = useSafeAreaInsets();
  if (!title && !onBack) return isPane ? null : <View className="bg-bar" style={{ height: top }} />;

  const color = isPane ? "ink" : "onBar";
  const backLabel = onBack && t("common.back");
  const requiredWidth = estimateButtonWidth(backLabel) + MIN_TITLE_WIDTH + estimateButtonWidth(action?.label);
  const isStacked = Boolean(onBack || action) && room < requiredWidth;

  const titleElement = title ? (
    <ScreenTitle
      title={title}
      subtitle={subtitle}
      variant={onBack && !isPane ? "heading" : "title"}
      isOnBar={!isPane}
      className={isStacked ? "px-2 pb-2" : "flex-1 px-2"}
    />
  ) : null;

  return (
    <View className={isPane ? "px-2" : "bg-bar px-2 pb-1.5"} style={{ paddingTop: isPane ? 12 : top + 6 }}>
      <View className="min-h-target flex-row flex-wrap content-center items-center justify-between gap-x-1">
        {onBack && <Button kind="plain" color={color} icon="chevron-left" label={backLabel} onPress={onBack} />}
        {!isStacked && titleElement}
        {action && <Button kind="plain" color={color} {...action} />}
        {aside && <View className="px-2">{aside}</View>}
      </View>
      {isStacked && titleElement}
    </View>
  );
}
