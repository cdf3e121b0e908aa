import { Problem } from "@voltdocket/domain/problem";
import { countAttempt, forgetWrongGuesses } from "./attempts.js";
import { deleteCode, expireAllCodes, tryCode } from "./codes.js";
import { registerDevice, signOutAllDevices, signOutUser } from "./devices.js";
import { findAccount } from "./guard.js";
import { matchesHash } from "./secrets.js";
import { issueTokens, renewTokens } from "./tokens.js";
import { findUserByLogin, listUsersByLogin, lockUnchangedUser, setPassword } from "./users.js";

async function describeSession(tx, tokens) {
  const account = await findAccount(tx, tokens.token);
  if (!account) throw new Problem("accountDeactivated");
  return {
    ...tokens,
    user: { id: account.userId, displayName: account.displayName, role: account.role, login: account.login },
    company: { id: account.companyId, name: account.companyName },
    device: { id: account.deviceId, code: account.deviceCode },
    licence: account.licence,
  };
}

async function startSession(tx, user, installation) {
  await forgetWrongGuesses(tx, user.login);
  const deviceId = await registerDevice(tx, user, installation);
  return describeSession(tx, await issueTokens(tx, deviceId));
}

/** Whoever knew the old password, or holds an unused code, is shut out. */
async function replacePassword(tx, user, password, { exceptDeviceId } = {}) {
  await setPassword(tx, user.id, password);
  await deleteCode(tx, user.id);
  await signOutUser(tx, user.id, "passwordChanged", { exceptDeviceId });
}

export async function signIn(db, { login, password, ...installation }) {
  await countAttempt(db, "password", login);
  const user = await findUserByLogin(db, login);
  const refusal = new Problem("wrongLogin", {}, "password");
  if (!(await matchesHash(password, user?.passwordHash))) throw refusal;

  return db.transaction(async (tx) => {
    if (!(await lockUnchangedUser(tx, user))) throw refusal;
    return startSession(tx, user, installation);
  });
}

export async function redeemCode(db, { login, code, password, ...installation }) {
  await countAttempt(db, "code", login);
  const user = await tryCode(db, await listUsersByLogin(db, login), code);
  const refusal = new Problem("wrongCode", {}, "code");
  if (!user) throw refusal;

  return db.transaction(async (tx) => {
    if (!(await lockUnchangedUser(tx, user))) throw refusal;
    await replacePassword(tx, user, password);
    return startSession(tx, user, installation);
  });
}

export async function changePassword(db, { login, deviceId }, { currentPassword, password }) {
  await countAttempt(db, "password", login);
  const user = await findUserByLogin(db, login);
  const refusal = new Problem("wrongPassword", {}, "currentPassword");
  if (!(await matchesHash(currentPassword, user?.passwordHash))) throw refusal;

  await db.transaction(async (tx) => {
    if (!(await lockUnchangedUser(tx, user))) throw refusal;
    await replacePassword(tx, user, password, { exceptDeviceId: deviceId });
    await forgetWrongGuesses(tx, login);
  });
}

export const refreshSession = (db, refreshToken) =>
  db.transaction(async (tx) => describeSession(tx, await renewTokens(tx, refreshToken)));

/** A backup can hold tokens and codes that were revoked or used after it was made. */
export const revokeAllSessions = (db) =>
  db.transaction(async (tx) => {
    await signOutAllDevices(tx, "signInExpired");
    await expireAllCodes(tx);
  });
