import { router } from "expo-router";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { formRoute } from "@/utils/routes";
import OrderStage from "./OrderStage";

export default function OrderCard({ order }) {
  const { t, format } = useWording();
  const [{ quantity, unit, text }, ...others] = order.lines;
  return (
    <Card
      title={t("orders.neededOn", { date: format.date(order.neededBy) })}
      onPress={() => router.navigate(formRoute("materialOrder", order))}
    >
      <Text>
        {t("orders.lines.summary", { first: `${format.quantity(quantity, unit)} ${text}`, count: others.length })}
      </Text>
      <Text variant="small" color="muted">
        {order.deliveryAddress}
      </Text>
      <OrderStage stage={order.stage} />
    </Card>
  );
}
