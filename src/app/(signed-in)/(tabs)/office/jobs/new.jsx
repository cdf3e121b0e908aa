import OfficeJobForm from "@/components/office/jobs/OfficeJobForm";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useTeam } from "@/hooks/account/useTeam";

export default function NewOfficeJobRoute() {
  const { t } = useWording();
  return (
    <LoadedScreen query={useTeam()} title={t("jobs.new")}>
      {(team) => <OfficeJobForm team={team} />}
    </LoadedScreen>
  );
}
