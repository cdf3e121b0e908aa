import { z } from "zod";
import { PRICE_KINDS } from "./articles.js";
import { id } from "./fields.js";
import { UPLOAD_PURPOSES } from "./uploads.js";

const MB = 1024 * 1024;

export const FILE_LIMITS = {
  files: 200,
  deliveryBytes: UPLOAD_PURPOSES.catalogue.megabytes * MB,
  articles: 2_000_000,
  groups: 100_000,
  renumberings: 100_000,
  workbookBytes: 50 * MB,
  unpackedWorkbookBytes: 500 * MB,
  workbookTextBytes: 50 * MB,
  columns: 1024,
  customerFileBytes: UPLOAD_PURPOSES.customers.megabytes * MB,
  customerRows: 50_000,
};

export const SEPARATORS = [";", "\t", "|", ","];
export const CHARACTER_SETS = ["utf-8", "windows-1252", "cp850", "macintosh", "utf-16"];
export const DECIMAL_MARKS = [",", "."];

/** What a list's prices are divided by: 100 for prices written in cents. */
export const PRICE_SCALES = [1, 100, 1000, 10_000];

export const PRICE_LIST_FIELDS = [
  "articleNo",
  "text",
  "text2",
  "unit",
  "price",
  "netPrice",
  "priceBasis",
  "ean",
  "manufacturerNo",
  "keywords",
  "mainGroup",
  "subGroup",
];

export const CUSTOMER_LIST_FIELDS = [
  "number",
  "name",
  "name2",
  "firstName",
  "lastName",
  "siteLabel",
  "street",
  "houseNumber",
  "postcode",
  "city",
];

/** A list of numbers and prices alone changes the prices of known articles. */
export const hasNeededPriceListColumns = ({ articleNo, text, price, netPrice }) =>
  articleNo !== undefined && (text ?? price ?? netPrice) !== undefined;

export const hasNeededCustomerColumns = ({ name, lastName }) => (name ?? lastName) !== undefined;

const columnIndex = z
  .int()
  .min(0)
  .max(FILE_LIMITS.columns - 1);

/** Corrections to how a table is read. Whatever is left out is recognised from the file. */
const tableOptions = (fields) =>
  z.object({
    sheet: z.string().max(100),
    separator: z.enum(SEPARATORS),
    characterSet: z.enum(CHARACTER_SETS),
    // 0 means that the table has no headings.
    headingLine: z.int().min(0).max(10_000),
    columns: z.partialRecord(z.enum(fields), columnIndex),
  });

export const customerImportSchema = z.object({
  uploadId: id,
  options: tableOptions(CUSTOMER_LIST_FIELDS).partial().default({}),
});

export const priceListOptions = tableOptions(PRICE_LIST_FIELDS)
  .extend({ priceScale: z.literal(PRICE_SCALES), decimalMark: z.enum(DECIMAL_MARKS), priceKind: z.enum(PRICE_KINDS) })
  .partial();
