import Banner from "@/components/ui/Banner";
import Progress from "@/components/ui/Progress";
import { useWording } from "@/contexts/WordingContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { useStore } from "@/hooks/useStore";

/** Says that more articles are to come. */
export default function DownloadProgress() {
  const { t, describe } = useWording();
  const { isRunning, received, total, problem } = useStore(useWorkspace().masterDownload);
  if (problem?.code === "diskFull") return <Banner tone="bad" message={describe(problem)} />;

  const share = received / Math.max(1, total);
  const percent = Math.floor(100 * share);
  return (
    <Progress
      share={share}
      label={t(isRunning ? "material.download.running" : "material.download.paused", { percent })}
    />
  );
}
