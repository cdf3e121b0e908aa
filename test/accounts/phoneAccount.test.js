import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { Problem } from "@voltdocket/domain/problem";
import { createTransport } from "../../src/services/transport.js";
import { openTestAccount } from "../support/companies.js";
import { answerWith, startHttpServer } from "../support/httpServer.js";
import { startTestServer } from "../support/server.js";
import { openSqlite } from "../support/sqlite.js";

let server;
let company;
before(async () => {
  server = await startTestServer();
  company = await server.createCompany({ licence: "trial" });
});
after(() => server.stop());

const transport = createTransport();
const expireAccessTokens = () => server.db.run("UPDATE tokens SET access_expires_at = now()");
const onRefresh = (intercept) => (request) =>
  request.path === "/auth/refresh" ? intercept(request) : transport(request);

test("the session, its renewed tokens and the language survive a restart", async () => {
  const sqlite = openSqlite();
  const { account, api, session, token } = await company.office.signIn({ openDatabase: () => sqlite });
  await account.setLanguage("de");
  await expireAccessTokens();
  await api.get("/office/licence");

  const restarted = await openTestAccount(null, { openDatabase: () => sqlite });

  assert.deepEqual(restarted.getState(), account.getState());
  assert.deepEqual(restarted.getState().session, session);
  assert.notEqual(restarted.getState().tokens.token, token);
  assert.equal((await restarted.api.get("/office/licence")).state, "trial");
});

test("requests that find the token expired share one refresh", async (t) => {
  const refresh = t.mock.fn(transport);
  const { api } = await company.office.signIn({ send: onRefresh(refresh) });
  await expireAccessTokens();

  await Promise.all([1, 2, 3, 4].map(() => api.get("/office/licence")));

  assert.equal(refresh.mock.callCount(), 1);
});

test("a refresh whose reply is lost leaves the user signed in, and the next one works", async (t) => {
  const refresh = t.mock.fn(transport);
  refresh.mock.mockImplementationOnce((request) =>
    transport(request).then(() => Promise.reject(new Problem("unreachable"))),
  );
  const { api, account, session } = await company.office.signIn({ send: onRefresh(refresh) });
  await expireAccessTokens();

  await assert.rejects(api.get("/office/licence"), { code: "unreachable" });

  assert.equal(account.getState().session, session);
  await api.get("/office/licence");
});

test("a refused refresh signs out, and keeps the reason, the login and the last licence", async () => {
  const { api, account, session } = await company.office.signIn();
  await api.post(`/office/devices/${session.device.id}/sign-out`);

  await assert.rejects(api.get("/office/licence"), { status: 401 });

  const state = account.getState();
  assert.deepEqual([state.session, state.tokens, state.signedOutBecause], [null, null, "deviceSignedOut"]);
  assert.deepEqual([state.lastLogin, state.lastLicence], [company.office.login, session.licence]);
});

test("a refresh that is answered after signing out does not sign in again", async () => {
  async function signOutMeanwhile(request) {
    const reply = await transport(request);
    await account.signOut();
    return reply;
  }
  const { api, account } = await company.office.signIn({ send: onRefresh(signOutMeanwhile) });
  await expireAccessTokens();

  await assert.rejects(api.get("/office/licence"), { code: "notSignedIn" });

  assert.equal(account.getState().session, null);
});

test("one user's client never acts as the next user of the phone", async () => {
  const { account, session } = await company.technician.signIn();
  const techniciansApi = account.apiOf(session);
  await account.signOut();
  await account.signIn(company.office);

  await assert.rejects(techniciansApi.get("/office/licence"), { code: "notSignedIn" });
  await account.updateSession({ user: session.user });

  assert.equal(account.getState().session.user.role, "office");
});

test("a new server address needs a new sign-in, and never receives the old tokens", async (t) => {
  const other = await startHttpServer(
    t,
    answerWith(200, "application/json", '{"service":"voltdocket","mobileNumbers":false}'),
  );
  const { account, session, token, refreshToken } = await company.office.signIn();
  await account.setServerAddress(`${server.url}/`);
  assert.equal(account.getState().session, session);

  await account.setServerAddress(other.url);

  await assert.rejects(account.api.get("/office/licence"), { code: "notSignedIn" });
  await assert.rejects(account.signIn(company.office), { code: "unreachable" });
  await account.signOut();
  assert.deepEqual(
    other.requests.map(({ url }) => url),
    ["/auth/options", "/auth/login"],
  );
  const seen = other.requests.map(({ headers, body }) => JSON.stringify(headers) + body).join();
  assert.ok(!seen.includes(token) && !seen.includes(refreshToken));
  assert.equal(account.getState().lastLicence, null);
});

test("an address is kept only if it is allowed and our server answers there", async (t) => {
  const website = await startHttpServer(t, answerWith(200, "text/html", "Our company"));
  const strict = await openTestAccount(null, { isAllowedAddress: (address) => address.startsWith("https://") });
  const { account, session } = await company.office.signIn();

  await assert.rejects(strict.setServerAddress(website.url), { code: "addressNotSecure", field: "address" });
  assert.equal(website.requests.length, 0);
  await assert.rejects(account.setServerAddress("ask the boss"), { code: "notAnAddress" });
  await assert.rejects(account.setServerAddress(website.url), { code: "noServerAtAddress" });

  assert.deepEqual([account.getState().serverAddress, account.getState().session], [server.url, session]);
});
