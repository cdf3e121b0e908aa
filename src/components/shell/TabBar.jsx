import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Icon from "@/components/ui/Icon";
import Tappable from "@/components/ui/Tappable";
import Text from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { useStore } from "@/hooks/useStore";

const ICONS = { index: "calendar-today", jobs: "briefcase-outline", sync: "sync", office: "office-building-outline" };
const TAB_ROOM = 76;

function Tab({ name, isSelected, basis, onPress, count = 0, countLabel }) {
  const { t } = useWording();
  const { isCramped } = useLayout();
  const color = isSelected ? "onBar" : "onBarMuted";
  const tab = t(`common.tabs.${name}`);

  return (
    <Tappable
      role="tab"
      aria-selected={isSelected}
      aria-label={count > 0 ? t(countLabel, { tab, count }) : tab}
      onPress={onPress}
      style={{ flexGrow: 1, flexBasis: basis, justifyContent: "flex-start" }}
      className={`items-center justify-center border-t-4 py-1 ${isSelected ? "border-accent" : "border-bar"} ${isCramped ? "flex-row-reverse flex-wrap gap-x-1" : ""}`}
    >
      <View className="flex-row items-center gap-1">
        {!isCramped && <Icon name={ICONS[name]} size={28} color={color} />}
        {count > 0 && (
          <View className="min-w-6 items-center rounded-full bg-accent px-1.5">
            <Text variant="label" color="onAccent">
              {count > 99 ? "99+" : count}
            </Text>
          </View>
        )}
      </View>
      <Text variant={isSelected ? "label" : "small"} color={color}>
        {tab}
      </Text>
    </Tappable>
  );
}

/** Our own bar, since the stock one has a fixed height and cuts off enlarged labels. */
export default function TabBar({ state, navigation, insets }) {
  const { room } = useLayout();
  const { pendingCount, problemCount } = useStore(useWorkspace().sync);
  if (useKeyboardState((keyboard) => keyboard.isVisible)) return null;

  const syncBadge =
    problemCount > 0
      ? { count: problemCount, countLabel: "common.tabToCheck" }
      : { count: pendingCount, countLabel: "common.tabWaiting" };

  function open(route, isSelected) {
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name);
  }

  return (
    <View role="tablist" className="flex-row flex-wrap bg-bar" style={{ paddingBottom: insets.bottom }}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name}
          isSelected={state.index === index}
          basis={room < TAB_ROOM * state.routes.length ? "50%" : 0}
          onPress={() => open(route, state.index === index)}
          {...(route.name === "sync" && syncBadge)}
        />
      ))}
    </View>
  );
}
