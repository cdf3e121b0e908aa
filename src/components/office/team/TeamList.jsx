import { router } from "expo-router";
import Banner from "@/components/ui/Banner";
import Loaded from "@/components/ui/Loaded";
import RowCard from "@/components/ui/RowCard";
import Screen from "@/components/ui/Screen";
import { useWording } from "@/contexts/WordingContext";
import { useTeam } from "@/hooks/account/useTeam";
import MemberRow from "./MemberRow";

export default function TeamList() {
  const { t } = useWording();
  const team = useTeam();
  const invite = { label: t("team.invite.title"), icon: "plus", onPress: () => router.push("/office/team/invite") };

  return (
    <Screen level="section" title={t("common.officeSections.team")} mainAction={invite}>
      <Loaded query={team}>
        {(members) => (
          <>
            <RowCard>
              {members.map((member) => (
                <MemberRow key={member.id} member={member} />
              ))}
            </RowCard>
            {members.length === 1 && <Banner message={t("team.alone")} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
