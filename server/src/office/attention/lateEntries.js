import { whyUnmovable } from "@voltdocket/domain/office";
import { Problem } from "@voltdocket/domain/problem";
import { findOverlap } from "@voltdocket/domain/times";
import { changeJobData, findRecords } from "../../sync/jobData.js";
import { findNeighbours } from "../../sync/overlaps.js";
import { findUnlockedJob, protectSignature } from "../jobs/plan.js";

const LATE_ENTRIES = `
  SELECT late.id, late.job_id, late.entity, late.record_id, late.change, late.payload, late.user_id,
    users.display_name AS user_name, late.received_at, late.resolved_at, late.moved_to_job_number
  FROM late_entries AS late JOIN users ON users.id = late.user_id
  WHERE late.company_id = $1`;

/** An edit comes with the `exportedRecord` that it corrects. */
export async function findLateEntries(db, companyId, jobIds) {
  const entries = await db.all(`${LATE_ENTRIES} AND late.job_id = ANY ($2) ORDER BY late.received_at, late.id`, [
    companyId,
    jobIds,
  ]);
  for (const entry of entries.filter(({ change }) => change === "edit")) {
    [entry.exportedRecord] = await findRecords(db, companyId, entry.entity, [entry.recordId]);
  }
  return entries;
}

async function refuseOverlap(tx, companyId, entry) {
  const other = findOverlap(entry, await findNeighbours(tx, entry.userId, [entry]));
  if (!other) return;
  const [{ number }] = await findRecords(tx, companyId, "job", [other.jobId]);
  throw new Problem("lateTimeOverlaps", { number });
}

/** The record keeps its id and author, so it exists once, and the phone that made it sees where it went. */
export function moveLateEntry(db, companyId, id, { jobId, voidSignature }) {
  return changeJobData(db, companyId, async (tx, changes) => {
    const late = await tx.get(`${LATE_ENTRIES} AND late.id = $2`, [companyId, id]);
    if (!late) throw new Problem("notFound");
    const obstacle = whyUnmovable(late);
    if (obstacle) throw obstacle;
    const [placed] = await findRecords(tx, companyId, late.entity, [late.recordId]);
    if (placed && late.resolvedAt && placed.jobId === jobId) return;
    if (placed || late.movedToJobNumber) throw new Problem("lateEntryAlreadyMoved");

    const job = await findUnlockedJob(tx, companyId, jobId);
    const record = { ...late.payload, id: late.recordId, userId: late.userId, jobId };
    if (late.entity === "timeEntry") await refuseOverlap(tx, companyId, record);
    await changes.save(late.entity, [record]);
    if (!voidSignature) await protectSignature(tx, companyId, job);
    await tx.run("UPDATE late_entries SET resolved_at = now(), moved_to_job_number = $2 WHERE id = $1", [
      id,
      job.number,
    ]);
  });
}

/** Takes it off the list of what needs the office. It still shows on its job. */
export async function settleLateEntry(db, companyId, id) {
  const found = await db.run(
    "UPDATE late_entries SET resolved_at = coalesce(resolved_at, now()) WHERE company_id = $1 AND id = $2",
    [companyId, id],
  );
  if (!found) throw new Problem("notFound");
}

/** Reverts `settleLateEntry`, unless the entry was moved or a newer open entry for its record supersedes it. */
export function reopenLateEntry(db, companyId, id) {
  return changeJobData(db, companyId, async (tx) => {
    const entry = await tx.get(`${LATE_ENTRIES} AND late.id = $2`, [companyId, id]);
    if (!entry) throw new Problem("notFound");
    if (entry.movedToJobNumber) throw new Problem("lateEntryAlreadyMoved");
    await tx.run(
      `UPDATE late_entries AS late SET resolved_at = NULL WHERE id = $1 AND NOT EXISTS (
         SELECT FROM late_entries WHERE resolved_at IS NULL
           AND (company_id, device_id, record_id) = (late.company_id, late.device_id, late.record_id))`,
      [id],
    );
  });
}
