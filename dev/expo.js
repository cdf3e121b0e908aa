import { spawn } from "node:child_process";
import { createRequire } from "node:module";

const CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

// Expo's command line then needs no account and no internet, and opens no window.
const SELF_CONTAINED = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1", BROWSER: "none" };

/** Runs Expo's command line from the repository's root, where Tailwind finds its settings. */
export function spawnExpo(args, environment = {}, stdout = "inherit") {
  return spawn(process.execPath, [CLI, ...args], {
    cwd: new URL("..", import.meta.url),
    env: { ...SELF_CONTAINED, ...process.env, ...environment },
    stdio: ["ignore", stdout, "inherit"],
  });
}
