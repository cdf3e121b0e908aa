import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { openTestAccount } from "../support/companies.js";
import { startTestServer } from "../support/server.js";

const NEW_PASSWORD = "blue cable ladder";

let server;
let company;
let officeApi;
before(async () => {
  server = await startTestServer({ settings: { publicUrl: "https://app.example.com" } });
  company = await server.createCompany();
  officeApi = (await company.office.signIn()).api;
});
after(() => server.stop());

const redeem = async (details) =>
  (await openTestAccount(server.url)).redeemCode({ password: NEW_PASSWORD, ...details });
const requestCode = async (details) => (await openTestAccount(server.url)).requestCode(details);
const anotherCode = (code) => `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;

async function invite(details) {
  const invitation = { displayName: "Nina Vogt", login: `${randomUUID()}@example.com`, role: "technician", ...details };
  const member = await officeApi.post("/office/team", invitation);
  return { ...member, ...(await server.outbox.take(member.login)) };
}

test("an invitation's code sets the password and signs in, once", async () => {
  const { id, login, code, channel, text } = await invite();
  assert.equal(channel, "mail");
  assert.match(text, /Bright Electrical invites you.*Server address: https:\/\/app\.example\.com/s);

  assert.equal((await redeem({ login, code })).user.id, id);

  await assert.rejects(redeem({ login, code, password: "someone else's choice" }), { code: "wrongCode" });
  await (await openTestAccount(server.url)).signIn({ login, password: NEW_PASSWORD });
});

test("of several requests with the same code at once, one succeeds", async () => {
  const { login, code } = await invite();
  const results = await Promise.allSettled([1, 2, 3].map(() => redeem({ login, code })));
  assert.deepEqual(results.map(({ status }) => status).sort(), ["fulfilled", "rejected", "rejected"]);
});

test("a mobile number is invited by SMS, in the chosen language", async () => {
  const { login, code, channel, text } = await invite({ login: "+49 171 5550100", language: "de" });
  assert.equal(channel, "sms");
  assert.match(text, /lädt Sie zu Voltdocket ein/);
  assert.equal((await redeem({ login, code })).user.login, "+491715550100");
});

test("a code allows five tries, and a password that is too short uses none", async () => {
  for (const [wrongTries, outcome] of [
    [4, "fulfilled"],
    [5, "rejected"],
  ]) {
    const { login, code } = await invite();
    await assert.rejects(redeem({ login, code, password: "short" }), { code: "passwordTooShort", field: "password" });
    for (let tries = 0; tries < wrongTries; tries += 1) {
      await assert.rejects(redeem({ login, code: anotherCode(code) }), { code: "wrongCode", field: "code" });
    }
    assert.equal((await Promise.allSettled([redeem({ login, code })]))[0].status, outcome);
  }
});

test("a code expires, the office sees that, and a new one replaces it", async () => {
  const { id, login, code } = await invite();
  await server.db.run("UPDATE sign_in_codes SET expires_at = expires_at - interval '7 days' WHERE user_id = $1", [id]);
  await assert.rejects(redeem({ login, code }), { code: "wrongCode" });
  const { members } = await officeApi.get("/office/team");
  assert.equal(members.find((member) => member.id === id).status, "invitationExpired");

  await officeApi.post(`/office/team/${id}/code`);
  const fresh = await server.outbox.take(login);

  await assert.rejects(redeem({ login, code }), { code: "wrongCode" });
  await redeem({ login, code: fresh.code });
});

test("a forgotten password is replaced with a code, which lifts a lock-out and signs other devices out", async () => {
  const user = await company.addUser();
  const oldPhone = await user.signIn();
  const guesser = await openTestAccount(server.url);
  await Promise.allSettled(Array.from({ length: 11 }, () => guesser.signIn({ ...user, password: "forgotten" })));

  await requestCode({ login: user.login, language: "de" });
  const { code, subject } = await server.outbox.take(user.login);
  await redeem({ login: user.login, code });

  assert.match(subject, /neues Voltdocket-Passwort/);
  await assert.rejects(oldPhone.api.get(`/uploads/${randomUUID()}`), { code: "passwordChanged" });
  await assert.rejects(user.signIn(), { code: "wrongLogin" });
});

test("asking for a code and entering one tell nothing about an unknown login, and are limited alike", async () => {
  const known = await company.addUser();
  for (const login of ["stranger@example.com", known.login]) {
    for (let request = 0; request < 3; request += 1) await requestCode({ login });
    await assert.rejects(requestCode({ login }), { code: "tooManyAttempts", params: { minutes: 60 } });
    for (let tries = 0; tries < 10; tries += 1)
      await assert.rejects(redeem({ login, code: "00000000" }), { code: "wrongCode" });
    await assert.rejects(redeem({ login, code: "00000000" }), { code: "tooManyAttempts" });
  }
  for (let message = 0; message < 3; message += 1) await server.outbox.take(known.login);
  assert.deepEqual(server.outbox.messages, []);
});

test("changing the password needs the current one, and keeps only this device signed in", async () => {
  const user = await company.addUser({ role: "office" });
  const [here, elsewhere] = [await user.signIn(), await user.signIn()];
  const change = (currentPassword) => here.account.changePassword({ currentPassword, password: NEW_PASSWORD });

  await assert.rejects(change("not it"), { code: "wrongPassword", field: "currentPassword" });
  await change(user.password);

  await here.api.get("/office/licence");
  await assert.rejects(elsewhere.api.get("/office/licence"), { code: "passwordChanged" });
  await elsewhere.account.signIn({ login: user.login, password: NEW_PASSWORD });
});

test("no table holds a password, a code or a token in the clear", async () => {
  const { code } = await invite();
  const { token, refreshToken } = await company.technician.signIn();
  const tables = await server.db.all(
    "SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname IN ('public', 'graphile_worker')",
  );
  const everything = JSON.stringify(
    await Promise.all(tables.map(({ name }) => server.db.all(`SELECT whole::text FROM ${name} whole`))),
  );

  assert.ok(everything.includes(company.technician.login));
  for (const secret of [company.technician.password, code, code.replace(" ", ""), token, refreshToken]) {
    assert.ok(!everything.includes(secret));
    assert.ok(!everything.includes(Buffer.from(secret).toString("hex")));
  }
});
