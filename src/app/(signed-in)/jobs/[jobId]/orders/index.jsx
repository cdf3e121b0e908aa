import WithJob from "@/components/jobs/WithJob";
import OrderList from "@/components/orders/OrderList";

export default function JobOrdersRoute() {
  return <WithJob screen={OrderList} />;
}
