import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, describe, test } from "node:test";
import { releaseMasterData } from "../../dev/demo/masterData.js";
import { createTransport } from "../../src/services/transport.js";
import { openTestAccount } from "../support/companies.js";
import { CABLE } from "../support/fieldWork.js";
import { startMemoryBackend } from "../support/memoryBackend/index.js";
import { addJob, addSite } from "../support/officeJobs.js";
import { startTestServer } from "../support/server.js";
import {
  buildDelete,
  buildInsert,
  buildJobInsert,
  buildLineInsert,
  buildUpdate,
  getOutcomes,
  pullRecord,
  pushOps,
} from "./support/ops.js";

const BACKENDS = { "real server": startTestServer, "in-memory backend": startMemoryBackend };

const send = createTransport();
const buildOrderInsert = () =>
  buildInsert("materialOrder", { deliveryAddress: "Depot", neededBy: "2025-01-09", lines: [CABLE] });

for (const [name, startBackend] of Object.entries(BACKENDS)) {
  describe(name, () => {
    let backend;
    before(async () => (backend = await startBackend()));
    after(() => backend.stop());

    const sendPost = (path, body, token) => send({ serverAddress: backend.url, method: "POST", path, body, token });

    async function signIn(user) {
      const account = await openTestAccount(backend.url);
      await account.signIn(user);
      return { api: account.api, ...account.getState() };
    }

    async function createSession(role = "technician", companyOptions = {}) {
      const company = await backend.createCompany(companyOptions);
      return { company, ...(await signIn(company[role])) };
    }

    test("login returns the user, the role and the licence", async () => {
      const { company, session } = await createSession("technician", { licence: "unlicensed" });
      const { id, login, displayName } = company.technician;

      assert.deepEqual(session.user, { id, login, displayName, role: "technician" });
      assert.deepEqual(session.licence, { state: "unlicensed", trialEndsAt: null });
    });

    test("login with a wrong password gets 401", async () => {
      const { technician } = await backend.createCompany();

      await assert.rejects(signIn({ ...technician, password: "wrong password" }), { status: 401, code: "wrongLogin" });
    });

    test("refresh returns a valid token", async () => {
      const { tokens, session } = await createSession();
      const { token } = await sendPost("/auth/refresh", { refreshToken: tokens.refreshToken });

      assert.equal((await sendPost("/sync", {}, token)).user.id, session.user.id);
    });

    test("unknown tokens get 401", async () => {
      await assert.rejects(sendPost("/sync", {}, "unknown"), { status: 401, code: "notSignedIn" });
      await assert.rejects(sendPost("/auth/refresh", { refreshToken: "unknown" }), {
        status: 401,
        code: "signInExpired",
      });
    });

    test("master data is delivered only after a release, and only once", async () => {
      const { api } = await createSession("office");
      const site = await addSite(api);
      assert.equal(await api.get("/master", { since: 0 }), null);

      await releaseMasterData(api);
      const page = await api.get("/master", { since: 0 });
      assert.deepEqual([page.version, page.records.sites[0].id, page.next], [1, site.id, null]);
      assert.equal(await api.get("/master", { since: 1 }), null);
    });

    test("a sync response has exactly the documented fields", async () => {
      const { api } = await createSession();
      const expected = [
        "changes",
        "cursor",
        "epoch",
        "leftJobIds",
        "licence",
        "masterDataVersion",
        "more",
        "results",
        "user",
      ];

      assert.deepEqual(Object.keys(await api.post("/sync", {})).sort(), expected);
    });

    test("each accepted op increments the rev", async () => {
      const { api } = await createSession();
      const insert = buildJobInsert();
      const results = await pushOps(api, [insert, buildUpdate(insert, 1, { title: "Edited" })]);

      assert.deepEqual(
        results.map(({ status, rev }) => `${status} ${rev}`),
        ["ok 1", "ok 2"],
      );
    });

    test("an outdated rev gets a conflict with the current record", async () => {
      const { api } = await createSession();
      const insert = buildJobInsert();
      await pushOps(api, [insert, buildUpdate(insert, 1, { title: "First" })]);
      const [{ status, record }] = await pushOps(api, [buildUpdate(insert, 1, { title: "Second" })]);

      assert.deepEqual([status, record.title, record.rev], ["conflict", "First", 2]);
    });

    test("an invalid op gets an error with a message, and the rest are applied", async () => {
      const { api } = await createSession();
      const results = await pushOps(api, [buildJobInsert({ title: "" }), buildJobInsert()]);

      assert.deepEqual(getOutcomes(results), ["required", "ok"]);
      assert.deepEqual([results[0].status, results[0].field, typeof results[0].message], ["error", "title", "string"]);
    });

    test("a replayed op gets its first result and is not applied again", async () => {
      const { api } = await createSession();
      const insert = buildJobInsert();
      const [firstResult] = await pushOps(api, [insert, buildUpdate(insert, 1, { title: "Edited" })]);

      assert.deepEqual(await pushOps(api, [insert, insert]), [firstResult, firstResult]);
      assert.equal((await pullRecord(api, insert.recordId)).title, "Edited");
    });

    test("an op whose job is missing is accepted once the job has arrived", async () => {
      const { api } = await createSession();
      const job = buildJobInsert();
      const line = buildLineInsert(job.recordId);
      const [{ code, retry }] = await pushOps(api, [line]);

      assert.deepEqual([code, retry], ["jobMissing", true]);
      assert.deepEqual(getOutcomes(await pushOps(api, [job, line])), ["ok", "ok"]);
    });

    test("a delete leaves a tombstone with a rev", async () => {
      const { api } = await createSession();
      const insert = buildOrderInsert();
      await pushOps(api, [insert]);
      await pushOps(api, [buildDelete(insert, 1)]);

      const { deleted, rev, lines } = await pullRecord(api, insert.recordId);
      assert.deepEqual([deleted, rev, lines], [true, 2, undefined]);
    });

    test("the cursor pages through each change once", async () => {
      const { api } = await createSession();
      const inserts = [buildJobInsert(), buildJobInsert(), buildJobInsert()];
      await pushOps(api, inserts);
      const first = await api.post("/sync", { limit: 2 });
      const second = await api.post("/sync", { limit: 2, cursor: first.cursor });

      assert.deepEqual([first.more, second.more], [true, false]);
      assert.deepEqual(
        [...first.changes, ...second.changes].map(({ record }) => record.id),
        inserts.map((op) => op.recordId),
      );
    });

    test("sending an order is idempotent", async () => {
      const { api } = await createSession();
      const insert = buildOrderInsert();
      await pushOps(api, [insert]);
      const sent = await api.post(`/orders/${insert.recordId}/send`, { rev: 1 });

      assert.equal(sent.status, "sent");
      assert.deepEqual(await api.post(`/orders/${insert.recordId}/send`, { rev: 1 }), sent);
    });

    test("sending an order at an outdated rev is rejected", async () => {
      const { api } = await createSession();
      const insert = buildOrderInsert();
      await pushOps(api, [insert, buildUpdate(insert, 1, { deliveryAddress: "Yard" })]);

      await assert.rejects(api.post(`/orders/${insert.recordId}/send`, { rev: 1 }), { code: "orderChanged" });
    });

    test("an assigned job is pulled with its customer's name", async () => {
      const { api: office, company } = await createSession("office");
      const job = await addJob(office, { assignedUserId: company.technician.id });
      const { api } = await signIn(company.technician);

      const { status, customerName } = await pullRecord(api, job.id);
      assert.deepEqual([status, customerName], ["open", "Harbour Bakery"]);
    });

    test("office routes answer the office, and give a technician 403", async () => {
      const { api: office, company } = await createSession("office");
      const { api } = await signIn(company.technician);

      for (const path of ["/office/licence", "/office/release", "/office/export-queue"]) {
        await assert.doesNotReject(office.get(path));
        await assert.rejects(api.get(path), { status: 403, code: "officeOnly" });
      }
    });

    test("export is rejected for an unlicensed company", async () => {
      const { api } = await createSession("office", { licence: "unlicensed" });

      await assert.rejects(api.post("/office/exports", { id: randomUUID(), jobIds: [randomUUID()] }), {
        code: "exportNeedsLicence",
      });
    });
  });
}
