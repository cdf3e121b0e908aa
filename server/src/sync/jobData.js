import { Problem } from "@voltdocket/domain/problem";
import { isLive, isSameContent, jobIdOf, parseRecord } from "@voltdocket/domain/records";
import { findLatestChanges } from "./changeLog.js";
import { withCompanyLock } from "./companyLock.js";
import { updateJobStatuses } from "./jobStatus.js";
import { STARTING_FIELDS, writeVersions } from "./writeVersions.js";

export { findRecords, loadJobs } from "./recordTables.js";

// Only a change to what users enter raises the revision, so a status or an assignment conflicts with no edit.
function mergedVersion(entity, fields, before, now) {
  if (before && before.entity !== entity) throw new Problem("notFound");
  const stored = isLive(before?.record) ? before.record : null;
  const merged = { ...(stored ?? { ...STARTING_FIELDS[entity], createdAt: now }), ...fields };
  const record = { ...merged, ...parseRecord(entity, merged) };
  if (record.status === "invoiced") record.invoicedAt ??= now;
  const { rev, updatedAt } = isSameContent(entity, record, stored)
    ? stored
    : { rev: (before?.rev ?? 0) + 1, updatedAt: now };
  return { entity, record: { ...record, rev, updatedAt }, before };
}

function createChanges(tx, companyId, counter) {
  const touchedJobIds = new Set();

  async function write(versions) {
    await writeVersions(tx, companyId, counter, versions);
    for (const { entity, record } of versions) touchedJobIds.add(jobIdOf(entity, record));
  }

  /** Merges each `{ id, ...fields }` over the stored record. A new record also names its author's `userId`. */
  async function save(entity, records) {
    const ids = records.map((record) => record.id);
    const latest = await findLatestChanges(tx, companyId, ids);
    await write(records.map((fields) => mergedVersion(entity, fields, latest.get(fields.id), counter.changedAt)));
  }

  const deriveStatuses = () => updateJobStatuses(tx, companyId, counter, [...touchedJobIds]);

  return { now: counter.changedAt, save, write, deriveStatuses };
}

/**
 * The one way to write job data. `work(tx, changes)` runs in a transaction under the company's lock. What it
 * saves through `changes` reaches the phones, and the status of every job it touched follows before the commit.
 */
export function changeJobData(db, companyId, work) {
  return withCompanyLock(db, companyId, async (tx, counter) => {
    const { deriveStatuses, ...changes } = createChanges(tx, companyId, counter);
    const result = await work(tx, changes);
    await deriveStatuses();
    return result;
  });
}
