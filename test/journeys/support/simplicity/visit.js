import { findViolations } from "./findViolations.js";
import { installIdleDetector } from "./idleDetector.js";
import { doubleTextSizes } from "./largeText.js";

export const getInitScripts = (textScale) => [installIdleDetector, ...(textScale === 2 ? [doubleTextSizes] : [])];

export const waitUntilIdle = ({ page }) => page.evaluate(() => window.waitUntilIdle());

/** Replaces the current screen with `path`, so that the navigation stack does not grow. */
export async function visitPath(device, path) {
  await device.page.evaluate((href) => window.router.replace(href), path);
  await waitUntilIdle(device);
}

/** Returns the active screen's violations, and the console errors logged since the previous call. */
export async function collectViolations(device, textScale) {
  const violations = await device.page.evaluate(findViolations, { textScale });
  const consoleErrors = device.consoleErrors.splice(0).map((error) => `console error: ${error.slice(0, 300)}`);
  return [...violations, ...consoleErrors];
}
