import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";

const TAPPABLE_ROLES = ["button", "link", "tab", "radio", "checkbox", "switch"];
// Screens further down a stack, and the other tabs, stay in the page.
const IN_FRONT = ':visible:not([aria-hidden="true"] *)';
const RECEPTION_KEY = "noReception:tab-1";
const START_TIMEOUT = 90_000;
const SIGNATURE = [
  [0.15, 0.7],
  [0.25, 0.3],
  [0.33, 0.7],
  [0.42, 0.4],
  [0.5, 0.65],
  [0.62, 0.45],
  [0.85, 0.55],
];

/** The app in one browser, worked as a person would work it. */
export class Device {
  taps = 0;
  notifications = [];
  consoleErrors = [];

  constructor(page, previewUrl) {
    this.page = page;
    this.previewUrl = previewUrl;
  }

  /** Anything tappable whose name is `name`, or starts with those words as a row's does. */
  control(name) {
    const escaped = typeof name === "string" && name.replace(/[.*+?^${}()|[\]\\/]/g, "\\$&");
    const pattern = escaped ? new RegExp(`^${escaped}($|[\\s,.:])`) : name;
    const byRole = TAPPABLE_ROLES.map((role) => this.page.getByRole(role, { name: pattern }));
    return byRole.reduce((all, next) => all.or(next));
  }

  field(label) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator(`:is(input, textarea, select)${IN_FRONT}`));
  }

  text(text, options) {
    return this.page.getByText(text, options).and(this.page.locator(IN_FRONT));
  }

  see(text, options) {
    return expect(this.text(text).first()).toBeVisible(options);
  }

  seeNo(text) {
    return expect(this.text(text)).toHaveCount(0);
  }

  /** Takes a control's name or a locator. Of several names that start alike, the whole one wins. */
  async tap(target) {
    let control = target.click ? target : this.control(target);
    if (typeof target === "string") {
      await control.first().waitFor();
      const whole = TAPPABLE_ROLES.map((role) => this.page.getByRole(role, { name: target, exact: true }));
      if ((await control.count()) > 1) control = whole.reduce((all, next) => all.or(next));
    }
    await control.click();
    this.taps += 1;
  }

  async tapAll(...targets) {
    for (const target of targets) await this.tap(target);
  }

  async countTaps(task) {
    const before = this.taps;
    await task();
    return this.taps - before;
  }

  type(label, text) {
    return this.field(label).fill(text);
  }

  /** Presses keys in the focused field, after the timer with which react-native-web selects its text on focus. */
  async pressKeys(text) {
    await this.page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
    await this.page.keyboard.type(text);
  }

  /** Chooses from a long list, which takes two taps on a phone. */
  async select(label, option) {
    await this.field(label).selectOption({ label: option });
    this.taps += 2;
  }

  /** Taps `target` and sets the picker that opens, to a date ("2027-01-08") or a time ("09:37"). */
  async pick(target, value) {
    await this.tap(target);
    await this.page.locator("#date-picker input").fill(value);
    await this.tap(this.page.locator("#date-picker [type=submit]"));
  }

  /** Taps `target` and chooses files, each a path or `{ name, bytes }`. */
  async chooseFiles(target, files) {
    const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), this.tap(target)]);
    const toPayload = ({ name, bytes }) => ({ name, mimeType: "application/octet-stream", buffer: Buffer.from(bytes) });
    await chooser.setFiles(files.map((file) => (typeof file === "string" ? file : toPayload(file))));
  }

  /** Taps `target` and gives the file that it shares. */
  async share(target) {
    const [download] = await Promise.all([this.page.waitForEvent("download"), this.tap(target)]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  async drawSignature() {
    const pad = this.page.locator(`canvas${IN_FRONT}`);
    await pad.hover();
    const box = await pad.boundingBox();
    const [first, ...rest] = SIGNATURE.map(([x, y]) => [box.x + x * box.width, box.y + y * box.height]);
    await this.page.mouse.move(...first);
    await this.page.mouse.down();
    for (const point of rest) await this.page.mouse.move(...point, { steps: 2 });
    await this.page.mouse.up();
  }

  /** Jumps to `time`, as a phone that was in a pocket until then, and lets the clock run on. */
  async setClock(time) {
    const ahead = new Date(time) - (await this.page.evaluate(() => Date.now()));
    if (ahead > 0) await this.page.clock.fastForward(ahead);
    else await this.page.clock.setSystemTime(time);
  }

  setReception(hasReception) {
    return this.page.evaluate(
      ([key, isCut]) => {
        localStorage.setItem(key, isCut);
        window.dispatchEvent(new StorageEvent("storage"));
      },
      [RECEPTION_KEY, !hasReception],
    );
  }

  /** Kills the app and opens it again. Its data and the reception stay as they were. */
  async restart() {
    await this.page.goto(this.previewUrl, { timeout: START_TIMEOUT });
    await this.page.getByRole("button").first().waitFor({ timeout: START_TIMEOUT });
  }

  /** Goes straight to a screen inside the running app. */
  goTo(path) {
    return this.page.evaluate((href) => window.router.navigate(href), path);
  }

  async signIn({ login, password }) {
    await this.type(/^E-?Mail/i, login);
    await this.type(/^Passwor[dt]$/, password);
    await this.tap(/^(Sign in|Anmelden)$/);
    await this.control(/^(Today|Heute)\b/)
      .first()
      .waitFor({ timeout: START_TIMEOUT });
  }
}
