import { router } from "expo-router";
import { useState } from "react";
import EmptyState from "@/components/ui/EmptyState";
import List from "@/components/ui/List";
import Screen from "@/components/ui/Screen";
import SearchField from "@/components/ui/SearchField";
import Segments from "@/components/ui/Segments";
import { useWording } from "@/contexts/WordingContext";
import { useJobList } from "@/hooks/jobs/useJobs";
import JobCard from "./JobCard";

// To a technician, a job that the office has exported or invoiced is simply completed.
const FILTERS = {
  all: null,
  open: ["open"],
  in_progress: ["in_progress"],
  completed: ["completed", "exported", "invoiced"],
};

export default function JobList() {
  const { t } = useWording();
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState("all");
  const jobs = useJobList({ statuses: FILTERS[filter], search });

  function showAll() {
    setSearch("");
    setFilter("all");
  }

  return (
    <Screen
      level="tab"
      title={t("common.tabs.jobs")}
      scrolls={false}
      headerAction={{
        icon: "truck-outline",
        label: t("jobs.sections.materialOrder"),
        onPress: () => router.navigate("/orders"),
      }}
      mainAction={{ icon: "plus", label: t("jobs.new"), onPress: () => router.navigate("/jobs/new") }}
    >
      <List
        query={jobs}
        renderItem={(job) => <JobCard job={job} />}
        header={
          <>
            <SearchField label={t("jobs.search")} value={search} onChangeText={setSearch} />
            <Segments
              label={t("jobs.filter")}
              options={Object.keys(FILTERS).map((value) => ({ value, label: t(`jobs.filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        empty={
          search || filter !== "all" ? (
            <EmptyState
              icon="magnify"
              title={t("jobs.noMatch")}
              action={{ label: t("jobs.showAll"), onPress: showAll }}
            />
          ) : (
            <EmptyState icon="briefcase-outline" title={t("jobs.empty.title")} message={t("jobs.empty.message")} />
          )
        }
      />
    </Screen>
  );
}
