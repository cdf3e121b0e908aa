import WithJob from "@/components/jobs/WithJob";
import TimeList from "@/components/times/TimeList";

export default function TimeListRoute() {
  return <WithJob screen={TimeList} />;
}
