import { isForgotten } from "@voltdocket/domain/timers";
import { minutesBetween, TIME_TYPES, toWholeMinute } from "@voltdocket/domain/times";
import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { useWatch } from "react-hook-form";
import CheckField from "@/components/form/CheckField";
import ChoiceField from "@/components/form/ChoiceField";
import DateField from "@/components/form/DateField";
import TextField from "@/components/form/TextField";
import RecordForm from "@/components/jobs/RecordForm";
import Banner from "@/components/ui/Banner";
import { useWording } from "@/contexts/WordingContext";
import { useRecordForm } from "@/hooks/jobs/useRecordForm";
import { useActivityTypes } from "@/hooks/times/useDay";
import { useTimers } from "@/hooks/times/useTimers";
import { useNow } from "@/hooks/useNow";
import { localTimeZone } from "@/utils/dates";

const WORKING_DAY_HOURS = 8;

function startingValues(record, now) {
  if (record?.end) return { ...record, isRunning: false };
  if (record && isForgotten(record, now)) {
    return {
      ...record,
      isRunning: false,
      end: toWholeMinute(addHours(record.start, record.type === "work" ? WORKING_DAY_HOURS : 1)),
    };
  }
  if (record) return { ...record, isRunning: true, end: now.toISOString() };
  const start = toWholeMinute(addHours(now, -1));
  return {
    type: "work",
    start,
    end: now.toISOString(),
    isRunning: false,
    timeZone: localTimeZone(),
    activityTypeId: null,
  };
}

export default function TimeForm({ job, record }) {
  const { t, format } = useWording();
  const now = useNow();
  const timers = useTimers();

  // An entry keeps its activity even if the office has since withdrawn it.
  const activities = new Map(useActivityTypes().data?.map(({ id, name }) => [id, name]));
  if (record?.activityTypeId) activities.set(record.activityTypeId, record.activityName);

  const form = useRecordForm({
    entity: "timeEntry",
    job,
    record,
    values: startingValues(record, now),
    prepare: (values) => ({
      ...values,
      end: values.isRunning ? null : values.end,
      activityName: activities.get(values.activityTypeId),
    }),
    async verify(entry) {
      const isMoved = ["type", "start", "end"].some((name) => entry[name] !== record?.[name]);
      if (isMoved) await timers.refuseOverlap({ ...entry, id: record?.id });
    },
  });
  const { start, end, isRunning } = useWatch({ control: form.control });
  const minutes = minutesBetween(start, isRunning ? now : end);

  /** Keeps the duration when `start` moves to another day. */
  function shiftEndDate(newStart, previousStart) {
    form.setValue("end", addDays(end, differenceInCalendarDays(newStart, previousStart)).toISOString());
  }

  return (
    <RecordForm
      form={form}
      title={t("times.title")}
      labels={{ save: t("times.save"), saved: t("times.saved"), deleted: t("times.deleted") }}
    >
      <ChoiceField
        name="type"
        label={t("times.type")}
        options={TIME_TYPES.map((value) => ({ value, label: t(`times.types.${value}`) }))}
      />
      <DateField name="start" label={t("times.from")} withTime onValueChange={shiftEndDate} />
      {!isRunning && <DateField name="end" label={t("times.until")} withTime />}
      <Banner
        icon="timer-outline"
        title={t("times.length", { count: minutes })}
        message={minutes >= 120 ? format.duration(minutes) : null}
      />
      <CheckField name="isRunning" label={t("times.stillRunning")} />
      {activities.size > 0 && (
        <ChoiceField
          name="activityTypeId"
          label={t("times.activity")}
          options={[
            { value: null, label: t("times.noActivity") },
            ...[...activities].map(([value, label]) => ({ value, label })),
          ]}
        />
      )}
      <TextField name="note" label={t("times.note")} isOptional multiline />
    </RecordForm>
  );
}
