import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { changeJobData, findRecords } from "@voltdocket/server/sync/jobData";
import { startTestServer } from "../support/server.js";
import { createScenario } from "./support/scenario.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

test("the prepared upsert still works after a migration adds columns", async (t) => {
  const { company, assignJob } = await createScenario(t, server);
  const { id } = await assignJob();

  await changeJobData(server.db, company.id, async (tx, changes) => {
    await changes.save("job", [{ id, title: "Before" }]);
    await tx.run("ALTER TABLE jobs ADD COLUMN added text");
    await tx.run("ALTER TABLE record_changes ADD COLUMN added text");
    await changes.save("job", [{ id, title: "After" }]);
  });

  const [job] = await findRecords(server.db, company.id, "job", [id]);
  assert.equal(job.title, "After");
});

test("a write over another company's id fails and leaves that record unchanged", async (t) => {
  const { company, assignJob } = await createScenario(t, server);
  const [job] = await findRecords(server.db, company.id, "job", [(await assignJob()).id]);
  const otherCompany = await server.createCompany();
  const version = { entity: "job", record: { ...job, title: "Overwritten" } };

  await assert.rejects(
    changeJobData(server.db, otherCompany.id, (_tx, changes) => changes.write([version])),
    /belongs to another company/,
  );
  assert.deepEqual(await findRecords(server.db, company.id, "job", [job.id]), [job]);
});
