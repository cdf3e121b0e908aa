import { useLocalSearchParams } from "expo-router";
import OrderScreen from "@/components/orders/OrderScreen";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useOrder } from "@/hooks/orders/useOrders";

export default function OrderRoute() {
  const { t } = useWording();
  const { materialOrderId, jobId } = useLocalSearchParams();
  return (
    <LoadedScreen query={useOrder(materialOrderId, jobId)} title={t("orders.title")}>
      {(loaded) => <OrderScreen key={materialOrderId} {...loaded} />}
    </LoadedScreen>
  );
}
