import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import { ARTICLE_COLUMNS } from "@voltdocket/domain/articles";
import { toColumnName } from "@voltdocket/domain/columns";
import { toDatanorm } from "../../dev/demo/datanorm.js";
import { releaseMasterData } from "../../dev/demo/masterData.js";
import { openMaster } from "../../src/database/master/index.js";
import { createMasterDownload } from "../../src/services/masterDownload.js";
import { openSqlite } from "./sqlite.js";

export const SUPPLIER = "Northern Wholesale";

export const article = (articleNo, fields) => ({
  articleNo,
  text: `Article ${articleNo}`,
  unit: "piece",
  price: "1.00",
  ...fields,
});

export const deliveryOf = (name, content, fields) => ({
  supplier: SUPPLIER,
  files: [{ name, bytes: Buffer.from(content) }],
  ...fields,
});

export const datanormOf = (articles, fields) => deliveryOf("DATANORM.001", toDatanorm(articles), fields);

/** A DATANORM 5 file of these records. */
export const recordsOf = (name, ...records) => deliveryOf(name, `${toDatanorm([])}${records.join("\r\n")}`);

/** The app's own master database and download. `intercept(get, params)` stands between them and the server. */
export async function openMasterPhone(api, { path, pageRows, intercept = (get) => get() } = {}) {
  const master = await openMaster({ openDatabase: () => openSqlite(path) }, "master");
  const pages = [];
  async function get(route, params, options) {
    const page = await intercept(() => api.get(route, params, options), params);
    pages.push(page);
    return page;
  }
  return { master, pages, download: createMasterDownload({ api: { get }, master, pageRows }) };
}

/** A new company with a signed-in clerk. */
export async function openOffice(server) {
  const company = await server.createCompany();
  const { api, token } = await company.office.signIn();
  const articles = async (query) => (await api.get("/office/articles", { limit: 200, ...query })).items;
  const findArticle = async (articleNo) =>
    (await articles({ search: articleNo })).find((row) => row.articleNo === articleNo);
  return {
    company,
    api,
    token,
    articles,
    findArticle,
    overview: () => api.get("/office/release"),
    release: async () => (await releaseMasterData(api)).version,
    async editArticle(articleNo, changes) {
      const stored = await findArticle(articleNo);
      return api.put(`/office/articles/${stored.id}`, { ...stored, ...changes });
    },
  };
}

const COMPARED_TABLES = {
  customers: "id, number, name",
  sites: "id, customer_id, label, address_text",
  circuits: "id, site_id, name, loop_impedance_limit",
  activity_types: "id, name",
  articles: ARTICLE_COLUMNS.map(toColumnName),
};

const plainValues = (rows) =>
  rows.map((row) => Object.values(row).map((value) => (typeof value === "boolean" ? Number(value) : value)));

/** Compares what the phone offers with the office's own tables, so nothing may be waiting for release. */
export async function assertEqualToServer(master, db, companyId) {
  for (const [table, columns] of Object.entries(COMPARED_TABLES)) {
    const onPhone = await master.db.all(`SELECT ${columns} FROM ${table} WHERE active ORDER BY id`);
    const onServer = await db.all(`SELECT ${columns} FROM ${table} WHERE active AND company_id = $1 ORDER BY id`, [
      companyId,
    ]);
    assert.deepEqual(plainValues(onPhone), plainValues(onServer));
  }
  const { masterDataVersion } = await db.get("SELECT master_data_version FROM companies WHERE id = $1", [companyId]);
  assert.equal(await master.receivedVersion(), masterDataVersion);
}

export async function waitUntil(isSo) {
  while (!(await isSo())) await sleep(20);
}

/** Runs `work` while nobody can write to the `tables`. It gets a function that waits until `count` statements are stuck. */
export function withTablesHeld(db, tables, work) {
  const countStuck = () =>
    db.get(
      `SELECT count(*) FROM pg_locks JOIN pg_database ON oid = database
    WHERE datname = current_database() AND relation = ANY($1::regclass[]) AND NOT granted`,
      [tables],
    );
  return db.transaction(async (tx) => {
    await tx.run(`LOCK TABLE ${tables} IN SHARE MODE`);
    return work((count = 1) => waitUntil(async () => (await countStuck()).count === count));
  });
}
