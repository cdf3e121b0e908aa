import { jobsForTimer, leadingTimer, nextStep } from "@voltdocket/domain/day";
import { minutesBetween } from "@voltdocket/domain/times";
import { useState } from "react";
import { View } from "react-native";
import TimerButtons from "@/components/times/TimerButtons";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useTimers } from "@/hooks/times/useTimers";
import JobChooser from "./JobChooser";
import NextStep from "./NextStep";

export default function TimerCard({ day, now }) {
  const { t, format } = useWording();
  const timers = useTimers();
  const [typeToPlace, setTypeToPlace] = useState(null);
  const timer = leadingTimer(day.running);
  const next = nextStep(day, now);

  function start(type) {
    const jobs = jobsForTimer(type, day, now);
    return jobs.length === 1 ? timers.start(type, jobs[0].id) : setTypeToPlace(type);
  }

  function startOn(job) {
    setTypeToPlace(null);
    return timers.start(typeToPlace, job.id);
  }

  return (
    <Card>
      <View accessible>
        <Text variant="small" color="muted">
          {timer ? t(`today.since.${timer.type}`, { start: format.moment(timer.start) }) : t("today.noTimer")}
        </Text>
        <Text variant="display" color={timer ? "ink" : "muted"}>
          {format.duration(timer ? minutesBetween(timer.start, now) : 0)}
        </Text>
        <Text>{timer ? timer.job?.title : next ? t("today.next", { job: next.job.title }) : t("today.allDone")}</Text>
        {timer?.type === "break" && day.running.length > 1 && (
          <Text variant="small" color="muted">
            {t("today.breakDeducted")}
          </Text>
        )}
      </View>
      <TimerButtons running={day.running} onStart={start} onStop={timers.stop} />
      {next && <NextStep {...next} />}
      {typeToPlace && (
        <JobChooser
          type={typeToPlace}
          jobs={jobsForTimer(typeToPlace, day, now)}
          onChoose={startOn}
          onClose={() => setTypeToPlace(null)}
        />
      )}
    </Card>
  );
}
