import { asIfStopped } from "@voltdocket/domain/timers";
import { minutesBetween, totalMinutes } from "@voltdocket/domain/times";
import RecordList from "@/components/jobs/RecordList";
import Card from "@/components/ui/Card";
import Pill from "@/components/ui/Pill";
import Row from "@/components/ui/Row";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { useNow } from "@/hooks/useNow";
import TimeTotals from "./TimeTotals";

export default function TimeList({ job, records }) {
  const { t, format } = useWording();
  const { userId } = useWorkspace();
  const now = useNow();
  const entries = [...records.timeEntry].sort((left, right) => (left.start < right.start ? -1 : 1));
  const totals = totalMinutes(asIfStopped(entries, now));

  return (
    <RecordList
      entity="timeEntry"
      job={job}
      records={entries}
      addLabel={t("times.add")}
      empty={{ title: t("times.empty.title"), message: t("times.empty.message") }}
      summary={
        <Card>
          <TimeTotals totals={totals} />
          {totals.break > 0 && (
            <Text variant="small" color="muted">
              {t("times.breaksSubtracted")}
            </Text>
          )}
        </Card>
      }
      renderRow={(entry, onPress) => (
        <Row
          title={format.timeEntry(entry)}
          detail={[entry.userId !== userId && entry.userName, entry.activityName, entry.note]
            .filter(Boolean)
            .join(" · ")}
          trailing={
            <Pill
              tone={entry.end ? "neutral" : "running"}
              label={format.duration(minutesBetween(entry.start, entry.end ?? now))}
            />
          }
          onPress={onPress}
        />
      )}
    />
  );
}
