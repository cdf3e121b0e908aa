import { execFile } from "node:child_process";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

const runProgram = async (program, args, options) => (await promisify(execFile)(program, args, options)).stdout.trim();

// The commands of docs/backup.md.

export const dumpDatabase = (url, path) => runProgram("pg_dump", ["--format=custom", `--file=${path}`, url]);

export const restoreDatabase = (url, path) =>
  runProgram("pg_restore", ["--no-owner", "--single-transaction", `--dbname=${url}`, path]);

/** A new PostgreSQL cluster in a temporary directory, reachable only through a Unix socket there. */
export async function startTemporaryCluster() {
  const binDirectory = await runProgram("pg_config", ["--bindir"]);
  const directory = await mkdtemp(join(tmpdir(), "voltdocket-pg-"));
  const options = { cwd: directory, env: { PGDATA: directory, LC_ALL: "C" } };
  // PostgreSQL refuses to run as root.
  if (process.getuid() === 0) {
    options.uid = Number(await runProgram("id", ["-u", "nobody"]));
    await chown(directory, options.uid, -1);
  }
  const runTool = (name, ...args) => runProgram(join(binDirectory, name), args, options);
  const start = () => runTool("pg_ctl", "start", "--log=server.log", `--options=-h '' -k '${directory}'`);
  const stop = (mode) => runTool("pg_ctl", "stop", `--mode=${mode}`);

  await runTool("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync");
  await start();
  return {
    url: `postgres://postgres@localhost/postgres?host=${encodeURIComponent(directory)}`,

    /** Stops the cluster in pg_ctl's shutdown `mode`, awaits `whileStopped()` and starts it again. */
    async restart(mode, whileStopped) {
      await stop(mode);
      await whileStopped().finally(start);
    },

    async remove() {
      await stop("immediate");
      await rm(directory, { recursive: true });
    },
  };
}
