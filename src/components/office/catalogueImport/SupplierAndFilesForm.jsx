import { importSupplierSchema, NEW_SUPPLIER } from "@voltdocket/domain/importSupplier";
import { router } from "expo-router";
import { useWatch } from "react-hook-form";
import ChoiceField from "@/components/form/ChoiceField";
import FormScreen from "@/components/form/FormScreen";
import TextField from "@/components/form/TextField";
import ChosenFiles from "@/components/office/importing/ChosenFiles";
import { useWording } from "@/contexts/WordingContext";
import { useStartCatalogueImport } from "@/hooks/importing/useCatalogueImport";
import { useUploads } from "@/hooks/importing/useUploads";
import { useDraftForm } from "@/hooks/useDraftForm";

export default function SupplierAndFilesForm({ suppliers, supplierId }) {
  const { t } = useWording();
  const uploads = useUploads("catalogue");
  const startImport = useStartCatalogueImport();
  // No supplier is chosen for the clerk: files under the wrong one would mix two catalogues.
  const given = suppliers.find(({ id }) => id === supplierId)?.id ?? null;
  const form = useDraftForm({
    schema: importSupplierSchema,
    defaultValues: { supplier: suppliers.length === 0 ? NEW_SUPPLIER : given, name: "" },
    prepare: ({ supplier, name }) => (supplier === NEW_SUPPLIER ? { supplier, name } : { supplier }),
    draftKey: `/office/catalogue/import/${given ?? ""}`,
  });
  const isNewSupplier = useWatch({ control: form.control, name: "supplier" }) === NEW_SUPPLIER;

  async function submit({ supplier, name }) {
    const uploadIds = await uploads.send();
    if (!uploadIds) return false;
    const { id } = await startImport(isNewSupplier ? { name } : { id: supplier }, uploadIds);
    router.setParams({ importId: id });
    return true;
  }

  const chooseFiles = {
    label: t("catalogueImport.start.chooseFiles"),
    icon: "folder-open-outline",
    onPress: uploads.pick,
  };
  return (
    <FormScreen
      form={form}
      title={t("catalogueImport.start.title")}
      subtitle={t("catalogueImport.step", { step: 1 })}
      submitLabel={t("catalogueImport.start.check")}
      onSubmit={submit}
      otherActions={[uploads.isSending && { label: t("common.cancel"), onPress: uploads.cancel }]}
      {...(uploads.chosen.length === 0 && { mainAction: chooseFiles })}
    >
      {suppliers.length > 0 && (
        <ChoiceField
          name="supplier"
          label={t("catalogueImport.start.supplier")}
          options={[
            ...suppliers.map(({ id, name }) => ({ value: id, label: name })),
            { value: NEW_SUPPLIER, label: t("catalogueImport.start.newSupplier") },
          ]}
        />
      )}
      {isNewSupplier && (
        <TextField name="name" label={t("catalogueImport.start.supplierName")} autoCapitalize="words" />
      )}
      <ChosenFiles
        uploads={uploads}
        label={t("catalogueImport.start.files")}
        hint={t("catalogueImport.start.filesHint")}
        moreLabel={t("catalogueImport.start.moreFiles")}
      />
    </FormScreen>
  );
}
