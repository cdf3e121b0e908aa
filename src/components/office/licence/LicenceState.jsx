import { TRIAL_DAYS } from "@voltdocket/domain/licence";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import Card from "@/components/ui/Card";
import Pill from "@/components/ui/Pill";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useNow } from "@/hooks/useNow";

export default function LicenceState({ licence: { state, trialEndsAt } }) {
  const { t, format } = useWording();
  const now = useNow();
  const title = t(`team.licence.titles.${state}`);

  if (state === "unlicensed") {
    return (
      <Card title={title}>
        <Text>{trialEndsAt ? t("team.licence.trialEnded") : t("team.licence.trialOffer", { days: TRIAL_DAYS })}</Text>
      </Card>
    );
  }
  return (
    <Card title={title}>
      {state === "trial" && (
        <Pill
          tone="waiting"
          label={t("team.licence.daysLeft", { count: differenceInCalendarDays(trialEndsAt, now) })}
        />
      )}
      <Text>{t("team.licence.everythingWorks")}</Text>
      {state === "trial" && <Text>{t("team.licence.trialEnds", { date: format.longDate(trialEndsAt) })}</Text>}
    </Card>
  );
}
