import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { findUpload } from "@voltdocket/server/uploads/store";
import { releaseMasterData } from "../../dev/demo/masterData.js";
import { createWording } from "../../src/locales/wording.js";
import { describeItem } from "../../src/services/sync/describeItems.js";
import { findDifferences } from "../support/agreement.js";
import { openTestAccount } from "../support/companies.js";
import { addLine, addOrder, addTime, addTypedJob, signJob, TYPED_JOB } from "../support/fieldWork.js";
import { addSite } from "../support/officeJobs.js";
import { startRestorableServer } from "../support/restorableServer.js";
import { getLastProblemCode, getPendingCount, listProblems } from "./support/phoneState.js";
import { createScenario } from "./support/scenario.js";

/** A server whose backup holds one job with one line, and two phones of the technician. */
async function createBackedUpJob(t) {
  const server = await startRestorableServer();
  t.after(() => server.stop());
  const scenario = await createScenario(t, server);
  const job = await scenario.assignJob();
  const line = await addLine(scenario.phone, job);
  await scenario.phone.syncFully();
  const otherPhone = await scenario.addPhone();
  await server.createBackup();

  async function restoreAndSignIn() {
    await server.restoreBackup();
    await scenario.signInOffice();
    await scenario.phone.signIn();
    await otherPhone.signIn();
  }

  async function syncAndRestore() {
    await scenario.phone.syncFully();
    await restoreAndSignIn();
    await scenario.phone.syncFully();
  }
  return { ...scenario, server, job, line, otherPhone, restoreAndSignIn, syncAndRestore };
}

const listItemKinds = async (phone) => (await listProblems(phone)).map(({ kind, entity }) => `${kind} ${entity}`);

async function resendLostItems(phone) {
  const lostItems = (await listProblems(phone)).filter((item) => item.kind === "lost");
  await phone.sync.items.sendAgain(lostItems.map((item) => item.id));
  await phone.syncFully();
}

// Each test has its own server, and mostly waits for child processes.
describe("after a restore", { concurrency: 3 }, () => {
  test("the phone offers exactly what the backup lacks, and resending it restores the server", async (t) => {
    const { server, phone, job, line, syncAndRestore, loadJob } = await createBackedUpJob(t);
    await phone.edit("materialLine", line.id, { quantity: "5" });
    const newJob = await addTypedJob(phone);
    await addTime(phone, newJob, "08:00", "09:37");
    await syncAndRestore();
    assert.deepEqual(await listItemKinds(phone), ["lost job", "lost timeEntry", "lost materialLine"]);

    await resendLostItems(phone);
    assert.equal((await loadJob(job)).records.materialLine[0].quantity, "5");
    assert.equal((await loadJob(newJob)).records.timeEntry[0].minutes, 97);
    assert.deepEqual(await findDifferences(server.db, phone), []);
  });

  test("a resent report completes its job again and uploads its PDF", async (t) => {
    const { server, company, phone, job, syncAndRestore, loadJob } = await createBackedUpJob(t);
    const report = await signJob(phone, job.id);
    await syncAndRestore();
    await resendLostItems(phone);

    assert.equal((await loadJob(job)).job.status, "completed");
    assert.equal((await findUpload(server.db, company.id, report.pdfRef)).complete, true);
  });

  test("an order that was sent after the backup is sent again", async (t) => {
    const { office, phone, syncAndRestore } = await createBackedUpJob(t);
    const order = await addOrder(phone);
    await phone.records.sendOrder(order.id);
    await syncAndRestore();
    await resendLostItems(phone);

    assert.equal((await office.get(`/office/orders/${order.id}`)).status, "sent");
  });

  test("a lost delete is offered under the record's name, also by a phone that only pulled its tombstone", async (t) => {
    const { phone, otherPhone, job, line, syncAndRestore, loadJob } = await createBackedUpJob(t);
    await otherPhone.remove("materialLine", line.id);
    await otherPhone.syncFully();
    await syncAndRestore();
    assert.match(describeItem((await listProblems(phone))[0], createWording("en")).title, /NYM-J 3x1,5/);

    await resendLostItems(phone);
    assert.deepEqual((await loadJob(job)).records.materialLine, []);
  });

  test("a late entry that the backup lacks is offered again", async (t) => {
    const { phone, job, exportJob, syncAndRestore, loadJob } = await createBackedUpJob(t);
    await exportJob(job);
    await addLine(phone, job);
    await syncAndRestore();
    await resendLostItems(phone);

    assert.equal((await loadJob(job)).records.materialLine.length, 2);
  });

  test("an unsent edit of a record that the backup lacks is kept", async (t) => {
    const { phone, job, restoreAndSignIn, loadJob } = await createBackedUpJob(t);
    const entry = await addTime(phone, job, "08:00", "09:00");
    await phone.syncFully();
    await phone.edit("timeEntry", entry.id, { note: "Unsent" });
    await restoreAndSignIn();
    await phone.syncFully();
    await resendLostItems(phone);

    assert.equal((await loadJob(job)).records.timeEntry[0].note, "Unsent");
  });

  test("an outdated phone gets a conflict instead of overwriting what another phone has resent", async (t) => {
    const { phone, otherPhone, job, line, syncAndRestore, loadJob } = await createBackedUpJob(t);
    await otherPhone.edit("materialLine", line.id, { quantity: "5" });
    await otherPhone.syncFully();
    await phone.syncFully();
    await phone.edit("materialLine", line.id, { quantity: "6" });
    await syncAndRestore();
    await resendLostItems(phone);

    await otherPhone.syncFully();
    await resendLostItems(otherPhone);
    assert.equal((await loadJob(job)).records.materialLine[0].quantity, "6");
    assert.deepEqual(await listItemKinds(otherPhone), ["conflict materialLine"]);
  });

  test("a record that another phone has resent is no longer offered", async (t) => {
    const { phone, otherPhone, job, syncAndRestore } = await createBackedUpJob(t);
    await addLine(otherPhone, job);
    await otherPhone.syncFully();
    await syncAndRestore();
    await otherPhone.syncFully();
    await resendLostItems(phone);
    await otherPhone.syncFully();

    assert.deepEqual(await listItemKinds(otherPhone), []);
  });

  test("a job whose site the backup lacks fails with siteUnknown, and arrives with its records once fixed", async (t) => {
    const { phone, assignJob, syncAndRestore, loadJob } = await createBackedUpJob(t);
    const newJob = await assignJob();
    await addLine(phone, newJob);
    await syncAndRestore();
    await resendLostItems(phone);
    assert.deepEqual(
      (await listProblems(phone)).map((item) => item.problem.code),
      ["siteUnknown"],
    );

    await phone.edit("job", newJob.id, { ...TYPED_JOB, customerId: null, siteId: null });
    await phone.syncFully();
    assert.equal((await loadJob(newJob)).records.materialLine.length, 1);
  });

  test("records on a job whose assignment the backup lacks arrive once the office assigns it again", async (t) => {
    const { server, company, job, addPhone, updateJob, restoreAndSignIn, loadJob } = await createBackedUpJob(t);
    const colleague = await company.addUser();
    const colleaguePhone = await addPhone(colleague);
    await server.createBackup();
    await updateJob(job, { assignedUserId: colleague.id });
    await colleaguePhone.syncFully();
    await addTime(colleaguePhone, job, "08:00", "09:00");
    await colleaguePhone.syncFully();
    await restoreAndSignIn();
    await colleaguePhone.signIn();
    await colleaguePhone.syncFully();
    await resendLostItems(colleaguePhone);
    assert.deepEqual(await listItemKinds(colleaguePhone), ["failed job", "failed timeEntry"]);

    await updateJob(job, { assignedUserId: colleague.id });
    await colleaguePhone.syncFully();
    assert.equal((await loadJob(job)).records.timeEntry.length, 1);
    assert.deepEqual(await listItemKinds(colleaguePhone), []);
  });

  test("master data is downloaded again although its version number is unchanged", async (t) => {
    const { office, phone, restoreAndSignIn } = await createBackedUpJob(t);
    await addSite(office, { name: "Before restore" });
    await releaseMasterData(office);
    await phone.syncFully();
    await restoreAndSignIn();
    await addSite(office, { name: "After restore" });
    await releaseMasterData(office);
    await phone.syncFully();

    assert.deepEqual(
      (await phone.master.customers()).map(({ name }) => name),
      ["After restore", "Harbour Bakery"],
    );
  });

  test("a phone whose tokens are newer than the backup offers its records after a new sign-in", async (t) => {
    const { server, job, addPhone } = await createBackedUpJob(t);
    const newPhone = await addPhone();
    await addLine(newPhone, job);
    await newPhone.syncFully();
    await server.restoreBackup();
    await newPhone.sync.run();
    assert.equal(getLastProblemCode(newPhone), "signInExpired");

    await newPhone.signIn();
    await newPhone.syncFully();
    assert.deepEqual(await listItemKinds(newPhone), ["lost materialLine"]);
  });

  test("a device that was signed out after the backup stays signed out", async (t) => {
    const { server, office, phone } = await createBackedUpJob(t);
    await office.post(`/office/devices/${phone.session.device.id}/sign-out`);
    await server.restoreBackup();

    await assert.rejects(phone.api.post("/sync", { ops: [] }), { code: "signInExpired" });
  });

  test("an invitation code that was used after the backup does not work again", async (t) => {
    const { server, office } = await createBackedUpJob(t);
    const login = "nina@example.com";
    await office.post("/office/team", { displayName: "Nina Vogt", login, role: "technician" });
    const { code } = await server.outbox.take(login);
    const redeemCode = async () =>
      (await openTestAccount(server.url)).redeemCode({ login, code, password: "blue cable ladder" });
    await server.createBackup();
    await redeemCode();
    await server.restoreBackup();

    await assert.rejects(redeemCode(), { code: "wrongCode" });
  });

  test("without the admin command, a phone whose cursor is ahead of the server keeps its queue", async (t) => {
    const { server, phone, job } = await createBackedUpJob(t);
    await addLine(phone, job);
    await phone.syncFully();
    await addLine(phone, job);
    await server.restoreBackup({ skipAdminCommand: true });
    await phone.sync.run();

    assert.deepEqual([getLastProblemCode(phone), getPendingCount(phone)], ["restoreUnfinished", 1]);
  });
});
