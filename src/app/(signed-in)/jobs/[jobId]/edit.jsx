import WithJob from "@/components/jobs/WithJob";
import JobForm from "@/components/jobs/JobForm";

export default function JobFormRoute() {
  return <WithJob screen={JobForm} />;
}
