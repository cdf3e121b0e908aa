import { jobIdOf } from "@voltdocket/domain/records";
import { refreshJobStatus } from "./jobStatus.js";
import { requeueOpsOfAssignedJobs, requeueOutdatedLostOps } from "./restore.js";
import { acceptVersions, hideLeftJobs } from "./serverVersions.js";
import { LIST } from "./tables.js";

/** Saves a page of the server's changes together with its cursor. Gives the number of jobs it hid. */
export async function applyPage(tx, { changes, leftJobIds, epoch, cursor, more }) {
  const pulledJobIds = changes.flatMap(({ entity, record }) => (entity === "job" ? record.id : []));
  await tx.remove("left_jobs", pulledJobIds);
  const leftJobs = leftJobIds.map((id) => ({ id }));
  await tx.put("left_jobs", leftJobs);

  if (changes.length > 0) {
    await acceptVersions(tx, changes);
    const recordIds = changes.map(({ record }) => record.id);
    await requeueOutdatedLostOps(tx, recordIds);
    await requeueOpsOfAssignedJobs(tx, pulledJobIds);
    // The server's status does not know of what is still queued here.
    const jobIds = changes.map(({ entity, record }) => jobIdOf(entity, record));
    await refreshJobStatus(tx, await tx.values(`SELECT DISTINCT job_id FROM ops WHERE job_id IN ${LIST}`, [jobIds]));
  }
  await tx.run("UPDATE sync_state SET epoch = ?, cursor = ?", [epoch, cursor]);
  if (more) return 0;
  await tx.run("UPDATE sync_state SET last_sync_at = ?", [new Date().toISOString()]);
  return hideLeftJobs(tx);
}
