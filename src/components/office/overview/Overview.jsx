import { router } from "expo-router";
import OfficeJobCard from "@/components/office/jobs/OfficeJobCard";
import { jobRoute } from "@/components/office/jobs/officeRoutes";
import UnlicensedBanner from "@/components/office/jobs/UnlicensedBanner";
import SetupChecklist from "@/components/office/setup/SetupChecklist";
import Banner from "@/components/ui/Banner";
import Heading from "@/components/ui/Heading";
import List from "@/components/ui/List";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeJobs } from "@/hooks/office/useOfficeJobs";
import { useOfficeSummary, useUnreleasedCount } from "@/hooks/office/useOfficeSummary";
import { NEW } from "@/utils/routes";
import TaskTiles from "./TaskTiles";

function UnreleasedBanner() {
  const { t } = useWording();
  if (useUnreleasedCount() === 0) return null;
  const action = { label: t("office.overview.openRelease"), onPress: () => router.navigate("/office/release") };
  return <Banner tone="waiting" message={t("office.overview.unreleased")} action={action} />;
}

/** The Office tab's first screen on a tablet, where the side list already shows the sections. */
export default function Overview() {
  const { t } = useWording();
  const { data: summary } = useOfficeSummary();
  const jobsInProgress = useOfficeJobs({ status: "in_progress" });

  return (
    <Screen
      level="tab"
      title={t("common.officeStart")}
      scrolls={false}
      mainAction={{ icon: "plus", label: t("jobs.new"), onPress: () => router.navigate(jobRoute(NEW)) }}
    >
      <List
        query={jobsInProgress}
        renderItem={(job) => <OfficeJobCard job={job} />}
        header={
          <>
            <UnlicensedBanner message={t("office.unlicensed.jobs")} />
            <SetupChecklist whenDone={<UnreleasedBanner />} />
            {summary && <TaskTiles summary={summary} />}
            {jobsInProgress.data && <Heading className="pt-2">{t("office.overview.inProgress")}</Heading>}
          </>
        }
        empty={<Text color="muted">{t("office.overview.noneInProgress")}</Text>}
      />
    </Screen>
  );
}
