import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useSuppliers } from "@/hooks/catalogue/useOfficeCatalogue";
import ArticleForm from "./ArticleForm";

export default function NewArticle({ supplierId }) {
  const { t } = useWording();

  function blankArticle(suppliers) {
    // With a wholesaler, the next complete list would deactivate an article that was added by hand.
    const likely =
      suppliers.find(({ id }) => id === Number(supplierId)) ??
      suppliers.find(({ articleCount, lastImportAt }) => articleCount > 0 && !lastImportAt);
    return {
      listedSupplier: likely?.name ?? "",
      supplierName: likely ? "" : t("catalogue.article.ownSupplier"),
      unit: "piece",
      priceBasis: 1,
      metalSurcharge: false,
      active: true,
    };
  }

  return (
    <LoadedScreen query={useSuppliers()} title={t("catalogue.article.add")}>
      {(suppliers) => <ArticleForm article={blankArticle(suppliers)} suppliers={suppliers} />}
    </LoadedScreen>
  );
}
