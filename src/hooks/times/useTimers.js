import { planStart, planStop } from "@voltdocket/domain/timers";
import { findOverlap, overlapProblem } from "@voltdocket/domain/times";
import { useDevice } from "@/contexts/DeviceContext";
import { useWording } from "@/contexts/WordingContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { readEntriesSince } from "@/database/timeQueries";
import { localTimeZone } from "@/utils/dates";
import { useSaveRecords } from "../useSaveRecords";

export function useTimers() {
  const { records, userId } = useWorkspace();
  const { randomId } = useDevice();
  const { t, format } = useWording();
  const save = useSaveRecords();

  async function situation() {
    const now = new Date();
    return { now, newId: randomId, entries: await readEntriesSince(records, userId, now.toISOString()) };
  }

  function sayEnded({ type, minutes, trimmed }) {
    const values = { type: t(`times.types.${type}`), duration: format.duration(minutes) };
    if (trimmed) return t("times.stoppedTrimmed", values);
    return t(minutes === 0 ? "times.stoppedEmpty" : "times.stopped", values);
  }

  const apply = ({ changes, ended }, ...sentences) =>
    save(changes, { message: [...ended.map(sayEnded), ...sentences].join(" "), staysHere: true });

  return {
    start: async (type, jobId) =>
      apply(planStart({ type, jobId, timeZone: localTimeZone() }, await situation()), t(`times.started.${type}`)),
    stop: async (type) => apply(planStop(type, await situation())),

    /** A typed entry may not take minutes that a running timer has already counted. */
    async refuseOverlap(entry) {
      const others = await readEntriesSince(records, userId, entry.start);
      const other = findOverlap({ ...entry, userId }, others, new Date());
      if (other) throw overlapProblem(other);
    },
  };
}
