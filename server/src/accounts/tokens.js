import { Problem } from "@voltdocket/domain/problem";
import { fingerprint, randomToken } from "./secrets.js";

const ACCESS_LIFETIME = "1 hour";
const REFRESH_LIFETIME = "180 days";

export async function issueTokens(tx, deviceId, predecessorId = null) {
  const tokens = { token: randomToken(), refreshToken: randomToken() };
  await tx.run(
    `INSERT INTO tokens (device_id, predecessor_id, access_hash, access_expires_at, refresh_hash, refresh_expires_at)
     VALUES ($1, $2, $3, now() + $4::interval, $5, now() + $6::interval)`,
    [
      deviceId,
      predecessorId,
      fingerprint(tokens.token),
      ACCESS_LIFETIME,
      fingerprint(tokens.refreshToken),
      REFRESH_LIFETIME,
    ],
  );
  return tokens;
}

/** Signing a device out takes the same lock, so no new token slips past it. */
async function findWithDeviceLocked(tx, refreshToken) {
  const hash = fingerprint(refreshToken);
  await tx.run(
    "SELECT FROM devices WHERE id = (SELECT device_id FROM tokens WHERE refresh_hash = $1) FOR NO KEY UPDATE",
    [hash],
  );
  return tx.get(
    "SELECT id, device_id, revoked_because FROM tokens WHERE refresh_hash = $1 AND refresh_expires_at > now()",
    [hash],
  );
}

/**
 * A refresh token stays valid until one of its successors is used, so a lost reply locks nobody out.
 * Until then all its successors are valid too, since a late request must not cancel the one the phone received.
 */
export async function renewTokens(tx, refreshToken) {
  const used = await findWithDeviceLocked(tx, refreshToken);
  if (!used) throw new Problem("signInExpired");
  if (used.revokedBecause) throw new Problem(used.revokedBecause);

  await tx.run("DELETE FROM tokens WHERE device_id = $1 AND id <> $2 AND predecessor_id IS DISTINCT FROM $2", [
    used.deviceId,
    used.id,
  ]);
  return issueTokens(tx, used.deviceId, used.id);
}

/** Ends this token, its successors and all older ones. A later sign-in stands, since the request may arrive late. */
export async function surrenderTokens(tx, refreshToken) {
  const given = await findWithDeviceLocked(tx, refreshToken);
  if (!given) return;
  await tx.run(
    `DELETE FROM tokens WHERE device_id = $1
       AND (predecessor_id = $2 OR refresh_expires_at <= (SELECT refresh_expires_at FROM tokens WHERE id = $2))`,
    [given.deviceId, given.id],
  );
  await tx.run(
    "UPDATE devices SET signed_out_at = now() WHERE id = $1 AND NOT EXISTS (SELECT FROM tokens WHERE device_id = $1)",
    [given.deviceId],
  );
}

export const deleteExpiredTokens = (db) => db.run("DELETE FROM tokens WHERE refresh_expires_at < now()");
