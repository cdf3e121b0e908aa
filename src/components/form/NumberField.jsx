import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import TextField from "./TextField";

/** Takes a comma or a point, whichever the keypad has, and shows the one that the language uses. */
export default function NumberField({ unit, ...props }) {
  const { format } = useWording();
  return (
    <TextField
      inputMode="decimal"
      variant="heading"
      selectTextOnFocus
      show={(value) => String(value).replace(/[.,]/g, format.decimalMark)}
      trailing={unit ? <Text className="px-2">{unit}</Text> : null}
      {...props}
    />
  );
}
