import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createContext, use, useEffect, useMemo, useState } from "react";
import { AppState } from "react-native";
import { openWorkspace } from "@/services/workspace";
import { useAccount } from "./AccountContext";
import { useDevice } from "./DeviceContext";
import { createTurns, useOpened } from "./useOpened";

const WorkspaceContext = createContext(null);
const turns = createTurns();

// Nothing is cached past its screen, so a form never starts from old values and no user sees another's.
const QUERY_DEFAULTS = {
  queries: { networkMode: "always", retry: false, gcTime: 0, refetchOnWindowFocus: false },
  mutations: { networkMode: "always" },
};

function keepCurrent({ records, master, sync }, queryClient) {
  // A first read that is still under way would not be repeated by invalidating alone.
  const readAgain = async () => {
    await queryClient.cancelQueries({ queryKey: ["local"] });
    await queryClient.invalidateQueries({ queryKey: ["local"] });
  };
  const unsubscribers = [records.subscribe(readAgain), master.subscribe(readAgain)];
  const foreground = AppState.addEventListener("change", (state) => state === "active" && sync.run());
  sync.start();
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    foreground.remove();
    queryClient.clear();
  };
}

export function WorkspaceProvider({ children }) {
  const device = useDevice();
  const { account, session } = useAccount();
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  const owner = session && `${session.serverAddress} ${session.user.id}`;
  const open = useMemo(() => owner && (() => openWorkspace({ device, account })), [owner, device, account]);
  const workspace = useOpened(open, turns);

  useEffect(() => (workspace ? keepCurrent(workspace, queryClient) : undefined), [workspace, queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <WorkspaceContext value={workspace}>{children}</WorkspaceContext>
    </QueryClientProvider>
  );
}

/** The signed-in user's databases and sync. Null while nobody is signed in. */
export const useWorkspace = () => use(WorkspaceContext);
