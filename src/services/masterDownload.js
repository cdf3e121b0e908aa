import { Problem } from "@voltdocket/domain/problem";
import { log } from "../utils/log.js";
import { createStore } from "../utils/store.js";

const PAGE_ROWS = 1000;
const SMALLEST_PAGE_ROWS = 100;
const QUICK_PAGE_MS = 3000;

// Screens read their lists again when told, which after every page would slow both them and the download.
const ANNOUNCE_EVERY_MS = 2000;

const isPage = (page) =>
  Number.isInteger(page?.version) && Array.isArray(page.articles) && Boolean(page.records) && page.next !== undefined;

function positionAfter(position, page) {
  const before = position.cursor ? position.received : 0;
  const rowCount = Object.values(page.records).reduce((sum, list) => sum + list.length, page.articles.length);
  return {
    ...position,
    version: page.next ? position.version : page.version,
    cursor: page.next,
    received: before + rowCount,
    total: page.remaining === undefined ? position.total : before + page.remaining,
  };
}

/**
 * Brings the phone's master data up to a version, page by page.
 * The store's `received` is below its `total` while a download is part done, whether it is running or not.
 */
export function createMasterDownload({ api, master, pageRows = PAGE_ROWS }) {
  const store = createStore({ isRunning: false, received: 0, total: 0, problem: null });
  const showProgress = ({ received, total }) => store.setState({ received, total });
  let wantedVersion = 0;
  let limit = pageRows;
  let controller = new AbortController();
  let nextDownload = null;
  let announceTimer = null;

  // Downloads and restarts take turns.
  let lastTurn = master.position().then(
    (position) => position.cursor && showProgress(position),
    () => {},
  );
  function inTurn(work) {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => {});
    return turn;
  }

  async function fetchPage({ version, cursor }, signal) {
    const startedAt = Date.now();
    try {
      const page = await api.get("/master", { since: version, limit, ...(cursor && { cursor }) }, { signal });
      if (!isPage(page)) throw new Problem("unreachable");
      if (Date.now() - startedAt < QUICK_PAGE_MS) limit = Math.min(pageRows, limit * 2);
      return page;
    } catch (error) {
      if (!error.params?.timedOut || limit < 2 * SMALLEST_PAGE_ROWS) throw error;
      limit = Math.ceil(limit / 2);
      return fetchPage({ version, cursor }, signal);
    }
  }

  async function advance(position, signal) {
    if (!position.cursor && position.version >= wantedVersion) {
      await master.retireUnconfirmed();
      return master.position();
    }
    const page = await fetchPage(position, signal);
    const next = positionAfter(position, page);
    await master.savePage(page, next);
    return next;
  }

  const hasWork = ({ version, cursor, isRecovering }) => version < wantedVersion || cursor || isRecovering;

  function announceChanges() {
    clearTimeout(announceTimer);
    announceTimer = null;
    master.announceChanges();
  }

  async function download(signal) {
    try {
      let position = await master.position();
      if (!hasWork(position)) return;
      store.setState({ isRunning: true, problem: null, ...(!position.cursor && { received: 0, total: 0 }) });
      while (hasWork(position) && !signal.aborted) {
        position = await advance(position, signal);
        showProgress(position);
        announceTimer ??= setTimeout(announceChanges, ANNOUNCE_EVERY_MS);
      }
      store.setState({ isRunning: false });
    } catch (error) {
      const problem = error instanceof Problem ? error : new Problem("unexpected");
      if (problem !== error && !signal.aborted) log.error(error);
      store.setState({ isRunning: false, problem: signal.aborted ? null : problem });
    }
    announceChanges();
  }

  function stop() {
    controller.abort();
    controller = new AbortController();
    nextDownload = null;
    return lastTurn;
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    stop,

    /** Makes no request unless `version` is newer than the phone's. Never rejects: see the store's `problem`. */
    catchUp(version) {
      const { signal } = controller;
      wantedVersion = version;
      nextDownload ??= inTurn(() => {
        if (signal.aborted) return undefined;
        nextDownload = null;
        return download(signal);
      });
      return nextDownload;
    },

    /** For a server that was restored from a backup: the next `catchUp` starts from nothing. */
    restart() {
      stop();
      return inTurn(async () => {
        await master.beginRecovery();
        store.setState({ received: 0, total: 0, problem: null });
      });
    },
  };
}
