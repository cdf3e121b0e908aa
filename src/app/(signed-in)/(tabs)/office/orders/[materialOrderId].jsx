import { useLocalSearchParams } from "expo-router";
import OfficeOrderDetail from "@/components/office/orders/OfficeOrderDetail";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeOrder } from "@/hooks/office/useOfficeOrders";

export default function OfficeOrderRoute() {
  const { t } = useWording();
  const { materialOrderId } = useLocalSearchParams();
  return (
    <LoadedScreen query={useOfficeOrder(materialOrderId)} title={t("office.orders.title")}>
      {(order) => <OfficeOrderDetail order={order} />}
    </LoadedScreen>
  );
}
