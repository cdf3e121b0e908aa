import { useLocalSearchParams } from "expo-router";
import CustomerDetail from "@/components/office/customers/CustomerDetail";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeQuery } from "@/hooks/useOffice";

export default function CustomerRoute() {
  const { t } = useWording();
  const { customerId } = useLocalSearchParams();
  return (
    <LoadedScreen
      query={useOfficeQuery(`/office/customers/${customerId}`)}
      title={t("common.officeSections.customers")}
    >
      {(customer) => <CustomerDetail customer={customer} />}
    </LoadedScreen>
  );
}
