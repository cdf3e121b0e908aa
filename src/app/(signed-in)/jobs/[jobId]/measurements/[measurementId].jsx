import WithRecord from "@/components/jobs/WithRecord";
import MeasurementForm from "@/components/measurements/MeasurementForm";

export default function MeasurementFormRoute() {
  return <WithRecord entity="measurement" form={MeasurementForm} />;
}
