import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

export const SMTP_PASSWORD = "mail-secret";

/** Starts an SMTP server on loopback that calls `onMessage({ to, from, subject, text })` for each mail. */
export async function startSmtpServer(onMessage) {
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _, done) =>
      done(password === SMTP_PASSWORD ? null : new Error("Invalid password"), { user: username }),
    async onData(stream, { envelope }, done) {
      const { from, subject, text } = await PostalMime.parse(await buffer(stream));
      done();
      onMessage({ to: envelope.rcptTo.map(({ address }) => address).join(), from: from.address, subject, text });
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  return {
    url: `smtp://voltdocket:${SMTP_PASSWORD}@127.0.0.1:${smtp.server.address().port}`,
    stop: () => smtp.close(),
  };
}
