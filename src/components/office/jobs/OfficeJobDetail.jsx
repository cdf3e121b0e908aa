import { isLocked } from "@voltdocket/domain/jobs";
import { router } from "expo-router";
import LateEntry from "@/components/office/attention/LateEntry";
import Banner from "@/components/ui/Banner";
import Heading from "@/components/ui/Heading";
import RowCard from "@/components/ui/RowCard";
import Screen from "@/components/ui/Screen";
import { useWording } from "@/contexts/WordingContext";
import { useExportActions } from "@/hooks/office/useExports";
import { useShareReport } from "@/hooks/office/useShareReport";
import { useLicence } from "@/hooks/useLicence";
import JobFacts from "./JobFacts";
import JobRecords from "./JobRecords";
import { jobRoute, linkRoute } from "./officeRoutes";
import UnlicensedBanner from "./UnlicensedBanner";

/** The one thing that takes this job further. */
function useNextStep(job) {
  const { t } = useWording();
  const { exportJobs, markInvoiced } = useExportActions();
  const isUnlicensed = useLicence()?.state === "unlicensed";

  if (!job.siteId) return { label: t("office.link.title"), onPress: () => router.navigate(linkRoute(job)) };
  if (job.status === "exported") return { label: t("office.invoiced.mark"), onPress: () => markInvoiced([job]) };
  if (job.status !== "completed") return undefined;
  const disabled = isUnlicensed || job.exportObstacles.length > 0;
  return { label: t("office.export.thisJob"), disabled, onPress: () => exportJobs([job]) };
}

function JobBanners({ job }) {
  const { t } = useWording();
  if (isLocked(job)) {
    const action = { label: t("office.export.open"), onPress: () => router.navigate(`/office/export/${job.exportId}`) };
    return <Banner icon="lock-outline" message={t("office.jobs.locked")} action={action} />;
  }
  if (job.status !== "completed") return <UnlicensedBanner message={t("office.unlicensed.jobs")} />;
  return (
    <>
      <UnlicensedBanner message={t("office.unlicensed.export")} />
      {job.exportObstacles.map((code) => (
        <Banner
          key={code}
          tone="waiting"
          title={t(`office.export.obstacles.${code}`)}
          message={t(`office.export.remedies.${code}`)}
        />
      ))}
    </>
  );
}

export default function OfficeJobDetail({ job }) {
  const { t } = useWording();
  const nextStep = useNextStep(job);
  const sharePdf = useShareReport(job);
  const report = job.records.workReport.find(({ stands, hasPdf }) => stands && hasPdf);
  const edit = {
    icon: "pencil-outline",
    label: t("common.edit"),
    onPress: () => router.navigate(`${jobRoute(job.id)}/edit`),
  };

  return (
    <Screen
      title={job.title}
      subtitle={t("jobs.numbered", { number: job.number })}
      headerAction={isLocked(job) ? undefined : edit}
      mainAction={nextStep}
      otherActions={[
        report && { icon: "file-pdf-box", label: t("office.records.signedPdf"), onPress: () => sharePdf(report) },
      ]}
    >
      <JobBanners job={job} />
      <JobFacts job={job} />
      <JobRecords job={job} />
      {job.lateEntries.length > 0 && <Heading>{t("office.late.heading")}</Heading>}
      <RowCard>
        {job.lateEntries.map((entry) => (
          <LateEntry key={entry.id} entry={entry} />
        ))}
      </RowCard>
    </Screen>
  );
}
