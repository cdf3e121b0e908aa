import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./dev/chromium.js";

export default defineConfig({
  testDir: "test/journeys",
  globalSetup: "./test/journeys/support/globalSetup.js",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: chromiumOptions(), actionTimeout: 20_000, screenshot: "only-on-failure" },
});
