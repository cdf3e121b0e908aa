const AFTER_SAVE_MS = 800;
const FIRST_RETRY_MS = 2000;
const IDLE_MS = 60_000;

/** Runs the sync after saves, when reception returns, sooner after a failure, and now and then. Gives its stop. */
export function startTriggers({ run, store, records, connectivity, masterDownload }) {
  let timer = null;
  let dueAt = Infinity;
  let retryMs = FIRST_RETRY_MS;
  let wasSyncing = store.getState().isSyncing;
  let wasDownloading = masterDownload.getState().isRunning;

  function runWithin(delay) {
    if (performance.now() + delay >= dueAt) return;
    clearTimeout(timer);
    dueAt = performance.now() + delay;
    timer = setTimeout(() => {
      dueAt = Infinity;
      if (store.getState().isConnected) run();
    }, delay);
  }

  function planNextRun({ isSyncing, lastProblem }) {
    if (wasSyncing && !isSyncing) {
      runWithin(lastProblem ? retryMs : IDLE_MS);
      retryMs = lastProblem ? Math.min(IDLE_MS, retryMs * 2) : FIRST_RETRY_MS;
    }
    wasSyncing = isSyncing;
  }

  /** Tells the office at once which version this phone has. */
  function reportDownload({ isRunning, problem }) {
    if (wasDownloading && !isRunning && !problem) runWithin(0);
    wasDownloading = isRunning;
  }

  function followReception(isConnected) {
    store.setState({ isConnected });
    retryMs = FIRST_RETRY_MS;
    if (isConnected) runWithin(0);
  }

  const subscriptions = [
    store.subscribe(planNextRun),
    masterDownload.subscribe(reportDownload),
    records.subscribe(({ origin }) => origin === "user" && runWithin(AFTER_SAVE_MS)),
    connectivity.subscribe(followReception),
  ];

  return function stop() {
    for (const unsubscribe of subscriptions) unsubscribe();
    clearTimeout(timer);
  };
}
