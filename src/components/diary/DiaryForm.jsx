import DateField from "@/components/form/DateField";
import TextField from "@/components/form/TextField";
import RecordForm from "@/components/jobs/RecordForm";
import { useAccount } from "@/contexts/AccountContext";
import { useWording } from "@/contexts/WordingContext";
import { useRecordForm } from "@/hooks/jobs/useRecordForm";
import { localDate } from "@/utils/dates";

export default function DiaryForm({ job, records, record }) {
  const { t } = useWording();
  const { user } = useAccount().session;
  const staff = records.diaryEntry.at(-1)?.staff ?? user.displayName;
  const form = useRecordForm({ entity: "diaryEntry", job, record, values: record ?? { date: localDate(), staff } });

  return (
    <RecordForm
      form={form}
      title={t("diary.title")}
      labels={{ save: t("diary.save"), saved: t("diary.saved"), deleted: t("diary.deleted") }}
    >
      <DateField name="date" label={t("diary.date")} />
      <TextField name="workDone" label={t("diary.workDone")} multiline />
      <TextField name="staff" label={t("diary.staff")} isOptional />
      <TextField name="weather" label={t("diary.weather")} isOptional />
      <TextField name="obstacles" label={t("diary.obstacles")} isOptional multiline />
    </RecordForm>
  );
}
