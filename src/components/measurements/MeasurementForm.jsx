import { inferUnit, measuredQuantity, nextPosition } from "@voltdocket/domain/measurements";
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
import Segments from "@/components/ui/Segments";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";
import { useRecordForm } from "@/hooks/jobs/useRecordForm";

const FACTORS = ["length", "width", "count"];
const NUMBERS = [...FACTORS, "directQuantity"];

const getNextValues = (previous) => ({
  position: nextPosition(previous?.position),
  unit: null,
  defaultUnit: previous?.unit ?? "m",
  isDirect: false,
});

/** Clears the fields of the unused input method, and infers `unit` while the user has selected none. */
function normalizeValues(values) {
  const unusedFields = values.isDirect ? { length: null, width: null, count: null } : { directQuantity: null };
  const measurement = { ...values, ...unusedFields };
  return { ...measurement, unit: values.unit ?? inferUnit(measurement) ?? values.defaultUnit };
}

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
    values: record
      ? { ...record, isDirect: record.directQuantity !== null }
      : getNextValues(records.measurement.at(-1)),
    prepare: normalizeValues,
  });
  const values = normalizeValues(useWatch({ control: form.control }));
  const quantity = quantitySoFar(values);
  const unitOptions = MEASUREMENT_UNITS.map((value) => ({ value, label: format.unit(value) }));

  return (
    <RecordForm
      form={form}
      title={t("measurements.title")}
      labels={{ save: t("measurements.save"), saved: t("measurements.saved"), deleted: t("measurements.deleted") }}
      valuesAfter={getNextValues}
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
      <Field name="unit" label={t("measurements.unit")}>
        {({ onChange }) => (
          <Segments label={t("measurements.unit")} options={unitOptions} value={values.unit} onChange={onChange} />
        )}
      </Field>
    </RecordForm>
  );
}
