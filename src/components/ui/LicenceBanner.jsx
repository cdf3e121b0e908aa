import { useWording } from "@/contexts/WordingContext";
import { useLicence } from "@/hooks/useLicence";
import Banner from "./Banner";
import Pill from "./Pill";

/** Shows nothing for a licensed company. A trial is only ever a small reminder. */
export default function LicenceBanner({ isSmall }) {
  const { t, format } = useWording();
  const licence = useLicence();
  if (!licence || licence.state === "licensed") return null;
  if (licence.state === "trial") {
    return <Pill tone="waiting" label={t("common.licence.trial", { date: format.longDate(licence.trialEndsAt) })} />;
  }
  const label = t("common.licence.unlicensed");
  return isSmall ? <Pill tone="waiting" label={label} /> : <Banner tone="waiting" message={label} />;
}
