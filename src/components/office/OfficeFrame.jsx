import { router, useSegments } from "expo-router";
import { useMemo } from "react";
import { ScrollView, View } from "react-native";
import Header from "@/components/ui/Header";
import Icon from "@/components/ui/Icon";
import LicenceBanner from "@/components/ui/LicenceBanner";
import Pill from "@/components/ui/Pill";
import Tappable from "@/components/ui/Tappable";
import Text from "@/components/ui/Text";
import { FrameContext, useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeSummary, useSectionCounts } from "@/hooks/office/useOfficeSummary";
import { useTheme } from "@/styles/theme";
import OfflineStrip from "./OfflineStrip";
import { OFFICE_SECTIONS } from "./sections";

const MAX_BADGE_COUNT = 99;

function SideItem({ section, label, icon, count = 0 }) {
  const { t, format } = useWording();
  const { colors } = useTheme();
  const segments = useSegments();
  const segment = segments[segments.indexOf("office") + 1];
  const isCurrent = (segment === "licence" ? "company" : segment) === section;
  const color = isCurrent ? "onPrimary" : "ink";

  function open() {
    router.dismissTo("/office");
    if (section) router.push(`/office/${section}`);
  }

  return (
    <Tappable
      radius={12}
      aria-label={label}
      accessibilityHint={count > 0 ? t("office.overview.waiting", { number: format.number(count) }) : undefined}
      aria-current={isCurrent ? "page" : undefined}
      onPress={open}
      style={isCurrent && { backgroundColor: colors.primary }}
      className="flex-row items-center gap-3 px-3"
    >
      <Icon name={icon} color={color} />
      <Text variant={isCurrent ? "strong" : "body"} color={color} className="grow">
        {label}
      </Text>
      {count > 0 && (
        <View>
          <Pill tone="waiting" label={count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count)} />
        </View>
      )}
    </Tappable>
  );
}

/** On a tablet, the office's screens share one header and a side list. On a phone they stand alone. */
export default function OfficeFrame({ children }) {
  const { t } = useWording();
  const { isWide } = useLayout();
  const counts = useSectionCounts();
  const { data: summary, error } = useOfficeSummary();
  const isStale = Boolean(summary) && error?.code === "unreachable";
  const frame = useMemo(
    () => ({ hasTabBar: true, isPane: isWide, strip: isStale && <OfflineStrip /> }),
    [isWide, isStale],
  );

  return (
    <View className="flex-1 bg-page">
      {isWide && <Header title={t("common.tabs.office")} aside={<LicenceBanner isSmall />} />}
      <View className="flex-1 flex-row">
        {isWide && (
          <View role="navigation" className="w-1/4 min-w-[272px] max-w-80 border-r border-divider bg-card">
            <ScrollView contentContainerClassName="gap-2 p-3">
              <SideItem label={t("common.officeStart")} icon="view-dashboard-outline" />
              {OFFICE_SECTIONS.map(([section, icon]) => (
                <SideItem
                  key={section}
                  section={section}
                  label={t(`common.officeSections.${section}`)}
                  icon={icon}
                  count={counts[section]}
                />
              ))}
            </ScrollView>
          </View>
        )}
        <View className="flex-1">
          <FrameContext value={frame}>{children}</FrameContext>
        </View>
      </View>
    </View>
  );
}
