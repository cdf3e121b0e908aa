import { router } from "expo-router";
import { useWording } from "@/contexts/WordingContext";
import { useSigning } from "@/hooks/report/useSigning";
import PadScreen from "./PadScreen";
import { reportRoute } from "./reportRoute";

export default function CustomerPad({ draft: { jobId, signerName } }) {
  const { t } = useWording();
  const signing = useSigning(jobId);

  async function goOn(drawn) {
    await signing.signAsCustomer(drawn);
    router.navigate(reportRoute(jobId, "technician"));
  }

  return (
    <PadScreen
      title={t("report.customerSignature")}
      signer={signerName}
      submitLabel={t("report.pad.confirm")}
      onSigned={goOn}
    />
  );
}
