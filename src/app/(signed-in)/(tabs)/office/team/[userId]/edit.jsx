import { useLocalSearchParams } from "expo-router";
import MemberForm from "@/components/office/team/MemberForm";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useMember } from "@/hooks/account/useTeam";

export default function EditMemberRoute() {
  const { t } = useWording();
  const query = useMember(useLocalSearchParams().userId);
  return (
    <LoadedScreen query={query} title={t("team.member.edit")}>
      {(member) => <MemberForm member={member} />}
    </LoadedScreen>
  );
}
