import { signerSchema } from "@voltdocket/domain/reports";
import { router } from "expo-router";
import { Keyboard } from "react-native";
import FormScreen from "@/components/form/FormScreen";
import TextField from "@/components/form/TextField";
import { useWording } from "@/contexts/WordingContext";
import { useSigning } from "@/hooks/report/useSigning";
import { useDraftForm } from "@/hooks/useDraftForm";
import { reportRoute } from "./reportRoute";

/** A step of its own, since a keyboard beside the pad would resize it, and that wipes it. */
export default function SignerForm({ draft: { jobId, heading, snapshot, signerName } }) {
  const { t } = useWording();
  const signing = useSigning(jobId);
  const form = useDraftForm({
    schema: signerSchema,
    defaultValues: { signerName },
    draftKey: reportRoute(jobId, "signer"),
  });

  async function goOn(values) {
    Keyboard.dismiss();
    await signing.nameSigner(values.signerName);
    router.navigate(reportRoute(jobId, "customer"));
  }

  return (
    <FormScreen
      form={form}
      title={t("report.signer.title")}
      subtitle={snapshot.job.title}
      submitLabel={t("report.signer.next")}
      onSubmit={goOn}
      otherActions={[
        { label: t("report.absence.title"), onPress: () => router.navigate(reportRoute(jobId, "absence")) },
      ]}
    >
      <TextField
        name="signerName"
        label={t("report.signer.name")}
        hint={t("report.signer.hint", { customer: heading.customerName })}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
