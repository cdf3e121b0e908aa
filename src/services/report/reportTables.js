import { sumAmounts } from "@voltdocket/domain/materialAmounts";
import { measuredQuantity } from "@voltdocket/domain/measurements";
import { assessReading, READING_KINDS, verdictOf } from "@voltdocket/domain/readings";
import { minutesBetween, netMinutes, TIME_TYPES, totalMinutes } from "@voltdocket/domain/times";

// On paper the "subject" column takes what the others' widths, in pixels, leave. A phone has no room for columns:
// there a row is its subject and its "amount", with the other cells beneath.
const subject = (label) => ({ label, role: "subject" });
const amount = (label) => ({ label, role: "amount", width: 110 });
const detail = (label, width) => ({ label, width });

const joined = (parts, separator) => parts.filter(Boolean).join(separator);
const sortedBy = (field, records) => [...records].sort((left, right) => left[field].localeCompare(right[field]));

function timeRow(entry, entries, heading, { t, format }) {
  const { start, end, timeZone } = entry;
  const minutes = netMinutes(entry, entries);
  const paused = minutesBetween(start, end) - minutes;
  const days = [...new Set([format.date(start, timeZone), format.date(end, timeZone)])].join(" –\n");
  const clock = `${format.time(start, timeZone)}–${format.time(end, timeZone)}`;
  const activity = joined([t(`times.types.${entry.type}`), entry.activityName], ": ");
  const deduction = paused > 0 && t("report.times.lessBreak", { duration: format.duration(paused) });
  return {
    cells: [
      days,
      joined([clock, timeZone !== heading.timeZone && timeZone], "\n"),
      joined([joined([activity, deduction], " "), entry.note], "\n"),
      format.duration(minutes),
    ],
  };
}

function timeTables({ heading, snapshot }, wording) {
  const { t, format } = wording;
  const userIds = [...new Set(snapshot.timeEntry.map((entry) => entry.userId))];
  return userIds.map((userId) => {
    const entries = sortedBy("start", snapshot.timeEntry).filter((entry) => entry.userId === userId);
    const totals = totalMinutes(entries);
    const totalRow = (type) => ({
      cells: ["", "", t(`report.times.totals.${type}`), format.duration(totals[type])],
      emphasis: "total",
    });
    return {
      title: t("report.times.title", { name: heading.userNames[userId] }),
      columns: [
        detail(t("report.date"), 96),
        detail(t("report.times.clock"), 110),
        subject(t("report.times.activity")),
        amount(t("report.times.duration")),
      ],
      rows: [
        ...entries.map((entry) => timeRow(entry, entries, heading, wording)),
        ...TIME_TYPES.filter((type) => type !== "break" && totals[type] > 0).map(totalRow),
      ],
    };
  });
}

const materialTable = (lines, { t, format }) => ({
  title: t("jobs.sections.materialLine"),
  columns: [detail(t("report.articleNo"), 96), subject(t("report.description")), amount(t("report.quantity"))],
  rows: sumAmounts(lines).map((line) => ({
    cells: [line.articleNo, line.text, format.quantity(line.quantity, line.unit)],
  })),
});

function measurementRow(measurement, format) {
  const { position, text, length, width, count, directQuantity, unit } = measurement;
  const factors = directQuantity === null ? [length, width, count].filter(Boolean) : [];
  const working = factors.length > 1 ? factors.map(format.number).join(" × ") : "";
  return { cells: [position, text, working, format.quantity(measuredQuantity(measurement), unit)] };
}

const measurementTable = (measurements, { t, format }) => ({
  title: t("jobs.sections.measurement"),
  columns: [
    { ...detail(t("report.measurements.position"), 96), needsLabel: true },
    subject(t("report.description")),
    detail(t("report.measurements.factors"), 130),
    amount(t("report.quantity")),
  ],
  rows: measurements.map((measurement) => measurementRow(measurement, format)),
});

function readingRow(reading, { t, format }) {
  const { unit, limit, pass } = assessReading(reading);
  const withUnit = (value) => `${format.number(value)} ${unit}`;
  const bound = READING_KINDS[reading.kind].limitIsMinimum ? "minimum" : "maximum";
  return {
    cells: [
      reading.circuit,
      t(`readings.kinds.${reading.kind}`),
      limit === null ? "" : t(`report.readings.bounds.${bound}`, { limit: withUnit(limit) }),
      t(`readings.verdicts.${verdictOf({ pass })}`),
      `${reading.greaterThan ? ">" : ""}${withUnit(reading.value)}`,
    ],
    emphasis: pass === false ? "failed" : undefined,
  };
}

const readingTable = (readings, wording) => ({
  title: wording.t("jobs.sections.testReading"),
  columns: [
    subject(wording.t("readings.circuit")),
    detail(wording.t("report.readings.test"), 144),
    detail(wording.t("report.readings.limit"), 96),
    detail(wording.t("report.readings.result"), 116),
    { ...amount(wording.t("readings.value")), width: 84 },
  ],
  rows: readings.map((reading) => readingRow(reading, wording)),
});

function diaryRow(entry, { t, format }) {
  const remarks = ["obstacles", "weather", "staff"].map(
    (field) => entry[field] && [t(`diary.${field}`), entry[field]].join(": "),
  );
  return { cells: [format.date(entry.date), joined([entry.workDone, ...remarks], "\n")] };
}

const diaryTable = (entries, wording) => ({
  title: wording.t("jobs.sections.diaryEntry"),
  columns: [detail(wording.t("report.date"), 96), subject(wording.t("diary.workDone"))],
  rows: sortedBy("date", entries).map((entry) => diaryRow(entry, wording)),
});

/** `{ title, columns, rows }` for each part of the report that has something in it. */
export function reportTables(report, wording) {
  const { materialLine, measurement, testReading, diaryEntry } = report.snapshot;
  return [
    ...timeTables(report, wording),
    materialTable(materialLine, wording),
    measurementTable(measurement, wording),
    readingTable(testReading, wording),
    diaryTable(diaryEntry, wording),
  ].filter((table) => table.rows.length > 0);
}
