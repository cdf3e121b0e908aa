import assert from "node:assert/strict";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { test } from "node:test";
import { freeTasksOfDeadServers } from "@voltdocket/server/db/tasks";
import { createTestDatabase } from "../support/database.js";
import { runAdmin, spawnServer } from "../support/processes.js";
import { startTestServer } from "../support/server.js";

/** A database of the test's own. Servers started through it are stopped before it is dropped. */
async function openStage(t) {
  const database = await createTestDatabase();
  const servers = [];
  t.after(() => Promise.all(servers.map((server) => server.stop())).finally(database.drop));
  const keep = (server) => servers.push(server) && server;
  return {
    databaseUrl: database.url,
    start: (options) => startTestServer({ databaseUrl: database.url, ...options }).then(keep),
    spawn: (environment) => spawnServer({ DATABASE_URL: database.url, ...environment }).then(keep),
  };
}

async function listen(t, onConnection) {
  const listener = createServer(onConnection).listen(0, "127.0.0.1");
  await once(listener, "listening");
  t.after(() => listener.close());
  return { listener, host: `127.0.0.1:${listener.address().port}` };
}

/** A line to PostgreSQL that can be cut. */
async function openLine(t, databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = [];
  let isCut = false;
  const { host } = await listen(t, (socket) => {
    if (isCut) return void socket.destroy();
    sockets.push(socket);
    pipeline(socket, connect(port || 5432, hostname), socket, () => {});
  });
  return {
    url: Object.assign(new URL(databaseUrl), { host }).href,
    setCut(value) {
      isCut = value;
      for (const socket of sockets.splice(0)) socket.destroy();
    },
  };
}

test("while its database is away the server says so, and afterwards it serves and sends again", async (t) => {
  const stage = await openStage(t);
  const line = await openLine(t, stage.databaseUrl);
  const server = await stage.start({ databaseUrl: line.url, settings: { logLevel: "silent" } });
  const { api, account } = await (await server.createCompany()).office.signIn();
  const health = async () => (await server.app.inject("/health")).statusCode;

  line.setCut(true);
  assert.equal(await health(), 503);
  await assert.rejects(api.get("/office/team"), { status: 503, code: "serverNotReady" });
  await assert.rejects(runAdmin(line.url, "company", "list"), { stderr: /^PostgreSQL does not answer/ });
  assert.ok(account.getState().session);

  line.setCut(false);
  assert.equal(await health(), 200);
  await api.post("/office/team", { displayName: "Nina", login: "nina@example.com", role: "technician" });
  await server.outbox.take("nina@example.com");
});

test("several servers can start on an empty database at once", async (t) => {
  const stage = await openStage(t);
  const servers = await Promise.all([stage.start(), stage.start(), stage.start()]);
  const { token } = await (await servers[0].createCompany()).office.signIn();

  for (const { app } of servers) {
    const reply = await app.inject({ url: "/office/team", headers: { authorization: `Bearer ${token}` } });
    assert.equal(reply.statusCode, 200);
  }
});

test("another server takes over the task of one that was killed", async (t) => {
  const stage = await openStage(t);
  const silentMailServer = await listen(t, (socket) => socket.on("error", () => {}));
  const isSending = once(silentMailServer.listener, "connection");
  const doomed = await stage.spawn({ SMTP_URL: `smtp://${silentMailServer.host}`, MAIL_FROM: "app@example.com" });
  await runAdmin(
    stage.databaseUrl,
    "company",
    "create",
    "Marsh",
    "--login",
    "eva@example.com",
    "--display-name",
    "Eva",
  );
  await isSending;
  await doomed.stop("SIGKILL");

  const survivor = await stage.start();
  assert.equal(await freeTasksOfDeadServers(survivor.db), 0);
  await freeTasksOfDeadServers(survivor.db, "0 seconds");

  assert.match((await survivor.outbox.take("eva@example.com")).subject, /Marsh invites you/);
});
