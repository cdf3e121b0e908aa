import { router } from "expo-router";
import Banner from "@/components/ui/Banner";
import { useWording } from "@/contexts/WordingContext";
import { useIsWaitingForRelease } from "@/hooks/catalogue/useRelease";
import CatalogueScreen from "./CatalogueScreen";
import OpenImports from "./OpenImports";
import SupplierList from "./SupplierList";

export default function CatalogueOverview() {
  const { t } = useWording();
  const isWaiting = useIsWaitingForRelease();
  const toRelease = { label: t("catalogue.toRelease"), onPress: () => router.navigate("/office/release") };

  return (
    <CatalogueScreen level="section" title={t("common.officeSections.catalogue")}>
      {isWaiting && <Banner tone="waiting" message={t("catalogue.waiting")} action={toRelease} />}
      <OpenImports />
      <SupplierList />
    </CatalogueScreen>
  );
}
