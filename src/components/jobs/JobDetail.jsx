import { isLocked } from "@voltdocket/domain/jobs";
import { router } from "expo-router";
import { View } from "react-native";
import JobTimers from "@/components/times/JobTimers";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { formRoute } from "@/utils/routes";
import JobSections from "./JobSections";
import JobStatus from "./JobStatus";
import LockedBanner from "./LockedBanner";
import { placeOf } from "./placeOf";
import { useJobActions } from "./useJobActions";

export default function JobDetail({ job, records }) {
  const { t, format } = useWording();
  const actions = useJobActions();
  const isEditable = !isLocked(job);
  const isReopened = job.status === "in_progress" && records.workReport.length > 0;

  return (
    <Screen
      title={t("jobs.numbered", { number: job.number })}
      subtitle={format.date(job.plannedDate)}
      headerAction={
        isEditable && {
          icon: "pencil-outline",
          label: t("common.edit"),
          onPress: () => router.navigate(formRoute("job", job)),
        }
      }
      mainAction={isEditable && actions.addMaterial(job)}
      otherActions={[isEditable && job.status !== "completed" && actions.finish(job)]}
    >
      <LockedBanner job={job} />
      {isReopened && <Banner tone="waiting" message={t("report.preview.changed")} />}
      <Card title={job.title}>
        <View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="strong">{job.customerName}</Text>
            <JobStatus status={job.status} />
          </View>
          <Text variant="small" color="muted" selectable>
            {placeOf(job)}
          </Text>
        </View>
        {job.description ? <Text selectable>{job.description}</Text> : null}
      </Card>
      {isEditable && <JobTimers job={job} />}
      <JobSections job={job} records={records} />
    </Screen>
  );
}
