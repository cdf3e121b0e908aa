import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { startOfDay } from "date-fns/startOfDay";

/** The day on the phone's own calendar, such as 2027-01-08. */
export const localDate = (moment = new Date()) => formatISO(moment, { representation: "date" });

/** That day from midnight to midnight, as instants. */
export function localDaySpan(moment) {
  const start = startOfDay(moment);
  return { start: start.toISOString(), end: addDays(start, 1).toISOString() };
}

export const localTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
