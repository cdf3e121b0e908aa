import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { changeJobData } from "@voltdocket/server/sync/jobData";
import { openTestAccount } from "../support/companies.js";
import { startTestServer } from "../support/server.js";
import { spawnSyncServer } from "../support/syncServer.js";
import { buildJobInsert, buildLineInsert, getOutcomes, pushOps } from "./support/ops.js";
import { createScenario } from "./support/scenario.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

/** Runs `work` while `writerCount` writers hold or await the company's lock. */
async function withBlockedWriters(companyId, writerCount, work) {
  let releaseLock;
  const released = new Promise((resolve) => (releaseLock = resolve));
  const writers = Array.from({ length: writerCount }, () => changeJobData(server.db, companyId, () => released));
  try {
    await work();
  } finally {
    releaseLock();
    await Promise.all(writers);
  }
}

test("writers waiting for one company's lock do not exhaust the connection pool", async () => {
  const [blockedCompany, otherCompany] = [await server.createCompany(), await server.createCompany()];
  const { api } = await otherCompany.technician.signIn();

  await withBlockedWriters(blockedCompany.id, server.app.settings.poolSize * 3, async () => {
    assert.deepEqual(getOutcomes(await pushOps(api, [buildJobInsert()])), ["ok"]);
  });
});

test("a pull does not wait for the company's lock", async (t) => {
  const { phone, company, assignJob } = await createScenario(t, server);
  await assignJob();

  await withBlockedWriters(company.id, 1, async () => {
    assert.equal((await phone.api.post("/sync", {})).changes.length, 1);
  });
});

test("a push is rejected while 500 writers of its company are waiting", async (t) => {
  const { phone, company } = await createScenario(t, server);

  await withBlockedWriters(company.id, 500, () =>
    assert.rejects(pushOps(phone.api, [buildJobInsert()]), { code: "companyBusy" }),
  );
});

test("the transaction that holds the lock has an idle timeout", async () => {
  const company = await server.createCompany();
  const sql = "SELECT current_setting('idle_in_transaction_session_timeout') AS timeout";

  assert.deepEqual(await changeJobData(server.db, company.id, (tx) => tx.get(sql)), { timeout: "30s" });
});

test("a batch of 100 ops takes as many statements as a batch of 1", async (t) => {
  const { transaction } = server.db;
  async function countStatements(opCount) {
    const { phone, assignJob } = await createScenario(t, server);
    const job = await assignJob();
    let statementCount = 0;
    const spy = t.mock.method(server.db, "transaction", (work, options) =>
      transaction(async (tx) => {
        const query = t.mock.method(tx.client, "query");
        const result = await work(tx);
        statementCount += query.mock.callCount();
        query.mock.restore();
        return result;
      }, options),
    );
    await pushOps(
      phone.api,
      Array.from({ length: opCount }, () => buildLineInsert(job.id)),
    );
    spy.mock.restore();
    return statementCount;
  }

  const expected = await countStatements(1);
  assert.ok(expected > 0);
  assert.equal(await countStatements(100), expected);
});

test("a polling reader misses no change while writers commit through two servers", async (t) => {
  const { phone, company, assignJob } = await createScenario(t, server);
  const job = await assignJob();
  const otherServer = await spawnSyncServer(server.databaseUrl);
  t.after(() => otherServer.stop());
  const otherAccount = await openTestAccount(otherServer.url);
  await otherAccount.signIn(company.technician);

  const inserts = Array.from({ length: 120 }, () => buildLineInsert(job.id));
  const unsent = [...inserts];
  async function runWriter(api) {
    while (unsent.length > 0) await pushOps(api, [unsent.pop()]);
  }
  const writers = Promise.all([phone.api, phone.api, otherAccount.api, otherAccount.api].map(runWriter));
  while (unsent.length > 0) await Promise.race([phone.syncFully(), writers]);
  await writers;
  await phone.syncFully();

  assert.equal((await phone.records.select("materialLine")).length, inserts.length);
});
