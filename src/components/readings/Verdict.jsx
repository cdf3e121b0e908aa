import { parseDecimal } from "@voltdocket/domain/numbers";
import { assessReading, READING_KINDS, verdictOf } from "@voltdocket/domain/readings";
import Banner from "@/components/ui/Banner";
import { useWording } from "@/contexts/WordingContext";
import { VERDICT_TONES } from "./verdictTones";

/** Judges a reading while it is typed, and names the limit. */
export default function Verdict({ reading }) {
  const { t, format } = useWording();
  const value = parseDecimal(reading.value);
  if (value === null) return null;

  const { unit, limit, pass } = assessReading({ ...reading, value });
  const verdict = verdictOf({ pass });
  const rule = READING_KINDS[reading.kind].limitIsMinimum ? "readings.atLeast" : "readings.atMost";
  const message = limit === null ? t("readings.noLimit") : t(rule, { limit: format.quantity(limit, unit) });
  return <Banner tone={VERDICT_TONES[verdict]} title={t(`readings.verdicts.${verdict}`)} message={message} />;
}
