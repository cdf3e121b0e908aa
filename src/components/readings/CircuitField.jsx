import { useState } from "react";
import { View } from "react-native";
import Field from "@/components/form/Field";
import Choice from "@/components/ui/Choice";
import Input from "@/components/ui/Input";
import { useWording } from "@/contexts/WordingContext";

const OTHER = Symbol("another circuit");

/** One of the site's `circuits`, or any name typed in. */
export default function CircuitField({ circuits }) {
  const { t } = useWording();
  const [isTyping, setIsTyping] = useState(false);
  const names = circuits.map((circuit) => circuit.name);
  const label = t("readings.circuit");
  const options = [
    ...names.map((name) => ({ value: name, label: name })),
    { value: OTHER, label: t("readings.otherCircuit") },
  ];

  return (
    <Field name="circuit" label={label}>
      {({ value, onChange, isInvalid }) => {
        const isOther = isTyping || names.length === 0 || (value !== "" && !names.includes(value));
        const choose = (choice) => {
          setIsTyping(choice === OTHER);
          onChange(choice === OTHER ? "" : choice);
        };
        const type = (text) => {
          setIsTyping(true);
          onChange(text);
        };
        return (
          <View className="gap-2">
            {names.length > 0 && (
              <Choice label={label} options={options} value={isOther ? OTHER : value} onChange={choose} />
            )}
            {isOther && (
              <Input
                label={names.length > 0 ? t("readings.otherCircuit") : label}
                value={value}
                onChangeText={type}
                isInvalid={isInvalid}
              />
            )}
          </View>
        );
      }}
    </Field>
  );
}
