import OrderList from "@/components/orders/OrderList";

export default function MyOrdersRoute() {
  return <OrderList />;
}
