const RELOAD_WAIT_MS = 5000;

/** Resolves with whether the lock was granted. A granted lock is held until the page goes. */
function hold(id, options) {
  return new Promise((resolve) => {
    const keep = (lock) => {
      resolve(lock !== null);
      return lock && new Promise(() => {});
    };
    navigator.locks.request(`device:${id}`, options, keep).catch(() => resolve(false));
  });
}

/**
 * Makes this tab or frame a device of its own, and gives the name that its data is kept under.
 * A window's name outlasts a reload, so reloading restarts the same device.
 */
export async function claimDevice() {
  if (window.name && (await hold(window.name, { signal: AbortSignal.timeout(RELOAD_WAIT_MS) }))) return window.name;
  let number = 1;
  while (!(await hold(`tab-${number}`, { ifAvailable: true }))) number += 1;
  window.name = `tab-${number}`;
  return window.name;
}
