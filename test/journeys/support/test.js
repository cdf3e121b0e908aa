import { test as base, expect } from "@playwright/test";
import { previewPlugins } from "../../../dev/server/previewPlugins.js";
import { startTestServer } from "../../support/server.js";
import { officeOf } from "./office.js";
import { contextOptions, openDevice, TABLET } from "./openDevice.js";

export { expect };

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern
    async ({}, provide) => {
      const server = await startTestServer({ plugins: previewPlugins });
      await provide(server);
      await server.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  licence: ["licensed", { option: true }],
  company: async ({ server, licence }, provide) => provide(await server.createCompany({ licence })),
  office: async ({ company }, provide) => provide(await officeOf(company)),

  /** `openPhone(user, { language, viewport, timeZone, colorScheme, now })`. With no user it stays on Sign-in. */
  openPhone: async ({ browser, server }, provide) => {
    const contexts = [];
    const devices = [];
    await provide(async (user, options = {}) => {
      const context = await browser.newContext(contextOptions(options));
      contexts.push(context);
      const addresses = { previewUrl: process.env.PREVIEW_URL, serverUrl: server.url };
      const device = await openDevice(context, { ...addresses, user, ...options });
      devices.push(device);
      return device;
    });
    const consoleErrors = devices.flatMap((device) => device.consoleErrors);
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleErrors, "errors in the browser's console").toEqual([]);
  },

  openTablet: ({ openPhone }, provide) => provide((user, options) => openPhone(user, { viewport: TABLET, ...options })),
});
