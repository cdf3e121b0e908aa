import assert from "node:assert/strict";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, before, test } from "node:test";
import { lengthBand } from "@voltdocket/domain/articles";
import { Problem } from "@voltdocket/domain/problem";
import { generateArticles } from "../../dev/demo/articles.js";
import { addCustomer, importCatalogue } from "../../dev/demo/masterData.js";
import { assertEqualToServer, datanormOf, openMasterPhone, openOffice } from "../support/masterData.js";
import { startTestServer } from "../support/server.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const PAGE_ROWS = 15;

async function openStockedOffice(count = 50) {
  const office = await openOffice(server);
  const generated = [...generateArticles({ count, seed: 1, language: "en" })];
  await importCatalogue(office.api, datanormOf(generated));
  await office.release();
  await addCustomer(office.api, { name: "Lee", sites: [{ label: "House", circuits: [{ name: "F1" }] }] });
  const version = await office.release();
  const { download, pages } = await openMasterPhone(office.api, { pageRows: PAGE_ROWS });
  await download.catchUp(version);
  const assertComplete = (master) => assertEqualToServer(master, server.db, office.company.id);
  return { ...office, generated, version, allPages: pages, assertComplete };
}

test("customers and sites come first, then articles by length band and id", async () => {
  const { allPages } = await openStockedOffice();
  const firstWithArticles = allPages.findIndex((page) => page.articles.length > 0);
  assert.ok(allPages.findLastIndex((page) => Object.keys(page.records).length > 0) < firstWithArticles);
  assert.ok(allPages.some((page) => page.records.sites));

  const keys = allPages.flatMap((page) => page.articles).map(([id, , , text]) => lengthBand(text) * 1e9 + id);
  assert.equal(new Set(keys).size, 50);
  assert.deepEqual(
    keys,
    keys.toSorted((left, right) => left - right),
  );
});

test("pages are gzipped, and an equal version gets 304", async () => {
  const { token, version } = await openStockedOffice();
  const get = (query) => fetch(`${server.url}/master?${query}`, { headers: { authorization: `Bearer ${token}` } });
  const page = await get("since=0");
  assert.deepEqual([page.headers.get("content-encoding"), (await page.json()).version], ["gzip", version]);
  assert.equal((await get(`since=${version}`)).status, 304);
  assert.equal((await get("since=0&cursor=nonsense")).status, 400);
});

test("a phone that has the version makes no request", async () => {
  const { api, version, allPages } = await openStockedOffice();
  const { download, pages } = await openMasterPhone(api, { pageRows: PAGE_ROWS });
  await Promise.all([download.catchUp(version), download.catchUp(version)]);
  await download.catchUp(version);
  assert.equal(pages.length, allPages.length);
});

test("a download cut off at any page resumes after a restart, and fetches no page twice", async (t) => {
  const { api, version, allPages, assertComplete } = await openStockedOffice();
  const folder = await mkdtemp(join(tmpdir(), "voltdocket-"));
  t.after(() => rm(folder, { recursive: true }));

  for (let cutAt = 0; cutAt < allPages.length; cutAt += 1) {
    const options = { path: join(folder, `${cutAt}.db`), pageRows: PAGE_ROWS };
    const intercept = (get) => (first.pages.length === cutAt ? Promise.reject(new Problem("unreachable")) : get());
    const first = await openMasterPhone(api, { ...options, intercept });
    await first.download.catchUp(version);
    const { problem, received, total } = first.download.getState();
    assert.deepEqual([problem.code, await first.master.receivedVersion()], ["unreachable", 0]);
    await first.master.close();

    const second = await openMasterPhone(api, options);
    await second.download.stop();
    assert.deepEqual(second.download.getState(), { isRunning: false, received, total, problem: null });
    await second.download.catchUp(version);
    assert.deepEqual([...first.pages, ...second.pages], allPages);
    assert.equal(second.download.getState().received, allPages[0].remaining);
    await assertComplete(second.master);
    await second.master.close();
  }
});

test("a download that a release overtakes at any page ends equal to the server", async () => {
  const { api, generated, allPages, editArticle, overview, release, assertComplete } = await openStockedOffice();

  for (let overtakenAt = 0; overtakenAt < allPages.length; overtakenAt += 1) {
    async function intercept(get) {
      const page = await get();
      if (pages.length !== overtakenAt) return page;
      // Texts get shorter and longer, so articles cross the download's place in both directions.
      const reworded = generated.slice(overtakenAt, overtakenAt + 6);
      await importCatalogue(
        api,
        datanormOf(reworded.map((row, index) => ({ ...row, text: `${"Long ".repeat(index * 3)}${overtakenAt}` }))),
      );
      await editArticle(generated.at(-1 - overtakenAt).articleNo, { active: false });
      await addCustomer(api, { name: `Late ${overtakenAt}` });
      download.catchUp(await release());
      return page;
    }
    const { master, download, pages } = await openMasterPhone(api, { pageRows: PAGE_ROWS, intercept });
    await download.catchUp((await overview()).version);

    await assertComplete(master);
    const sent = pages.flatMap((page) => page.articles).map(String);
    assert.equal(new Set(sent).size, sent.length);
    assert.equal(download.getState().received, download.getState().total);
  }
});

test("a full disk is explained, keeps what has arrived, and the download goes on once there is room", async () => {
  const { api, version, assertComplete } = await openStockedOffice(600);
  const { master, download } = await openMasterPhone(api, { pageRows: 100 });
  const { page_count: used } = await master.db.get("PRAGMA page_count");
  await master.db.exec(`PRAGMA max_page_count = ${used + 20}`);
  await download.catchUp(version);
  assert.equal(download.getState().problem.code, "diskFull");
  assert.deepEqual([await master.receivedVersion(), (await master.sites()).length], [0, 1]);

  await master.db.exec("PRAGMA max_page_count = 100000");
  await download.catchUp(version);
  assert.equal(download.getState().problem, null);
  await assertComplete(master);
});

test("pages shrink on a link too slow for them", async () => {
  const { api, version, assertComplete } = await openStockedOffice();
  const intercept = (get, { limit }) =>
    limit > 250 ? Promise.reject(new Problem("unreachable", { timedOut: true })) : get();
  const { master, download } = await openMasterPhone(api, { intercept });
  await download.catchUp(version);
  await assertComplete(master);
});

test("an answer that is no page moves nothing", async () => {
  const { master, download } = await openMasterPhone(null, { intercept: () => ({ welcome: "Hotel Wi-Fi" }) });
  await download.catchUp(3);
  assert.deepEqual([download.getState().problem.code, await master.receivedVersion()], ["unreachable", 0]);
});

test("stopping ends a download without a problem, and it can go on later", async () => {
  const { api, version, allPages, assertComplete } = await openStockedOffice();
  const { master, download, pages } = await openMasterPhone(api, { pageRows: PAGE_ROWS });
  const unsubscribe = download.subscribe(() => download.getState().received > 0 && download.stop());
  await download.catchUp(version);
  assert.deepEqual([pages.length, download.getState().problem], [1, null]);
  unsubscribe();
  await download.catchUp(version);
  assert.deepEqual(pages, allPages);
  await assertComplete(master);
});

test("screens are notified of saved articles while the next page is delayed", { timeout: 60_000 }, async () => {
  const { api, version } = await openStockedOffice();
  const { master, download, pages } = await openMasterPhone(api, { pageRows: PAGE_ROWS, intercept: delayPage });
  const countArticles = () => pages.flatMap((page) => page.articles).length;
  const notifiedArticleCount = new Promise((resolve) => {
    master.subscribe(() => countArticles() > 0 && resolve(countArticles()));
  });
  async function delayPage(get) {
    if (countArticles() > 0) await notifiedArticleCount;
    return get();
  }

  await download.catchUp(version);

  assert.equal(await notifiedArticleCount, PAGE_ROWS);
});
