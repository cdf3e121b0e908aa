import Input from "@/components/ui/Input";
import Field from "./Field";

/** Other props, such as `multiline` or `inputMode`, go to the Input. */
export default function TextField({ name, label, hint, isOptional, className, show = String, ...input }) {
  return (
    <Field {...{ name, label, hint, isOptional, className }}>
      {({ value, onChange, isInvalid }) => (
        <Input label={label} value={show(value ?? "")} onChangeText={onChange} isInvalid={isInvalid} {...input} />
      )}
    </Field>
  );
}
