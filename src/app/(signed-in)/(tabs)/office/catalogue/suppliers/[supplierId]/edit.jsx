import { useLocalSearchParams } from "expo-router";
import SupplierForm from "@/components/office/catalogue/SupplierForm";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useSupplier } from "@/hooks/catalogue/useOfficeCatalogue";

export default function SupplierFormRoute() {
  const { t } = useWording();
  const { supplierId } = useLocalSearchParams();
  return (
    <LoadedScreen query={useSupplier(supplierId)} title={t("catalogue.suppliers.renameTitle")}>
      {(supplier) => <SupplierForm supplier={supplier} />}
    </LoadedScreen>
  );
}
