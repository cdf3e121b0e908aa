import { router } from "expo-router";
import { useState } from "react";
import { inOneLine } from "@/components/office/jobs/inOneLine";
import { jobRoute } from "@/components/office/jobs/officeRoutes";
import RecordRow from "@/components/office/jobs/RecordRow";
import Checkbox from "@/components/ui/Checkbox";
import { goBack } from "@/components/ui/goBack";
import Heading from "@/components/ui/Heading";
import List from "@/components/ui/List";
import Screen from "@/components/ui/Screen";
import SearchField from "@/components/ui/SearchField";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeJobActions, useOfficeJobs } from "@/hooks/office/useOfficeJobs";
import { NEW } from "@/utils/routes";

export default function MoveLateEntry({ entry }) {
  const { t, format } = useWording();
  const { moveLateEntry } = useOfficeJobActions();
  const [search, setSearch] = useState("");
  const jobs = useOfficeJobs({ status: "unlocked", search });
  const [targetId, setTargetId] = useState(null);
  const target = jobs.data?.find((job) => job.id === targetId);

  async function move() {
    if (await moveLateEntry(entry, target)) goBack();
  }

  return (
    <Screen
      title={t("office.late.confirmMove")}
      headerAction={{ icon: "plus", label: t("jobs.new"), onPress: () => router.push(jobRoute(NEW)) }}
      ground="card"
      scrolls={false}
      mainAction={{ label: t("office.late.confirmMove"), disabled: !target, onPress: move }}
    >
      <List
        divided
        query={jobs}
        extraData={targetId}
        header={
          <>
            <RecordRow entity={entry.entity} record={entry.payload} />
            <Heading>{t("office.late.whichJob")}</Heading>
            <SearchField label={t("jobs.search")} value={search} onChangeText={setSearch} />
          </>
        }
        renderItem={(job) => (
          <Checkbox
            role="radio"
            label={job.title}
            detail={inOneLine(
              job.number,
              job.customerName,
              format.date(job.plannedDate),
              t(`jobs.statuses.${job.status}`),
            )}
            value={job.id === targetId}
            onChange={() => setTargetId(job.id)}
          />
        )}
        empty={<Text color="muted">{t(search ? "jobs.noMatch" : "office.late.noOpenJobs")}</Text>}
      />
    </Screen>
  );
}
