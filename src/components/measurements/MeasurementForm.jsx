import { measuredQuantity, nextPosition } from "@voltdocket/domain/measurements";
import { parseDecimal } from "@voltdocket/domain/numbers";
import { MEASUREMENT_UNITS } from "@voltdocket/domain/units";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import ChoiceField from "@/components/form/ChoiceField";
import Field from "@/components/form/Field";
import NumberField from "@/components/form/NumberField";
import TextField from "@/components/form/TextField";
import RecordForm from "@/components/jobs/RecordForm";
import Banner from "@/components/ui/Banner";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";
import { useRecordForm } from "@/hooks/jobs/useRecordForm";

const FACTORS = ["length", "width", "count"];
const NUMBERS = [...FACTORS, "directQuantity"];

const valuesAfter = (last) => ({ position: nextPosition(last?.position), unit: last?.unit ?? "m", isDirect: false });

const withOneMethod = (values) =>
  values.isDirect ? { ...values, length: null, width: null, count: null } : { ...values, directQuantity: null };

/** Null while nothing is typed, or something that is no number. */
function quantitySoFar(values) {
  const typed = NUMBERS.filter((name) => values[name]?.trim()).map((name) => [name, parseDecimal(values[name])]);
  return typed.some(([, value]) => value === null) ? null : measuredQuantity(Object.fromEntries(typed));
}

export default function MeasurementForm({ job, records, record }) {
  const { t, format } = useWording();
  const { isCramped } = useLayout();
  const form = useRecordForm({
    entity: "measurement",
    job,
    record,
    values: record ? { ...record, isDirect: record.directQuantity !== null } : valuesAfter(records.measurement.at(-1)),
    prepare: withOneMethod,
  });
  const values = useWatch({ control: form.control });
  const quantity = quantitySoFar(withOneMethod(values));

  return (
    <RecordForm
      form={form}
      title={t("measurements.title")}
      labels={{ save: t("measurements.save"), saved: t("measurements.saved"), deleted: t("measurements.deleted") }}
      valuesAfter={valuesAfter}
    >
      <View className={isCramped ? "gap-4" : "flex-row gap-2"}>
        <TextField name="position" label={t("measurements.position")} className={isCramped ? "" : "w-24"} />
        <TextField name="text" label={t("measurements.text")} className={isCramped ? "" : "flex-1"} />
      </View>
      <ChoiceField
        name="isDirect"
        label={t("measurements.method")}
        options={[
          { value: false, label: t("measurements.multiply") },
          { value: true, label: t("measurements.direct") },
        ]}
      />
      <View className={isCramped ? "gap-4" : "flex-row gap-2"}>
        {(values.isDirect ? ["directQuantity"] : FACTORS).map((name) => (
          <NumberField
            key={name}
            name={name}
            label={t(`measurements.numbers.${name}`)}
            className={isCramped ? "" : "flex-1"}
          />
        ))}
      </View>
      <Field name="quantity">
        {() => (
          <Banner
            icon="equal"
            title={quantity && t("measurements.result", { quantity: format.quantity(quantity, values.unit) })}
            message={quantity ? null : t(values.isDirect ? "measurements.directHint" : "measurements.factorHint")}
          />
        )}
      </Field>
      <ChoiceField
        name="unit"
        label={t("measurements.unit")}
        options={MEASUREMENT_UNITS.map((value) => ({ value, label: format.unit(value) }))}
      />
    </RecordForm>
  );
}
