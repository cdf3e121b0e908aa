import { existsSync } from "node:fs";
import path from "node:path";

const PROGRAMS = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

/** Playwright's launch options for the Chromium that is installed here. */
export function chromiumOptions() {
  const onPath = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    PROGRAMS.map((name) => path.join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!executablePath)
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its program file.");
  return { executablePath };
}
