import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { addLine } from "../support/fieldWork.js";
import { openNewDesk } from "../support/officeDesk.js";
import { startTestServer } from "../support/server.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

/** A synced job with 12 m of an article at a net price of 50.00 per 100 m. */
async function createNetPricedLine(t) {
  const desk = await openNewDesk(t, server);
  const job = await desk.assignJob();
  const line = await addLine(desk.phone, job, { materialId: 1, price: "50.00", priceBasis: 100, priceKind: "net" });
  await desk.phone.syncFully();

  async function setPrices(prices) {
    await desk.api.put(`/office/jobs/${job.id}/prices`, { lineIds: [line.id], unit: "m", priceBasis: 100, ...prices });
    await desk.phone.syncFully();
  }

  async function exportTotals() {
    await desk.sign(job);
    const { rows } = await desk.contentsOf(await desk.exportJobs([job]));
    const [row] = rows("invoice-lines");
    return { total: row.total, costTotal: row.cost_total };
  }

  return { phone: desk.phone, line, setPrices, exportTotals };
}

test("a line is exported with both its selling price and its cost", async (t) => {
  const { setPrices, exportTotals } = await createNetPricedLine(t);
  await setPrices({ price: "85", costPrice: "50" });

  assert.deepEqual(await exportTotals(), { total: "10.20", costTotal: "6.00" });
});

test("a cost alone is never exported as a selling price", async (t) => {
  const { setPrices, exportTotals } = await createNetPricedLine(t);
  await setPrices({ costPrice: "60" });

  assert.deepEqual(await exportTotals(), { total: "", costTotal: "7.20" });
});

test("an empty costPrice removes the cost", async (t) => {
  const { setPrices, exportTotals } = await createNetPricedLine(t);
  await setPrices({ price: "85", costPrice: "50" });
  await setPrices({ price: "85", costPrice: "" });

  assert.deepEqual(await exportTotals(), { total: "10.20", costTotal: "" });
});

test("a cost per metre does not apply after the technician changes the unit", async (t) => {
  const { phone, line, setPrices, exportTotals } = await createNetPricedLine(t);
  await setPrices({ price: "85", costPrice: "50" });
  await phone.edit("materialLine", line.id, { unit: "roll" });

  assert.equal((await exportTotals()).costTotal, "");
});

test("a request with neither price is refused", async (t) => {
  const { setPrices } = await createNetPricedLine(t);

  await assert.rejects(setPrices({}), { code: "required", field: "price" });
});
