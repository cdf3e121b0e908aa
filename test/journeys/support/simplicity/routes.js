import { readdirSync } from "node:fs";
import path from "node:path";

const ROUTES_DIRECTORY = new URL("../../../../src/app", import.meta.url);
// +not-found only redirects to Today.
const NON_SCREEN_FILES = ["_layout.jsx", "+not-found.jsx"];

function parseRouteFile(file) {
  const segments = file.replace(/\.jsx?$/, "").split(path.sep);
  const urlSegments = segments.filter((segment) => !segment.startsWith("(") && segment !== "index");
  return {
    pattern: `/${urlSegments.join("/")}`,
    isPublic: segments[0] === "(auth)",
  };
}

/** Lists every route in src/app as `{ pattern, isPublic }`, where `pattern` is like /jobs/[jobId]/edit. */
export function findRoutes() {
  return readdirSync(ROUTES_DIRECTORY, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file) && !NON_SCREEN_FILES.includes(path.basename(file)))
    .map(parseRouteFile)
    .sort((first, second) => first.pattern.localeCompare(second.pattern));
}

/**
 * Expands `pattern` to paths. `samples` maps each parameter name to an array of values.
 * A parameter in the last segment takes every value, and any other only the first.
 */
export function expandPattern(pattern, samples) {
  function getValues(name) {
    if (!samples[name]) throw new Error(`routeSamples.js has no value for parameter "${name}" of ${pattern}`);
    return samples[name];
  }
  const partialPath = pattern.replace(/\[(\w+)\](?=\/)/g, (_, name) => getValues(name)[0]);
  const [lastSegment, lastName] = partialPath.match(/\[(\w+)\]$/) ?? [];
  return lastName ? getValues(lastName).map((value) => partialPath.replace(lastSegment, value)) : [partialPath];
}
