import { supplierSchema } from "@voltdocket/domain/masterData";
import FormScreen from "@/components/form/FormScreen";
import TextField from "@/components/form/TextField";
import { goBack } from "@/components/ui/goBack";
import { useWording } from "@/contexts/WordingContext";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useOfficeAction } from "@/hooks/useOffice";
import { supplierRoute } from "./catalogueRoutes";

export default function SupplierForm({ supplier: { id, name } }) {
  const { t } = useWording();
  const act = useOfficeAction();
  const form = useDraftForm({ schema: supplierSchema, defaultValues: { name }, draftKey: `${supplierRoute(id)}/edit` });
  const put = (values) => (api) => api.put(`/office/suppliers/${id}`, values);

  async function save(values) {
    await act(put(values), { message: t("directory.saved"), undo: put({ name }) });
    goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t("catalogue.suppliers.renameTitle")}
      submitLabel={t("catalogue.suppliers.save")}
      onSubmit={save}
    >
      <TextField name="name" label={t("catalogue.suppliers.name")} autoCapitalize="words" />
    </FormScreen>
  );
}
