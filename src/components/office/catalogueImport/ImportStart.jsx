import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeQuery } from "@/hooks/useOffice";
import SupplierAndFilesForm from "./SupplierAndFilesForm";

export default function ImportStart({ supplierId }) {
  const { t } = useWording();
  const suppliers = useOfficeQuery("/office/suppliers");
  return (
    <LoadedScreen query={suppliers} title={t("catalogueImport.start.title")}>
      {({ items }) => <SupplierAndFilesForm suppliers={items} supplierId={supplierId} />}
    </LoadedScreen>
  );
}
