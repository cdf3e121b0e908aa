import WithJob from "@/components/jobs/WithJob";
import SetForm from "@/components/material/SetForm";

export default function SetFormRoute() {
  return <WithJob screen={SetForm} />;
}
