import { Logger, run } from "graphile-worker";

const LOG_METHODS = { error: "error", warning: "warn", info: "debug", debug: "trace" };

/** Queues background work with the caller's transaction, so it exists only if that commits. */
export function queueTask(tx, name, payload, { queueName = null, maxAttempts = 10 } = {}) {
  return tx.run("SELECT graphile_worker.add_job($1, $2::json, queue_name => $3, max_attempts => $4)", [
    name,
    JSON.stringify(payload),
    queueName,
    maxAttempts,
  ]);
}

export function startTaskRunner({ databaseUrl, taskList, log }) {
  return run({
    connectionString: databaseUrl,
    taskList,
    concurrency: 3,
    maxPoolSize: 3,
    noHandleSignals: true,
    crontab: "",
    logger: new Logger(() => (level, message) => log[LOG_METHODS[level]](message)),
  });
}
