import { router } from "expo-router";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import Fact from "@/components/ui/Fact";
import Heading from "@/components/ui/Heading";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useTeamActions } from "@/hooks/account/useTeam";
import DeviceCard from "./DeviceCard";
import MemberStatus from "./MemberStatus";

export default function MemberDetail({ member }) {
  const { t } = useWording();
  const { sendCode, setActive, signOutDevice } = useTeamActions();

  const edit = {
    label: t("common.edit"),
    icon: "pencil-outline",
    onPress: () => router.push(`/office/team/${member.id}/edit`),
  };
  const actions = member.active
    ? [
        { label: t("team.member.sendCode"), onPress: () => sendCode(member) },
        { label: t("team.member.deactivate"), kind: "danger", onPress: () => setActive(member, false) },
      ]
    : [{ label: t("team.member.activate"), onPress: () => setActive(member, true) }];

  return (
    <Screen title={member.displayName} headerAction={edit} otherActions={actions}>
      <Card>
        <MemberStatus status={member.status} />
        <Fact label={t("team.role")} value={t(`team.roles.${member.role}`)} />
        <Fact label={t("team.login")} value={member.login} />
      </Card>
      {member.status === "notDelivered" && <Banner tone="waiting" message={t("team.member.notDelivered")} />}
      <Heading>{t("team.devices.title")}</Heading>
      {member.devices.length === 0 && <Text color="muted">{t("team.devices.none")}</Text>}
      {member.devices.map((device) => (
        <DeviceCard key={device.id} device={device} onSignOut={() => signOutDevice(device)} />
      ))}
    </Screen>
  );
}
