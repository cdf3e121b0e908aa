import { sumLines } from "@voltdocket/domain/material";
import { ORDER_STATUSES } from "@voltdocket/domain/orders";
import { verdictOf } from "@voltdocket/domain/readings";
import { standingReport } from "@voltdocket/domain/reports";
import { asIfStopped } from "@voltdocket/domain/timers";
import { totalMinutes } from "@voltdocket/domain/times";
import { router } from "expo-router";
import Pill from "@/components/ui/Pill";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import { useWording } from "@/contexts/WordingContext";
import { useNow } from "@/hooks/useNow";
import { localDate } from "@/utils/dates";
import { sectionRoute } from "@/utils/routes";
import { SECTION_ICONS } from "./sectionIcons";

const countOf = (values, wanted) => values.filter((value) => value === wanted).length;

function summarise({ job, records, now }, { t, format }) {
  const counted = (what, count) => (count > 0 ? t(`jobs.counts.${what}`, { count }) : "");
  const tally = (values, kinds) =>
    kinds
      .map((kind) => counted(kind, countOf(values, kind)))
      .filter(Boolean)
      .join(", ");
  const { work, travel } = totalMinutes(asIfStopped(records.timeEntry, now));
  const report = standingReport(job, records);
  const hasDiaryToday = records.diaryEntry.some((entry) => entry.date === localDate(now));

  return {
    timeEntry: t("jobs.timeSummary", { work: format.duration(work), travel: format.duration(travel) }),
    materialLine: counted("lines", sumLines(records.materialLine).length),
    measurement: counted("positions", records.measurement.length),
    testReading: tally(records.testReading.map(verdictOf), ["passed", "notAssessed"]),
    diaryEntry: hasDiaryToday ? counted("entries", records.diaryEntry.length) : t("jobs.nothingToday"),
    materialOrder: tally(
      records.materialOrder.map((order) => order.status),
      ORDER_STATUSES,
    ),
    workReport: report ? t("jobs.signed", { time: format.moment(report.signedAt) }) : t("jobs.signAgain"),
  };
}

/** The job's seven sections, each with what it holds so far. */
export default function JobSections({ job, records }) {
  const wording = useWording();
  const { t } = wording;
  const summaries = summarise({ job, records, now: useNow() }, wording);
  const failedCount = countOf(records.testReading.map(verdictOf), "failed");
  const nothingIn = (entity) => t(entity === "workReport" ? "jobs.notSigned" : "jobs.nothingYet");

  return (
    <RowCard>
      {Object.entries(SECTION_ICONS).map(([entity, icon]) => (
        <Row
          key={entity}
          icon={icon}
          title={t(`jobs.sections.${entity}`)}
          detail={records[entity].length > 0 ? summaries[entity] : nothingIn(entity)}
          onPress={() => router.navigate(sectionRoute(entity, job.id))}
        >
          {entity === "testReading" && failedCount > 0 && (
            <Pill tone="bad" label={t("jobs.counts.failed", { count: failedCount })} />
          )}
        </Row>
      ))}
    </RowCard>
  );
}
