import { isLocked } from "@voltdocket/domain/jobs";
import { whyUnchangeable } from "@voltdocket/domain/records";
import { router } from "expo-router";
import { Fragment } from "react";
import EmptyState from "@/components/ui/EmptyState";
import RowCard from "@/components/ui/RowCard";
import Screen from "@/components/ui/Screen";
import { useWording } from "@/contexts/WordingContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { formRoute } from "@/utils/routes";
import LockedBanner from "./LockedBanner";
import { SECTION_ICONS } from "./sectionIcons";

/** One section of a job. `renderRow` gets a record, and an `onPress` that opens its form if it may be changed. */
export default function RecordList({ entity, job, records, addLabel, empty, summary, renderRow }) {
  const { t } = useWording();
  const { userId } = useWorkspace();
  const open = (record) => () => router.navigate(formRoute(entity, record));
  const mayChange = (record) => !isLocked(job) && !whyUnchangeable(entity, record, userId);

  return (
    <Screen
      title={t(`jobs.sections.${entity}`)}
      subtitle={job.title}
      mainAction={!isLocked(job) && { icon: "plus", label: addLabel, onPress: open({ jobId: job.id }) }}
    >
      <LockedBanner job={job} />
      {records.length === 0 ? (
        <EmptyState icon={SECTION_ICONS[entity]} title={empty.title} message={isLocked(job) ? null : empty.message} />
      ) : (
        summary
      )}
      <RowCard>
        {records.map((record) => (
          <Fragment key={record.id}>{renderRow(record, mayChange(record) ? open(record) : undefined)}</Fragment>
        ))}
      </RowCard>
    </Screen>
  );
}
