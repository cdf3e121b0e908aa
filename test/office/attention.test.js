import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { addLine, addTime, addTypedJob } from "../support/fieldWork.js";
import { openNewDesk } from "../support/officeDesk.js";
import { addSite } from "../support/officeJobs.js";
import { openPhone } from "../support/phone.js";
import { startTestServer } from "../support/server.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

/** A job with one line, exported while its phone was not listening. */
async function exportedBehindItsBack(t) {
  const desk = await openNewDesk(t, server);
  const [job, next] = [await desk.assignJob(), await desk.assignJob()];
  const line = await addLine(desk.phone, job);
  await desk.sign(job);
  await desk.exportJobs([job]);

  async function deliver() {
    await desk.phone.syncFully();
    return (await desk.itemsOf("attention")).flatMap((item) => item.lateEntries);
  }
  const move = (entry, target, consent) =>
    desk.api.post(`/office/late-entries/${entry.id}/move`, { jobId: target.id, ...consent });
  return { ...desk, job, next, line, deliver, move };
}

test("pricing and linking empty the list and leave the signature standing, also on the phone", async (t) => {
  const { api, phone, sign, itemsOf, detailOf } = await openNewDesk(t, server);
  const job = await addTypedJob(phone);
  const line = await addLine(phone, job);
  await addLine(phone, job, { materialId: 1, price: "4.10", priceKind: "net" });
  await sign(job);
  const [listed] = await itemsOf("attention");
  assert.deepEqual(
    [listed.siteId, listed.customerName, listed.unpricedLines.map(({ id }) => id)],
    [null, "Ada Marsh", [line.id]],
  );

  await api.patch(`/office/jobs/${job.id}`, { siteId: (await addSite(api)).id });
  assert.equal((await itemsOf("attention")).length, 1);
  await api.put(`/office/jobs/${job.id}/prices`, { lineIds: [line.id], unit: "m", price: "85,5", priceBasis: 100 });
  assert.deepEqual(await itemsOf("attention"), []);
  assert.equal((await detailOf(job)).status, "completed");
  await phone.syncFully();
  assert.equal((await phone.records.get("materialLine", line.id)).price, "85.50");
  assert.equal((await phone.records.get("job", job.id)).status, "completed");
});

test("a price lands only on the job's own line, in the unit that the office saw", async (t) => {
  const { api, phone, next, line: exportedLine } = await exportedBehindItsBack(t);
  const line = await addLine(phone, next, { unit: "roll" });
  await phone.syncFully();
  for (const { id } of [line, exportedLine]) {
    await assert.rejects(api.put(`/office/jobs/${next.id}/prices`, { lineIds: [id], unit: "m", price: "1" }), {
      code: "lineChangedMeanwhile",
    });
  }
});

test("a late record is moved to another job once, and billed there", async (t) => {
  const { phone, job, next, deliver, move, assignJob, sign, exportJobs, contentsOf, detailOf } =
    await exportedBehindItsBack(t);
  const time = await addTime(phone, job, "13:00", "13:25", "travel");
  const [late] = await deliver();
  assert.deepEqual([late.change, late.userName], ["new", "Tom Weber"]);

  await assert.rejects(move(late, job), { code: "jobLocked" });
  await Promise.all([move(late, next), move(late, next)]);
  await assert.rejects(move(late, await assignJob()), { code: "lateEntryAlreadyMoved" });
  assert.deepEqual(await deliver(), []);
  assert.equal((await detailOf(job)).lateEntries[0].movedToJobNumber, next.number);
  assert.equal((await phone.records.get("timeEntry", time.id)).jobId, next.id);

  await sign(next);
  const { rows } = await contentsOf(await exportJobs([next]));
  assert.deepEqual(
    rows("invoice-lines").map((row) => [row.kind, row.person, row.quantity]),
    [["travel", "Tom Weber", "25"]],
  );
});

test("moving a late record onto a signed job needs consent, and reopens it", async (t) => {
  const { phone, job, next, deliver, move, sign, detailOf } = await exportedBehindItsBack(t);
  await addLine(phone, job);
  const [late] = await deliver();
  await sign(next);

  await assert.rejects(move(late, next), { code: "wouldVoidSignature" });
  assert.deepEqual((await detailOf(next)).records.materialLine, []);
  await move(late, next, { voidSignature: true });
  assert.equal((await detailOf(next)).status, "in_progress");
});

test("a late time is not moved while it runs, nor over another of that person's times", async (t) => {
  const { company, phone, job, next, deliver, move } = await exportedBehindItsBack(t);
  await addTime(phone, job, "13:00", "14:00");
  await addTime(phone, job, "16:00", null, "travel");
  const tablet = await openPhone(server, company.technician);
  t.after(() => tablet.close());
  await tablet.syncFully();
  await addTime(tablet, next, "13:30", "15:00");
  await tablet.syncFully();

  const lateEntries = await deliver();
  const ofType = (type) => lateEntries.find(({ payload }) => payload.type === type);
  await assert.rejects(move(ofType("work"), next), { code: "lateTimeOverlaps", params: { number: next.number } });
  await assert.rejects(move(ofType("travel"), next), { code: "lateTimerRunning" });
});

for (const [change, correct] of Object.entries({
  edit: (phone, line) => phone.edit("materialLine", line.id, { quantity: "15" }),
  delete: (phone, line) => phone.remove("materialLine", line.id),
})) {
  test(`a late ${change} is shown as a correction, and is never billed again`, async (t) => {
    const { api, phone, job, next, line, deliver, move, exportJobs, detailOf, itemsOf } =
      await exportedBehindItsBack(t);
    await correct(phone, line);
    const [late] = await deliver();
    assert.deepEqual(
      [late.change, late.payload.quantity, late.exportedRecord?.quantity],
      change === "edit" ? ["edit", "15", "12"] : ["delete", "12", undefined],
    );
    await assert.rejects(move(late, next), { code: "lateEntryNotMovable" });
    await assert.rejects(exportJobs([job]), { code: "jobAlreadyExported" });

    await api.post(`/office/late-entries/${late.id}/settle`);
    assert.deepEqual(await itemsOf("attention"), []);
    const { records, lateEntries } = await detailOf(job);
    assert.deepEqual([records.materialLine[0].quantity, lateEntries.length], ["12", 1]);
  });
}

test("a moved late entry cannot be reopened", async (t) => {
  const { api, phone, job, next, deliver, move } = await exportedBehindItsBack(t);
  await addLine(phone, job);
  const [entry] = await deliver();
  await move(entry, next);
  await assert.rejects(api.post(`/office/late-entries/${entry.id}/reopen`), { code: "lateEntryAlreadyMoved" });
});
