import WithJob from "@/components/jobs/WithJob";
import MeasurementList from "@/components/measurements/MeasurementList";

export default function MeasurementListRoute() {
  return <WithJob screen={MeasurementList} />;
}
