import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { mergeAfterDownloads } from "../../src/database/catalogue/mergeIndex.js";
import { createStore } from "../../src/utils/store.js";
import { openCatalogue, storeArticles } from "../support/catalogue.js";

/** Stores three pages, then reports `downloadState`. Returns the catalogue and the segment count of its index. */
async function finishDownload(downloadState) {
  const { master, catalogue } = await openCatalogue();
  for (const id of [1, 2, 3]) await storeArticles(master, [{ id, text: `Box ${id}` }]);
  const masterDownload = createStore({});
  const stopMerging = mergeAfterDownloads(master.db, masterDownload);

  masterDownload.setState({ isRunning: false, ...downloadState });
  // better-sqlite3 is synchronous, so the merge ends within this turn of the event loop.
  await setImmediate();
  await stopMerging();

  const { segmentCount } = await master.db.get("SELECT count(DISTINCT segid) AS segmentCount FROM article_terms_idx");
  return { catalogue, segmentCount };
}

test("a large download is merged into one segment that still finds every article", async () => {
  const { catalogue, segmentCount } = await finishDownload({ received: 60_000, total: 60_000 });
  assert.equal(segmentCount, 1);
  assert.equal((await catalogue.search("box")).articles.length, 3);
});

test("a small download is not merged", async () => {
  assert.equal((await finishDownload({ received: 300, total: 300 })).segmentCount, 3);
});

test("an interrupted download is not merged", async () => {
  assert.equal((await finishDownload({ received: 60_000, total: 90_000 })).segmentCount, 3);
});
