import { router } from "expo-router";
import { View } from "react-native";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { localDate } from "@/utils/dates";
import JobStatus from "./JobStatus";
import { placeOf } from "./placeOf";

export default function JobCard({ job, note, onPress = () => router.navigate(`/jobs/${job.id}`) }) {
  const { format } = useWording();
  const facts = [job.number, job.plannedDate !== localDate() && format.date(job.plannedDate), note];
  return (
    <Card title={job.title} onPress={onPress}>
      <Text variant="small" color="muted">
        {`${job.customerName}\n${placeOf(job)}`}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <JobStatus status={job.status} />
        <Text variant="small" color="muted">
          {facts.filter(Boolean).join(" · ")}
        </Text>
      </View>
    </Card>
  );
}
