import { csvFormatSchema, DECIMAL_MARKS, SEPARATORS } from "@voltdocket/domain/office";
import ChoiceField from "@/components/form/ChoiceField";
import FormScreen from "@/components/form/FormScreen";
import { goBack } from "@/components/ui/goBack";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useExportActions } from "@/hooks/office/useExports";
import { useDraftForm } from "@/hooks/useDraftForm";

export default function CsvFormatForm({ csvFormat }) {
  const { t } = useWording();
  const { saveFormat } = useExportActions();
  const form = useDraftForm({ schema: csvFormatSchema, defaultValues: csvFormat });
  const optionsOf = (marks, example) =>
    Object.entries(marks).map(([value, mark]) => ({
      value,
      label: `${t(`office.format.marks.${value}`)} (${example.join(mark)})`,
    }));

  async function save(chosen) {
    await saveFormat(chosen);
    goBack();
  }

  return (
    <FormScreen form={form} title={t("office.format.title")} submitLabel={t("office.format.save")} onSubmit={save}>
      <Text color="muted">{t("office.format.hint")}</Text>
      <ChoiceField name="separator" label={t("office.format.separator")} options={optionsOf(SEPARATORS, ["a", "b"])} />
      <ChoiceField
        name="decimalMark"
        label={t("office.format.decimalMark")}
        options={optionsOf(DECIMAL_MARKS, [12, 50])}
      />
    </FormScreen>
  );
}
