import Pill from "@/components/ui/Pill";
import { useWording } from "@/contexts/WordingContext";

export const STAGE_TONES = { queued: "waiting", refused: "bad", sent: "waiting", confirmed: "good" };

export default function OrderStage({ stage }) {
  const { t } = useWording();
  return <Pill tone={STAGE_TONES[stage]} label={t(`orders.stages.${stage}`)} />;
}
