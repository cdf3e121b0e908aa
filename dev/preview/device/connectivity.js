/** Fails the API's requests as a dead spot would. Reloading and printing use other means, and keep working. */
function cutRequestsUnless(isConnected) {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body) {
      if (isConnected()) super.send(body);
      else queueMicrotask(() => this.dispatchEvent(new ProgressEvent("error")));
    }
  };
}

/** Follows the browser's own connection, and the "No reception" switch of public/devices.html. */
export function createConnectivity(deviceId) {
  const isConnected = () => navigator.onLine && localStorage.getItem(`noReception:${deviceId}`) !== "true";
  cutRequestsUnless(isConnected);

  return {
    subscribe(listener) {
      const subscription = new AbortController();
      let reported;
      const report = () => reported !== isConnected() && listener((reported = isConnected()));
      for (const event of ["online", "offline", "storage"]) {
        window.addEventListener(event, report, { signal: subscription.signal });
      }
      report();
      return () => subscription.abort();
    },
  };
}
