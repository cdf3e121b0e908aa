import { router } from "expo-router";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";
import { supplierRoute } from "./catalogueRoutes";
import CatalogueScreen from "./CatalogueScreen";
import { describeSupplier } from "./describeSupplier";

export default function SupplierArticles({ supplier }) {
  const wording = useWording();
  const { isWide } = useLayout();
  const rename = {
    icon: "pencil-outline",
    label: wording.t("catalogue.suppliers.rename"),
    onPress: () => router.navigate(`${supplierRoute(supplier.id)}/edit`),
  };
  return (
    <CatalogueScreen
      supplierId={supplier.id}
      title={supplier.name}
      subtitle={isWide ? describeSupplier(supplier, wording) : undefined}
      headerAction={rename}
    />
  );
}
