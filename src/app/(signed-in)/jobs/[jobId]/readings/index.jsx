import WithJob from "@/components/jobs/WithJob";
import ReadingList from "@/components/readings/ReadingList";

export default function ReadingListRoute() {
  return <WithJob screen={ReadingList} />;
}
