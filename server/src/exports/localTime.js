const formats = new Map();

/** "2027-01-07 08:00" on the clocks of that zone. Swedish is the locale that writes dates this way. */
export function localTime(instant, timeZone) {
  if (!formats.has(timeZone)) {
    formats.set(timeZone, new Intl.DateTimeFormat("sv-SE", { timeZone, dateStyle: "short", timeStyle: "short" }));
  }
  return formats.get(timeZone).format(new Date(instant));
}
