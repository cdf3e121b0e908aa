import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useDevice } from "@/contexts/DeviceContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { createSigning } from "@/services/report/signing";

export function useSigning(jobId) {
  const { records, drafts } = useWorkspace();
  return createSigning({ device: useDevice(), records, drafts }, jobId);
}

/** How far the signing has got, read anew whenever the screen of this `step` comes to the front. */
export function useSigningDraft(jobId, step) {
  const { current } = useSigning(jobId);
  return useQuery({ queryKey: ["signing", jobId, step], queryFn: current, enabled: useIsFocused() });
}
