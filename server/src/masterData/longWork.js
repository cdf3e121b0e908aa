import { toColumnName } from "@voltdocket/domain/columns";
import { Problem } from "@voltdocket/domain/problem";
import { queueTask } from "../db/tasks.js";

// A step of long work is `{ task, table, state }`: a row of that table is in that state while the task runs.
// The task may finish only while the row holds its `claim`. Taking that away cancels it, on whichever server.

const REPORT_EVERY_MS = 500;
const MAX_ATTEMPTS = 4;

/** Puts the row in the step's state, and queues the work with the caller's transaction. */
export async function beginStep(tx, { task, table, state }, id) {
  const work = await tx.get(
    `UPDATE ${table} SET state = $2, progress = 0, problem = NULL, claim = gen_random_uuid()
     WHERE id = $1 RETURNING id, claim`,
    [id, state],
  );
  await queueTask(tx, task, work);
}

/** Stores the outcome with the work's own transaction. Throws, so that nothing commits, if the claim was lost. */
export async function finishStep(tx, { table }, { id, claim }, fields) {
  const assignments = Object.keys(fields).map((field, index) => `${toColumnName(field)} = $${index + 3}`);
  const sql = `UPDATE ${table} SET ${assignments}, progress = 1, claim = NULL WHERE id = $1 AND claim = $2`;
  if (!(await tx.run(sql, [id, claim, ...Object.values(fields)]))) throw new Problem("workInterrupted");
}

/** A transaction for large statements, which `signal` interrupts. It leaves the other processors to syncs. */
export function bulkTransaction(db, signal, work) {
  return db.transaction(async (tx) => {
    await tx.run("SET LOCAL work_mem = '64MB'; SET LOCAL jit = off; SET LOCAL max_parallel_workers_per_gather = 0");
    const { pid } = await tx.get("SELECT pg_backend_pid() AS pid");
    let cancellation;
    const cancel = () => (cancellation = db.run("SELECT pg_cancel_backend($1)", [pid]).catch(() => {}));
    signal.throwIfAborted();
    signal.addEventListener("abort", cancel);
    try {
      return await work(tx);
    } finally {
      signal.removeEventListener("abort", cancel);
      // It must not hit the connection's next user.
      await cancellation;
    }
  });
}

async function attempt({ db, log }, { task, table }, job, perform, controller) {
  const { id, claim } = job.payload;
  const update = (assignments, ...values) =>
    db.run(`UPDATE ${table} SET ${assignments} WHERE id = $1 AND claim = $2`, [id, claim, ...values]);
  const row = await db.get(`SELECT * FROM ${table} WHERE id = $1 AND claim = $2`, [id, claim]);
  if (!row) return;

  let progress = 0;
  const reporting = setInterval(() => {
    update("progress = $3", progress).then(
      (isStillClaimed) => isStillClaimed || controller.abort(),
      (error) => log.warn(error),
    );
  }, REPORT_EVERY_MS);

  try {
    if (job.attempts > MAX_ATTEMPTS) throw new Problem("workInterrupted");
    controller.signal.throwIfAborted();
    await perform(row, { signal: controller.signal, onProgress: (share) => (progress = share) });
  } catch (error) {
    // If this server is stopping, the next one takes over. Cancelled work will find its claim gone.
    if (controller.signal.aborted) await queueTask(db, task, { id, claim });
    else if (error instanceof Problem)
      await update("claim = NULL, state = 'failed', problem = $3", JSON.stringify(error));
    else throw error;
  } finally {
    clearInterval(reporting);
  }
}

/** The queue's task for a step. `perform(row, { signal, onProgress })` ends its transaction with `finishStep`. */
export const taskForStep = (app, step, perform) => ({
  async [step.task](_payload, { job, abortSignal: shutdown }) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    shutdown.addEventListener("abort", abort);
    await attempt(app, step, job, perform, controller).finally(() => shutdown.removeEventListener("abort", abort));
  },
});
