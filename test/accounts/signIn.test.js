import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { skipForgottenDeviceCodes } from "@voltdocket/server/accounts/devices";
import { openTestAccount } from "../support/companies.js";
import { startTestServer } from "../support/server.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const signIn = async (details, url = server.url) => (await openTestAccount(url)).signIn(details);
const refusalOf = (details, url) => signIn(details, url).then(assert.fail, (problem) => problem);

test("signing in gives the user, company, device and licence, however the login is typed", async () => {
  const company = await server.createCompany({ licence: "unlicensed" });
  const { id, login, password } = company.technician;

  const session = await signIn({ login: ` ${login.toUpperCase()} `, password });

  assert.deepEqual(session.user, { id, login, displayName: "Tom Weber", role: "technician" });
  assert.deepEqual(session.company, { id: company.id, name: company.name });
  assert.deepEqual(session.licence, { state: "unlicensed", trialEndsAt: null });
  assert.equal(session.device.code, "A");
});

test("a mobile number is recognised in any usual spelling", async () => {
  const { id, password } = await (await server.createCompany()).addUser({ login: "+491715550123" });
  for (const login of ["+49 171 5550123", "0049-171/555 01 23", "+49 (0)171 5550123"]) {
    assert.equal((await signIn({ login, password })).user.id, id);
  }
  await assert.rejects(signIn({ login: "0171 5550123", password }), { code: "notAMobileNumber", field: "login" });
});

test("a wrong password and an unknown, invited or deactivated login get the same answer", async () => {
  const { office, technician } = await server.createCompany();
  const { api } = await office.signIn();
  await api.post("/office/team", { displayName: "New", login: "invited@example.com", role: "technician" });
  await api.patch(`/office/team/${technician.id}`, { active: false });

  const wrongPassword = await refusalOf({ login: office.login, password: "not the password" });

  assert.equal(wrongPassword.code, "wrongLogin");
  for (const login of ["nobody@example.com", "invited@example.com", technician.login]) {
    assert.deepEqual(await refusalOf({ login, password: technician.password }), wrongPassword);
  }
});

test("an account takes ten guesses in all, on any server and in parallel, whether it exists or not", async (t) => {
  const second = await startTestServer({ databaseUrl: server.databaseUrl });
  t.after(() => second.stop());
  const { technician, office } = await server.createCompany();

  for (const login of [technician.login, "unknown@example.com"]) {
    const guess = (_, index) => refusalOf({ login, password: `guess ${index}` }, [server, second][index % 2].url);
    const codes = (await Promise.all(Array.from({ length: 14 }, guess))).map(({ code }) => code);
    assert.deepEqual(codes.sort(), [...Array(4).fill("tooManyAttempts"), ...Array(10).fill("wrongLogin")]);
  }
  await assert.rejects(technician.signIn(), { status: 429, params: { minutes: 15 } });
  await office.signIn();

  await server.db.run("UPDATE attempts SET forgotten_at = now()");
  await technician.signIn();
});

test("one caller cannot try account after account", async (t) => {
  const strict = await startTestServer({ databaseUrl: server.databaseUrl, settings: { signInsPerMinute: 2 } });
  t.after(() => strict.stop());
  const codes = [];
  for (const name of ["a", "b", "c"]) {
    codes.push((await refusalOf({ login: `${name}@example.com`, password: "guess" }, strict.url)).code);
  }
  assert.deepEqual(codes, ["wrongLogin", "wrongLogin", "tooManyAttempts"]);
});

test("each device of a company gets its own code, and keeps it when it signs in again", async () => {
  const company = await server.createCompany();
  await server.db.run("UPDATE device_counters SET codes_used = 21 WHERE company_id = $1", [company.id]);
  const users = [company.office, company.technician];

  const devices = await Promise.all([...users, ...users, ...users].map((user) => user.signIn()));

  const codes = devices.map(({ session }) => session.device.code);
  assert.deepEqual(codes.sort(), ["AA", "AB", "AC", "X", "Y", "Z"]);
  assert.deepEqual((await devices[0].account.signIn(company.office)).device, devices[0].session.device);
});

test("after a restore, no device gets the code of one that the backup lacks", async () => {
  const company = await server.createCompany();
  const forgotten = [await company.technician.signIn(), await company.office.signIn()].map(
    ({ session }) => session.device,
  );
  const forgottenIds = forgotten.map(({ id }) => id);
  await server.db.run("DELETE FROM tokens WHERE device_id = ANY($1)", [forgottenIds]);
  await server.db.run("DELETE FROM devices WHERE id = ANY($1)", [forgottenIds]);
  await server.db.run("UPDATE device_counters SET codes_used = 0 WHERE company_id = $1", [company.id]);

  await skipForgottenDeviceCodes(server.db);

  assert.deepEqual(
    forgotten.map(({ code }) => code),
    ["A", "B"],
  );
  assert.match((await company.office.signIn()).session.device.code, /^[A-Z]{2}$/);
});
