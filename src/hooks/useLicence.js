import { licenceStateAt } from "@voltdocket/domain/licence";
import { useAccount } from "@/contexts/AccountContext";
import { useNow } from "./useNow";

/** The last licence heard from the server, or null. A trial also ends with no reception, by the phone's clock. */
export function useLicence() {
  const { session, lastLicence } = useAccount();
  const now = useNow();
  const licence = session?.licence ?? lastLicence;
  return licence ? { ...licence, state: licenceStateAt(licence, now) } : null;
}
