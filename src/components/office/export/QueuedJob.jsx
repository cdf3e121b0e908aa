import { router } from "expo-router";
import { View } from "react-native";
import { inOneLine } from "@/components/office/jobs/inOneLine";
import { jobRoute } from "@/components/office/jobs/officeRoutes";
import Pills from "@/components/office/jobs/Pills";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Checkbox from "@/components/ui/Checkbox";
import Pill from "@/components/ui/Pill";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";

/** A job that is ready can be ticked. One that waits says why, and opens. */
export default function QueuedJob({ job, isChosen, onChoose }) {
  const { t } = useWording();
  const detail = inOneLine(job.number, job.customerName, job.assignedUserName);
  const openJob = () => router.navigate(jobRoute(job.id));
  const unpriced = job.unpricedCount > 0 && (
    <Pill tone="waiting" label={t("office.export.unpriced", { count: job.unpricedCount })} />
  );

  if (job.exportObstacles.length === 0) {
    return (
      <Card>
        <View className="flex-row flex-wrap items-center justify-end gap-2">
          <View className="max-w-full grow basis-64">
            <Checkbox label={job.title} detail={detail} value={isChosen} onChange={onChoose} />
            {unpriced}
          </View>
          <Button
            kind="link"
            label={t("office.export.openJob")}
            aria-label={t("office.export.openNamedJob", { number: job.number })}
            onPress={openJob}
          />
        </View>
      </Card>
    );
  }
  return (
    <Card onPress={openJob}>
      <Text>{job.title}</Text>
      <Text variant="small" color="muted">
        {detail}
      </Text>
      <Pills>
        {job.exportObstacles.map((code) => (
          <Pill key={code} tone="waiting" icon="timer-sand" label={t(`office.export.obstacles.${code}`)} />
        ))}
        {unpriced}
      </Pills>
    </Card>
  );
}
