import { useLocalSearchParams } from "expo-router";
import MemberDetail from "@/components/office/team/MemberDetail";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useMember } from "@/hooks/account/useTeam";

export default function MemberRoute() {
  const { t } = useWording();
  const query = useMember(useLocalSearchParams().userId);
  return (
    <LoadedScreen query={query} title={t("common.officeSections.team")}>
      {(member) => <MemberDetail member={member} />}
    </LoadedScreen>
  );
}
