import { Problem } from "@voltdocket/domain/problem";
import { readCursor } from "./cursor.js";
import { findSyncPosition } from "./epoch.js";
import { emptyPage, pullPage } from "./pull.js";
import { pushOps } from "./push.js";

const noteSync = (db, deviceId, masterDataVersion) =>
  db.run(
    `UPDATE devices SET last_sync_at = now(), master_data_version_received = coalesce($2, master_data_version_received)
     WHERE id = $1`,
    [deviceId, masterDataVersion],
  );

/** One round of sync: applies the device's ops, then reads the next page of changes for it. */
export async function exchangeChanges(db, account, request) {
  const { userId, displayName, role, licence, masterDataVersion } = account;
  const { epoch, lastStamp } = await findSyncPosition(db, account.companyId);
  const header = { epoch, licence, masterDataVersion, user: { id: userId, displayName, role } };
  // Revisions from before a restore mean nothing now, so no op is applied until the phone has compared.
  if (request.epoch && request.epoch !== epoch) {
    return { ...header, results: [], ...emptyPage(readCursor(null, account)), more: true };
  }
  const cursor = readCursor(request.cursor, account);
  if (cursor.stamp > lastStamp) throw new Problem("restoreUnfinished");

  const { results, versions } = await pushOps(db, account, request.ops);
  const isIdle = results.length === 0 && cursor.stamp === lastStamp && cursor.masterDataVersion === masterDataVersion;
  const page = isIdle
    ? emptyPage(cursor)
    : await pullPage(db, account, { cursor, limit: request.limit, pushed: versions });
  await noteSync(db, account.deviceId, request.masterDataVersionReceived);
  return { ...header, results, ...page };
}
