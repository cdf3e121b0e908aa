import nodemailer from "nodemailer";
import { isLoopbackUrl } from "../settings.js";

const TIMEOUT_MS = 20_000;

function createMailSender({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      // A code opens an account, so it never crosses a network in the clear.
      requireTLS: !isLoopbackUrl(smtpUrl),
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from: mailFrom },
  );
  return { send: ({ to, subject, text }) => transport.sendMail({ to, subject, text }) };
}

function createSmsSender({ smsGatewayUrl, smsAuthorization }) {
  async function send({ to, text }) {
    const response = await fetch(smsGatewayUrl, {
      method: "POST",
      headers: { "content-type": "application/json", ...(smsAuthorization && { authorization: smsAuthorization }) },
      body: JSON.stringify({ to, text }),
      redirect: "error",
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    // The reply may repeat the message, so it stays unread and out of the log.
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
  }
  return { send };
}

export const createSenders = (settings) => ({
  mail: createMailSender(settings),
  sms: settings.smsGatewayUrl ? createSmsSender(settings) : null,
});
