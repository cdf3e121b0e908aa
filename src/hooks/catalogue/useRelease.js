import { useEffect } from "react";
import { useConfirm } from "@/contexts/OverlayContext";
import { useWording } from "@/contexts/WordingContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { useOfficeAction, useOfficeQuery } from "@/hooks/useOffice";

const PROGRESS_MILLIS = 700;
const DEVICES_MILLIS = 5000;

export const isReleasing = (overview) => overview?.release?.state === "releasing";

export const useIsWaitingForRelease = () => Boolean(useOfficeQuery("/office/release").data?.isWaiting);

export function useRelease() {
  const { t, format } = useWording();
  const { sync } = useWorkspace();
  const confirm = useConfirm();
  const act = useOfficeAction();
  const query = useOfficeQuery("/office/release", undefined, {
    refetchInterval: ({ state }) => (isReleasing(state.data) ? PROGRESS_MILLIS : DEVICES_MILLIS),
  });
  const version = query.data?.version;

  // This device is one of those that should get the new version.
  useEffect(() => {
    if (version) sync.run();
  }, [version, sync]);

  async function askAndRelease() {
    const count = Object.values(query.data.waiting).reduce((sum, changes) => sum + changes);
    const isAgreed = await confirm({
      title: t("catalogue.release.question", { version: version + 1 }),
      message: t("catalogue.release.consequence", { count, number: format.number(count) }),
      confirmLabel: t("catalogue.release.confirm"),
    });
    if (isAgreed) await act((api) => api.post("/office/release", {}));
  }

  return { query, askAndRelease };
}
