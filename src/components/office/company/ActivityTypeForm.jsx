import { activityTypeSchema } from "@voltdocket/domain/masterData";
import TextField from "@/components/form/TextField";
import DirectoryForm from "@/components/office/directory/DirectoryForm";
import { useWording } from "@/contexts/WordingContext";

export default function ActivityTypeForm({ activityType }) {
  const { t } = useWording();
  return (
    <DirectoryForm kind="activityType" schema={activityTypeSchema} entry={activityType}>
      <TextField name="name" label={t("directory.activityTypes.name")} hint={t("directory.activityTypes.nameHint")} />
    </DirectoryForm>
  );
}
