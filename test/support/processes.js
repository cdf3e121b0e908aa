import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

const entry = (name) => fileURLToPath(new URL(`../../server/src/bin/${name}.js`, import.meta.url));

/** Gives what the admin command prints. If it fails, the error has its `stderr` and exit `code`. */
export async function runAdmin(databaseUrl, ...args) {
  const env = { DATABASE_URL: databaseUrl };
  return (await promisify(execFile)(process.execPath, [entry("admin"), ...args], { env })).stdout;
}

/** The production entry as a process of its own, with `environment` as its only settings. */
export async function spawnServer(environment) {
  const child = spawn(process.execPath, [entry("serve")], { env: { PORT: "0", ...environment } });
  const ended = once(child, "close");
  let output = "";

  const url = await new Promise((resolve, reject) => {
    child.stderr.on("data", (chunk) => (output += chunk));
    child.stdout.on("data", (chunk) => {
      output += chunk;
      const listening = String(chunk).match(/listening at (http:[^"]+)/);
      if (listening) resolve(listening[1]);
    });
    ended.then(([code]) => reject(new Error(`The server ended with ${code}: ${output}`)));
  });

  return {
    url,
    output: () => output,
    /** Gives the exit code. */
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      return (await ended)[0];
    },
  };
}
