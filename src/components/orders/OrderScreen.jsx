import { isLocked } from "@voltdocket/domain/jobs";
import { useState } from "react";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import OrderForm from "./OrderForm";
import OrderSummary from "./OrderSummary";

export default function OrderScreen({ order, job, used }) {
  const { t } = useWording();
  // Kept as it was opened, so the form does not vanish under the user when the draft is sent or deleted.
  const [opened] = useState(order);

  if (opened === null) return <LoadedScreen query={{ data: null }} title={t("orders.title")} />;
  const isFinal = opened && (opened.status !== "draft" || (job && isLocked(job)));
  return isFinal ? (
    <OrderSummary order={order ?? opened} job={job} />
  ) : (
    <OrderForm order={opened} job={job} used={used} />
  );
}
