import { sumLines } from "@voltdocket/domain/material";
import { router } from "expo-router";
import { inOneLine } from "@/components/office/jobs/inOneLine";
import { jobRoute } from "@/components/office/jobs/officeRoutes";
import RecordRow from "@/components/office/jobs/RecordRow";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import Fact from "@/components/ui/Fact";
import Heading from "@/components/ui/Heading";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import Screen from "@/components/ui/Screen";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeOrderActions } from "@/hooks/office/useOfficeOrders";
import OfficeOrderStatus from "./OfficeOrderStatus";

export default function OfficeOrderDetail({ order }) {
  const { t, format } = useWording();
  const actions = useOfficeOrderActions(order);
  const share = { icon: "share-variant-outline", label: t("office.orders.share"), onPress: actions.share };
  const [mainAction, ...otherActions] =
    order.status === "sent" ? [{ label: t("office.orders.confirm"), onPress: actions.confirm }, share] : [share];

  return (
    <Screen title={t("office.orders.title")} mainAction={mainAction} otherActions={otherActions}>
      {order.status === "sent" && <Banner message={t("office.orders.hint")} />}
      <Card title={t("office.orders.neededBy", { date: format.date(order.neededBy) })}>
        <OfficeOrderStatus status={order.status} />
        <Fact label={t("office.orders.deliverTo")} value={order.deliveryAddress} />
        <Fact label={t("office.orders.sentBy")} value={inOneLine(order.userName, format.dateTime(order.sentAt))} />
        <Fact label={t("office.orders.confirmedAt")} value={order.confirmedAt && format.dateTime(order.confirmedAt)} />
      </Card>
      <RowCard>
        {order.jobId && (
          <Row
            icon="briefcase-outline"
            title={order.jobTitle}
            detail={t("jobs.numbered", { number: order.jobNumber })}
            onPress={() => router.navigate(jobRoute(order.jobId))}
          />
        )}
      </RowCard>
      <Heading>{t("jobs.sections.materialLine")}</Heading>
      <RowCard>
        {sumLines(order.lines).map((line, index) => (
          <RecordRow key={index} entity="materialLine" record={line} />
        ))}
      </RowCard>
    </Screen>
  );
}
