import WithRecord from "@/components/jobs/WithRecord";
import TimeForm from "@/components/times/TimeForm";

export default function TimeFormRoute() {
  return <WithRecord entity="timeEntry" form={TimeForm} />;
}
