import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { acceptImport, awaitImport, checkCatalogue, importCatalogue, startImport } from "../../dev/demo/masterData.js";
import { article, datanormOf, deliveryOf, openOffice, waitUntil, withTablesHeld } from "../support/masterData.js";
import { startTestServer } from "../support/server.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const untilCleared = ({ id: companyId }, importId) =>
  waitUntil(async () => {
    const sql = "SELECT 1 FROM uploads WHERE company_id = $1 UNION SELECT 1 FROM import_changes WHERE import_id = $2";
    return (await server.db.get(sql, [companyId, importId])) === null;
  });

test("a question must be answered, and the answer is remembered for that supplier alone", async () => {
  const { api, findArticle } = await openOffice(server);
  const listOf = (price, fields) =>
    deliveryOf("list.csv", `Article number;Description;Price\n1;Cabinet;${price}\n`, fields);
  const { id, summary } = await checkCatalogue(api, listOf("1.234"));
  assert.deepEqual(
    summary.questions.map(({ option }) => option),
    ["decimalMark"],
  );
  await assert.rejects(acceptImport(api, id), { code: "importNotChecked" });

  await api.post(`/office/imports/${id}/read`, { options: { decimalMark: "," } });
  assert.equal((await awaitImport(api, id)).samples[0].price, "1234.00");
  await acceptImport(api, id);
  await importCatalogue(api, listOf("1.250"));
  assert.equal((await findArticle("1")).price, "1250.00");
  assert.equal((await checkCatalogue(api, listOf("1.250", { supplier: "South" }))).summary.questions.length, 1);
});

test("a file that is no catalogue fails with a sentence, and changes nothing", async () => {
  const { api, overview } = await openOffice(server);
  const { id, state, problem, supplierId } = await checkCatalogue(api, deliveryOf("letter.pdf", "%PDF-1.7\0\0\0"));
  assert.deepEqual([state, problem.code, (await overview()).isWaiting], ["failed", "notACatalogue", false]);
  await assert.rejects(acceptImport(api, id), { code: "importNotChecked" });
  await assert.rejects(api.post("/office/imports", { supplierId, uploadIds: [randomUUID()] }), {
    code: "importFilesMissing",
  });
});

test("using an import twice applies it once, and its files are then removed", async () => {
  const { api, articles, company } = await openOffice(server);
  const { id } = await checkCatalogue(api, datanormOf([article("1")]));
  assert.deepEqual(
    (await api.get("/office/imports")).items.map((open) => open.id),
    [id],
  );
  await Promise.all([acceptImport(api, id), acceptImport(api, id)]);

  assert.deepEqual([(await articles()).length, (await api.get("/office/imports")).items], [1, []]);
  await assert.rejects(api.delete(`/office/imports/${id}`), { code: "importClosed" });
  await untilCleared(company, id);
});

test("an edit between check and use is not overwritten unseen", async () => {
  const { api, editArticle, findArticle } = await openOffice(server);
  await importCatalogue(api, datanormOf([article("1")]));
  const { id } = await checkCatalogue(api, datanormOf([article("1", { price: "2.00" })]));
  await editArticle("1", { price: "9", ean: "4000000000013" });

  const { state, wasCheckedAgain, samples } = await acceptImport(api, id);
  assert.deepEqual([state, wasCheckedAgain, samples[0].old.price], ["checked", true, "9.00"]);
  await acceptImport(api, id);
  const { price, ean } = await findArticle("1");
  assert.deepEqual([price, ean], ["2.00", "4000000000013"]);
});

test("cancelling stops the reading", async () => {
  const { api, company } = await openOffice(server);
  const id = await withTablesHeld(server.db, ["import_unreadable_rows"], async (untilStuck) => {
    const started = await startImport(api, datanormOf([article("1")]));
    await untilStuck();
    return (await api.delete(`/office/imports/${started.id}`)).id;
  });
  await untilCleared(company, id);
  assert.equal((await awaitImport(api, id)).state, "cancelled");
  await assert.rejects(acceptImport(api, id), { code: "importClosed" });
});

test("cancelling an import that is half applied takes all of it back", async () => {
  const { api, articles, overview } = await openOffice(server);
  const { id } = await checkCatalogue(
    api,
    datanormOf([article("1", { group: { mainCode: "1", mainName: "Cables" } })]),
  );
  await withTablesHeld(server.db, ["articles"], async (untilStuck) => {
    await api.post(`/office/imports/${id}/use`, {});
    await untilStuck();
    await api.delete(`/office/imports/${id}`);
    await untilStuck(0);
  });
  assert.deepEqual([await articles(), (await overview()).isWaiting], [[], false]);
});
