import { useLocalSearchParams } from "expo-router";
import OfficeJobForm from "@/components/office/jobs/OfficeJobForm";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useTeam } from "@/hooks/account/useTeam";
import { useOfficeJob } from "@/hooks/office/useOfficeJobs";

export default function EditOfficeJobRoute() {
  const { t } = useWording();
  const jobQuery = useOfficeJob(useLocalSearchParams().jobId);
  const teamQuery = useTeam();
  const title = t("jobs.form.editTitle");
  return (
    <LoadedScreen query={jobQuery} title={title}>
      {(job) => (
        <LoadedScreen query={teamQuery} title={title}>
          {(team) => <OfficeJobForm job={job} team={team} />}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}
