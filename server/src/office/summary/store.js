import { ATTENTION_CONDITIONS } from "../attention/list.js";

// A UNION lets each condition use its own index, which OR would not.
const ATTENTION_JOB_IDS = ATTENTION_CONDITIONS.map(
  (condition) => `SELECT id FROM jobs WHERE company_id = $1 AND ${condition}`,
).join(" UNION ");

export function countOpenTasks(db, companyId) {
  return db.get(
    `SELECT (SELECT count(*) FROM (${ATTENTION_JOB_IDS}) AS attention_jobs) AS attention_job_count,
       (SELECT count(*) FROM material_orders WHERE company_id = $1 AND status = 'sent') AS sent_order_count,
       (SELECT count(*) FROM jobs WHERE company_id = $1 AND status = 'completed') AS completed_job_count,
       (SELECT count(*) FROM jobs WHERE company_id = $1 AND status = 'exported') AS exported_job_count`,
    [companyId],
  );
}
