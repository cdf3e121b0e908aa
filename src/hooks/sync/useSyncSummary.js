import { useWording } from "@/contexts/WordingContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { useStore } from "../useStore";

function standingOf({ pendingCount, problemCount, lastSyncAt }, t) {
  if (pendingCount > 0) return { icon: "cloud-upload-outline", headline: t("sync.waiting", { count: pendingCount }) };
  if (problemCount > 0) {
    return { icon: "alert-circle-outline", tone: "waiting", headline: t("sync.toCheck", { count: problemCount }) };
  }
  if (!lastSyncAt) return { icon: "cloud-outline", headline: t("sync.notSyncedYet") };
  return { icon: "cloud-check-outline", tone: "good", headline: t("sync.allSent") };
}

/** Where the user's work is, in words. Being `offline` is normal; any other reason for a failed sync is a `fault`. */
export function useSyncSummary() {
  const { t, format, describe } = useWording();
  const state = useStore(useWorkspace().sync);
  const { isConnected, lastProblem, lastSyncAt } = state;
  const isUnanswered = lastProblem?.code === "unreachable";
  const offline = isConnected ? isUnanswered && t("sync.noAnswer") : t("sync.noReception");
  return {
    ...state,
    ...standingOf(state, t),
    offline,
    fault: lastProblem && !offline && describe(lastProblem),
    lastSync: lastSyncAt && t("sync.lastSync", { when: format.moment(lastSyncAt) }),
  };
}
