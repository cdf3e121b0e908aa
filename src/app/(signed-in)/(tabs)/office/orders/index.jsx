import OfficeOrderList from "@/components/office/orders/OfficeOrderList";

export default function OfficeOrdersRoute() {
  return <OfficeOrderList />;
}
