import assert from "node:assert/strict";
import { test } from "node:test";
import { openTestAccount } from "../support/companies.js";
import { createTestDatabase } from "../support/database.js";
import { startHttpServer } from "../support/httpServer.js";
import { createOutbox } from "../support/outbox.js";
import { runAdmin, spawnServer } from "../support/processes.js";
import { SMTP_PASSWORD, startSmtpServer } from "../support/smtpServer.js";

const SMS_AUTHORIZATION = "Bearer gateway-secret";
const PASSWORD = "blue cable ladder";

/** It fails its first request, as a real one sometimes does. */
async function startSmsGateway(t, deliver) {
  const gateway = await startHttpServer(t, (response, { body }) => {
    const isFirst = gateway.requests.length === 1;
    response.writeHead(isFirst ? 503 : 200).end(body);
    if (!isFirst) deliver(JSON.parse(body));
  });
  return gateway;
}

test("the production entry delivers invitations by SMTP and SMS, logs no secret and ends cleanly", async (t) => {
  const database = await createTestDatabase();
  const inbox = createOutbox();
  const gateway = await startSmsGateway(t, inbox.senders.sms.send);
  const smtpServer = await startSmtpServer(inbox.senders.mail.send);
  t.after(smtpServer.stop);
  const starting = spawnServer({
    DATABASE_URL: database.url,
    SMTP_URL: smtpServer.url,
    MAIL_FROM: "Voltdocket <app@example.com>",
    SMS_GATEWAY_URL: `${gateway.url}/send?key=url-secret`,
    SMS_AUTHORIZATION,
    LOG_LEVEL: "debug",
  });
  t.after(() => starting.then(({ stop }) => stop()).finally(database.drop));
  const server = await starting;

  const name = "Müller Elektro\r\nBcc: eve@example.com";
  await runAdmin(
    database.url,
    "company",
    "create",
    name,
    "--login",
    "eva@example.com",
    "--display-name",
    "Eva",
    "--language",
    "de",
  );
  const mail = await inbox.take("eva@example.com");
  assert.equal(mail.from, "app@example.com");
  assert.match(mail.subject, /^Müller Elektro.* lädt Sie zu Voltdocket ein$/);

  const office = await openTestAccount(server.url);
  await office.redeemCode({ login: mail.to, code: mail.code, password: PASSWORD });
  await office.api.post("/office/team", { displayName: "Tom", login: "+49 171 5550123", role: "technician" });
  const sms = await inbox.take("+491715550123");
  const { method, url, headers, body } = gateway.requests[1];
  assert.deepEqual([method, url, headers.authorization], ["POST", "/send?key=url-secret", SMS_AUTHORIZATION]);
  assert.deepEqual(Object.keys(JSON.parse(body)), ["to", "text"]);

  const phone = await openTestAccount(server.url);
  const session = await phone.redeemCode({ login: sms.to, code: sms.code, password: PASSWORD });
  assert.equal(session.user.role, "technician");

  assert.equal(await server.stop(), 0);
  assert.match(server.output(), /\/auth\/redeem-code.*The SMS gateway answered 503.*Shutting down/s);
  const secrets = [SMTP_PASSWORD, "gateway-secret", "url-secret", PASSWORD, mail.code, sms.code, database.url];
  for (const secret of [...secrets, ...Object.values(office.getState().tokens)]) {
    assert.ok(!server.output().includes(secret), `the log holds ${secret}`);
  }
});

test("the server names a missing or faulty setting, but not its value, and does not start", async () => {
  await assert.rejects(spawnServer({}), /ended with 1: DATABASE_URL: Set it to PostgreSQL's address/);

  const failure = await spawnServer({ DATABASE_URL: "postgres://", SMTP_URL: "user:secret" }).catch((error) => error);

  assert.match(failure.message, /SMTP_URL: Set it to .*\nMAIL_FROM: Set it to/);
  assert.doesNotMatch(failure.message, /secret/);
});
