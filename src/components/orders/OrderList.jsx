import { isLocked } from "@voltdocket/domain/jobs";
import { router } from "expo-router";
import LockedBanner from "@/components/jobs/LockedBanner";
import { SECTION_ICONS } from "@/components/jobs/sectionIcons";
import EmptyState from "@/components/ui/EmptyState";
import List from "@/components/ui/List";
import Screen from "@/components/ui/Screen";
import { useWording } from "@/contexts/WordingContext";
import { useOrderList } from "@/hooks/orders/useOrders";
import { formRoute } from "@/utils/routes";
import OrderCard from "./OrderCard";

/** The orders of `job`, or with none all of mine. */
export default function OrderList({ job }) {
  const { t } = useWording();
  const orders = useOrderList(job?.id);
  const mayOrder = !job || !isLocked(job);
  const startOrder = () => router.navigate(formRoute("materialOrder", { jobId: job?.id }));

  return (
    <Screen
      title={t(job ? "jobs.sections.materialOrder" : "orders.mine")}
      subtitle={job?.title}
      scrolls={false}
      mainAction={mayOrder && { icon: "plus", label: t("orders.new"), onPress: startOrder }}
    >
      <List
        query={orders}
        header={!mayOrder && <LockedBanner job={job} />}
        renderItem={(order) => <OrderCard order={order} />}
        empty={
          <EmptyState
            icon={SECTION_ICONS.materialOrder}
            title={t("orders.empty.title")}
            message={mayOrder && t("orders.empty.message")}
          />
        }
      />
    </Screen>
  );
}
