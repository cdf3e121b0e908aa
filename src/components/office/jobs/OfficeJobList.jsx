import { router } from "expo-router";
import { useState } from "react";
import EmptyState from "@/components/ui/EmptyState";
import List from "@/components/ui/List";
import Screen from "@/components/ui/Screen";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeJobs } from "@/hooks/office/useOfficeJobs";
import { NEW } from "@/utils/routes";
import JobFilters from "./JobFilters";
import OfficeJobCard from "./OfficeJobCard";
import { jobRoute } from "./officeRoutes";
import UnlicensedBanner from "./UnlicensedBanner";

const NO_FILTER = { search: "" };

export default function OfficeJobList() {
  const { t } = useWording();
  const [filter, setFilter] = useState(NO_FILTER);
  const jobs = useOfficeJobs(filter);

  return (
    <Screen
      level="section"
      title={t("common.officeSections.jobs")}
      scrolls={false}
      mainAction={{ icon: "plus", label: t("jobs.new"), onPress: () => router.navigate(jobRoute(NEW)) }}
    >
      <List
        query={jobs}
        renderItem={(job) => <OfficeJobCard job={job} />}
        header={
          <>
            <UnlicensedBanner message={t("office.unlicensed.jobs")} />
            <JobFilters filter={filter} onChange={setFilter} />
          </>
        }
        empty={
          filter.search || filter.status || filter.assignedUserId ? (
            <EmptyState
              icon="magnify"
              title={t("jobs.noMatch")}
              action={{ label: t("jobs.showAll"), onPress: () => setFilter(NO_FILTER) }}
            />
          ) : (
            <EmptyState icon="briefcase-outline" title={t("jobs.empty.title")} message={t("office.jobs.emptyHint")} />
          )
        }
      />
    </Screen>
  );
}
