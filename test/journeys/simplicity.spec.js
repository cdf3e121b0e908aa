import { loadDemoCompany } from "../../dev/demo/company.js";
import { openTestAccount } from "../support/companies.js";
import { PHONE, SMALL_PHONE, TABLET } from "./support/openDevice.js";
import { loadRouteSamples } from "./support/routeSamples.js";
import { expandPattern, findRoutes } from "./support/simplicity/routes.js";
import { collectViolations, getInitScripts, visitPath, waitUntilIdle } from "./support/simplicity/visit.js";
import { test as base, expect } from "./support/test.js";
import { createWording } from "../../src/locales/wording.js";

const BODY_FONT_SIZE = 18;

const CONFIGURATIONS = [{ viewport: PHONE, language: "en", textScale: 1, colorScheme: "dark" }];
for (const viewport of [SMALL_PHONE, PHONE, TABLET]) {
  for (const language of ["en", "de"]) {
    for (const textScale of [1, 2]) CONFIGURATIONS.push({ viewport, language, textScale, colorScheme: "light" });
  }
}

const test = base.extend({
  demo: [
    async ({ server }, provide) => {
      const { users, idOf } = await loadDemoCompany(server, { articleCount: 500 });
      const account = await openTestAccount(server.url);
      await account.signIn(users.olivia);
      const getSamples = await loadRouteSamples({ api: account.api, idOf });
      const getPaths = (predicate) =>
        findRoutes()
          .filter(predicate)
          .flatMap(({ pattern }) => expandPattern(pattern, getSamples(pattern)));
      await provide({ users, getPaths, jobPath: `/jobs/${idOf("job", "kitchen")}` });
    },
    { scope: "worker", timeout: 180_000 },
  ],
});

const isOfficeRoute = ({ pattern }) => pattern.startsWith("/office");
const isTechnicianRoute = (route) => !route.isPublic && !isOfficeRoute(route);

for (const { textScale, ...deviceOptions } of CONFIGURATIONS) {
  const { viewport, language, colorScheme } = deviceOptions;
  const options = { ...deviceOptions, initScripts: getInitScripts(textScale) };
  const { t } = createWording(language, []);

  async function checkScreen(device, description) {
    await waitUntilIdle(device);
    expect.soft(await collectViolations(device, textScale), description).toEqual([]);
  }

  async function checkPaths(device, paths) {
    expect(paths.length).toBeGreaterThan(0);
    await waitUntilIdle(device);
    for (const path of paths) {
      await visitPath(device, path);
      expect(new URL(device.page.url()).pathname).toBe(path);
      await checkScreen(device, path);
    }
  }

  test.describe(`${viewport.width} dp, ${language}, text at ${textScale * 100}%, ${colorScheme}`, () => {
    test("the sign-in routes follow the simplicity rules", async ({ demo, openPhone }) => {
      const publicPaths = demo.getPaths((route) => route.isPublic);
      await checkPaths(await openPhone(null, options), publicPaths);
    });

    test("the technician's routes follow the simplicity rules", async ({ demo, openPhone }) => {
      await checkPaths(await openPhone(demo.users.tom, options), demo.getPaths(isTechnicianRoute));
    });

    test("the office routes follow the simplicity rules", async ({ demo, openPhone }) => {
      await checkPaths(await openPhone(demo.users.olivia, options), demo.getPaths(isOfficeRoute));
    });

    test("sheets, errors and signing steps follow the simplicity rules", async ({ demo, openPhone }) => {
      const phone = await openPhone(demo.users.tom, options);
      await phone.tap(t("times.start.work"));
      await checkScreen(phone, "job chooser");
      await phone.tap(t("common.cancel"));

      await visitPath(phone, `${demo.jobPath}/material/add`);
      await phone.page.getByRole("searchbox").fill("0110320");
      await checkScreen(phone, "search results");
      await phone.tap(phone.control(/^NYM-J/).first());
      await checkScreen(phone, "quantity keypad");

      await visitPath(phone, `${demo.jobPath}/measurements/new`);
      await phone.tap(t("measurements.save"));
      await checkScreen(phone, "validation error");

      await visitPath(phone, `${demo.jobPath}/report`);
      await phone.tap(t("report.preview.sign"));
      const signingPaths = ["signer", "absence", "customer", "technician"].map(
        (step) => `${demo.jobPath}/report/${step}`,
      );
      await checkPaths(phone, signingPaths);

      // Offline, so that the timer does not reach the company that other tests share.
      await phone.setReception(false);
      await visitPath(phone, demo.jobPath);
      await phone.tap(t("times.start.work"));
      await checkScreen(phone, "running timer with an Undo notice");
    });
  });
}

test("the 200% configuration doubles the font size", async ({ company, openPhone }) => {
  const phone = await openPhone(company.technician, { initScripts: getInitScripts(2) });
  await expect(phone.text("New job")).toHaveCSS("font-size", `${2 * BODY_FONT_SIZE}px`);
});

test("a deliberately broken screen violates every rule", async ({ openPhone }) => {
  const phone = await openPhone(null);
  await phone.page.evaluate(() => {
    console.error("Deliberate error");
    document.body.innerHTML = `
      <div style="font-size: 18px; background: white; color: black">
        <button style="width: 40px; height: 40px; font-size: 18px">Go</button>
        <button style="width: 60px; height: 60px"></button>
        <p style="font-size: 12px">Small</p>
        <p style="color: #999">Grey</p>
        <p style="width: 20px; overflow: hidden; white-space: nowrap">Clipped</p>
        <div style="overflow: auto; width: 100px"><div style="width: 900px; height: 60px"></div></div>
      </div>`;
  });

  const violatedRules = (await collectViolations(phone, 1)).map((violation) => violation.split(":")[0]);
  expect(violatedRules).toEqual([
    "small target",
    "unnamed control",
    "small text",
    "low contrast",
    "clipped text",
    "horizontal scrolling",
    "console error",
  ]);
});
