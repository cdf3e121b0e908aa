import { useLocalSearchParams } from "expo-router";
import CatalogueImport from "@/components/office/catalogueImport/CatalogueImport";
import ImportStart from "@/components/office/catalogueImport/ImportStart";

export default function CatalogueImportRoute() {
  const { importId, supplierId } = useLocalSearchParams();
  return importId ? (
    <CatalogueImport key={importId} importId={importId} />
  ) : (
    <ImportStart supplierId={Number(supplierId)} />
  );
}
