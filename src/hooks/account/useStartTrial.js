import { useAccount } from "@/contexts/AccountContext";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeAction } from "@/hooks/useOffice";

export function useStartTrial() {
  const { t } = useWording();
  const { account } = useAccount();
  const act = useOfficeAction();
  const startTrial = async (api) => account.updateSession({ licence: await api.post("/office/licence/trial") });
  return () => act(startTrial, { message: t("team.licence.trialStarted"), staysHere: true });
}
