import { use, useEffect, useRef } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { FormFrame } from "./FormFrame";
import { firstProblem } from "./useSubmit";

/** A control with its label above and its error below. `children` gets `{ value, onChange, isInvalid }`. */
export default function Field({ name, label, hint, isOptional, className, children }) {
  const { t, describe } = useWording();
  const { control, boxes } = use(FormFrame);
  const { field, fieldState } = useController({ name, control });
  const box = useRef(null);

  useEffect(() => {
    boxes.set(name, box);
    return () => void boxes.delete(name);
  }, [boxes, name]);

  return (
    <View ref={box} collapsable={false} className={`gap-1.5 ${className ?? ""}`}>
      {label ? <Text variant="strong">{isOptional ? t("common.optional", { label }) : label}</Text> : null}
      {hint ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
      {children({ value: field.value, onChange: (value) => void field.onChange(value), isInvalid: fieldState.invalid })}
      {fieldState.error && (
        <View role="alert" aria-live="polite" className="flex-row gap-1.5">
          <Icon name="alert-circle" size={22} color="bad" />
          <Text variant="label" color="bad">
            {describe(firstProblem(fieldState.error))}
          </Text>
        </View>
      )}
    </View>
  );
}
