import { useQuery } from "@tanstack/react-query";
import { useAccount } from "@/contexts/AccountContext";

/** Whether the server can send text messages. With no reception, what it said last time holds. */
export function useMobileNumbers() {
  const { account, serverAddress, mobileNumbers } = useAccount();
  useQuery({
    queryKey: ["serverOptions", serverAddress],
    queryFn: account.refreshServerOptions,
    enabled: Boolean(serverAddress),
    staleTime: 0,
  });
  return mobileNumbers;
}
