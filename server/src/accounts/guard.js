import { Problem } from "@voltdocket/domain/problem";
import { currentLicence } from "../licence/store.js";
import { fingerprint } from "./secrets.js";

/** Read anew for each request, so a change of role or licence, or a sign-out, holds at once on every server. */
export async function findAccount(db, token) {
  const row = await db.get(
    `SELECT c.id AS company_id, c.name AS company_name, c.master_data_version, c.licence_state, c.trial_ends_at,
            u.id AS user_id, u.display_name, u.role, u.login, d.id AS device_id, d.code AS device_code
     FROM tokens t
     JOIN devices d ON d.id = t.device_id
     JOIN users u ON u.id = d.user_id
     JOIN companies c ON c.id = u.company_id
     WHERE t.access_hash = $1 AND t.access_expires_at > now() AND t.revoked_because IS NULL AND u.active`,
    [fingerprint(token)],
  );
  if (!row) return null;
  const { licenceState, trialEndsAt, ...account } = row;
  return { ...account, licence: currentLicence({ licenceState, trialEndsAt }) };
}

/** Every route needs a token unless it is marked public, and every route under /office needs the office role. */
export function guardRoutes(app) {
  app.decorateRequest("account", null);
  app.addHook("onRequest", async (request) => {
    if (request.is404 || request.routeOptions.config.public) return;
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    request.account = token && (await findAccount(app.db, token));
    if (!request.account) throw new Problem("notSignedIn");
    if (request.routeOptions.url.startsWith("/office") && request.account.role !== "office") {
      throw new Problem("officeOnly");
    }
  });
}
