import EmptyState from "@/components/ui/EmptyState";
import List from "@/components/ui/List";
import { useWording } from "@/contexts/WordingContext";
import { useRecentArticles } from "@/hooks/material/useCatalogue";

export default function RecentList({ list }) {
  const { t } = useWording();
  const empty = <EmptyState icon="history" title={t("material.recent.none")} message={t("material.recent.advice")} />;
  return <List query={useRecentArticles()} empty={empty} {...list} />;
}
