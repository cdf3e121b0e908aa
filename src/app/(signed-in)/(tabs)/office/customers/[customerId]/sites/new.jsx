import { useLocalSearchParams } from "expo-router";
import SiteForm from "@/components/office/customers/SiteForm";

export default function NewSiteRoute() {
  const { customerId } = useLocalSearchParams();
  return <SiteForm site={{ customerId }} />;
}
