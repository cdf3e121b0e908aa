import { once } from "node:events";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";
import { setTimeout } from "node:timers/promises";
import { parseArgs } from "node:util";
import { startServer } from "@voltdocket/server/server";
import { readSettings } from "@voltdocket/server/settings";
import { chromiumOptions } from "./chromium.js";
import { loadDemoCompany } from "./demo/company.js";
import { spawnExpo } from "./expo.js";
import { createDatabaseIfMissing } from "./server/database.js";
import { previewPlugins } from "./server/previewPlugins.js";
import { terminalSenders } from "./server/senders.js";

const DATABASE_URL = "postgres://postgres:postgres@localhost:5432/voltdocket_dev";

const { phone: isForPhone } = parseArgs({ options: { phone: { type: "boolean" } } }).values;
const appPort = process.env.PREVIEW_PORT ?? "8081";

const orExit = (advice) => (error) => {
  console.error(advice(error.message || error.code));
  process.exit(1);
};

async function checkPortIsFree(port, setting) {
  const probe = createServer().listen(port);
  await once(probe, "listening").catch(orExit(() => `Port ${port} is in use. Set ${setting} to a free one.`));
  await once(probe.close(), "close");
}

function addressInNetwork() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address ?? "localhost";
}

function startApp(serverPort) {
  const project = isForPhone ? ["dev/phone", "--go"] : ["dev/preview", "--localhost"];
  return spawnExpo(["start", ...project, "--port", appPort], {
    EXPO_PUBLIC_SERVER_PORT: String(serverPort),
    ...(isForPhone && { REACT_NATIVE_PACKAGER_HOSTNAME: addressInNetwork() }),
  });
}

/** Has Metro build the preview now, so that the address works as soon as it is shown. */
async function buildPreview(url) {
  let page;
  while (!(page = await fetch(url).catch(() => null))?.ok) await setTimeout(300);
  const [, bundle] = (await page.text()).match(/<script src="([^"]+)"/);
  await (await fetch(new URL(bundle, url))).arrayBuffer();
}

async function main() {
  const settings = readSettings({
    DATABASE_URL,
    LOG_LEVEL: "warn",
    ...(isForPhone && { HOST: "0.0.0.0" }),
    ...process.env,
  });
  chromiumOptions();
  await checkPortIsFree(settings.port, "PORT");
  await checkPortIsFree(appPort, "PREVIEW_PORT");
  await createDatabaseIfMissing(settings.databaseUrl).catch(
    orExit(
      (reason) =>
        `PostgreSQL cannot be used (${reason}): start it, or set DATABASE_URL to an address like ${DATABASE_URL}.`,
    ),
  );

  const server = await startServer({ settings, senders: terminalSenders, plugins: isForPhone ? [] : previewPlugins });
  const serverPort = server.server.address().port;
  const expo = startApp(serverPort);
  process.on("exit", () => expo.kill());
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => expo.kill());
  expo.on("exit", (code) => server.close().finally(() => process.exit(code ?? 0)));

  console.log("Loading the demo company and building the app. The first time takes a minute or two.");
  const previewUrl = `http://localhost:${appPort}`;
  const [{ users }] = await Promise.all([
    loadDemoCompany({ db: server.db, url: `http://127.0.0.1:${serverPort}` }),
    isForPhone || buildPreview(previewUrl),
  ]);

  const addresses = isForPhone
    ? [["Open in Expo Go", `exp://${addressInNetwork()}:${appPort}`]]
    : [
        ["Phone and tablet", `${previewUrl}/devices.html`],
        ["One device a tab", previewUrl],
      ];
  const logins = Object.values(users).map(({ role, login, password }) => [
    `Sign in (${role})`,
    `${login}  ${password}`,
  ]);
  const lines = [...addresses, ["Server", `http://localhost:${serverPort}`], ...logins];
  console.log(`\nVoltdocket is running. Mail and SMS appear here. Ctrl+C stops it.\n`);
  for (const [label, value] of lines) console.log(`  ${label.padEnd(22)}${value}`);
}

await main().catch(orExit((reason) => reason));
