import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import accounts from "@voltdocket/server/accounts/index";
import { createTransport } from "../../src/services/transport.js";
import { startTestServer } from "../support/server.js";

let server;
let office;
before(async () => {
  server = await startTestServer();
  ({ office } = await server.createCompany());
});
after(() => server.stop());

const send = (request) => createTransport()({ serverAddress: server.url, method: "POST", body: {}, ...request });
const refresh = ({ refreshToken }) => send({ path: "/auth/refresh", body: { refreshToken } });
const use = ({ token }) => send({ method: "GET", path: "/office/licence", body: undefined, token });

const age = (interval) =>
  server.db.run(
    `UPDATE tokens SET access_expires_at = access_expires_at - $1::interval,
                       refresh_expires_at = refresh_expires_at - $1::interval`,
    [interval],
  );

test("a refresh token stays valid until its successor is used", async () => {
  const first = await office.signIn();
  const lost = await refresh(first);
  const received = await refresh(first);

  await use(await refresh(received));

  await assert.rejects(refresh(first), { status: 401, code: "signInExpired" });
  await assert.rejects(refresh(lost), { status: 401 });
  await assert.rejects(use(first), { status: 401 });
});

test("a refresh request that arrives late does not cancel the tokens the phone holds", async () => {
  const first = await office.signIn();
  const held = await refresh(first);

  await refresh(first);

  assert.equal((await use(held)).state, "licensed");
  assert.equal((await refresh(held)).user.id, office.id);
});

test("an access token runs out within hours, and a refresh token outlasts months without reception", async () => {
  const tokens = await office.signIn();
  await age("2 hours");
  await assert.rejects(use(tokens), { status: 401 });

  await age("120 days");
  await accounts.tidy(server.db);
  const renewed = await refresh(tokens);
  await use(renewed);

  await age("181 days");
  await assert.rejects(refresh(renewed), { code: "signInExpired" });
  await accounts.tidy(server.db);
  assert.deepEqual(await server.db.all("SELECT id FROM tokens"), []);
});

test("neither token can stand in for the other", async () => {
  const { token, refreshToken } = await office.signIn();
  await assert.rejects(use({ token: refreshToken }), { status: 401 });
  await assert.rejects(refresh({ refreshToken: token }), { status: 401 });
});

test("signing out ends both tokens, even after the access token has run out", async () => {
  const tokens = await office.signIn();
  await age("2 hours");

  await send({ path: "/auth/logout", body: { refreshToken: tokens.refreshToken } });

  await assert.rejects(refresh(tokens), { status: 401 });
});

test("a sign-out that arrives late leaves the next sign-in on that device alone", async () => {
  const { account, refreshToken } = await office.signIn();
  await account.signIn(office);

  await send({ path: "/auth/logout", body: { refreshToken } });

  await assert.rejects(refresh({ refreshToken }), { status: 401 });
  assert.equal((await use(account.getState().tokens)).state, "licensed");
});

test("no refresh slips past the office signing the device out", async () => {
  const { api } = await office.signIn();
  for (let round = 0; round < 8; round += 1) {
    const lost = await office.signIn();
    const [renewal] = await Promise.allSettled([
      refresh(lost),
      api.post(`/office/devices/${lost.session.device.id}/sign-out`),
    ]);
    await assert.rejects(refresh(renewal.value ?? lost), { code: "deviceSignedOut" });
    await assert.rejects(use(renewal.value ?? lost), { status: 401 });
  }
});
