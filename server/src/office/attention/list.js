import { IS_UNLOCKED, selectJobPage } from "../jobs/lists.js";
import { findLateEntries } from "./lateEntries.js";

export const ATTENTION_CONDITIONS = [
  "site_id IS NULL",
  `${IS_UNLOCKED} AND EXISTS (SELECT FROM material_lines WHERE job_id = jobs.id AND price IS NULL)`,
  "id = ANY (ARRAY(SELECT job_id FROM late_entries WHERE company_id = $1 AND resolved_at IS NULL))",
];

/** The jobs that need the office, oldest first, each with its unpriced lines and open late entries. */
export async function listAttention(db, companyId, { after }) {
  const { items: jobs, next } = await selectJobPage(db, companyId, { anyOf: ATTENTION_CONDITIONS, after });
  const ids = jobs.map((job) => job.id);
  const lines = await db.all(
    `SELECT line.id, line.job_id, line.material_id, line.text, line.quantity, line.unit
     FROM material_lines AS line JOIN jobs ON jobs.id = line.job_id
     WHERE line.job_id = ANY ($1) AND jobs.id = ANY ($1) AND line.price IS NULL AND ${IS_UNLOCKED}
     ORDER BY line.created_at, line.id`,
    [ids],
  );
  const lateEntries = await findLateEntries(db, companyId, ids);
  const items = jobs.map((job) => ({
    ...job,
    unpricedLines: lines.filter((line) => line.jobId === job.id),
    lateEntries: lateEntries.filter((entry) => entry.jobId === job.id && !entry.resolvedAt),
  }));
  return { items, next };
}
