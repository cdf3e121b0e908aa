import { Device } from "./Device.js";

export const SMALL_PHONE = { width: 320, height: 640 };
export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

const LOCALES = { en: "en-GB", de: "de-DE" };

export function contextOptions({
  viewport = PHONE,
  language = "en",
  timeZone = "Europe/Berlin",
  colorScheme = "light",
}) {
  return { viewport, locale: LOCALES[language], timezoneId: timeZone, colorScheme };
}

/** Starts the app in a browser context, set to the server at `serverUrl`. `now` sets the clock. */
export async function openDevice(context, { previewUrl, serverUrl, user, now, initScripts = [] }) {
  const page = await context.newPage();
  const device = new Device(page, previewUrl);

  page.on("pageerror", (error) => device.consoleErrors.push(error.stack));
  page.on("console", (message) => {
    // Chromium logs each refused or unanswered request itself. Those are the app's daily business.
    const isApiRequest = message.text().startsWith("Failed to load") && !message.location().url.startsWith(previewUrl);
    if (message.type() === "error" && !isApiRequest) device.consoleErrors.push(message.text());
  });
  await page.exposeFunction("noteNotification", (notification) => device.notifications.push(notification));
  await page.addInitScript((address) => {
    localStorage.setItem("serverAddress", address);
    window.addEventListener("message", ({ data }) => data?.notification && window.noteNotification(data.notification));
  }, serverUrl);
  for (const script of initScripts) await page.addInitScript(script);
  // Saving a file must not reload a running preview in the middle of a journey.
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});

  if (now) await page.clock.install({ time: now });
  await device.restart();
  if (user) await device.signIn(user);
  if (now) await device.setClock(now);
  return device;
}
