/** An init script. Defines `window.waitUntilIdle()`, which resolves when no query is pending and the DOM is stable. */
export function installIdleDetector() {
  const REQUIRED_IDLE_FRAMES = 4;
  const TIMEOUT_MS = 60_000;
  let pendingCount = 0;
  let idleFrameCount = 0;

  function recordActivity(pendingDelta) {
    pendingCount += pendingDelta;
    idleFrameCount = 0;
  }
  const recordRequest = () => recordActivity(1);
  const recordResponse = () => recordActivity(-1);

  // SQLite runs in a worker, which answers each message once.
  window.Worker = class extends Worker {
    postMessage(message) {
      this.addEventListener("message", recordResponse);
      recordRequest();
      super.postMessage(message);
    }
  };
  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body) {
      this.addEventListener("loadend", recordResponse);
      recordRequest();
      super.send(body);
    }
  };
  const allMutations = { subtree: true, childList: true, characterData: true, attributes: true };
  new MutationObserver(() => recordActivity(0)).observe(document, allMutations);

  const hasRunningTransition = () => document.getAnimations().some((animation) => animation instanceof CSSTransition);

  window.waitUntilIdle = async () => {
    const deadline = performance.now() + TIMEOUT_MS;
    idleFrameCount = 0;
    while (idleFrameCount < REQUIRED_IDLE_FRAMES || pendingCount > 0 || hasRunningTransition()) {
      if (performance.now() > deadline) {
        throw new Error(`${location.pathname} is not idle after ${TIMEOUT_MS} ms (pendingCount: ${pendingCount})`);
      }
      await document.fonts.ready;
      await new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve)));
      idleFrameCount += 1;
    }
  };
}
