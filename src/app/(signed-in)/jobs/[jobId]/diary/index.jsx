import WithJob from "@/components/jobs/WithJob";
import DiaryList from "@/components/diary/DiaryList";

export default function DiaryListRoute() {
  return <WithJob screen={DiaryList} />;
}
