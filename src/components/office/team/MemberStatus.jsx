import Pill from "@/components/ui/Pill";
import { useWording } from "@/contexts/WordingContext";

const TONES = { invited: "waiting", notDelivered: "bad", invitationExpired: "bad", deactivated: "neutral" };

/** Shows nothing for someone who has joined. */
export default function MemberStatus({ status }) {
  const { t } = useWording();
  return status === "joined" ? null : <Pill tone={TONES[status]} label={t(`team.statuses.${status}`)} />;
}
