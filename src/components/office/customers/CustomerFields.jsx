import TextField from "@/components/form/TextField";
import { useWording } from "@/contexts/WordingContext";

export default function CustomerFields() {
  const { t } = useWording();
  return (
    <>
      <TextField name="name" label={t("directory.customers.name")} autoCapitalize="words" />
      <TextField name="number" label={t("directory.customers.number")} isOptional autoCorrect={false} />
    </>
  );
}
