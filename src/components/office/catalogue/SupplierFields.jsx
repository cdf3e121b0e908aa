import { useWatch } from "react-hook-form";
import ChoiceField from "@/components/form/ChoiceField";
import TextField from "@/components/form/TextField";
import { useWording } from "@/contexts/WordingContext";

/** Sets `listedSupplier` to a supplier's name, or leaves it empty and takes a new one as `supplierName`. */
export default function SupplierFields({ form, suppliers }) {
  const { t } = useWording();
  const isListed = Boolean(useWatch({ control: form.control, name: "listedSupplier" }));
  const options = [
    ...suppliers.map(({ name }) => ({ value: name, label: name })),
    { value: "", label: t("catalogue.article.newSupplier") },
  ];
  return (
    <>
      {suppliers.length > 0 && (
        <ChoiceField name="listedSupplier" label={t("catalogue.article.supplier")} options={options} />
      )}
      {!isListed && <TextField name="supplierName" label={t("catalogue.suppliers.name")} autoCapitalize="words" />}
    </>
  );
}
