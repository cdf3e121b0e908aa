import { router } from "expo-router";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import Screen from "@/components/ui/Screen";
import SearchField from "@/components/ui/SearchField";
import { useWording } from "@/contexts/WordingContext";
import { NEW } from "@/utils/routes";
import ArticleList from "./ArticleList";
import { articleRoute, newImportRoute } from "./catalogueRoutes";

/** Searches all articles, or one supplier's. Any `children` stand in for the list until something is typed. */
export default function CatalogueScreen({ supplierId, children, ...screen }) {
  const { t } = useWording();
  const [search, setSearch] = useState("");
  const showsArticles = !children || search.trim() !== "";

  return (
    <Screen
      scrolls={false}
      ground={showsArticles ? "card" : "page"}
      mainAction={{
        icon: "file-upload-outline",
        label: t("catalogue.import"),
        onPress: () => router.navigate(newImportRoute(supplierId)),
      }}
      otherActions={[
        {
          icon: "plus",
          label: t("catalogue.article.add"),
          onPress: () => router.navigate(articleRoute(NEW, supplierId)),
        },
      ]}
      {...screen}
    >
      <View className="px-4 pt-4">
        <SearchField label={t("catalogue.search")} value={search} onChangeText={setSearch} />
      </View>
      {showsArticles ? (
        <ArticleList search={search.trim()} supplierId={supplierId} />
      ) : (
        <ScrollView className="flex-1" keyboardShouldPersistTaps="handled">
          <View className="gap-3 p-4">{children}</View>
        </ScrollView>
      )}
    </Screen>
  );
}
