import { router } from "expo-router";
import { useState } from "react";
import ButtonRow from "@/components/ui/ButtonRow";
import Screen from "@/components/ui/Screen";
import SearchField from "@/components/ui/SearchField";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";
import { NEW } from "@/utils/routes";
import ArticleList from "./ArticleList";
import { articleRoute, newImportRoute } from "./catalogueRoutes";

/** Searches all articles, or those of `supplierId`. `children` replace the list while the search is empty. */
export default function CatalogueScreen({ supplierId, children, ...screenProps }) {
  const { t } = useWording();
  const { isCramped } = useLayout();
  const [search, setSearch] = useState("");
  const isSearching = search.trim() !== "";
  const showsArticles = !children || isSearching;

  const importAction = {
    icon: "file-upload-outline",
    label: t("catalogue.import"),
    onPress: () => router.navigate(newImportRoute(supplierId)),
  };
  const addAction = {
    icon: "plus",
    label: t("catalogue.article.add"),
    onPress: () => router.navigate(articleRoute(NEW, supplierId)),
  };
  // With large text, fixed buttons would leave no height for the list.
  const hasFixedActions = !(isCramped && showsArticles);

  return (
    <Screen
      scrolls={!showsArticles}
      ground={showsArticles ? "card" : "page"}
      pinned={<SearchField label={t("catalogue.search")} value={search} onChangeText={setSearch} />}
      {...(hasFixedActions && { mainAction: importAction, otherActions: [addAction] })}
      {...screenProps}
    >
      {showsArticles ? (
        <ArticleList
          search={search.trim()}
          supplierId={supplierId}
          header={!hasFixedActions && !isSearching && <ButtonRow actions={[importAction, addAction]} />}
        />
      ) : (
        children
      )}
    </Screen>
  );
}
