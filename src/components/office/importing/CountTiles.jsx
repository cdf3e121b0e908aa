import { View } from "react-native";
import Tappable from "@/components/ui/Tappable";
import Text from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";

/** `tiles` are `{ label, count }`. The tile of unreadable rows comes last, and leads to them. */
export default function CountTiles({ tiles, unreadableCount, onShowUnreadable }) {
  const { t, format } = useWording();
  const { isWide, isCramped } = useLayout();
  const share = isCramped ? "basis-full" : isWide ? "basis-40" : "basis-2/5";
  const frame = `grow rounded-2xl border border-divider ${share}`;
  const unreadable = { label: t("catalogueImport.counts.unreadable"), count: unreadableCount };

  return (
    <View className="flex-row flex-wrap gap-3">
      {(unreadableCount > 0 ? tiles : [...tiles, unreadable]).map(({ label, count }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${format.number(count)} ${label}`}
          className={`${frame} bg-card px-4 py-3`}
        >
          <Text variant="title">{format.number(count)}</Text>
          <Text variant="small" color="muted">
            {label}
          </Text>
        </View>
      ))}
      {unreadableCount > 0 && (
        <View className={`${frame} bg-badGround`}>
          <Tappable
            radius={16}
            onPress={onShowUnreadable}
            style={{ flexGrow: 1, justifyContent: "flex-start" }}
            className="px-4 py-3"
          >
            <Text variant="title" color="bad">
              {format.number(unreadableCount)}
            </Text>
            <Text variant="small" color="bad">
              {`${unreadable.label} · `}
              <Text variant="label" color="bad" className="underline">
                {t("common.show")}
              </Text>
            </Text>
          </Tappable>
        </View>
      )}
    </View>
  );
}
