import { differingFields } from "@voltdocket/domain/records";

// Puts the Sync tab's items into words. Each function takes the user's wording.

const joined = (parts, separator) => parts.filter(Boolean).join(separator);
const amountOf = (line, { format }) => `${format.quantity(line.quantity, line.unit)} ${line.text}`;
const dated = (entity) => (record, wording) =>
  joined([wording.t(`sync.entities.${entity}`), record.date && wording.format.date(record.date)], ", ");

const TITLES = {
  job: (job) => job.title,
  timeEntry: (entry, { format }) => format.timeEntry(entry),
  materialLine: amountOf,
  measurement: (measurement, wording) => amountOf(measurement, wording).trim(),
  testReading: (reading, { format }) => `${reading.circuit}: ${format.reading(reading)}`,
  diaryEntry: dated("diaryEntry"),
  materialOrder: (order, { t, format }) => t("sync.orderFor", { date: format.date(order.neededBy) }),
  workReport: dated("workReport"),
  materialSet: (set) => set.name,
};

/** A `title` by which the user knows the entry, and a `detail` that says where it belongs. */
export function describeItem({ entity, record, job }, wording) {
  const kind = wording.t(`sync.entities.${entity}`);
  const title = TITLES[entity]?.(record, wording) ?? kind;
  return { title, detail: job?.title ?? (title.startsWith(kind) ? "" : kind) };
}

const SITE_FIELDS = ["customerId", "siteId", "typedCustomerName", "typedAddress"];

/** Ids mean nothing to the user, and a price may be one that technicians do not see. */
export const UNSHOWN_FIELDS = [
  ...["jobId", "number", "timeZone", "activityTypeId", "materialId", "supplierName", ...SITE_FIELDS],
  ...["price", "priceBasis", "priceKind", "metalSurcharge"],
];

const forEach = (fields, show) => Object.fromEntries(fields.map((field) => [field, show]));

const VALUES = {
  ...forEach(["plannedDate", "date", "neededBy"], (date, { format }) => format.date(date)),
  ...forEach(["start", "end"], (instant, { format }) => format.moment(instant)),
  ...forEach(["quantity", "length", "width", "count", "directQuantity", "value", "limit"], (number, { format }) =>
    format.number(number),
  ),
  unit: (unit, { format }) => format.unit(unit),
  type: (type, { t }) => t(`times.types.${type}`),
  kind: (kind, { t }) => t(`readings.kinds.${kind}`),
  greaterThan: (isSet, { t }) => t(isSet ? "sync.conflict.yes" : "sync.conflict.no"),
  lines: (lines, wording) => lines.map((line) => amountOf(line, wording)).join("\n"),
};

function showField(field, record, wording) {
  if (field === "site") return joined([record.customerName, record.siteLabel, record.siteAddress], ", ");
  const value = record[field];
  if (value === null || value === "") return wording.t("sync.conflict.empty");
  return VALUES[field]?.(value, wording) ?? String(value);
}

/** Where two versions of a record differ: `[{ field, label, mine, theirs }]`. */
export function describeDifferences(entity, mine, theirs, wording) {
  const differing = differingFields(entity, mine, theirs);
  const hasOtherSite = entity === "job" && differing.some((field) => SITE_FIELDS.includes(field));
  const fields = differing.filter((field) => !UNSHOWN_FIELDS.includes(field));
  return [...fields, ...(hasOtherSite ? ["site"] : [])].map((field) => ({
    field,
    label: wording.t(`sync.fields.${field}`),
    mine: showField(field, mine, wording),
    theirs: showField(field, theirs, wording),
  }));
}
