import Input from "@/components/ui/Input";
import { useLayout } from "@/contexts/LayoutContext";
import Field from "./Field";

/** Other props, such as `multiline` or `inputMode`, go to the Input. */
export default function TextField({ name, label, hint, isOptional, className, placeholder, show = String, ...input }) {
  // A placeholder cannot wrap, so enlarged text would be clipped.
  const visiblePlaceholder = useLayout().isCramped ? undefined : placeholder;
  return (
    <Field {...{ name, label, hint, isOptional, className }}>
      {({ value, onChange, isInvalid }) => (
        <Input
          label={label}
          placeholder={visiblePlaceholder}
          value={show(value ?? "")}
          onChangeText={onChange}
          isInvalid={isInvalid}
          {...input}
        />
      )}
    </Field>
  );
}
