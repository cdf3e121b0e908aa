import { customerSchema } from "@voltdocket/domain/masterData";
import DirectoryForm from "@/components/office/directory/DirectoryForm";
import CustomerFields from "./CustomerFields";

export default function CustomerForm({ customer }) {
  return (
    <DirectoryForm kind="customer" schema={customerSchema} entry={customer}>
      <CustomerFields />
    </DirectoryForm>
  );
}
