import { isMobileNumber } from "@voltdocket/domain/accounts";
import { Problem } from "@voltdocket/domain/problem";
import { issueCode, noteSendingFailed } from "../accounts/codes.js";
import { listUsersByLogin } from "../accounts/users.js";
import { queueTask } from "../db/tasks.js";
import { wordCodeMessage } from "./wording.js";

export function checkReachable(senders, login) {
  if (isMobileNumber(login) && !senders.sms) throw new Problem("noTextMessages", {}, "login");
}

/** Does the same work for any login, so the reply's time does not tell whether the account exists. */
export const queueCode = (tx, { login, language }) => queueTask(tx, "sendCode", { login, language });

/** Several companies can invite one login, so an office's code is tied to its own member. */
export const queueMemberCode = (tx, { id, login }) => queueTask(tx, "sendCode", { login, userId: id });

/** Each try makes a new code, so that no code is ever stored in the clear, in the task queue either. */
export async function sendCode({ db, senders, settings }, { login, userId, language }) {
  const users = await listUsersByLogin(db, login);
  const user = userId ? users.find(({ id }) => id === userId) : users[0];
  if (!user) return;

  const purpose = user.passwordHash ? "reset" : "invitation";
  const { subject, text, shortText } = wordCodeMessage({
    purpose,
    code: await issueCode(db, user.id, purpose),
    language: language ?? user.language,
    displayName: user.displayName,
    companyName: user.companyName,
    publicUrl: settings.publicUrl,
  });

  try {
    checkReachable(senders, login);
    if (isMobileNumber(login)) await senders.sms.send({ to: login, text: shortText });
    else await senders.mail.send({ to: login, subject, text });
  } catch (error) {
    await noteSendingFailed(db, user.id);
    throw error;
  }
}
