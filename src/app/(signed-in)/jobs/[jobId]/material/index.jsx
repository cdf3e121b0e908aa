import WithJob from "@/components/jobs/WithJob";
import MaterialList from "@/components/material/MaterialList";

export default function MaterialListRoute() {
  return <WithJob screen={MaterialList} />;
}
