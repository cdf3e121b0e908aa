import WithJob from "@/components/jobs/WithJob";
import JobDetail from "@/components/jobs/JobDetail";

export default function JobDetailRoute() {
  return <WithJob screen={JobDetail} />;
}
