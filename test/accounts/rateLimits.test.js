import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { openTestAccount } from "../support/companies.js";
import { spawnServer } from "../support/processes.js";
import { startTestServer } from "../support/server.js";
import { startSmtpServer } from "../support/smtpServer.js";

let server;
let smtpServer;
let serverProcesses;

before(async () => {
  server = await startTestServer();
  smtpServer = await startSmtpServer(() => {});
  const environment = {
    DATABASE_URL: server.databaseUrl,
    DATABASE_POOL_SIZE: "4",
    SMTP_URL: smtpServer.url,
    MAIL_FROM: "app@example.com",
  };
  serverProcesses = await Promise.all([spawnServer(environment), spawnServer(environment)]);
});

after(async () => {
  await Promise.all(serverProcesses.map(({ stop }) => stop()));
  smtpServer.stop();
  await server.stop();
});

const LIMITED_CALLS = [
  { method: "signIn", input: { password: "wrong password" }, allowedCount: 10, outcome: "wrongLogin" },
  {
    method: "redeemCode",
    input: { code: "00000000", password: "new password" },
    allowedCount: 10,
    outcome: "wrongCode",
  },
  { method: "requestCode", input: {}, allowedCount: 3, outcome: "accepted" },
];

/** Makes `callCount` parallel calls, alternating between the server processes, and returns the sorted outcomes. */
async function callInParallel(callCount, method, input) {
  const accounts = await Promise.all(serverProcesses.map(({ url }) => openTestAccount(url)));
  const calls = Array.from({ length: callCount }, (_, index) => accounts[index % accounts.length][method](input));
  const results = await Promise.allSettled(calls);
  return results.map(({ reason }) => reason?.code ?? "accepted").sort();
}

for (const { method, input, allowedCount, outcome } of LIMITED_CALLS) {
  const expected = [...Array(allowedCount).fill(outcome), "tooManyAttempts", "tooManyAttempts"].sort();

  test(`${method} is limited to ${allowedCount} calls per account across server processes`, async () => {
    const { login } = (await server.createCompany()).technician;

    assert.deepEqual(await callInParallel(allowedCount + 2, method, { ...input, login }), expected);
  });

  test(`${method} is limited in the same way for an unknown login`, async () => {
    const login = "unknown@example.com";

    assert.deepEqual(await callInParallel(allowedCount + 2, method, { ...input, login }), expected);
  });
}
