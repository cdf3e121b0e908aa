import { skipForgottenDeviceCodes } from "../accounts/devices.js";

// Phones still hold what was numbered after the backup. These gaps keep new numbers clear of it.
const JOB_NUMBER_GAP = 1000;
const ARTICLE_ID_GAP = 10_000_000;

export const findSyncPosition = (db, companyId) =>
  db.get(
    `SELECT epoch, coalesce(last_stamp, 0) AS last_stamp, coalesce(restored_to, 'epoch') AS restored_to
     FROM server_epoch LEFT JOIN change_counters ON company_id = $1`,
    [companyId],
  );

/** After a restore from a backup: makes every phone compare what it holds with what the server has left. */
export function startNewEpoch(db) {
  return db.transaction(async (tx) => {
    await tx.run("UPDATE server_epoch SET epoch = gen_random_uuid()");
    await tx.run("INSERT INTO change_counters (company_id) SELECT id FROM companies ON CONFLICT DO NOTHING");
    await tx.run("UPDATE change_counters SET restored_to = changed_at, last_job_number = last_job_number + $1", [
      JOB_NUMBER_GAP,
    ]);
    await tx.run("SELECT setval(ids, nextval(ids) + $1) FROM pg_get_serial_sequence('articles', 'id') AS ids", [
      ARTICLE_ID_GAP,
    ]);
    await skipForgottenDeviceCodes(tx);
  });
}
