import { countWaiting } from "./waiting.js";

/** The released version, what waits for the next one, the latest release's state, and who has received what. */
export function readOverview(db, companyId) {
  return db.transaction(
    async (tx) => {
      const { version, releasedAt } = await tx.get(
        `SELECT master_data_version AS version,
           (SELECT max(released_at) FROM releases WHERE company_id = $1) AS released_at
         FROM companies WHERE id = $1`,
        [companyId],
      );
      const release = await tx.get(
        "SELECT state, progress, problem, version FROM releases WHERE company_id = $1 ORDER BY id DESC LIMIT 1",
        [companyId],
      );
      const devices = await tx.all(
        `SELECT devices.id, devices.name, display_name AS user_name, last_sync_at,
           master_data_version_received AS version
         FROM devices JOIN users ON users.id = user_id
         WHERE devices.company_id = $1 AND users.active AND signed_out_at IS NULL
         ORDER BY display_name, devices.code`,
        [companyId],
      );
      return { version, releasedAt, ...(await countWaiting(tx, companyId, version)), release, devices };
    },
    { readOnly: true },
  );
}
