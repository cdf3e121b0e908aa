import { View } from "react-native";
import JobStatus from "@/components/jobs/JobStatus";
import { placeOf } from "@/components/jobs/placeOf";
import Card from "@/components/ui/Card";
import Fact from "@/components/ui/Fact";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { inOneLine } from "./inOneLine";

export default function JobFacts({ job }) {
  const { t, format } = useWording();
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="strong">{inOneLine(job.customerName, job.customerNumber)}</Text>
        <JobStatus status={job.status} />
      </View>
      <Text variant="small" color="muted">
        {placeOf(job)}
      </Text>
      {job.description ? <Text>{job.description}</Text> : null}
      <View className="flex-row flex-wrap gap-x-8 gap-y-2">
        <Fact label={t("office.jobs.assignedTo")} value={job.assignedUserName} />
        <Fact label={t("jobs.form.plannedDate")} value={format.date(job.plannedDate)} />
      </View>
    </Card>
  );
}
