// Exports the Android and iOS bundles, which needs no SDK, and checks their module lists from the source maps.
import assert from "node:assert/strict";
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { spawnExpo } from "../../dev/expo.js";

const PLATFORMS = ["android", "ios"];
const PROJECT_FILE = /^\/(?!node_modules\/)/;
const SHIPPED_FILE = /^\/(index\.js$|src\/|domain\/|assets\/)/;
const DEV_LIBRARY = /node_modules\/(@sqlite\.org|better-sqlite3|react-native-web|@playwright)\//;

const isForbidden = (path) => (PROJECT_FILE.test(path) && !SHIPPED_FILE.test(path)) || DEV_LIBRARY.test(path);
const readExportedJson = async (path) => JSON.parse(await readFile(new URL(`../../dist/${path}`, import.meta.url)));

// The Hermes compiler for Linux exists only for x64.
const bytecodeArguments = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
const [exitCode] = await once(
  spawnExpo(["export", ...platformArguments, "--source-maps", ...bytecodeArguments]),
  "exit",
);
assert.equal(exitCode, 0, `expo export exited with code ${exitCode}`);

const { fileMetadata } = await readExportedJson("metadata.json");
for (const platform of PLATFORMS) {
  const { sources } = await readExportedJson(`${fileMetadata[platform].bundle}.map`);
  const forbiddenPaths = sources.filter(isForbidden);
  assert.ok(sources.includes("/src/device/index.js"), `The ${platform} bundle does not contain src/device/index.js`);
  assert.deepEqual(
    forbiddenPaths,
    [],
    `The ${platform} bundle contains development code: ${forbiddenPaths.join(", ")}`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, bench/ or server/`);
}
