import { isDeepStrictEqual } from "node:util";
import { hasNeededPriceListColumns } from "@voltdocket/domain/catalogueFiles";
import { divideDecimal } from "@voltdocket/domain/numbers";
import { Problem } from "@voltdocket/domain/problem";
import { createBuckets } from "../buckets.js";
import { roundPrice, toEntry } from "../entries.js";
import { refuseTooManyArticles, UnreadableRow } from "../findings.js";
import { settleColumns } from "./columns.js";
import { findPriceColumnQuestion } from "./priceColumnQuestion.js";
import { openPriceList, toRemember } from "./remembered.js";
import { createRowReader } from "./rows.js";

const SCAN_SHARE = 0.6;
const FIELDS_TO_KEEP_IF_ABSENT = ["price", "unit"];

/** Gives the fields that no row has a value for, and what the rows have shown of their prices. */
async function scan(table, settled, buckets, findings) {
  const { columns } = settled;
  const reader = createRowReader(table.headings, settled);
  let absentFields = FIELDS_TO_KEEP_IF_ABSENT;
  let rowCount = 0;

  async function onPosition(position) {
    await buckets.spill(position);
    await findings.flush((SCAN_SHARE * position) / table.size);
  }
  const neededColumns = [columns.articleNo, columns.price];
  await table.eachRow({ neededColumns, findings, onPosition }, (row, place) => {
    refuseTooManyArticles(++rowCount);
    if (reader.isTotal(row)) return findings.count("headingsAndTotalsSkipped", place);
    const values = reader.read(row);
    if (absentFields.length > 0) absentFields = absentFields.filter((field) => !values[field]);
    buckets.add(values.articleNo, JSON.stringify([row.line, values]));
  });
  return { ...reader.seen, absentFields };
}

/** Of rows with the same number the first is used. One that says something else is reported. */
async function emit(buckets, { file, action, decimalMark, priceScale, hasPrices }, findings) {
  function priceOf({ price }) {
    if (!price) return null;
    const value = price[decimalMark] ?? price;
    return roundPrice(priceScale === 1 ? value : divideDecimal(value, priceScale));
  }

  for await (const { lines, done } of buckets.drain()) {
    const firstRows = new Map();
    for (const packed of lines) {
      const [line, written] = JSON.parse(packed);
      const values = { ...written, price: priceOf(written) };
      const { articleNo, text, unit, price } = values;
      const first = firstRows.get(articleNo);
      try {
        if (first && !isDeepStrictEqual(first.values, values))
          throw new UnreadableRow("numberTwice", { line: first.line });
        if (first) {
          findings.count("repeatedRowsSkipped", { file, line });
          continue;
        }
        // A new basis without a new price would change what the stored price means.
        const priceBasis = action === "update" && !price ? null : values.priceBasis;
        findings.addEntry(toEntry(action, { ...values, priceBasis, file, line }, findings));
        firstRows.set(articleNo, { line, values });
        if (hasPrices && !price) findings.count("articlesWithoutPrice", { file, line });
      } catch (reason) {
        const excerpt = [articleNo, text, unit, price].filter(Boolean).join(" · ");
        findings.addUnreadable(reason, { file, line, articleNo, excerpt });
      }
    }
    await findings.flush(SCAN_SHARE + (1 - SCAN_SHARE) * done);
  }
}

export async function readPriceList(file, { findings, folder, options: corrections, remembered }) {
  const { table, options, isRemembered = false } = await openPriceList(file, corrections, remembered);
  const isCorrected = Object.keys(options).length > 0;
  if (!table.isTable && !isCorrected) throw new Problem("notACatalogue", { file: file.name });

  const settled = settleColumns(table, options);
  const summary = {
    format: table.format,
    table: { ...table.preview(settled), isRemembered, ambiguousPrice: null },
    remember: toRemember(table, options),
  };
  if (!hasNeededPriceListColumns(settled.columns) || (isCorrected && table.sampleRows.length === 0)) {
    return { ...summary, questions: [{ option: "columns", code: "whichColumns", params: {} }] };
  }
  const priceColumnQuestion = !options.columns && findPriceColumnQuestion(table, settled.columns);
  if (priceColumnQuestion) return { ...summary, questions: [priceColumnQuestion] };

  const buckets = createBuckets(folder, table.size);
  const { marks, currencies, ambiguous, absentFields } = await scan(table, settled, buckets, findings);

  // What this list proves about its decimal mark counts for more than what the last one needed.
  const decimalMark = corrections.decimalMark ?? (marks.size === 1 ? [...marks][0] : options.decimalMark);
  summary.table.ambiguousPrice = ambiguous;
  summary.table.options.decimalMark = decimalMark;
  if (ambiguous && !decimalMark) {
    return { ...summary, questions: [{ option: "decimalMark", code: "whichDecimalMark", params: ambiguous }] };
  }

  const action = settled.columns.text === undefined ? "update" : "article";
  const hasPrices = !absentFields.includes("price");
  if (action === "update") findings.warn("listWithoutTexts");
  if (!hasPrices) findings.warn("listWithoutPrices");
  if (action === "article" && settled.columns.unit === undefined && absentFields.includes("unit"))
    findings.warn("listWithoutUnits");
  if (currencies.size > 1) findings.warn("severalCurrencies", { currencies: [...currencies].join(", ") });

  await emit(buckets, { file: file.name, action, decimalMark, priceScale: settled.priceScale, hasPrices }, findings);
  // A stored price keeps its basis.
  const kept = hasPrices ? absentFields : [...absentFields, "priceBasis"];
  return { ...summary, absentFields: [...kept, "metalSurcharge"], currency: [...currencies][0] ?? null };
}
