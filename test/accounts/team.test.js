import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { openTestAccount } from "../support/companies.js";
import { startTestServer } from "../support/server.js";

let server;
before(async () => (server = await startTestServer({ senders: { sms: null } })));
after(() => server.stop());

async function openOffice() {
  const company = await server.createCompany();
  return { ...company, ...(await company.office.signIn()) };
}

const invitation = (login, role = "technician") => ({ displayName: "Nina Vogt", login, role });

test("the office sees its own people and their devices", async () => {
  await openOffice();
  const { api, technician } = await openOffice();
  await technician.signIn({ name: "Tom's phone" });
  await api.post("/office/team", invitation("nina@example.com"));

  const { members, devices } = await api.get("/office/team");

  assert.deepEqual(
    members.map(({ displayName, status }) => `${displayName}: ${status}`),
    ["Nina Vogt: invited", "Olivia Park: joined", "Tom Weber: joined"],
  );
  assert.deepEqual(
    devices.map(({ code, name }) => `${code}: ${name}`),
    ["A: Test phone", "B: Tom's phone"],
  );
});

test("a change of role holds at once, without a new sign-in", async () => {
  const { api, technician } = await openOffice();
  const phone = await technician.signIn();

  await api.patch(`/office/team/${technician.id}`, { role: "office" });
  await phone.api.get("/office/team");
  await api.patch(`/office/team/${technician.id}`, { role: "technician" });

  await assert.rejects(phone.api.get("/office/team"), { status: 403, code: "officeOnly" });
});

test("someone deactivated is signed out and told why, and can be activated again", async () => {
  const { api, technician } = await openOffice();
  const phone = await technician.signIn();

  await api.patch(`/office/team/${technician.id}`, { active: false });

  await assert.rejects(phone.api.get("/office/team"), { code: "accountDeactivated" });
  await assert.rejects(technician.signIn(), { code: "wrongLogin" });
  await api.patch(`/office/team/${technician.id}`, { active: true });
  assert.deepEqual((await phone.account.signIn(technician)).device, phone.session.device);
});

test("deactivating someone withdraws their invitation", async () => {
  const { api } = await openOffice();
  const { id, login } = await api.post("/office/team", invitation("mistyped@example.com"));
  const { code } = await server.outbox.take(login);

  await api.patch(`/office/team/${id}`, { active: false });

  const account = await openTestAccount(server.url);
  await assert.rejects(account.redeemCode({ login, code, password: "blue cable ladder" }), { code: "wrongCode" });
});

test("the last office user cannot be removed, and an open invitation does not count as another", async () => {
  const { api, office } = await openOffice();
  await api.post("/office/team", invitation("second-office@example.com", "office"));

  for (const change of [{ active: false }, { role: "technician" }]) {
    await assert.rejects(api.patch(`/office/team/${office.id}`, change), { code: "lastOfficeUser" });
  }
  assert.equal((await office.signIn()).session.user.role, "office");
});

test("two office users who step down at once leave one", async () => {
  const { id, api, office, addUser } = await openOffice();
  const colleague = await addUser({ role: "office" });
  const colleagueApi = (await colleague.signIn()).api;

  await Promise.allSettled([
    api.patch(`/office/team/${office.id}`, { role: "technician" }),
    colleagueApi.patch(`/office/team/${colleague.id}`, { role: "technician" }),
  ]);

  assert.equal(await server.db.run("SELECT FROM users WHERE company_id = $1 AND role = 'office'", [id]), 1);
});

test("signing a lost device out leaves its owner's other devices alone", async () => {
  const { api, office } = await openOffice();
  const lost = await office.signIn();

  await api.post(`/office/devices/${lost.session.device.id}/sign-out`);

  await assert.rejects(lost.api.get("/office/team"), { code: "deviceSignedOut" });
  const { devices } = await api.get("/office/team");
  assert.deepEqual(
    devices.filter((device) => device.signedOutAt).map((device) => device.id),
    [lost.session.device.id],
  );
});

test("with no SMS gateway, mobile numbers are neither offered nor taken", async () => {
  const { api, account } = await openOffice();
  assert.deepEqual(await account.refreshServerOptions(), { mobileNumbers: false });
  await assert.rejects(api.post("/office/team", invitation("+491715550100")), { code: "noTextMessages" });
  await assert.rejects(account.requestCode({ login: "+491715550100" }), { code: "noTextMessages" });
});
