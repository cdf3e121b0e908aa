import { absenceSchema } from "@voltdocket/domain/reports";
import { router } from "expo-router";
import { Keyboard } from "react-native";
import FormScreen from "@/components/form/FormScreen";
import TextField from "@/components/form/TextField";
import { useWording } from "@/contexts/WordingContext";
import { useSigning } from "@/hooks/report/useSigning";
import { useDraftForm } from "@/hooks/useDraftForm";
import { reportRoute } from "./reportRoute";

export default function AbsenceForm({ draft: { jobId, snapshot, customerAbsentReason } }) {
  const { t } = useWording();
  const signing = useSigning(jobId);
  const form = useDraftForm({
    schema: absenceSchema,
    defaultValues: { customerAbsentReason },
    draftKey: reportRoute(jobId, "absence"),
  });

  async function goOn(values) {
    Keyboard.dismiss();
    await signing.excuseCustomer(values.customerAbsentReason);
    router.navigate(reportRoute(jobId, "technician"));
  }

  return (
    <FormScreen
      form={form}
      title={t("report.absence.title")}
      subtitle={snapshot.job.title}
      submitLabel={t("report.absence.next")}
      onSubmit={goOn}
    >
      <TextField
        name="customerAbsentReason"
        label={t("report.absence.reason")}
        hint={t("report.absence.hint")}
        autoFocus
        multiline
      />
    </FormScreen>
  );
}
