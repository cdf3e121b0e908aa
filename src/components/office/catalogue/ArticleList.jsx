import EmptyState from "@/components/ui/EmptyState";
import List from "@/components/ui/List";
import { useWording } from "@/contexts/WordingContext";
import { useArticleSearch, useCurrency, useSuppliers } from "@/hooks/catalogue/useOfficeCatalogue";
import OfficeArticleRow from "./OfficeArticleRow";

export default function ArticleList({ search, supplierId, header }) {
  const { t } = useWording();
  const currency = useCurrency();
  const hasSeveralSuppliers = useSuppliers().data?.length > 1;

  return (
    <List
      divided
      header={header}
      query={useArticleSearch(search, supplierId)}
      renderItem={(article) => (
        <OfficeArticleRow article={article} currency={currency} namesSupplier={hasSeveralSuppliers && !supplierId} />
      )}
      empty={
        search ? (
          <EmptyState icon="magnify" title={t("catalogue.notFound")} message={t("catalogue.notFoundHint")} />
        ) : (
          <EmptyState
            icon="package-variant"
            title={t("catalogue.suppliers.none")}
            message={t("catalogue.suppliers.noneHint")}
          />
        )
      }
    />
  );
}
