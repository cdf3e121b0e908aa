import { Problem } from "@voltdocket/domain/problem";
import { hashSecret } from "./secrets.js";

const LOGIN_CONSTRAINTS = ["users_login", "users_login_in_company"];

export async function createCompany(tx, { name }) {
  const company = await tx.get("INSERT INTO companies (name) VALUES ($1) RETURNING id, name", [name]);
  await tx.run("INSERT INTO device_counters (company_id) VALUES ($1)", [company.id]);
  return company;
}

export function explainTakenLogin(error) {
  throw LOGIN_CONSTRAINTS.includes(error.constraint) ? new Problem("loginTaken", {}, "login") : error;
}

export const createUser = (tx, companyId, { login, displayName, role, language = "en" }) =>
  tx
    .get(
      `INSERT INTO users (company_id, login, display_name, role, language) VALUES ($1, $2, $3, $4, $5)
       RETURNING id, login, display_name, role`,
      [companyId, login, displayName, role, language],
    )
    .catch(explainTakenLogin);

/** Lists the account that signs in with `login`, if any, followed by open invitations, newest first. */
export const listUsersByLogin = (db, login) =>
  db.all(
    `SELECT u.id, u.company_id, u.login, u.display_name, u.language, u.password_hash, c.name AS company_name
     FROM users u JOIN companies c ON c.id = u.company_id
     WHERE u.login = $1 AND u.active
     ORDER BY u.password_hash IS NULL, u.created_at DESC`,
    [login],
  );

export const findUserByLogin = async (db, login) => (await listUsersByLogin(db, login))[0] ?? null;

/** Checking a secret is slow and happens outside the transaction. False if the account has changed meanwhile. */
export async function lockUnchangedUser(tx, { id, passwordHash }) {
  const found = await tx.run(
    "SELECT FROM users WHERE id = $1 AND active AND password_hash IS NOT DISTINCT FROM $2 FOR NO KEY UPDATE",
    [id, passwordHash],
  );
  return found === 1;
}

export async function setPassword(tx, userId, password) {
  try {
    await tx.run("UPDATE users SET password_hash = $2 WHERE id = $1", [userId, await hashSecret(password)]);
  } catch (error) {
    throw error.constraint === "users_login" ? new Problem("loginInOtherCompany") : error;
  }
}
