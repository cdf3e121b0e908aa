import { findLatestChanges, findMemberships, isOpenTo } from "./changeLog.js";
import { findSyncPosition } from "./epoch.js";

/** The latest changes of those ids that the user has access to. */
export async function findOpenChanges(db, { companyId, userId }, ids) {
  const changes = [...(await findLatestChanges(db, companyId, ids)).values()];
  const jobIds = changes.flatMap((change) => change.jobId ?? []);
  const memberships = await findMemberships(db, userId, jobIds);
  return changes.filter((change) => isOpenTo(change, userId, memberships));
}

/** What a restored server has left of the records and files that a phone holds. */
export function lookUp(db, account, { recordIds, fileIds }) {
  async function read(tx) {
    const { epoch, restoredTo } = await findSyncPosition(tx, account.companyId);
    const changes = await findOpenChanges(tx, account, recordIds);
    const missingFiles = await tx.all(
      "SELECT unnest($2::uuid[]) AS id EXCEPT SELECT id FROM uploads WHERE company_id = $1 AND id = ANY ($2) AND complete",
      [account.companyId, fileIds],
    );
    const missingFileIds = missingFiles.map((file) => file.id);
    return { epoch, restoredTo, records: changes.map((change) => change.record), missingFileIds };
  }
  return db.transaction(read, { readOnly: true });
}
