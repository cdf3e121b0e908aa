import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { unzipSync, zipSync } from "fflate";
import { openPhone } from "./phone.js";

// A release fixture is a zip of one phone's SQLite databases and a dump of its server.

export const FIXTURE_DIRECTORY = fileURLToPath(new URL("../fixtures/releases", import.meta.url));
export const DUMP_FILE_NAME = "server.dump";
export const FIXTURE_USER = { login: "fixture@example.com", password: "three green fuses" };

// The master database's file name contains the server address, so the phone needs one that never changes.
const PLACEHOLDER_URL = "http://voltdocket.invalid";

/** A phone with its databases in `directory`, whose requests are all redirected to `server`. */
export const openFixturePhone = (server, directory) =>
  openPhone({ url: PLACEHOLDER_URL }, FIXTURE_USER, {
    directory,
    intercept: (request, send) => send({ ...request, serverAddress: server.url }),
  });

export async function zipDirectory(directory, zipPath) {
  const files = {};
  for (const name of await readdir(directory)) files[name] = await readFile(join(directory, name));
  await writeFile(zipPath, zipSync(files, { level: 9 }));
}

export async function unzipToDirectory(zipPath, directory) {
  const files = unzipSync(await readFile(zipPath));
  for (const [name, bytes] of Object.entries(files)) await writeFile(join(directory, name), bytes);
}
