import { Problem } from "@voltdocket/domain/problem";
import pLimit from "p-limit";

const MAX_WAITERS = 500;

// If a server loses power or network while it holds the lock, TCP takes hours to notice.
const IDLE_TIMEOUT = "30s";

// Writers of one company wait here, and not inside PostgreSQL, where each would hold a pooled connection.
const queues = new Map();

async function inTurn(companyId, work) {
  const queue = queues.get(companyId) ?? { takeTurn: pLimit(1), length: 0 };
  if (queue.length >= MAX_WAITERS) throw new Problem("companyBusy");
  queues.set(companyId, queue);
  queue.length += 1;
  try {
    return await queue.takeTurn(work);
  } finally {
    queue.length -= 1;
    if (queue.length === 0) queues.delete(companyId);
  }
}

/** Runs `work(tx, counter)` while holding the company's counter row, and stores what it counted up. */
export function withCompanyLock(db, companyId, work) {
  return inTurn(companyId, () =>
    db.transaction(async (tx) => {
      await tx.run(`SET LOCAL idle_in_transaction_session_timeout = '${IDLE_TIMEOUT}'`);
      const locked = await tx.get(
        `INSERT INTO change_counters (company_id, changed_at) VALUES ($1, clock_timestamp())
         ON CONFLICT (company_id) DO UPDATE SET changed_at = clock_timestamp()
         RETURNING last_stamp, last_job_number, changed_at`,
        [companyId],
      );
      const counter = { ...locked };
      const result = await work(tx, counter);
      if (counter.lastStamp !== locked.lastStamp) {
        await tx.run("UPDATE change_counters SET last_stamp = $2, last_job_number = $3 WHERE company_id = $1", [
          companyId,
          counter.lastStamp,
          counter.lastJobNumber,
        ]);
      }
      return result;
    }),
  );
}
