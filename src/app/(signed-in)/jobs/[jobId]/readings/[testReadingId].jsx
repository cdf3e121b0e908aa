import WithRecord from "@/components/jobs/WithRecord";
import ReadingForm from "@/components/readings/ReadingForm";

export default function ReadingFormRoute() {
  return <WithRecord entity="testReading" form={ReadingForm} />;
}
