import { randomInt } from "node:crypto";

// No I or O: in a job number they would be read as digits.
const LETTERS = "ABCDEFGHJKLMNPQRSTUVWXYZ";

/** 1 is A, 24 is Z, 25 is AA. */
function deviceCode(number) {
  if (number === 0) return "";
  return deviceCode(Math.floor((number - 1) / LETTERS.length)) + LETTERS[(number - 1) % LETTERS.length];
}

/** Gives the device's id. The caller has locked the user, so two sign-ins cannot both add it. */
export async function registerDevice(tx, user, { installationId, deviceName }) {
  const known = await tx.get(
    "UPDATE devices SET name = $3, signed_out_at = NULL WHERE user_id = $1 AND installation_id = $2 RETURNING id",
    [user.id, installationId, deviceName],
  );
  if (known) return known.id;

  const { codesUsed } = await tx.get(
    "UPDATE device_counters SET codes_used = codes_used + 1 WHERE company_id = $1 RETURNING codes_used",
    [user.companyId],
  );
  const added = await tx.get(
    "INSERT INTO devices (company_id, user_id, installation_id, name, code) VALUES ($1, $2, $3, $4, $5) RETURNING id",
    [user.companyId, user.id, installationId, deviceName, deviceCode(codesUsed)],
  );
  return added.id;
}

/**
 * A restored database has forgotten the codes given out since its backup, yet phones hold jobs numbered with them.
 * This jumps well past them, by a random distance, since the same backup may be restored twice.
 */
export const skipForgottenDeviceCodes = (tx) =>
  tx.run("UPDATE device_counters SET codes_used = codes_used + $1", [randomInt(200, 500)]);

/** `reason` is the code of the problem that the devices are answered with from now on. */
export async function signOutDevices(tx, deviceIds, reason) {
  await tx.run("UPDATE devices SET signed_out_at = now() WHERE id = ANY($1) AND signed_out_at IS NULL", [deviceIds]);
  await tx.run("UPDATE tokens SET revoked_because = $2 WHERE device_id = ANY($1) AND revoked_because IS NULL", [
    deviceIds,
    reason,
  ]);
}

export async function signOutUser(tx, userId, reason, { exceptDeviceId } = {}) {
  const devices = await tx.all("SELECT id FROM devices WHERE user_id = $1", [userId]);
  const deviceIds = devices.map(({ id }) => id).filter((id) => id !== exceptDeviceId);
  await signOutDevices(tx, deviceIds, reason);
}

export async function signOutAllDevices(tx, reason) {
  const devices = await tx.all("SELECT id FROM devices");
  const deviceIds = devices.map(({ id }) => id);
  await signOutDevices(tx, deviceIds, reason);
}
