import { randomUUID } from "node:crypto";
import { findJobSummaries } from "../office/jobs/lists.js";
import { selectPage } from "../office/pages.js";
import { saveUpload } from "../uploads/store.js";

const EXPORTS = `
  SELECT exports.id, exports.number, exports.created_at, exports.file_id, uploads.name AS file_name,
    users.display_name AS user_name, contents.job_ids, contents.uninvoiced_count
  FROM exports
  JOIN users ON users.id = exports.user_id
  JOIN uploads ON uploads.id = exports.file_id
  CROSS JOIN LATERAL (
    SELECT array_agg(job_id) AS job_ids,
      count(*) FILTER (WHERE (SELECT status FROM jobs WHERE id = job_id) = 'exported') AS uninvoiced_count
    FROM exported_jobs WHERE company_id = exports.company_id AND export_id = exports.id
  ) AS contents`;

export const listExports = (db, companyId, { after }) =>
  selectPage(db, companyId, { table: "exports", keys: ["number"], select: EXPORTS, descending: true, after });

/** The export with its jobs, or null. */
export async function findExport(db, companyId, id) {
  const found = await db.get(`${EXPORTS} WHERE exports.company_id = $1 AND exports.id = $2`, [companyId, id]);
  return found && { ...found, jobs: await findJobSummaries(db, companyId, found.jobIds) };
}

/** The caller holds the company's lock, which keeps the numbers in sequence. */
export async function insertExport(tx, { companyId, userId }, { id, jobIds, bytes, createdAt }) {
  const { number } = await tx.get("SELECT coalesce(max(number), 0) + 1 AS number FROM exports WHERE company_id = $1", [
    companyId,
  ]);
  const fileId = randomUUID();
  const name = `voltdocket-export-${number}.zip`;
  await saveUpload(tx, { companyId, userId, id: fileId, name, purpose: "export", bytes });
  await tx.run(
    "INSERT INTO exports (company_id, id, number, file_id, user_id, created_at) VALUES ($1, $2, $3, $4, $5, $6)",
    [companyId, id, number, fileId, userId, createdAt],
  );
  await tx.run("INSERT INTO exported_jobs (company_id, export_id, job_id) SELECT $1, $2, unnest($3::uuid[])", [
    companyId,
    id,
    jobIds,
  ]);
}
