import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { openTestAccount } from "../support/companies.js";
import { startTestServer } from "../support/server.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

async function createCompany() {
  const company = await server.createCompany();
  const { api } = await company.office.signIn();

  async function invite(login) {
    const member = await api.post("/office/team", { displayName: "Nina Vogt", login, role: "technician" });
    const { code } = await server.outbox.take(login);
    return { ...member, code };
  }

  const setActive = (user, active) => api.patch(`/office/team/${user.id}`, { active });
  return { ...company, invite, setActive };
}

async function redeemCode({ login, code }) {
  const account = await openTestAccount(server.url);
  return account.redeemCode({ login, code, password: "blue cable ladder" });
}

test("inviting a login of the same company is refused", async () => {
  const company = await createCompany();

  await assert.rejects(company.invite(company.technician.login), { code: "loginTaken", field: "login" });
});

test("inviting a login of another company does not reveal that it exists", async () => {
  const [first, second] = [await createCompany(), await createCompany()];

  assert.equal((await second.invite(first.technician.login)).status, "invited");
});

test("an invitation cannot be accepted while the login is active at another company", async () => {
  const [first, second] = [await createCompany(), await createCompany()];
  const invitation = await second.invite(first.technician.login);

  await assert.rejects(redeemCode(invitation), { code: "loginInOtherCompany" });
  assert.equal((await first.technician.signIn()).session.company.id, first.id);
});

test("an invitation can be accepted once the other company has deactivated the login", async () => {
  const [first, second] = [await createCompany(), await createCompany()];
  const invitation = await second.invite(first.technician.login);
  await first.setActive(first.technician, false);

  assert.equal((await redeemCode(invitation)).company.id, second.id);
});

test("a former member who has joined another company cannot be activated again", async () => {
  const [first, second] = [await createCompany(), await createCompany()];
  await first.setActive(first.technician, false);
  await redeemCode(await second.invite(first.technician.login));

  await assert.rejects(first.setActive(first.technician, true), { code: "loginTaken" });
});

test("of two open invitations, the code selects the company", async () => {
  const [first, second] = [await createCompany(), await createCompany()];
  const invitation = await first.invite("nina@example.com");
  await second.invite("nina@example.com");

  assert.equal((await redeemCode(invitation)).company.id, first.id);
});

test("a password reset applies to the existing account, not to another company's invitation", async () => {
  const [first, second] = [await createCompany(), await createCompany()];
  const { login } = first.technician;
  await second.invite(login);

  await (await openTestAccount(server.url)).requestCode({ login });
  const { code } = await server.outbox.take(login);

  assert.equal((await redeemCode({ login, code })).company.id, first.id);
});
