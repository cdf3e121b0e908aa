import { ARTICLE_COLUMNS, lengthBand } from "@voltdocket/domain/articles";
import { createCatalogue } from "../../src/database/catalogue/catalogue.js";
import { openMaster } from "../../src/database/master/index.js";
import { openSqlite } from "./sqlite.js";

const PAGE_ROWS = 1000;
const POSITION = { version: 1, cursor: null, received: 0, total: 0 };
const DEFAULTS = { supplierId: 1, unit: "piece", priceBasis: 1, priceKind: "list", metalSurcharge: 0, active: 1 };

/** A technician who has recorded nothing yet. */
export const NO_RECORDS = { db: { all: async () => [] }, select: async () => [], subscribe: () => () => {} };

/** Articles as `/master` sends them. Ids count up from 1 unless they are given. */
export const toRows = (articles) =>
  Array.from(articles, (article, index) => {
    const fields = { ...DEFAULTS, id: index + 1, articleNo: `A${index + 1}`, ...article };
    return ARTICLE_COLUMNS.map((field) => fields[field] ?? null);
  });

/** Stores articles in the pages and the order of a download. `records` are other master data, as lists by kind. */
export async function storeArticles(master, articles, records = { suppliers: [{ id: 1, name: "Example wholesale" }] }) {
  const getBand = (row) => lengthBand(row[ARTICLE_COLUMNS.indexOf("text")]);
  const rows = toRows(articles).sort((left, right) => getBand(left) - getBand(right));
  await master.savePage({ records, articles: [] }, POSITION);
  for (let start = 0; start < rows.length; start += PAGE_ROWS) {
    await master.savePage({ records: {}, articles: rows.slice(start, start + PAGE_ROWS) }, POSITION);
  }
  master.announceChanges();
}

/** The app's catalogue with no server behind it, in memory or in the file at `path`. */
export async function openCatalogue({ articles, path, records = NO_RECORDS } = {}) {
  const master = await openMaster({ openDatabase: () => openSqlite(path) }, "master");
  if (articles) await storeArticles(master, articles);
  return { master, catalogue: createCatalogue({ master, records }) };
}
