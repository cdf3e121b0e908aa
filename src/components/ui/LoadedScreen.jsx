import { useWording } from "@/contexts/WordingContext";
import EmptyState from "./EmptyState";
import Loaded from "./Loaded";
import Screen from "./Screen";

/** For a screen that cannot start without its data, such as a form. Data that is null no longer exists. */
export default function LoadedScreen({ query, children, ...screen }) {
  const { t } = useWording();
  if (query.data != null) return children(query.data);
  return (
    <Screen {...screen}>
      <Loaded query={query}>
        {() => (
          <EmptyState icon="file-question-outline" title={t("common.lost.title")} message={t("common.lost.message")} />
        )}
      </Loaded>
    </Screen>
  );
}
