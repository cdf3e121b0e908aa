import { View } from "react-native";
import Field from "@/components/form/Field";
import NumberField from "@/components/form/NumberField";
import TextField from "@/components/form/TextField";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";
import LargeAmountWarning from "./LargeAmountWarning";
import UnitSelect from "./UnitSelect";

/** The fields of material that the catalogue lacks. */
export default function UnlistedFields({ form }) {
  const { t } = useWording();
  const { isCramped } = useLayout();
  const half = isCramped ? "" : "flex-1";
  return (
    <>
      <TextField name="text" label={t("material.typeIn.text")} hint={t("material.typeIn.hint")} />
      <View className={isCramped ? "gap-4" : "flex-row gap-2"}>
        <NumberField name="quantity" label={t("material.howMuch")} className={half} />
        <Field name="unit" label={t("material.unit")} className={half}>
          {({ value, onChange }) => <UnitSelect value={value} onChange={onChange} />}
        </Field>
      </View>
      <LargeAmountWarning form={form} />
    </>
  );
}
