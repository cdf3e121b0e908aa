import RecordList from "@/components/jobs/RecordList";
import Pill from "@/components/ui/Pill";
import Row from "@/components/ui/Row";
import { useWording } from "@/contexts/WordingContext";

export default function MeasurementList({ job, records }) {
  const { t, format } = useWording();
  const factorsOf = ({ length, width, count }) => [length, width, count].filter(Boolean).map(format.number).join(" × ");

  return (
    <RecordList
      entity="measurement"
      job={job}
      records={records.measurement}
      addLabel={t("measurements.add")}
      empty={{ title: t("measurements.empty.title"), message: t("measurements.empty.message") }}
      renderRow={(measurement, onPress) => (
        <Row
          title={[measurement.position, measurement.text].filter(Boolean).join(" · ")}
          detail={factorsOf(measurement)}
          trailing={<Pill label={format.quantity(measurement.quantity, measurement.unit)} />}
          onPress={onPress}
        />
      )}
    />
  );
}
