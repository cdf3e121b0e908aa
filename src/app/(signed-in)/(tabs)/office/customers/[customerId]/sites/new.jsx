import { useLocalSearchParams } from "expo-router";
import SiteForm from "@/components/office/customers/SiteForm";
import { useOfficeQuery } from "@/hooks/useOffice";

export default function NewSiteRoute() {
  const { customerId } = useLocalSearchParams();
  const { data: customer } = useOfficeQuery(`/office/customers/${customerId}`);
  return <SiteForm site={{ customerId, customerName: customer?.name }} />;
}
