import Pill from "@/components/ui/Pill";
import { useWording } from "@/contexts/WordingContext";

const TONES = { sent: "waiting", confirmed: "good" };

export default function OfficeOrderStatus({ status }) {
  const { t } = useWording();
  return <Pill tone={TONES[status]} label={t(`office.orders.statuses.${status}`)} />;
}
