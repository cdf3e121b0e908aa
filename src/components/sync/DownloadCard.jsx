import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import Progress from "@/components/ui/Progress";
import { useWording } from "@/contexts/WordingContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { useStore } from "@/hooks/useStore";

/** Shows while master data is on its way, and says what stopped it unless that is only a lack of reception. */
export default function DownloadCard() {
  const { t, describe } = useWording();
  const { isRunning, received, total, problem } = useStore(useWorkspace().masterDownload);
  if (!isRunning && !problem && received >= total) return null;

  const share = total > 0 ? received / total : 0;
  const progress = t(isRunning ? "sync.download.progress" : "sync.download.paused", {
    percent: Math.floor(share * 100),
  });
  return (
    <Card title={t("sync.download.title")}>
      {isRunning && total === 0 ? (
        <Progress label={t("sync.download.starting")} />
      ) : (
        <Progress label={progress} share={share} />
      )}
      {problem && problem.code !== "unreachable" && <Banner tone="waiting" message={describe(problem)} />}
    </Card>
  );
}
