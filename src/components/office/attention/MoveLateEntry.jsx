import { router } from "expo-router";
import { useState } from "react";
import { inOneLine } from "@/components/office/jobs/inOneLine";
import { jobRoute } from "@/components/office/jobs/officeRoutes";
import RecordRow from "@/components/office/jobs/RecordRow";
import Button from "@/components/ui/Button";
import Checkbox from "@/components/ui/Checkbox";
import { goBack } from "@/components/ui/goBack";
import Heading from "@/components/ui/Heading";
import List from "@/components/ui/List";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeJobActions, useOfficeJobs } from "@/hooks/office/useOfficeJobs";
import { NEW } from "@/utils/routes";

export default function MoveLateEntry({ entry }) {
  const { t, format } = useWording();
  const { moveLateEntry } = useOfficeJobActions();
  const jobs = useOfficeJobs({ status: "unlocked" });
  const [target, setTarget] = useState(null);

  async function move() {
    if (await moveLateEntry(entry, target)) goBack();
  }

  return (
    <Screen
      title={t("office.late.move")}
      ground="card"
      scrolls={false}
      mainAction={{ label: t("office.late.confirmMove"), disabled: !target, onPress: move }}
    >
      <List
        divided
        query={jobs}
        extraData={target}
        header={
          <>
            <RecordRow entity={entry.entity} record={entry.payload} />
            <Heading>{t("office.late.whichJob")}</Heading>
            <Button icon="plus" label={t("jobs.new")} onPress={() => router.push(jobRoute(NEW))} />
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
            value={job.id === target?.id}
            onChange={() => setTarget(job)}
          />
        )}
        empty={<Text color="muted">{t("office.late.noOpenJobs")}</Text>}
      />
    </Screen>
  );
}
