import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import { useAccount } from "@/contexts/AccountContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { useAnnounceSaved } from "./useAnnounceSaved";

const REFRESH_MILLIS = 10_000;

/** Technicians' work arrives all day, so the screen in front keeps itself current. */
const useRefreshing = () => ({ subscribed: useIsFocused(), refetchInterval: REFRESH_MILLIS });

export function useOfficeQuery(path, params, options) {
  const { api } = useAccount().account;
  return useQuery({
    queryKey: ["office", path, params],
    queryFn: () => api.get(path, params),
    ...useRefreshing(),
    ...options,
  });
}

/** For routes that answer `{ items, next }` and take `after`. Its `data` is all items loaded so far. */
export function useOfficeList(path, params, options) {
  const { api } = useAccount().account;
  return useInfiniteQuery({
    queryKey: ["office", "list", path, params],
    queryFn: ({ pageParam }) => api.get(path, { ...params, after: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
    ...useRefreshing(),
    ...options,
  });
}

/**
 * `act((api) => api.post(…), { message, undo })` makes an office call, refreshes what is shown and confirms it.
 * `undo` is another such call, and also gets the first one's result.
 */
export function useOfficeAction() {
  const { api } = useAccount().account;
  const { sync } = useWorkspace();
  const queryClient = useQueryClient();
  const announceSaved = useAnnounceSaved();

  return async function act(call, { message, undo, staysHere } = {}) {
    const result = await call(api);
    await queryClient.invalidateQueries({ queryKey: ["office"] });
    if (message) announceSaved({ message, staysHere, undo: undo && (() => act(() => undo(api, result))) });
    sync.run();
    return result;
  };
}
