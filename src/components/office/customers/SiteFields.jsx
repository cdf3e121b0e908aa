import TextField from "@/components/form/TextField";
import { useWording } from "@/contexts/WordingContext";

export default function SiteFields() {
  const { t } = useWording();
  return (
    <>
      <TextField name="label" label={t("directory.sites.label")} hint={t("directory.sites.labelHint")} />
      <TextField name="addressText" label={t("directory.address")} autoCapitalize="words" />
    </>
  );
}
