import { useEffect } from "react";
import { useAccount } from "@/contexts/AccountContext";
import { useOfficeQuery } from "@/hooks/useOffice";
import { log } from "@/utils/log";

/** Copies the server's licence into the session, so that a newly granted one shows without waiting for a sync. */
export function useLicencePolling() {
  const { account } = useAccount();
  const { data: licence } = useOfficeQuery("/office/licence");
  useEffect(() => {
    if (licence) account.updateSession({ licence }).catch(log.warn);
  }, [account, licence]);
}
