import { z } from "zod";
import { compareDecimals, parseDecimal, toPrice } from "./numbers.js";

// Field types for every schema. Each message is a code from problems/.

// PostgreSQL refuses a whole statement over one NUL or half a surrogate pair.
const UNSTORABLE = /\0|[\ud800-\udbff](?![\udc00-\udfff])|(?:^|[^\ud800-\udbff])[\udc00-\udfff]/;
const isBlank = (value) => value == null || (typeof value === "string" && value.trim() === "");
const isThisCentury = (isoText) => isoText >= "2000" && isoText < "2100";

const storableText = (maxLength) =>
  z
    .string()
    .trim()
    .max(maxLength, "tooLong")
    .refine((value) => !UNSTORABLE.test(value), "unstorableText");

export const text = (maxLength) => storableText(maxLength).min(1, "required");
export const optionalText = (maxLength) => storableText(maxLength).default("");

/** A field that may be left empty, and is then null. */
export const optional = (field) =>
  z.preprocess((value) => (isBlank(value) ? null : value), field.nullable()).default(null);

export const id = z.guid().toLowerCase();
export const integerId = z.int32().positive();
export const flag = z.boolean().default(false);
export const date = z.iso.date().refine(isThisCentury, "dateOutOfRange");

export const instant = z.iso
  .datetime({ offset: true })
  .transform((value) => new Date(value).toISOString())
  .refine(isThisCentury, "dateOutOfRange");

const knownZones = new Set();

function isTimeZone(name) {
  try {
    if (!knownZones.has(name)) new Intl.DateTimeFormat("en", { timeZone: name });
    return Boolean(knownZones.add(name));
  } catch {
    return false;
  }
}

export const timeZone = z.string().max(64).refine(isTimeZone);

/** Takes a comma or a point, and gives a plain decimal string. */
export const decimal = ({ places, maximum = 9_999_999, allowZero = false }) =>
  z.union([z.string().max(40, "notANumber"), z.number()]).transform((typed, context) => {
    const refuse = (message, params) => {
      context.issues.push({ code: "custom", message, params, input: typed });
      return z.NEVER;
    };
    const value = parseDecimal(typed);
    if (value === null) return refuse(isBlank(typed) ? "required" : "notANumber");
    if (value === "0" && !allowZero) return refuse("notAboveZero");
    if (compareDecimals(value, maximum) > 0) return refuse("numberTooLarge", { maximum });
    if ((value.split(".")[1] ?? "").length > places) return refuse("tooManyDecimals", { places });
    return value;
  });

export const quantity = decimal({ places: 3 });
export const price = decimal({ places: 6, maximum: 999_999_999, allowZero: true }).transform(toPrice);
export const unit = text(20);

/** The writable fields of a synced record. `createdAt` is when the phone first saved it. */
export const recordSchema = (shape) => z.object({ ...shape, createdAt: instant.optional() });
