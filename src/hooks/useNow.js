import { toWholeMinute } from "@voltdocket/domain/times";
import { useMemo, useSyncExternalStore } from "react";

// Looking every second also catches a phone that wakes up or has its clock set.
function watchClock(onTick) {
  const interval = setInterval(onTick, 1000);
  return () => clearInterval(interval);
}

/** The current minute. The caller renders again when it changes. */
export function useNow() {
  const minute = useSyncExternalStore(watchClock, () => toWholeMinute(Date.now()));
  return useMemo(() => new Date(minute), [minute]);
}
