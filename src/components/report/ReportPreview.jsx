import { isLocked } from "@voltdocket/domain/jobs";
import { assessReading } from "@voltdocket/domain/readings";
import { isSameSnapshot } from "@voltdocket/domain/reports";
import { router } from "expo-router";
import LockedBanner from "@/components/jobs/LockedBanner";
import Banner from "@/components/ui/Banner";
import Screen from "@/components/ui/Screen";
import { useWording } from "@/contexts/WordingContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { useSigning, useSigningDraft } from "@/hooks/report/useSigning";
import { useTimers } from "@/hooks/times/useTimers";
import EarlierReports from "./EarlierReports";
import { reportRoute } from "./reportRoute";
import ReportView from "./ReportView";

const isCustomerDone = (draft) => Boolean(draft?.customerSignature || draft?.customerAbsentReason);
const isEmpty = ({ job, ...lists }) => Object.values(lists).every((list) => list.length === 0);

export default function ReportPreview({ reports: { job, preview, standing, replaced, runningTimers }, onBack }) {
  const { t, format } = useWording();
  const { userId } = useWorkspace();
  const timers = useTimers();
  const signing = useSigning(job.id);
  const { data: draft, isFetching } = useSigningDraft(job.id, "preview");

  const myTimers = runningTimers.filter((timer) => timer.userId === userId);
  // Stopping work or travel also ends a break.
  const myTimer = myTimers.find((timer) => timer.type !== "break") ?? myTimers[0];
  const otherTimer = runningTimers.find((timer) => timer.userId !== userId);
  const failedReadingCount = preview.snapshot.testReading.filter(
    (reading) => assessReading(reading).pass === false,
  ).length;
  const isHalfSigned = isCustomerDone(draft) && isSameSnapshot(draft.snapshot, preview.snapshot);

  async function begin() {
    await signing.begin({ ...preview, signerName: draft?.signerName || (standing ?? replaced[0])?.signerName });
    router.navigate(reportRoute(job.id, "signer"));
  }

  function chooseActions() {
    if (isLocked(job)) return [];
    if (isHalfSigned) {
      return [
        { label: t("report.preview.goOn"), onPress: () => router.navigate(reportRoute(job.id, "technician")) },
        { label: t("common.startAgain"), onPress: begin },
      ];
    }
    if (myTimer) {
      return [
        { icon: "stop", label: t("report.preview.stopTimer"), onPress: () => timers.stop(myTimer.type) },
        { label: t("report.preview.leaveRunning"), onPress: begin },
      ];
    }
    return [{ icon: "draw", label: t("report.preview.sign"), onPress: begin, isResting: isFetching }];
  }
  const [mainAction, ...otherActions] = chooseActions();

  return (
    <Screen title={t("report.title")} subtitle={job.title} {...{ onBack, mainAction, otherActions }}>
      <LockedBanner job={job} />
      {isHalfSigned && <Banner tone="waiting" message={t("report.preview.waiting")} />}
      {!standing && replaced.length > 0 && <Banner tone="waiting" message={t("report.preview.changed")} />}
      {myTimer && <Banner tone="waiting" message={t("report.preview.myTimer", { entry: format.timeEntry(myTimer) })} />}
      {otherTimer && <Banner message={t("report.preview.otherTimer", { name: otherTimer.userName })} />}
      {!myTimer && isEmpty(preview.snapshot) && <Banner message={t("report.preview.empty")} />}
      {failedReadingCount > 0 && (
        <Banner tone="bad" message={t("report.preview.failedReadings", { count: failedReadingCount })} />
      )}
      <ReportView report={preview} />
      <EarlierReports reports={replaced} />
    </Screen>
  );
}
