import { useLocalSearchParams } from "expo-router";
import CustomerForm from "@/components/office/customers/CustomerForm";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeQuery } from "@/hooks/useOffice";

export default function EditCustomerRoute() {
  const { t } = useWording();
  const { customerId } = useLocalSearchParams();
  return (
    <LoadedScreen query={useOfficeQuery(`/office/customers/${customerId}`)} title={t("directory.edit.customer")}>
      {(customer) => <CustomerForm customer={customer} />}
    </LoadedScreen>
  );
}
