import { MATERIAL_UNITS } from "@voltdocket/domain/units";
import { isToday } from "date-fns/isToday";
import { parseISO } from "date-fns/parseISO";

const DAY = { day: "numeric", month: "short", year: "numeric" };
const CLOCK = { hour: "2-digit", minute: "2-digit" };

// A plain date such as 2027-01-07 means that day where the phone is, which `new Date` gets wrong.
const toDate = (value) => (typeof value === "string" ? parseISO(value) : value);
const placesOf = (decimal) => String(decimal).split(".")[1]?.length ?? 0;

/** Building an Intl formatter is slow on phones, so each is built once. */
function cached(Formatter, locale) {
  const formatters = new Map();
  return (value, options) => {
    const key = JSON.stringify(options);
    if (!formatters.has(key)) formatters.set(key, new Formatter(locale, options));
    return formatters.get(key).format(value);
  };
}

/** Local dates and numbers. Dates take an optional time zone, and are otherwise in the phone's. */
export function createFormats(locale, t) {
  const formatDate = cached(Intl.DateTimeFormat, locale);
  const formatNumber = cached(Intl.NumberFormat, locale);
  const dateAs = (parts) => (value, timeZone) => formatDate(toDate(value), timeZone ? { ...parts, timeZone } : parts);
  const withPlaces = (places) => ({ minimumFractionDigits: places, maximumFractionDigits: places });

  const formats = {
    date: dateAs(DAY),
    dateWithWeekday: dateAs({ ...DAY, weekday: "short" }),
    longDate: dateAs({ ...DAY, month: "long" }),
    weekday: dateAs({ weekday: "long", day: "numeric", month: "long" }),
    time: dateAs(CLOCK),
    dateTime: dateAs({ ...DAY, ...CLOCK }),
    /** The time alone if it is today. */
    moment: (value) => (isToday(toDate(value)) ? formats.time(value) : formats.dateTime(value)),

    decimalMark: formatNumber(0.5, withPlaces(1))[1],
    /** Shows exactly the decimals that the value has. */
    number: (value) => formatNumber(Number(value), withPlaces(placesOf(value))),
    money: (value, currency) =>
      formatNumber(Number(value), { style: "currency", currency, ...withPlaces(Math.max(2, placesOf(value))) }),
    unit: (unit, amount = 1) =>
      MATERIAL_UNITS.includes(unit) ? t(`common.units.${unit}`, { count: Number(amount) }) : unit,
    quantity: (amount, unit) => `${formats.number(amount)} ${formats.unit(unit, amount)}`,
    reading: ({ greaterThan, value, unit }) => `${greaterThan ? ">" : ""}${formats.quantity(value, unit)}`,
    /** Minutes up to two hours, then h:mm. */
    duration: (minutes) =>
      minutes < 120
        ? t("common.minutes", { minutes })
        : t("common.hours", { time: `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}` }),
    /** "Work 08:00–09:37", or "Work since 08:00" while it runs. */
    timeEntry: ({ type, start, end }) =>
      t(end ? "times.span" : "times.since", {
        type: t(`times.types.${type}`),
        start: formats.moment(start),
        end: end && (formats.date(end) === formats.date(start) ? formats.time(end) : formats.dateTime(end)),
      }),
  };
  return formats;
}
