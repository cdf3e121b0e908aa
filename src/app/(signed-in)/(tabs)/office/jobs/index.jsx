import OfficeJobList from "@/components/office/jobs/OfficeJobList";

export default function OfficeJobsRoute() {
  return <OfficeJobList />;
}
