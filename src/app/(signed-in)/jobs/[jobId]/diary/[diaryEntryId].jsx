import WithRecord from "@/components/jobs/WithRecord";
import DiaryForm from "@/components/diary/DiaryForm";

export default function DiaryFormRoute() {
  return <WithRecord entity="diaryEntry" form={DiaryForm} />;
}
