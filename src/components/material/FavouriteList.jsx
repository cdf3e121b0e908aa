import EmptyState from "@/components/ui/EmptyState";
import List from "@/components/ui/List";
import { useWording } from "@/contexts/WordingContext";
import { useFavouriteArticles } from "@/hooks/material/useCatalogue";

export default function FavouriteList({ list }) {
  const { t } = useWording();
  const empty = (
    <EmptyState icon="star-outline" title={t("material.favourites.none")} message={t("material.favourites.advice")} />
  );
  return <List query={useFavouriteArticles()} empty={empty} {...list} />;
}
