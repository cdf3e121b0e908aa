import { asIfStopped } from "@voltdocket/domain/timers";
import { totalMinutes } from "@voltdocket/domain/times";
import { router } from "expo-router";
import JobCard from "@/components/jobs/JobCard";
import SyncStatus from "@/components/sync/SyncStatus";
import TimeTotals from "@/components/times/TimeTotals";
import ButtonRow from "@/components/ui/ButtonRow";
import Card from "@/components/ui/Card";
import EmptyState from "@/components/ui/EmptyState";
import Heading from "@/components/ui/Heading";
import LicenceBanner from "@/components/ui/LicenceBanner";
import List from "@/components/ui/List";
import Screen from "@/components/ui/Screen";
import { useAccount } from "@/contexts/AccountContext";
import { useWording } from "@/contexts/WordingContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { useDay } from "@/hooks/times/useDay";
import { useNow } from "@/hooks/useNow";
import { localDaySpan } from "@/utils/dates";
import TimerCard from "./TimerCard";

function NoJobs() {
  const { t } = useWording();
  const { sync } = useWorkspace();
  const isOfficeUser = useAccount().session.user.role === "office";
  return (
    <>
      <EmptyState icon="briefcase-outline" title={t("today.noJobs")} />
      <ButtonRow
        actions={[
          isOfficeUser && { kind: "main", label: t("today.openOffice"), onPress: () => router.navigate("/office") },
          {
            kind: isOfficeUser ? "outline" : "main",
            icon: "plus",
            label: t("jobs.new"),
            onPress: () => router.navigate("/jobs/new"),
          },
          { icon: "sync", label: t("today.sync"), onPress: () => sync.run() },
        ]}
      />
    </>
  );
}

export default function TodayScreen() {
  const { t, format } = useWording();
  const now = useNow();
  const query = useDay(now);
  const day = query.data;
  const totals = day && totalMinutes(asIfStopped(day.entries, now), { within: localDaySpan(now) });

  return (
    <Screen
      level="tab"
      title={t("common.tabs.index")}
      subtitle={format.weekday(now)}
      scrolls={false}
      headerAction={{ icon: "cog-outline", label: t("settings.title"), onPress: () => router.navigate("/settings") }}
    >
      <List
        query={{ ...query, data: day?.jobs }}
        renderItem={(job) => <JobCard job={job} />}
        empty={<NoJobs />}
        header={
          day && (
            <>
              <LicenceBanner />
              {day.jobs.length + day.running.length > 0 && <TimerCard day={day} now={now} />}
              {Object.values(totals).some(Boolean) && (
                <Card>
                  <TimeTotals totals={totals} />
                </Card>
              )}
              <SyncStatus />
              {day.jobs.length > 0 && <Heading>{t("today.yourJobs")}</Heading>}
            </>
          )
        }
      />
    </Screen>
  );
}
