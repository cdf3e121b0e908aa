/** Frames share their tab's session history, so Back in one device frame would also navigate the other. */
export function isolateFrameHistory() {
  if (window.parent === window) return;
  // The router keeps its own stack and does not need browser history entries.
  window.history.pushState = window.history.replaceState;
  window.history.go = () => {};
}
