import Banner from "@/components/ui/Banner";
import Screen from "@/components/ui/Screen";
import { useWording } from "@/contexts/WordingContext";
import { useReportPdf } from "@/hooks/report/useReportPdf";
import ReportView from "./ReportView";

export default function SignedReport({ report, isReplaced, otherActions, children }) {
  const { t, describe } = useWording();
  const { problem, makeAgain, share } = useReportPdf(report);
  return (
    <Screen
      title={t("report.title")}
      subtitle={report.snapshot.job.title}
      mainAction={{ icon: "share-variant-outline", label: t("report.signed.share"), onPress: share }}
      otherActions={otherActions}
    >
      {problem && (
        <Banner tone="bad" message={describe(problem)} action={{ label: t("common.tryAgain"), onPress: makeAgain }} />
      )}
      {isReplaced ? (
        <Banner title={t("report.earlier.replaced")} message={t("report.earlier.note")} />
      ) : (
        <Banner tone="good" message={t("report.signed.note")} />
      )}
      <ReportView report={report} />
      {children}
    </Screen>
  );
}
