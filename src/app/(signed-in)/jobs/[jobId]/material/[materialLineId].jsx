import WithRecord from "@/components/jobs/WithRecord";
import LineForm from "@/components/material/LineForm";

export default function LineFormRoute() {
  return <WithRecord entity="materialLine" form={LineForm} />;
}
