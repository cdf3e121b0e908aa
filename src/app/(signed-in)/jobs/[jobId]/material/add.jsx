import WithJob from "@/components/jobs/WithJob";
import AddToJob from "@/components/material/AddToJob";

export default function AddToJobRoute() {
  return <WithJob screen={AddToJob} />;
}
