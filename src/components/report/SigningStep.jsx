import { router, useLocalSearchParams } from "expo-router";
import EmptyState from "@/components/ui/EmptyState";
import LoadedScreen from "@/components/ui/LoadedScreen";
import Screen from "@/components/ui/Screen";
import { useWording } from "@/contexts/WordingContext";
import { useSigningDraft } from "@/hooks/report/useSigning";
import { reportRoute } from "./reportRoute";

/** Calls `children` with the signing under way. Nobody signs what they have not been shown. */
export default function SigningStep({ name, children }) {
  const { t } = useWording();
  const { jobId } = useLocalSearchParams();
  const draft = useSigningDraft(jobId, name);

  if (draft.data === null) {
    const openPreview = { label: t("report.preview.open"), onPress: () => router.dismissTo(reportRoute(jobId)) };
    return (
      <Screen title={t("report.title")} mainAction={openPreview}>
        <EmptyState icon="file-sign" title={t("report.preview.comesFirst")} />
      </Screen>
    );
  }
  return (
    <LoadedScreen query={draft} title={t("report.title")}>
      {children}
    </LoadedScreen>
  );
}
