import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { checkCatalogue, importCatalogue } from "../../dev/demo/masterData.js";
import { createWorkbook } from "../catalogueFiles/support/createWorkbook.js";
import { joinLines, selectFields } from "../catalogueFiles/support/readFiles.js";
import { article, datanormOf, deliveryOf, openOffice } from "../support/masterData.js";
import { startTestServer } from "../support/server.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

/** Returns `[change, articleNo]` for each row of a price list, checked against a catalogue of `storedNumbers`. */
async function listChanges({ storedNumbers, listedNumbers }) {
  const { api } = await openOffice(server);
  await importCatalogue(api, datanormOf(storedNumbers.map((articleNo) => article(articleNo))));
  const content = joinLines(["SKU;Description;Price", ...listedNumbers.map((articleNo) => `${articleNo};Clip;2,00`)]);
  const { samples } = await checkCatalogue(api, deliveryOf("list.csv", content));
  return selectFields(samples, "change", "articleNo").filter(([change]) => change !== "missing");
}

test("a number whose leading zeros a spreadsheet removed updates the stored article", async () => {
  assert.deepEqual(await listChanges({ storedNumbers: ["0017"], listedNumbers: ["17"] }), [["changed", "0017"]]);
});

test("numbers are taken literally in a list that has leading zeros", async () => {
  assert.deepEqual(await listChanges({ storedNumbers: ["0017"], listedNumbers: ["17", "0018"] }), [
    ["new", "0018"],
    ["new", "17"],
  ]);
});

test("an exact number is preferred to one with leading zeros", async () => {
  assert.deepEqual(await listChanges({ storedNumbers: ["017", "17"], listedNumbers: ["17"] }), [["changed", "17"]]);
});

test("leading zeros are not restored if several stored numbers match", async () => {
  assert.deepEqual(await listChanges({ storedNumbers: ["017", "0017"], listedNumbers: ["17"] }), [["new", "17"]]);
});

test("a workbook with an unread list on another sheet cannot be the complete list", async () => {
  const { api } = await openOffice(server);
  const headings = ["SKU", "Description"];
  const workbook = await createWorkbook({ Cables: [headings, ["1", "Cable"]], Boxes: [headings, ["2", "Box"]] });
  assert.equal((await checkCatalogue(api, deliveryOf("list.xlsx", workbook))).canBeCompleteList, false);
});
