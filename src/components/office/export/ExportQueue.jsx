import { MAX_EXPORT_JOBS } from "@voltdocket/domain/office";
import { useState } from "react";
import { View } from "react-native";
import UnlicensedBanner from "@/components/office/jobs/UnlicensedBanner";
import Checkbox from "@/components/ui/Checkbox";
import EmptyState from "@/components/ui/EmptyState";
import Heading from "@/components/ui/Heading";
import List from "@/components/ui/List";
import Screen from "@/components/ui/Screen";
import { useWording } from "@/contexts/WordingContext";
import { useExportActions, useExportQueue } from "@/hooks/office/useExports";
import { useLicence } from "@/hooks/useLicence";
import ExportLinks from "./ExportLinks";
import QueuedJob from "./QueuedJob";

export default function ExportQueue() {
  const { t } = useWording();
  const { exportJobs } = useExportActions();
  const queue = useExportQueue();
  const isUnlicensed = useLicence()?.state === "unlicensed";
  // Until the user ticks or unticks one, every job that is ready counts as chosen.
  const [tickedIds, setTickedIds] = useState(null);

  const ready = (queue.data ?? []).filter((job) => job.exportObstacles.length === 0);
  const allThatFit = ready.slice(0, MAX_EXPORT_JOBS);
  const chosen = tickedIds ? ready.filter((job) => tickedIds.includes(job.id)) : allThatFit;
  const chosenIds = chosen.map((job) => job.id);
  const choose = (job) => (isChosen) =>
    setTickedIds(isChosen ? [...chosenIds, job.id] : chosenIds.filter((id) => id !== job.id));
  const exportAction = {
    label: t("office.export.chosen", { count: chosen.length }),
    disabled: isUnlicensed || chosen.length === 0,
    onPress: () => exportJobs(chosen),
  };

  return (
    <Screen
      level="section"
      title={t("common.officeSections.export")}
      scrolls={false}
      mainAction={queue.data && exportAction}
    >
      <List
        query={queue}
        extraData={tickedIds}
        renderItem={(job) => <QueuedJob job={job} isChosen={chosenIds.includes(job.id)} onChoose={choose(job)} />}
        header={
          <>
            <UnlicensedBanner message={t("office.unlicensed.export")} />
            <ExportLinks />
            <Heading>{t("office.export.queue")}</Heading>
            {ready.length > 1 && (
              <View className="px-4">
                <Checkbox
                  label={t("office.export.all")}
                  value={chosen.length >= allThatFit.length}
                  onChange={(isOn) => setTickedIds(isOn ? null : [])}
                />
              </View>
            )}
          </>
        }
        empty={
          <EmptyState
            icon="file-export-outline"
            title={t("office.export.none")}
            message={t("office.export.noneHint")}
          />
        }
      />
    </Screen>
  );
}
