import { Problem } from "@voltdocket/domain/problem";
import { fingerprint } from "./secrets.js";

const LIMITS = {
  password: { allowed: 10, minutes: 15 },
  code: { allowed: 10, minutes: 15 },
  codeRequest: { allowed: 3, minutes: 60 },
  invitation: { allowed: 100, minutes: 60 },
};

/** Counts before the attempt is judged, so parallel requests gain nothing. Unknown logins are counted alike. */
export async function countAttempt(db, kind, subject) {
  const { count, minutesLeft } = await db.get(
    `INSERT INTO attempts AS a (kind, subject_hash, count, forgotten_at)
     VALUES ($1, $2, 1, now() + make_interval(mins => $3))
     ON CONFLICT (kind, subject_hash) DO UPDATE SET
       count = CASE WHEN a.forgotten_at > now() THEN a.count + 1 ELSE 1 END,
       forgotten_at = CASE WHEN a.forgotten_at > now() THEN a.forgotten_at ELSE excluded.forgotten_at END
     RETURNING count, least($3, ceil(extract(epoch FROM forgotten_at - now()) / 60))::int AS minutes_left`,
    [kind, fingerprint(subject), LIMITS[kind].minutes],
  );
  if (count > LIMITS[kind].allowed) throw new Problem("tooManyAttempts", { minutes: minutesLeft });
}

/** For someone who has proved who they are. */
export const forgetWrongGuesses = (db, login) =>
  db.run("DELETE FROM attempts WHERE kind IN ('password', 'code') AND subject_hash = $1", [fingerprint(login)]);

export const deleteOldAttempts = (db) => db.run("DELETE FROM attempts WHERE forgotten_at < now()");
