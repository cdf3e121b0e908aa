import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { Logger, run } from "graphile-worker";
import { createPool } from "./pool.js";

const LOG_METHODS = { error: "error", warning: "warn", info: "debug", debug: "trace" };
const REPORT_EVERY_MS = 5_000;
const PRESUMED_DEAD_AFTER = "30 seconds";

/** Queues background work with the caller's transaction, so it exists only if that commits. */
export function queueTask(tx, name, payload, { queueName = null, maxAttempts = 10 } = {}) {
  return tx.run("SELECT graphile_worker.add_job($1, $2::json, queue_name => $3, max_attempts => $4)", [
    name,
    JSON.stringify(payload),
    queueName,
    maxAttempts,
  ]);
}

const reportAlive = (db, runnerId) =>
  db.run("INSERT INTO task_runners VALUES ($1, now()) ON CONFLICT (id) DO UPDATE SET seen_at = now()", [runnerId]);

/**
 * The queue itself would leave a killed server's tasks locked for four hours.
 * Just after PostgreSQL starts, nobody has been able to report, so nobody counts as dead.
 */
export const freeTasksOfDeadServers = (db, silentFor = PRESUMED_DEAD_AFTER) =>
  db.run(
    `WITH dead AS (
       DELETE FROM task_runners WHERE greatest(seen_at, pg_postmaster_start_time()) < now() - $1::interval RETURNING id
     )
     SELECT graphile_worker.force_unlock_workers(array_agg(id)) FROM dead HAVING count(*) > 0`,
    [silentFor],
  );

/** Runs queued tasks until `stop()`. A runner that gave up while the database was away is started again. */
export async function startTaskRunner({ db, databaseUrl, taskList, log }) {
  // With a pool of its own, graphile-worker removes the error listeners on stop and does not wait for it to close.
  const pgPool = createPool({ url: databaseUrl, poolSize: 3, log });
  const stopping = new AbortController();
  let runner;
  let runnerId;

  async function launch() {
    const events = new EventEmitter();
    events.once("pool:create", ({ workerPool }) => (runnerId = workerPool.id));
    events.once("stop", () => (runner = null));
    runner = await run({
      pgPool,
      taskList,
      events,
      concurrency: 3,
      noHandleSignals: true,
      parsedCronItems: [],
      logger: new Logger(() => (level, message) => log[LOG_METHODS[level]](message)),
    });
    runner.promise.catch((error) => log.error(error));
  }

  async function checkIn() {
    if (!runner) await launch();
    await reportAlive(db, runnerId);
    await freeTasksOfDeadServers(db);
  }

  async function keepCheckingIn() {
    while (await sleep(REPORT_EVERY_MS, true, { signal: stopping.signal }).catch(() => false)) {
      await checkIn().catch((error) => log.warn(error));
    }
  }

  await checkIn();
  const checkingIn = keepCheckingIn();

  return {
    async stop() {
      stopping.abort();
      await checkingIn;
      await runner?.stop();
      await pgPool.end();
    },
  };
}
