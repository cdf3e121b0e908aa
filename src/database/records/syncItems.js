import { isLive } from "@voltdocket/domain/records";

// What the Sync tab lists. Every item has its `entity`, the `record` as the user left it, and that record's `job`.

const ARTICLE_FIELDS = ["materialId", "text", "unit"];

/** The user's version of a record in conflict. A price that the office has given the same article is kept. */
export function versionToUse(entity, record, theirs) {
  const isSameArticle = entity === "materialLine" && ARTICLE_FIELDS.every((name) => record[name] === theirs?.[name]);
  if (!isSameArticle || !isLive(record) || theirs.price === null) return record;
  return { ...record, price: theirs.price, priceBasis: theirs.priceBasis, priceKind: theirs.priceKind };
}

async function withJobs(tx, items) {
  const jobIds = items.map((item) => item.record.jobId);
  const jobs = await tx.findAll("job", jobIds);
  return items.map((item) => ({ ...item, job: jobs.get(item.record.jobId) ?? null }));
}

/** One item for the files of each report. */
async function fileItems(tx, state) {
  const files = await tx.select(
    "files",
    "WHERE state = ? AND report_id NOT IN (SELECT record_id FROM ops) GROUP BY report_id",
    [state],
  );
  const reportIds = files.map((file) => file.reportId);
  const reports = await tx.findAll("workReport", reportIds);
  return files.map(({ reportId: id, problem }) => ({
    ...{ id, kind: "files", entity: "workReport", problem },
    record: reports.get(id) ?? { id },
  }));
}

/** The first entries that are waiting, each with the `kind` of its last op: upsert, delete, send or files. */
export async function listWaiting(tx, limit) {
  const ops = await tx.select(
    "ops",
    `WHERE position IN (SELECT max(position) FROM ops GROUP BY record_id HAVING min(state) <> 'failed')
     ORDER BY position LIMIT ?`,
    [limit],
  );
  const items = ops.map(({ recordId, op, entity, record }) => ({ id: recordId, kind: op, entity, record }));
  return withJobs(tx, [...items, ...(await fileItems(tx, "pending"))].slice(0, limit));
}

/** What needs the user, by `kind`: conflict, notSent, late, failed, lost or files. `shown` is the record on the phone. */
export async function listProblems(tx) {
  const notices = await tx.select("notices", "WHERE is_open ORDER BY rowid");
  const failedOps = await tx.select("ops", "WHERE state = 'failed' ORDER BY position");
  const items = [];
  for (const { id, kind, entity, record, details } of notices) {
    items.push({ id, kind, entity, record, ...details, shown: await tx.find(entity, record.id) });
  }
  for (const { recordId, entity, record, problem } of failedOps) {
    const shown = await tx.find(entity, recordId);
    const kind = problem.code === "lostInRestore" ? "lost" : "failed";
    items.push({ id: recordId, kind, entity, record: shown ?? record, problem, shown });
  }
  return withJobs(tx, [...items, ...(await fileItems(tx, "failed"))]);
}
