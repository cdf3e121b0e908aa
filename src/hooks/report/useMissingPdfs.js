import { useEffect } from "react";
import { useDevice } from "@/contexts/DeviceContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { makeMissingPdfs } from "@/services/report/reportPdf";
import { log } from "@/utils/log";

const RETRY_MILLIS = 60_000;

/** The office cannot export a job without its PDF, so one that failed is tried again at each start and each minute. */
export function useMissingPdfs() {
  const device = useDevice();
  const workspace = useWorkspace();

  useEffect(() => {
    if (!workspace) return undefined;
    const retry = () =>
      makeMissingPdfs(device, workspace.records).then((made) => made && workspace.sync.run(), log.warn);
    retry();
    const interval = setInterval(retry, RETRY_MILLIS);
    return () => clearInterval(interval);
  }, [device, workspace]);
}
