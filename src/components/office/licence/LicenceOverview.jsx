import { TRIAL_DAYS } from "@voltdocket/domain/licence";
import Card from "@/components/ui/Card";
import Fact from "@/components/ui/Fact";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useAccount } from "@/contexts/AccountContext";
import { useWording } from "@/contexts/WordingContext";
import { useStartTrial } from "@/hooks/account/useStartTrial";
import { useLicencePolling } from "@/hooks/office/useLicencePolling";
import { useLicence } from "@/hooks/useLicence";
import LicenceState from "./LicenceState";
import WithoutLicence from "./WithoutLicence";

export default function LicenceOverview() {
  const { t } = useWording();
  const { session, serverAddress } = useAccount();
  const licence = useLicence();
  const startTrial = useStartTrial();
  useLicencePolling();
  const mayTry = licence.state === "unlicensed" && !licence.trialEndsAt;

  return (
    <Screen
      title={t("common.officeSections.licence")}
      mainAction={mayTry && { label: t("team.licence.startTrial", { days: TRIAL_DAYS }), onPress: startTrial }}
    >
      <LicenceState licence={licence} />
      {licence.state !== "licensed" && (
        <>
          <WithoutLicence />
          <Card title={t("team.licence.get.title")}>
            <Text>{t("team.licence.get.message")}</Text>
            <Fact label={t("team.licence.get.company")} value={session?.company.name} />
            <Fact label={t("account.server.title")} value={serverAddress} />
          </Card>
        </>
      )}
    </Screen>
  );
}
