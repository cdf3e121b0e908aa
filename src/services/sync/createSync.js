import { Problem } from "@voltdocket/domain/problem";
import { createWording } from "../../locales/wording.js";
import { log } from "../../utils/log.js";
import { createStore } from "../../utils/store.js";
import { createExchange } from "./exchange.js";
import { startTriggers } from "./triggers.js";
import { uploadNextFile } from "./uploadNextFile.js";

const askToNotify = async (device) => device.notifications.askPermission();

async function notifyOfProblems({ device, account }, count) {
  const { t } = createWording(account.getState().language, device.languageTags());
  await device.notifications.notify({ title: t("sync.toCheck", { count }), body: t("sync.notification") });
}

/** Keeps one user's records in step with the server. `items` are what the Sync tab lists, and what it can do. */
export function createSync({ api, device, account, records, outbox, master, masterDownload }) {
  const store = createStore({ isSyncing: false, isConnected: true, lastProblem: null, ...outbox.counts.getState() });
  const closing = new AbortController();
  const { signal } = closing;
  let lastRun = Promise.resolve();
  let nextRun = null;
  let stopTriggers = null;
  let hasNewProblems = false;

  outbox.counts.subscribe((counts) => {
    const { isSyncing, problemCount } = store.getState();
    hasNewProblems ||= isSyncing && counts.problemCount > problemCount;
    store.setState(counts);
  });

  function onReply({ licence, user, masterDataVersion }) {
    if (!signal.aborted) masterDownload.catchUp(masterDataVersion);
    return account.updateSession({ licence, user });
  }

  const exchange = createExchange({ api, outbox, master, masterDownload, onReply, signal });

  /** Gives the problem that ended it early, or null. */
  async function syncEverything() {
    try {
      await exchange();
      // Records that were saved meanwhile go first: the run that is waiting for them takes the remaining files.
      while (await uploadNextFile({ api, device, records, outbox, signal })) if (nextRun) break;
      return null;
    } catch (error) {
      if (error instanceof Problem) return error;
      if (!signal.aborted) log.error(error);
      return new Problem("unexpected");
    }
  }

  async function runNow() {
    nextRun = null;
    if (signal.aborted) return;
    store.setState({ isSyncing: true });
    store.setState({ lastProblem: await syncEverything(), isSyncing: false });
    if (hasNewProblems) notifyOfProblems({ device, account }, store.getState().problemCount).catch(log.warn);
    hasNewProblems = false;
  }

  /** One sync runs at a time. Calls made during it share one more. Never rejects: see `lastProblem`. */
  function run() {
    nextRun ??= lastRun = lastRun.then(runNow);
    return nextRun;
  }

  function stop() {
    stopTriggers?.();
    stopTriggers = null;
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    items: outbox.items,
    run,
    stop,
    start() {
      stopTriggers ??= startTriggers({ run, store, records, masterDownload, connectivity: device.connectivity });
      askToNotify(device).catch(log.warn);
    },
    close() {
      stop();
      closing.abort();
      return lastRun;
    },
  };
}
