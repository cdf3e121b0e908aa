import { useRunningTimers } from "@/hooks/times/useDay";
import { useTimers } from "@/hooks/times/useTimers";
import TimerButtons from "./TimerButtons";

export default function JobTimers({ job }) {
  const timers = useTimers();
  const running = (useRunningTimers().data ?? []).filter((timer) => timer.jobId === job.id);
  return <TimerButtons running={running} onStart={(type) => timers.start(type, job.id)} onStop={timers.stop} />;
}
