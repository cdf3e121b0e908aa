import Pill from "@/components/ui/Pill";
import { useWording } from "@/contexts/WordingContext";

const TONES = { in_progress: "waiting", completed: "good" };

export default function JobStatus({ status }) {
  const { t } = useWording();
  return <Pill tone={TONES[status]} label={t(`jobs.statuses.${status}`)} />;
}
