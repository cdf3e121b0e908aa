import { router } from "expo-router";
import EmptyState from "@/components/ui/EmptyState";
import Heading from "@/components/ui/Heading";
import Loaded from "@/components/ui/Loaded";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import { useWording } from "@/contexts/WordingContext";
import { useSuppliers } from "@/hooks/catalogue/useOfficeCatalogue";
import { supplierRoute } from "./catalogueRoutes";
import { describeSupplier } from "./describeSupplier";

export default function SupplierList() {
  const wording = useWording();
  const { t } = wording;
  return (
    <Loaded query={useSuppliers()}>
      {(suppliers) =>
        suppliers.length === 0 ? (
          <EmptyState icon="package-variant-closed" title={t("catalogue.none")} message={t("catalogue.noneHint")} />
        ) : (
          <>
            <Heading>{t("catalogue.suppliers.title")}</Heading>
            <RowCard>
              {suppliers.map((supplier) => (
                <Row
                  key={supplier.id}
                  icon="truck-outline"
                  title={supplier.name}
                  detail={describeSupplier(supplier, wording)}
                  onPress={() => router.navigate(supplierRoute(supplier.id))}
                />
              ))}
            </RowCard>
          </>
        )
      }
    </Loaded>
  );
}
