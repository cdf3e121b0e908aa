import RecordList from "@/components/jobs/RecordList";
import Fact from "@/components/ui/Fact";
import Row from "@/components/ui/Row";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";

export default function DiaryList({ job, records }) {
  const { t, format } = useWording();
  return (
    <RecordList
      entity="diaryEntry"
      job={job}
      records={[...records.diaryEntry].sort((left, right) => right.date.localeCompare(left.date))}
      addLabel={t("diary.add")}
      empty={{ title: t("diary.empty.title"), message: t("diary.empty.message") }}
      renderRow={(entry, onPress) => (
        <Row
          title={format.weekday(entry.date)}
          detail={[entry.weather, entry.staff].filter(Boolean).join(" · ")}
          onPress={onPress}
        >
          <Text>{entry.workDone}</Text>
          <Fact label={t("diary.obstacles")} value={entry.obstacles} />
        </Row>
      )}
    />
  );
}
