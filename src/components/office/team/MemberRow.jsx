import { router } from "expo-router";
import Row from "@/components/ui/Row";
import { useAccount } from "@/contexts/AccountContext";
import { useWording } from "@/contexts/WordingContext";
import LastSync from "./LastSync";
import MemberStatus from "./MemberStatus";

const ICONS = { technician: "account-hard-hat-outline", office: "office-building-outline" };

export default function MemberRow({ member }) {
  const { t } = useWording();
  const isMe = useAccount().session?.user.id === member.id;
  const latestDevice = member.devices.find((device) => !device.signedOutAt);

  return (
    <Row
      icon={ICONS[member.role]}
      title={isMe ? t("team.you", { name: member.displayName }) : member.displayName}
      detail={`${t(`team.roles.${member.role}`)} · ${member.login}`}
      onPress={() => router.push(`/office/team/${member.id}`)}
    >
      {latestDevice && <LastSync device={latestDevice} />}
      <MemberStatus status={member.status} />
    </Row>
  );
}
