import { Problem } from "@voltdocket/domain/problem";
import { deleteCode } from "../accounts/codes.js";
import { signOutDevices, signOutUser } from "../accounts/devices.js";
import { createUser, explainTakenLogin } from "../accounts/users.js";
import { queueMemberCode } from "../messages/sendCode.js";

const MEMBERS = `
  SELECT u.id, u.display_name, u.login, u.role, u.active,
         CASE WHEN NOT u.active THEN 'deactivated'
              WHEN u.password_hash IS NOT NULL THEN 'joined'
              WHEN c.sending_failed THEN 'notDelivered'
              WHEN c.expires_at < now() THEN 'invitationExpired'
              ELSE 'invited' END AS status
  FROM users u LEFT JOIN sign_in_codes c ON c.user_id = u.id
  WHERE u.company_id = $1`;

export const listMembers = (db, companyId) =>
  db.all(`${MEMBERS} ORDER BY u.active DESC, lower(u.display_name), u.id`, [companyId]);

async function getMember(db, companyId, id) {
  const member = await db.get(`${MEMBERS} AND u.id = $2`, [companyId, id]);
  if (!member) throw new Problem("notFound");
  return member;
}

export const listDevices = (db, companyId) =>
  db.all(
    `SELECT id, user_id, name, code, last_sync_at, master_data_version_received, signed_out_at
     FROM devices WHERE company_id = $1
     ORDER BY signed_out_at DESC NULLS FIRST, last_sync_at DESC NULLS LAST, code`,
    [companyId],
  );

export async function inviteMember(tx, companyId, invitation) {
  const { id, login } = await createUser(tx, companyId, invitation);
  await queueMemberCode(tx, { id, login });
  return getMember(tx, companyId, id);
}

export async function sendNewCode(tx, companyId, id) {
  const { login, active } = await getMember(tx, companyId, id);
  if (!active) throw new Problem("notFound");
  await deleteCode(tx, id);
  await queueMemberCode(tx, { id, login });
  return getMember(tx, companyId, id);
}

const runsTheOffice = ({ role, status }) => role === "office" && status === "joined";

export async function changeMember(tx, companyId, id, { displayName, role, active }) {
  // Two office users who remove each other at once must take turns.
  await tx.run("SELECT FROM users WHERE company_id = $1 ORDER BY id FOR NO KEY UPDATE", [companyId]);
  const before = await getMember(tx, companyId, id);
  await tx
    .run(
      `UPDATE users SET display_name = coalesce($2, display_name), role = coalesce($3, role), active = coalesce($4, active)
       WHERE id = $1`,
      [id, displayName, role, active],
    )
    .catch(explainTakenLogin);

  const members = await listMembers(tx, companyId);
  if (!members.some(runsTheOffice)) throw new Problem("lastOfficeUser");

  const member = members.find((each) => each.id === id);
  if (!member.active) {
    await deleteCode(tx, id);
    await signOutUser(tx, id, "accountDeactivated");
  }
  if (!before.active && member.status === "invited") await queueMemberCode(tx, member);
  return member;
}

export async function signOutDevice(tx, companyId, id) {
  const found = await tx.run("SELECT FROM devices WHERE company_id = $1 AND id = $2", [companyId, id]);
  if (!found) throw new Problem("notFound");
  await signOutDevices(tx, [id], "deviceSignedOut");
}
