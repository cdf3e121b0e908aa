import { useQuery } from "@tanstack/react-query";
import { useWorkspace } from "@/contexts/WorkspaceContext";

/** Reads from the phone's databases, and again after each change to them. `key` lists all that `read` depends on. */
export function useLocalQuery(key, read, options) {
  const workspace = useWorkspace();
  return useQuery({ queryKey: ["local", ...key], queryFn: () => read(workspace), ...options });
}
