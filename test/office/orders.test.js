import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { addOrder, CABLE } from "../support/fieldWork.js";
import { openNewDesk } from "../support/officeDesk.js";
import { startTestServer } from "../support/server.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

async function sendOrder(phone, fields) {
  const order = await addOrder(phone, fields);
  await phone.records.sendOrder(order.id);
  await phone.syncFully();
  return order;
}

test("sent orders arrive most urgent first, and confirming one shows on the phone", async (t) => {
  const { api, phone, itemsOf } = await openNewDesk(t, server);
  const later = await sendOrder(phone, { neededBy: "2025-02-01" });
  const urgent = await sendOrder(phone, { neededBy: "2025-01-08" });
  const idsOf = async (status) => (await itemsOf("orders", { status })).map(({ id }) => id);
  assert.deepEqual(await idsOf("sent"), [urgent.id, later.id]);

  const confirmed = await api.post(`/office/orders/${urgent.id}/confirm`);
  assert.deepEqual(await api.post(`/office/orders/${urgent.id}/confirm`), confirmed);
  assert.deepEqual([await idsOf("sent"), await idsOf("confirmed")], [[later.id], [urgent.id]]);
  await phone.syncFully();
  const { status, confirmedAt } = await phone.records.get("materialOrder", urgent.id);
  assert.deepEqual([status, confirmedAt], ["confirmed", confirmed.confirmedAt]);
});

test("a draft is not listed and cannot be confirmed", async (t) => {
  const { api, phone, itemsOf } = await openNewDesk(t, server);
  const draft = await addOrder(phone);
  await phone.syncFully();
  assert.deepEqual(await itemsOf("orders"), []);
  await assert.rejects(api.post(`/office/orders/${draft.id}/confirm`), { code: "notFound" });
});

test("an order can still be confirmed once its job is exported", async (t) => {
  const { api, phone, assignJob, sign, exportJobs, detailOf } = await openNewDesk(t, server);
  const job = await assignJob();
  const order = await sendOrder(phone, { jobId: job.id });
  await sign(job);
  await exportJobs([job]);
  assert.equal((await api.post(`/office/orders/${order.id}/confirm`)).status, "confirmed");
  assert.equal((await detailOf(job)).status, "exported");
});

test("an order's CSV sums its articles, in the company's format and with no formula", async (t) => {
  const { api, phone, assignJob } = await openNewDesk(t, server);
  const lines = [CABLE, { text: "=clips", quantity: "3", unit: "pack" }, { ...CABLE, quantity: "0.5" }];
  const order = await sendOrder(phone, { jobId: (await assignJob()).id, lines });
  await api.put("/office/export-format", { separator: "semicolon", decimalMark: "comma" });
  const { content } = await api.get(`/office/orders/${order.id}/csv`);
  assert.deepEqual(content.split("\r\n"), [
    "\ufeffsupplier;article_number;text;quantity;unit;needed_by;deliver_to;job_number",
    ";0110320;NYM-J 3x1,5;12,5;m;2025-01-09;Mill Lane 4;1001",
    `;;"'=clips";3;pack;2025-01-09;Mill Lane 4;1001`,
    "",
  ]);
});
