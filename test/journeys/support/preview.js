import { once } from "node:events";
import { createServer } from "node:http";
import { fileURLToPath } from "node:url";
import sirv from "sirv";
import { spawnExpo } from "../../../dev/expo.js";

const DEFAULT_OUTPUT_DIRECTORY = fileURLToPath(new URL("../../../dev/preview/dist", import.meta.url));

/** Exports the browser preview to `outputDirectory` and serves it, unless PREVIEW_URL names one that is running. */
export async function startPreview(outputDirectory = DEFAULT_OUTPUT_DIRECTORY) {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: () => {} };

  const expo = spawnExpo(["export", "--platform", "web", "--output-dir", outputDirectory, "dev/preview"]);
  const [exitCode] = await once(expo, "exit");
  if (exitCode !== 0) throw new Error("The browser preview could not be exported.");

  const server = createServer(sirv(outputDirectory, { single: true, dotfiles: true, etag: true })).listen(
    0,
    "127.0.0.1",
  );
  await once(server, "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => void server.close() };
}
