import { randomInt } from "node:crypto";
import { CODE_DIGITS } from "@voltdocket/domain/accounts";
import { hashSecret, matchesHash } from "./secrets.js";

const MOST_TRIES = 5;

export const INVITATION_DAYS = 7;
export const RESET_MINUTES = 60;
const LIFETIMES = { invitation: `${INVITATION_DAYS} days`, reset: `${RESET_MINUTES} minutes` };

/** Replaces the user's earlier code. Only the hash is kept, so the caller must send the code now. */
export async function issueCode(db, userId, purpose) {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
  await db.run(
    `INSERT INTO sign_in_codes (user_id, code_hash, expires_at) VALUES ($1, $2, now() + $3::interval)
     ON CONFLICT (user_id) DO UPDATE
       SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0, sending_failed = false`,
    [userId, await hashSecret(code), LIFETIMES[purpose]],
  );
  return code;
}

/** Counts one attempt against the code of each of `users`, and returns the user whose code matches, or null. */
export async function tryCode(db, users, code) {
  const storedCodes = await db.all(
    `UPDATE sign_in_codes SET tries = tries + 1
     WHERE user_id = ANY ($1) AND expires_at > now() AND tries < $2
     RETURNING user_id, code_hash`,
    [users.map((user) => user.id), MOST_TRIES],
  );
  // Hashing anyway keeps the response time from revealing that no code exists.
  if (storedCodes.length === 0) await matchesHash(code, null);
  for (const { userId, codeHash } of storedCodes) {
    if (await matchesHash(code, codeHash)) return users.find((user) => user.id === userId);
  }
  return null;
}

export const noteSendingFailed = (db, userId) =>
  db.run("UPDATE sign_in_codes SET sending_failed = true WHERE user_id = $1", [userId]);

export const deleteCode = (tx, userId) => tx.run("DELETE FROM sign_in_codes WHERE user_id = $1", [userId]);

export const expireAllCodes = (tx) => tx.run("UPDATE sign_in_codes SET expires_at = now()");
