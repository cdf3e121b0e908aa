import { toEntry } from "../entries.js";
import { UnreadableRow } from "../findings.js";
import { LAYOUTS } from "./records.js";

const FLAGS = ["", "N", "A", "L"];

function apply(state, source) {
  const fields = source.record.split(";");
  const layout = LAYOUTS[source.version];
  const [letter] = fields;
  if (letter === "P") return state.laterPrices.push(layout.price(fields));
  if (letter === "Z") return (state.metalSurcharge = fields[1] !== "L");
  if (letter === "B" && layout.supplement) return (state.supplement = layout.supplement(fields));

  const flag = fields[1].trim().toUpperCase();
  if (!FLAGS.includes(flag)) throw new UnreadableRow("unknownRecord");
  const article = flag === "L" ? null : layout.article(fields);
  state.isRepeated = Boolean(article && state.article);
  state.isDeleted = flag === "L";
  state.article = article;
  state.source = source;
}

/** The list price, or the net price where there is no other. Of one kind, the last counts. */
const choosePrice = (prices) =>
  prices.findLast(({ price, priceKind }) => price && priceKind === "list") ??
  prices.findLast(({ price, priceKind }) => price && priceKind === "net");

function entryOf(articleNo, state, findings) {
  const { article, source } = state;
  const { file, line } = source;
  if (state.isDeleted) return toEntry("delete", { articleNo, file, line }, findings);

  const prices = article ? [article.pricing, ...state.laterPrices] : state.laterPrices;
  const chosen = choosePrice(prices);
  const details = state.supplement ?? article;
  const values = {
    articleNo,
    text: article?.text,
    unit: article?.unit,
    price: chosen?.price,
    priceBasis: chosen?.priceBasis ?? article?.pricing.priceBasis,
    priceKind: chosen?.priceKind,
    ean: details?.ean,
    manufacturerNo: article?.manufacturerNo,
    keywords: details?.keywords,
    mainGroup: article?.mainGroup,
    subGroup: details?.subGroup,
    metalSurcharge: state.metalSurcharge ?? details?.metalSurcharge,
    file,
    line,
  };
  const entry = toEntry(article ? "article" : "update", values, findings);
  if (state.isRepeated) findings.count("laterRecordUsed", entry);
  if (!chosen && prices.length > 0) {
    findings.count(prices.some(({ price }) => price) ? "otherPriceKinds" : "articlesWithoutPrice", entry);
  }
  return entry;
}

/** Makes one entry of all the A, B, P and Z records of an article, each `{ version, file, line, record }`. */
export function mergeArticle(articleNo, sources, findings) {
  const state = {
    source: sources[0],
    article: null,
    supplement: null,
    laterPrices: [],
    metalSurcharge: null,
    isDeleted: false,
    isRepeated: false,
  };
  const report = (reason, { file, line, record }) =>
    findings.addUnreadable(reason, { file, line, articleNo, excerpt: record });

  const failed = [];
  for (const source of sources) {
    try {
      apply(state, source);
    } catch (reason) {
      report(reason, source);
      failed.push(source);
    }
  }
  // A price must not be applied without the unit and basis of the record that it belongs to.
  const lacksItsRecord = !state.article && failed.some(({ record }) => record[0] === "A");
  if (lacksItsRecord || failed.length === sources.length) return;

  try {
    findings.addEntry(entryOf(articleNo, state, findings));
  } catch (reason) {
    report(reason, state.source);
  }
}
