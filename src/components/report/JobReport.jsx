import { isLocked } from "@voltdocket/domain/jobs";
import { useState } from "react";
import Button from "@/components/ui/Button";
import { goBack } from "@/components/ui/goBack";
import { useWording } from "@/contexts/WordingContext";
import EarlierReports from "./EarlierReports";
import ReportPreview from "./ReportPreview";
import SignedReport from "./SignedReport";

/** The signed report while it stands, and otherwise the preview that leads to signing. */
export default function JobReport({ reports }) {
  const { t } = useWording();
  const { job, standing, replaced } = reports;
  // For a misspelt name, or a customer who turns up after all.
  const [idToReplace, setIdToReplace] = useState(null);

  if (!standing) return <ReportPreview reports={reports} />;
  if (standing.id === idToReplace) return <ReportPreview reports={reports} onBack={() => setIdToReplace(null)} />;
  return (
    <SignedReport report={standing} otherActions={[{ label: t("common.done"), onPress: goBack }]}>
      {!isLocked(job) && <Button label={t("report.signed.again")} onPress={() => setIdToReplace(standing.id)} />}
      <EarlierReports reports={replaced} />
    </SignedReport>
  );
}
