import { useLocalSearchParams } from "expo-router";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useJob } from "@/hooks/jobs/useJobs";

/** Shows `screen` once it can be given the route's `job` and its `records`. */
export default function WithJob({ screen: JobScreen, ...props }) {
  const { t } = useWording();
  const { jobId } = useLocalSearchParams();
  return (
    <LoadedScreen query={useJob(jobId)} title={t("jobs.job")}>
      {(loaded) => <JobScreen key={jobId} {...loaded} {...props} />}
    </LoadedScreen>
  );
}
