import Choice from "@/components/ui/Choice";
import Field from "./Field";

export default function ChoiceField({ options, ...field }) {
  return (
    <Field {...field}>
      {({ value, onChange }) => <Choice label={field.label} options={options} value={value} onChange={onChange} />}
    </Field>
  );
}
