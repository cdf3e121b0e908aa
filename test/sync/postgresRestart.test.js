import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { connectDatabase } from "@voltdocket/server/db/database";
import { releaseMasterData } from "../../dev/demo/masterData.js";
import { createTestCompany } from "../support/companies.js";
import { addLine, addTypedJob } from "../support/fieldWork.js";
import { waitUntil } from "../support/masterData.js";
import { addSite } from "../support/officeJobs.js";
import { openPhone } from "../support/phone.js";
import { startTemporaryCluster } from "../support/postgresTools.js";
import { spawnSyncServer } from "../support/syncServer.js";
import { getLastProblemCode } from "./support/phoneState.js";

const PHONE_COUNT = 4;
const timeout = 180_000;

let cluster;
let server;
let db;

before(async () => {
  cluster = await startTemporaryCluster();
  server = await spawnSyncServer(cluster.url);
  db = connectDatabase({ url: cluster.url, poolSize: 1, log: { warn() {} } });
});

after(async () => {
  await Promise.all([server?.stop(), db?.close()]);
  await cluster?.remove();
});

/** Saves and syncs material lines in a loop until `stop()`. */
async function startWriter(t, user) {
  const phone = await openPhone(server, user);
  const job = await addTypedJob(phone);
  const writer = { phone, job, lineIds: [], errorCodes: new Set(), successCount: 0, stop };
  let isStopped = false;

  async function runLoop() {
    while (!isStopped) {
      writer.lineIds.push((await addLine(phone, job)).id);
      await phone.sync.run();
      const errorCode = getLastProblemCode(phone);
      if (errorCode) writer.errorCodes.add(errorCode);
      writer.successCount = errorCode ? 0 : writer.successCount + 1;
    }
  }
  const loop = runLoop();

  function stop() {
    isStopped = true;
    return loop;
  }
  t.after(() => stop().then(phone.close));
  return writer;
}

// "immediate" skips the shutdown checkpoint, so the next start is a crash recovery.
for (const mode of ["fast", "immediate"]) {
  test(`a PostgreSQL restart (${mode}) under load loses no acknowledged op`, { timeout }, async (t) => {
    const company = await createTestCompany({ db, url: server.url });
    const writers = await Promise.all(Array.from({ length: PHONE_COUNT }, () => startWriter(t, company.technician)));
    const waitForWriters = (predicate) => waitUntil(() => t.signal.aborted || writers.every(predicate));

    await waitForWriters((writer) => writer.successCount >= 5);
    await cluster.restart(mode, () => waitForWriters((writer) => writer.successCount === 0));
    await waitForWriters((writer) => writer.successCount >= 5);
    await Promise.all(writers.map((writer) => writer.stop()));

    // A phone never resends an acknowledged op, so one that the restart lost would be missing here.
    for (const { job, lineIds, errorCodes } of writers) {
      const stored = await db.all("SELECT id, rev FROM material_lines WHERE job_id = $1 ORDER BY created_at", [job.id]);
      assert.deepEqual(
        stored,
        lineIds.map((id) => ({ id, rev: 1 })),
      );
      assert.deepEqual([...errorCodes], ["serverNotReady"]);
    }
  });
}

test("background tasks run again after a PostgreSQL restart", { timeout }, async () => {
  const company = await createTestCompany({ db, url: server.url });
  const { api } = await company.office.signIn();
  await addSite(api);
  await cluster.restart("immediate", () => assert.rejects(api.get("/health"), { status: 503 }));

  assert.equal((await releaseMasterData(api)).version, 1);
});
