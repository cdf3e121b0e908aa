import { router } from "expo-router";
import { useAccount } from "@/contexts/AccountContext";
import { useWording } from "@/contexts/WordingContext";
import { useSigning } from "@/hooks/report/useSigning";
import { useAnnounceSaved } from "@/hooks/useAnnounceSaved";
import PadScreen from "./PadScreen";
import { reportRoute } from "./reportRoute";

export default function TechnicianPad({ draft: { jobId } }) {
  const { t } = useWording();
  const { user } = useAccount().session;
  const signing = useSigning(jobId);
  const announceSaved = useAnnounceSaved();

  async function finish(drawn) {
    await signing.signAsTechnician(drawn);
    announceSaved({ message: t("report.signed.saved") });
    router.dismissTo(reportRoute(jobId));
  }

  return (
    <PadScreen
      title={t("report.technicianSignature")}
      signer={user.displayName}
      submitLabel={t("report.pad.finish")}
      onSigned={finish}
    />
  );
}
