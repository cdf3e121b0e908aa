import { router } from "expo-router";
import JobStatus from "@/components/jobs/JobStatus";
import { placeOf } from "@/components/jobs/placeOf";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { inOneLine } from "./inOneLine";
import { jobRoute } from "./officeRoutes";
import Pills from "./Pills";

export default function OfficeJobCard({ job, onPress = () => router.navigate(jobRoute(job.id)) }) {
  const { format } = useWording();
  return (
    <Card title={job.title} onPress={onPress}>
      <Text variant="small" color="muted">
        {inOneLine(job.customerName, placeOf(job))}
      </Text>
      <Pills>
        <JobStatus status={job.status} />
        <Text variant="small" color="muted">
          {inOneLine(job.number, format.date(job.plannedDate), job.assignedUserName)}
        </Text>
      </Pills>
    </Card>
  );
}
