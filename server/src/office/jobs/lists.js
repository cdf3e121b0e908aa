import { MAX_EXPORT_JOBS } from "@voltdocket/domain/office";
import { matchEveryWord } from "../../masterData/lists.js";
import { selectPage } from "../pages.js";

export const IS_UNLOCKED = "status NOT IN ('exported', 'invoiced')";

/** Selects what a list shows of a job, and any further `columns`. */
const buildJobSummarySql = (...columns) => `
  SELECT jobs.id, jobs.number, jobs.title, jobs.status, jobs.planned_date, jobs.site_id, jobs.assigned_user_id,
    users.display_name AS assigned_user_name, customers.number AS customer_number,
    coalesce(customers.name, jobs.typed_customer_name) AS customer_name, coalesce(sites.label, '') AS site_label,
    ${["coalesce(sites.address_text, jobs.typed_address) AS site_address", ...columns]}
  FROM jobs
  LEFT JOIN users ON users.id = jobs.assigned_user_id
  LEFT JOIN customers ON customers.id = jobs.customer_id
  LEFT JOIN sites ON sites.id = jobs.site_id`;

/** The codes of the problems that keep a job out of an export. */
const EXPORT_OBSTACLES = `
  CASE
    WHEN jobs.status IN ('open', 'in_progress') THEN ARRAY['jobNotSigned']
    WHEN jobs.status <> 'completed' THEN ARRAY['jobAlreadyExported']
    ELSE array_remove(ARRAY[
      CASE WHEN EXISTS (SELECT FROM time_entries WHERE job_id = jobs.id AND "end" IS NULL) THEN 'jobTimerRunning' END,
      CASE WHEN jobs.site_id IS NULL THEN 'jobCustomerNotLinked' END,
      CASE WHEN NOT EXISTS (
        SELECT FROM uploads WHERE company_id = jobs.company_id AND purpose = 'report' AND complete
          AND id = (SELECT pdf_ref FROM work_reports WHERE job_id = jobs.id ORDER BY signed_at DESC, id DESC LIMIT 1)
      ) THEN 'jobPdfMissing' END
    ], NULL)
  END AS export_obstacles`;

const UNPRICED_COUNT =
  "(SELECT count(*) FROM material_lines WHERE job_id = jobs.id AND price IS NULL) AS unpriced_count";

export const selectJobPage = (db, companyId, list) =>
  selectPage(db, companyId, { table: "jobs", keys: ["planned_date", "number"], select: buildJobSummarySql(), ...list });

// The fold_text expression must equal that of the jobs_by_text index.
const matchJobWord = (pattern) => `
  fold_text(number || ' ' || title || ' ' || typed_customer_name || ' ' || typed_address) LIKE ${pattern}
  OR customer_id = ANY (ARRAY(SELECT id FROM customers WHERE company_id = $1 AND search_text LIKE ${pattern}))
  OR site_id = ANY (ARRAY(SELECT id FROM sites WHERE company_id = $1 AND search_text LIKE ${pattern}))`;

export function listJobs(db, companyId, { status, assignedUserId, search, after }) {
  const params = [companyId];
  const equals = (column, value) => (value ? `${column} = $${params.push(value)}` : "true");
  const condition = [
    status === "unlocked" ? IS_UNLOCKED : equals("status", status),
    equals("assigned_user_id", assignedUserId),
    matchEveryWord(search, params, matchJobWord),
  ].join(" AND ");
  return selectJobPage(db, companyId, { anyOf: [condition], params: params.slice(1), descending: true, after });
}

export const listExportQueue = (db, companyId, { after }) =>
  selectJobPage(db, companyId, {
    select: buildJobSummarySql(EXPORT_OBSTACLES, UNPRICED_COUNT),
    anyOf: ["status = 'completed'"],
    // The app preselects the jobs that it has loaded, so the first page must hold a full export.
    pageSize: MAX_EXPORT_JOBS,
    after,
  });

export const findJobSummaries = (db, companyId, ids) =>
  db.all(
    `${buildJobSummarySql(EXPORT_OBSTACLES, UNPRICED_COUNT)} WHERE jobs.company_id = $1 AND jobs.id = ANY ($2)
     ORDER BY jobs.planned_date, jobs.number`,
    [companyId, ids],
  );
