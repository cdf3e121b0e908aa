import { log } from "../../utils/log.js";

const FTS_TABLES = ["article_terms", "article_numbers"];
const PAGES_PER_STEP = 1000;
// A merge rewrites the whole index, which a download of fewer rows does not justify.
const MIN_DOWNLOADED_ROWS = 50_000;

/** Merges up to PAGES_PER_STEP pages of `table`, and returns whether there was anything to merge. */
function mergeStep(db, table) {
  return db.transaction(async (tx) => {
    const countChanges = async () => (await tx.get("SELECT total_changes() AS count")).count;
    const initialCount = await countChanges();
    // A negative page count merges across levels. FTS5 signals work done by two or more changes.
    await tx.run(`INSERT INTO ${table} (${table}, rank) VALUES ('merge', ${-PAGES_PER_STEP})`);
    return (await countChanges()) - initialCount >= 2;
  });
}

/**
 * Merges the segments that a large download leaves into one, which nearly halves the time of a search.
 * It works in short transactions, so searches run in between, and aborting `signal` leaves a valid index.
 */
export async function mergeIndex(db, signal) {
  for (const table of FTS_TABLES) {
    let hasWork = true;
    while (hasWork && !signal?.aborted) hasWork = await mergeStep(db, table);
  }
}

/** Merges the index after each large download. Returns a function that stops this and awaits the running step. */
export function mergeAfterDownloads(db, masterDownload) {
  const controller = new AbortController();
  let merging = Promise.resolve();

  const unsubscribe = masterDownload.subscribe(() => {
    const { isRunning, received, total } = masterDownload.getState();
    if (isRunning || received < Math.max(total, MIN_DOWNLOADED_ROWS)) return;
    merging = merging.then(() => mergeIndex(db, controller.signal)).catch(log.warn);
  });

  return function stopMerging() {
    unsubscribe();
    controller.abort();
    return merging;
  };
}
