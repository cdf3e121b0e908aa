import { once } from "node:events";
import { createServer } from "node:http";
import { fileURLToPath } from "node:url";
import sirv from "sirv";
import { spawnExpo } from "../../../dev/expo.js";

const EXPORT_FOLDER = fileURLToPath(new URL("../../../dev/preview/dist", import.meta.url));

/** Exports the browser preview and serves it, unless PREVIEW_URL names one that is running. */
export async function startPreview() {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: () => {} };

  const [exitCode] = await once(spawnExpo(["export", "--platform", "web", "dev/preview"]), "exit");
  if (exitCode !== 0) throw new Error("The browser preview could not be exported.");

  const server = createServer(sirv(EXPORT_FOLDER, { single: true, dotfiles: true, etag: true })).listen(0, "127.0.0.1");
  await once(server, "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => void server.close() };
}
