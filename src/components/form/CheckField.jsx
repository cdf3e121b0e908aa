import Checkbox from "@/components/ui/Checkbox";
import Field from "./Field";

export default function CheckField({ name, ...checkbox }) {
  return (
    <Field name={name}>{({ value, onChange }) => <Checkbox value={value} onChange={onChange} {...checkbox} />}</Field>
  );
}
