import { sumLines } from "@voltdocket/domain/material";
import { router } from "expo-router";
import { useState } from "react";
import { inOneLine } from "@/components/office/jobs/inOneLine";
import Pills from "@/components/office/jobs/Pills";
import Card from "@/components/ui/Card";
import EmptyState from "@/components/ui/EmptyState";
import List from "@/components/ui/List";
import Screen from "@/components/ui/Screen";
import Segments from "@/components/ui/Segments";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeOrders } from "@/hooks/office/useOfficeOrders";
import OfficeOrderStatus from "./OfficeOrderStatus";

const STATUSES = ["sent", "confirmed"];

function OrderCard({ order }) {
  const { t, format } = useWording();
  return (
    <Card
      title={t("office.orders.neededBy", { date: format.date(order.neededBy) })}
      onPress={() => router.navigate(`/office/orders/${order.id}`)}
    >
      <Text variant="small" color="muted">
        {inOneLine(order.jobTitle, order.deliveryAddress)}
      </Text>
      <Pills>
        <OfficeOrderStatus status={order.status} />
        <Text variant="small" color="muted">
          {inOneLine(t("jobs.counts.lines", { count: sumLines(order.lines).length }), order.userName)}
        </Text>
      </Pills>
    </Card>
  );
}

export default function OfficeOrderList() {
  const { t } = useWording();
  const [status, setStatus] = useState("sent");
  const orders = useOfficeOrders(status);

  return (
    <Screen level="section" title={t("common.officeSections.orders")} scrolls={false}>
      <List
        query={orders}
        renderItem={(order) => <OrderCard order={order} />}
        header={
          <Segments
            label={t("jobs.filter")}
            options={STATUSES.map((value) => ({ value, label: t(`office.orders.statuses.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        }
        empty={
          <EmptyState
            icon="truck-outline"
            title={t(`office.orders.none.${status}`)}
            message={t("office.orders.noneHint")}
          />
        }
      />
    </Screen>
  );
}
