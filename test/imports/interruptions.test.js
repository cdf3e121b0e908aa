import assert from "node:assert/strict";
import { test } from "node:test";
import { connectDatabase } from "@voltdocket/server/db/database";
import { awaitImport, awaitRelease, checkCatalogue, importCatalogue, startImport } from "../../dev/demo/masterData.js";
import { createTestCompany } from "../support/companies.js";
import { createTestDatabase } from "../support/database.js";
import {
  article,
  assertEqualToServer,
  datanormOf,
  openMasterPhone,
  openOffice,
  waitUntil,
  withTablesHeld,
} from "../support/masterData.js";
import { spawnServer } from "../support/processes.js";
import { startTestServer } from "../support/server.js";

const DELIVERY = datanormOf([article("1"), article("2")]);

for (const signal of ["SIGTERM", "SIGKILL"]) {
  test(`reading, using and releasing each survive a ${signal} in their middle`, async (t) => {
    const database = await createTestDatabase();
    const db = connectDatabase({ url: database.url, poolSize: 3, log: console });
    // No mail is sent.
    const start = () =>
      spawnServer({ DATABASE_URL: database.url, SMTP_URL: "smtp://mail.invalid", MAIL_FROM: "office@example.com" });
    let server = await start();
    t.after(async () => {
      await Promise.all([server.stop("SIGKILL"), db.close()]);
      await database.drop();
    });
    const companies = await Promise.all([1, 2, 3].map(() => createTestCompany({ db, url: server.url })));
    const signIn = () =>
      Promise.all(companies.map(async ({ office }) => (await office.signIn({ defaultServerAddress: server.url })).api));
    let [reader, user, releaser] = await signIn();
    const [checked] = await Promise.all([checkCatalogue(user, DELIVERY), importCatalogue(releaser, DELIVERY)]);
    await waitUntil(async () => !(await db.get("SELECT id FROM graphile_worker.jobs")));

    // Each of the three writes to one of these tables when it is half done.
    const reading = await withTablesHeld(
      db,
      ["import_unreadable_rows", "articles", "replaced_articles"],
      async (untilStuck) => {
        const started = await startImport(reader, DELIVERY);
        await user.post(`/office/imports/${checked.id}/use`, {});
        await releaser.post("/office/release", {});
        await untilStuck(3);
        await server.stop(signal);
        return started;
      },
    );
    // Skips the half minute after which a silent server counts as dead.
    if (signal === "SIGKILL") await db.run("UPDATE task_runners SET seen_at = now() - interval '1 hour'");
    server = await start();
    [reader, user, releaser] = await signIn();

    assert.equal((await awaitImport(reader, reading.id)).counts.new, 2);
    assert.equal((await awaitImport(user, checked.id)).state, "used");
    assert.equal((await user.get("/office/articles")).items.length, 2);
    assert.equal((await awaitRelease(releaser)).version, 1);
    const { master, download } = await openMasterPhone(releaser);
    await download.catchUp(1);
    await assertEqualToServer(master, db, companies[2].id);
  });
}

test("an import that keeps failing gives up with a sentence, has changed nothing, and can be tried again", async (t) => {
  const server = await startTestServer({ settings: { logLevel: "silent" } });
  t.after(() => server.stop());
  const { api, articles } = await openOffice(server);
  const { id } = await checkCatalogue(api, DELIVERY);
  await server.db.run("ALTER TABLE articles ADD CONSTRAINT broken CHECK (article_no <> '2')");
  await api.post(`/office/imports/${id}/use`, {});

  await waitUntil(async () => {
    await server.db.run(
      `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) FROM graphile_worker.jobs`,
    );
    return (await api.get(`/office/imports/${id}`)).state === "failed";
  });
  assert.deepEqual([(await awaitImport(api, id)).problem.code, await articles()], ["workInterrupted", []]);
  await api.post(`/office/imports/${id}/read`, { options: {} });
  assert.equal((await awaitImport(api, id)).counts.new, 2);
});
