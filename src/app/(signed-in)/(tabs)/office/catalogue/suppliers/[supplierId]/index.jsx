import { useLocalSearchParams } from "expo-router";
import SupplierArticles from "@/components/office/catalogue/SupplierArticles";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useSupplier } from "@/hooks/catalogue/useOfficeCatalogue";

export default function SupplierArticlesRoute() {
  const { t } = useWording();
  const { supplierId } = useLocalSearchParams();
  return (
    <LoadedScreen query={useSupplier(supplierId)} title={t("common.officeSections.catalogue")}>
      {(supplier) => <SupplierArticles supplier={supplier} />}
    </LoadedScreen>
  );
}
