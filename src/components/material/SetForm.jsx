import { materialSetSchema } from "@voltdocket/domain/material";
import { sumAmounts } from "@voltdocket/domain/materialAmounts";
import { View } from "react-native";
import Field from "@/components/form/Field";
import FormScreen from "@/components/form/FormScreen";
import TextField from "@/components/form/TextField";
import Checkbox from "@/components/ui/Checkbox";
import { goBack } from "@/components/ui/goBack";
import { useWording } from "@/contexts/WordingContext";
import { useSetActions } from "@/hooks/material/useMaterialSets";
import { useDraftForm } from "@/hooks/useDraftForm";
import { sectionRoute } from "@/utils/routes";

const keyOf = (line) => `${line.materialId ?? line.text} ${line.unit}`;

/** Saves a job's material, or some of it, as a set for the whole company. */
export default function SetForm({ job, records }) {
  const { t, format } = useWording();
  const { saveSet } = useSetActions();
  const lines = sumAmounts(records.materialLine);
  const form = useDraftForm({
    schema: materialSetSchema,
    draftKey: `${sectionRoute("materialLine", job.id)}/set`,
    defaultValues: { name: "", leftOut: [] },
    prepare: ({ name, leftOut }) => ({ name, lines: lines.filter((line) => !leftOut.includes(keyOf(line))) }),
  });

  async function save(fields) {
    const isSaved = Boolean(await saveSet(fields));
    if (isSaved) goBack();
    return isSaved;
  }

  return (
    <FormScreen
      form={form}
      title={t("material.sets.title")}
      subtitle={job.title}
      submitLabel={t("material.sets.save")}
      onSubmit={save}
    >
      <TextField name="name" label={t("material.sets.name")} hint={t("material.sets.nameHint")} />
      <Field name="leftOut" label={t("material.sets.contents")}>
        {({ value: leftOut, onChange }) => (
          <View className="gap-2">
            {lines.map((line) => (
              <Checkbox
                key={keyOf(line)}
                label={line.text}
                detail={format.quantity(line.quantity, line.unit)}
                value={!leftOut.includes(keyOf(line))}
                onChange={(isIn) =>
                  onChange(isIn ? leftOut.filter((key) => key !== keyOf(line)) : [...leftOut, keyOf(line)])
                }
              />
            ))}
          </View>
        )}
      </Field>
    </FormScreen>
  );
}
