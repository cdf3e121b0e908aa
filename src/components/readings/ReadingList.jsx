import { verdictOf } from "@voltdocket/domain/readings";
import RecordList from "@/components/jobs/RecordList";
import Pill from "@/components/ui/Pill";
import Row from "@/components/ui/Row";
import { useWording } from "@/contexts/WordingContext";
import { VERDICT_TONES } from "./verdictTones";

export default function ReadingList({ job, records }) {
  const { t, format } = useWording();
  return (
    <RecordList
      entity="testReading"
      job={job}
      records={records.testReading}
      addLabel={t("readings.add")}
      empty={{ title: t("readings.empty.title"), message: t("readings.empty.message") }}
      renderRow={(reading, onPress) => (
        <Row
          title={reading.circuit}
          detail={`${t(`readings.kinds.${reading.kind}`)} ${format.reading(reading)}`}
          onPress={onPress}
          trailing={
            <Pill tone={VERDICT_TONES[verdictOf(reading)]} label={t(`readings.verdicts.${verdictOf(reading)}`)} />
          }
        />
      )}
    />
  );
}
