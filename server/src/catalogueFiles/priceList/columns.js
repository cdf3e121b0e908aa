import { foldHeading, matchHeadings, whole } from "../tables/headings.js";

const NUMBER = "(nr|nummer|no|number|num|code|id|ref)";
const ITEM = "(artikel|art|produkt|material|mat|waren|article|item|product|part|stock)";
const MONEY = "(in)?(eur|euro|chf|gbp|usd|cents?|ct|pence)?";
const VAT = "((ohne|zzgl|exkl|excl?|excluding|o)(mwst|ust|vat))?";
const PER =
  "((je|pro|per)?(\\d*(k?m|lfm|st|stk|stck|stueck|pcs|pieces?|me|pe|einheit|unit|each|ea|meter|metre)|\\d+))?";

const priceHeading = (pattern) => whole(`(${pattern})${VAT}${MONEY}${PER}${MONEY}${VAT}`);
const ANY_PRICE = "((listen|list|verkaufs)?(preis|price)|lp|vk)";

export const PRICE_LIST_HEADINGS = {
  articleNo: [
    whole(`(artikel|art|article|item|product|stock)${NUMBER}|sku`),
    whole(
      `(${ITEM}|bestell|best|katalog|kat|order|cat|catalog|catalogue|(lieferanten|lief|supplier|unsere|our)${ITEM}?)${NUMBER}`,
    ),
    whole("nummer|number|code|ref|reference|artikel|article|item|enummer|enr"),
    whole("nr|no|id"),
  ],
  text: [
    whole(`${ITEM}?(kurz|short)?(bezeichnung|bez|description|desc|descr)1?|${ITEM}?(kurztext|shorttext)1?`),
    whole(`${ITEM}?(name|text|titel|title|benennung|(kurz)?beschreibung)1?|designation`),
    whole("artikel|article|item|produkt|product|material|ware|langtext|longdescription"),
  ],
  text2: [whole(`${ITEM}?(bezeichnung|bez|kurztext|text|description|name)2|zusatztext|zusatzbezeichnung`)],
  unit: [
    whole("me|mengeneinheit|mengeneinh|einheit|einh|eh|units?|uom|unitofmeasure(ment)?"),
    whole("(verkaufs|basis|bestell|liefer)(mengen)?einheit|(sales|selling|order|base)unit|unitofsale|um|vme|bme"),
  ],
  price: [
    priceHeading(`(neuer|aktueller|new|current)${ANY_PRICE}|${ANY_PRICE}(neu|aktuell|new)`),
    priceHeading(
      "(listen|list|katalog|verkaufs|vk|trade|retail|selling|sales)(preis|price)(netto|net)?|lp|vk1?|vknetto|nettovk|liste?",
    ),
    priceHeading("(einzel|stueck|einheits|e|unit)?(preis|price)|ep|brutto|bruttopreis|preisbrutto|gross|grossprice"),
    priceHeading("uvp|rrp|msrp|trade|retail|betrag|amount|rate"),
    /^(listenpreis|listprice|preis(ab|gueltig|stand)|price(from|valid))/,
    priceHeading("eur|euro|chf|gbp"),
  ],
  netPrice: [
    priceHeading(
      "(netto|nett?|einkaufs|ek|haendler|kunden|ihr|your|cost|purchase|buying|buy|dealer)(preis|price)(netto)?|(netto)?ek(netto)?|hek|netto|nett?|(unit)?cost|preisnetto|pricenet",
    ),
  ],
  priceBasis: [
    whole(
      "pe|peh|preiseinheit|preiseinh|preisbasis|preismenge|preis(je|pro|per)|price(unit|basis|base|per|quantity|qty)",
    ),
    whole("per|je|pro"),
  ],
  ean: [whole(`(ean|gtin|eangtin|gtinean)(13|14|8)?${NUMBER}?`), whole("barcode|strichcode|upc")],
  manufacturerNo: [whole(`(hersteller|herst|hst|werks|manufacturers?|mfr|mfg|maker)${ITEM}?${NUMBER}|mpn|han`)],
  keywords: [
    whole("matchcode|suchbegriffe?|suchname|suchwort|keywords?|searchterms?"),
    whole("hersteller|herstellername|marke|fabrikat|manufacturer|brand|make"),
  ],
  mainGroup: [
    whole("hauptwarengruppe|hauptgruppe|hwg|hauptkategorie|main(group|category)"),
    whole(`${ITEM}?(gruppe|group|kategorie|category)|wg|wgr`),
  ],
  subGroup: [whole("unter(waren)?gruppe|unterkategorie|sub(group|category)"), whole("warengruppe|wg|wgr")],
};

/** A column called "Unit" that holds only 1, 10, 100 and 1000 is the price basis. */
function holdsPriceBases(table, column) {
  const values = table.sampleRows
    .map((row) => row.cells[column])
    .filter((value) => value && value !== table.headings[column]);
  return values.length > 0 && values.every((value) => /^(10{0,3}|1[.,]000)$/.test(value));
}

/** A column headed "Article" holds either numbers or descriptions. Only its values tell which. */
function holdsDescriptions(table, column) {
  const heading = foldHeading(table.headings[column] ?? "");
  const rowsWithWords = table.sampleRows.filter((row) => /\p{Ll}{3}|\p{L} /u.test(row.cells[column] ?? ""));
  const isTextHeading = PRICE_LIST_HEADINGS.text.some((pattern) => pattern.test(heading));
  return isTextHeading && rowsWithWords.length > table.sampleRows.length / 2;
}

function recogniseColumns(table) {
  let { headings, recognisedColumns: columns } = table;
  if (columns.text === undefined && holdsDescriptions(table, columns.articleNo)) {
    headings = headings.with(columns.articleNo, "Description");
    columns = matchHeadings(headings, PRICE_LIST_HEADINGS);
  }
  if (holdsPriceBases(table, columns.unit)) {
    columns = { priceBasis: columns.unit, ...matchHeadings(headings.with(columns.unit, ""), PRICE_LIST_HEADINGS) };
  }
  const { netPrice, ...others } = columns;
  return netPrice !== undefined && columns.price === undefined ? { ...others, price: netPrice } : columns;
}

/** The columns, and what their prices mean: as the clerk says, or else as the headings do. */
export function settleColumns(table, options) {
  const columns = options.columns ?? recogniseColumns(table);
  const heading = table.headings[columns.price ?? columns.netPrice] ?? "";
  const saysNet = "netPrice" in matchHeadings([heading], PRICE_LIST_HEADINGS);
  return {
    columns,
    priceKind: options.priceKind ?? (saysNet ? "net" : "list"),
    priceScale:
      options.priceScale ?? (/(preis|price|ek|vk)(in)?(cents?|ct|pence)/.test(foldHeading(heading)) ? 100 : 1),
  };
}
