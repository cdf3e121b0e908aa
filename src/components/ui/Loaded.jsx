import { ActivityIndicator, View } from "react-native";
import { useWording } from "@/contexts/WordingContext";
import { useHasLasted } from "@/hooks/useHasLasted";
import { useTheme } from "@/styles/theme";
import EmptyState from "./EmptyState";
import Text from "./Text";

// The phone's own data comes sooner than this, and then nothing flickers.
const NOTICEABLE_MILLIS = 250;

function Waiting() {
  const { t } = useWording();
  const { colors } = useTheme();
  if (!useHasLasted(NOTICEABLE_MILLIS)) return null;
  return (
    <View className="items-center gap-3 py-12">
      <ActivityIndicator size="large" color={colors.ink} aria-hidden />
      <Text color="muted">{t("common.loading")}</Text>
    </View>
  );
}

/** Calls `children` with the query's data, and until then shows its loading, offline or error state. */
export default function Loaded({ query, children }) {
  const { t, describe } = useWording();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Waiting />;

  const action = { label: t("common.tryAgain"), onPress: () => query.refetch() };
  return query.error.code === "unreachable" ? (
    <EmptyState
      icon="cloud-off-outline"
      title={t("common.offline.title")}
      message={t("common.offline.message")}
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      title={t("common.failed")}
      message={describe(query.error)}
      action={action}
    />
  );
}
