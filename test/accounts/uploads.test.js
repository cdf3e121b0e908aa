import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { after, before, test } from "node:test";
import { Problem } from "@voltdocket/domain/problem";
import { deleteAbandonedUploads, findUpload, saveUpload, streamUpload } from "@voltdocket/server/uploads/store";
import { downloadFile, uploadFile } from "../../src/services/upload.js";
import { startTestServer } from "../support/server.js";

const KB = 1024;

let server;
let company;
let office;
let technician;
before(async () => {
  server = await startTestServer();
  company = await server.createCompany();
  office = (await company.office.signIn()).api;
  technician = (await company.technician.signIn()).api;
});
after(() => server.stop());

function newUpload(size, purpose = "report") {
  const bytes = randomBytes(size);
  const file = { name: "Prüfung 1.pdf", size, read: async (start, length) => bytes.subarray(start, start + length) };
  return { id: randomUUID(), purpose, file, bytes };
}

const stored = ({ id }) => buffer(streamUpload(server.db, company.id, id));
const assertArrived = async (upload) => assert.ok(upload.bytes.equals(await stored(upload)));

/** A client whose parts pass through `link(send, bytes)`. */
const over = (link, api = technician) => ({
  put: (path, body) => (path.includes("/parts/") ? link(() => api.put(path, body), body) : api.put(path, body)),
});
const losingReplies = (api) => over((send) => send().then(() => Promise.reject(new Problem("unreachable"))), api);

test("a file arrives and comes back unchanged, whatever its size", async () => {
  for (const size of [0, 1, 64 * KB, 3000 * KB + 7]) {
    const upload = newUpload(size, "catalogue");
    const progress = [];
    await uploadFile(office, upload, { onProgress: (step) => progress.push(step) });

    await assertArrived(upload);
    assert.ok(upload.bytes.equals(await downloadFile(office, upload.id)));
    assert.deepEqual(progress.at(-1), { done: size, total: size });
  }
});

test("an interrupted upload goes on where the server stands, and cannot be read before it is whole", async () => {
  const upload = newUpload(300 * KB);
  await assert.rejects(uploadFile(losingReplies(), upload), { code: "unreachable" });
  await assert.rejects(downloadFile(office, upload.id), { code: "uploadIncomplete" });
  await assert.rejects(stored(upload), { code: "uploadIncomplete" });

  let sent = 0;
  const counting = over((send, bytes) => send().finally(() => (sent += bytes.length)));
  await uploadFile(counting, upload);
  await uploadFile(counting, upload);

  assert.equal(sent, (300 - 64) * KB);
  await assertArrived(upload);
});

test("parts that arrive twice are stored once", async () => {
  const upload = newUpload(500 * KB);
  await uploadFile(
    over(async (send) => (await Promise.all([send(), send()]))[0]),
    upload,
  );
  await assertArrived(upload);
});

test("parts shrink until they fit the timeout, and a dead link ends the attempt", async () => {
  const carrying = (most) =>
    over((send, bytes) =>
      bytes.length > most ? Promise.reject(new Problem("unreachable", { timedOut: true })) : send(),
    );
  const upload = newUpload(100 * KB);

  await assert.rejects(uploadFile(carrying(0), upload), { code: "unreachable" });
  await uploadFile(carrying(20 * KB), upload);

  await assertArrived(upload);
  assert.ok(upload.bytes.equals(await downloadFile(technician, upload.id)));
});

test("a file or part past its limit is refused before anything is stored", async () => {
  const id = randomUUID();
  const huge = { name: "scan.pdf", size: 20 * KB * KB + 1 };
  const tooLarge = { code: "uploadTooLarge", params: { name: "scan.pdf", megabytes: 20 } };
  await assert.rejects(uploadFile({}, { id, purpose: "report", file: huge }), tooLarge);
  await assert.rejects(technician.put(`/uploads/${id}`, { ...huge, purpose: "report" }), tooLarge);

  await technician.put(`/uploads/${id}`, { name: "small.pdf", size: 10, purpose: "report" });
  const sendPart = (body) => technician.put(`/uploads/${id}/parts/0`, body);
  await assert.rejects(sendPart(new Uint8Array(11)), { code: "uploadChanged" });
  await assert.rejects(sendPart({ length: 10 }), { code: "unreadableRequest" });
  assert.equal((await findUpload(server.db, company.id, id)).received, 0);
});

test("a technician sends only reports, and reads and continues only their own", async () => {
  const colleague = (await (await company.addUser()).signIn()).api;
  const report = newUpload(KB);
  await uploadFile(technician, report);

  await assert.rejects(uploadFile(technician, newUpload(KB, "catalogue")), { status: 403 });
  await assert.rejects(uploadFile(technician, newUpload(KB, "customers")), { status: 403 });
  await assert.rejects(downloadFile(colleague, report.id), { code: "notFound" });
  await assert.rejects(uploadFile(colleague, report), { code: "notFound" });
  await assert.rejects(colleague.put(`/uploads/${report.id}/parts/0`, report.bytes), { code: "notFound" });
});

test("a whole file is never replaced, but an unfinished one is", async () => {
  const first = newUpload(100 * KB);
  const second = { ...newUpload(90 * KB), id: first.id };
  await assert.rejects(uploadFile(losingReplies(), first));

  await uploadFile(technician, second);

  await assert.rejects(uploadFile(technician, first), { code: "uploadChanged" });
  await assertArrived(second);
});

test("after two weeks, unfinished files and import files go, while reports and exports stay", async () => {
  const old = {
    report: newUpload(KB),
    unfinished: newUpload(100 * KB),
    catalogue: newUpload(KB, "catalogue"),
    export: newUpload(2500 * KB, "export"),
  };
  await uploadFile(technician, old.report);
  await assert.rejects(uploadFile(losingReplies(), old.unfinished));
  await uploadFile(office, old.catalogue);
  await saveUpload(server.db, { ...old.export, companyId: company.id, userId: company.office.id, name: "export.zip" });
  await server.db.run("UPDATE uploads SET updated_at = now() - interval '15 days'");
  const recent = newUpload(100 * KB, "catalogue");
  await assert.rejects(uploadFile(losingReplies(office), recent));

  await deleteAbandonedUploads(server.db);

  const kept = [];
  for (const [name, { id }] of Object.entries({ ...old, recent })) {
    if (await findUpload(server.db, company.id, id)) kept.push(name);
  }
  assert.deepEqual(kept, ["report", "export", "recent"]);
  await assertArrived(old.export);
});
