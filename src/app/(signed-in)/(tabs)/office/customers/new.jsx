import { useLocalSearchParams } from "expo-router";
import NewCustomerForm from "@/components/office/customers/NewCustomerForm";

export default function NewCustomerRoute() {
  const { name, addressText, linkJobId, returnTo } = useLocalSearchParams();
  return <NewCustomerForm initialValues={{ name, addressText }} linkJobId={linkJobId} returnTo={returnTo} />;
}
