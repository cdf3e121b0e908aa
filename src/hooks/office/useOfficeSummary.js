import { useOfficeQuery } from "@/hooks/useOffice";

// The server compares all master data with its released copy for this route, so it is polled less often.
const RELEASE_POLL_MILLIS = 30_000;

export const useOfficeSummary = () => useOfficeQuery("/office/summary");

export function useUnreleasedCount() {
  const { data } = useOfficeQuery("/office/release", undefined, { refetchInterval: RELEASE_POLL_MILLIS });
  return Object.values(data?.waiting ?? {}).reduce((sum, count) => sum + count, 0);
}

/** The number of open tasks by section name. A count is undefined until the server has answered. */
export function useSectionCounts() {
  const { data: summary } = useOfficeSummary();
  return {
    attention: summary?.attentionJobCount,
    release: useUnreleasedCount(),
    orders: summary?.sentOrderCount,
    export: summary?.completedJobCount,
  };
}
