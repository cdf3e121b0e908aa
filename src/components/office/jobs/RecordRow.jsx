import { verdictOf } from "@voltdocket/domain/readings";
import { minutesBetween } from "@voltdocket/domain/times";
import { VERDICT_TONES } from "@/components/readings/verdictTones";
import Fact from "@/components/ui/Fact";
import Pill from "@/components/ui/Pill";
import Row from "@/components/ui/Row";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { inOneLine } from "./inOneLine";
import Pills from "./Pills";

const factorsOf = ({ length, width, count }, format) =>
  [length, width, count]
    .filter(Boolean)
    .map((factor) => format.number(factor))
    .join(" × ");

/** In the zone it was recorded in, as the report and the export have it. */
function spanOf({ start, end, timeZone }, { t, format }) {
  const from = format.dateTime(start, timeZone);
  if (!end) return t("office.records.since", { start: from });
  const endsThatDay = format.date(end, timeZone) === format.date(start, timeZone);
  return `${from}–${endsThatDay ? format.time(end, timeZone) : format.dateTime(end, timeZone)}`;
}

const DESCRIPTIONS = {
  job: (job, { t, format }) => ({
    title: job.title,
    facts: {
      [t("jobs.form.plannedDate")]: format.date(job.plannedDate),
      [t("jobs.form.description")]: job.description,
    },
  }),
  timeEntry: (entry, { t, format }) => ({
    title: inOneLine(t(`times.types.${entry.type}`), entry.activityName),
    detail: inOneLine(spanOf(entry, { t, format }), entry.userName, entry.note),
    amount: entry.end && format.duration(minutesBetween(entry.start, entry.end)),
    pills: [
      !entry.end && { tone: "running", label: t("times.stillRunning") },
      entry.afterSignature && { label: t("office.records.afterSignature") },
    ],
  }),
  materialLine: (line, { format }) => ({
    title: line.text,
    detail: inOneLine(line.articleNo, line.supplierName),
    amount: format.quantity(line.quantity, line.unit),
  }),
  measurement: (measurement, { format }) => ({
    title: inOneLine(measurement.position, measurement.text),
    detail: factorsOf(measurement, format),
    amount: format.quantity(measurement.quantity, measurement.unit),
  }),
  testReading: (reading, { t, format }) => ({
    title: reading.circuit,
    detail: t(`readings.kinds.${reading.kind}`),
    amount: format.reading(reading),
    pills: [{ tone: VERDICT_TONES[verdictOf(reading)], label: t(`readings.verdicts.${verdictOf(reading)}`) }],
  }),
  diaryEntry: (entry, { t, format }) => ({
    title: format.longDate(entry.date),
    detail: inOneLine(entry.weather, entry.staff),
    facts: { [t("diary.workDone")]: entry.workDone, [t("diary.obstacles")]: entry.obstacles },
  }),
  materialOrder: (order, { t, format }) => ({
    title: t("office.orders.neededBy", { date: format.date(order.neededBy) }),
    detail: order.lines.map((line) => `${format.quantity(line.quantity, line.unit)} ${line.text}`).join("\n"),
  }),
  workReport: (report, { t, format }) => ({
    title: t("jobs.signed", { time: format.dateTime(report.signedAt) }),
    detail: inOneLine(report.signerName, report.userName),
    facts: { [t("office.records.customerAbsent")]: report.customerAbsentReason },
  }),
};

/** Any kind of record, to read. `children` are further pills. */
export default function RecordRow({ entity, record, onPress, children }) {
  const { title, detail, amount, facts = {}, pills = [] } = DESCRIPTIONS[entity](record, useWording());
  return (
    <Row
      title={title}
      detail={detail}
      trailing={amount ? <Text variant="strong">{amount}</Text> : null}
      onPress={onPress}
    >
      {Object.entries(facts).map(([label, value]) => (
        <Fact key={label} label={label} value={value} />
      ))}
      <Pills>
        {pills.map((pill) => pill && <Pill key={pill.label} {...pill} />)}
        {children}
      </Pills>
    </Row>
  );
}
