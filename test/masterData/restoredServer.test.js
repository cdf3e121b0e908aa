import assert from "node:assert/strict";
import { test } from "node:test";
import { addCustomer, importCatalogue } from "../../dev/demo/masterData.js";
import { createCatalogue } from "../../src/database/catalogue/catalogue.js";
import { createMasterDownload } from "../../src/services/masterDownload.js";
import { NO_RECORDS } from "../support/catalogue.js";
import { article, assertEqualToServer, datanormOf, openMasterPhone, openOffice } from "../support/masterData.js";
import { startTestServer } from "../support/server.js";

test("after a restore the phone stays usable and ends equal to the server, though ids were given out again", async (t) => {
  // A second database is a restored one at its worst: the same ids and versions stand for other things.
  const servers = [await startTestServer(), await startTestServer()];
  t.after(() => Promise.all(servers.map((server) => server.stop())));
  const [lost, restored] = await Promise.all(servers.map(openOffice));
  const kept = await addCustomer(lost.api, { name: "Kept", sites: [{ label: "In the backup" }] });
  await addCustomer(restored.api, kept);
  await lost.release();
  const { sites } = await addCustomer(lost.api, { name: "Lost", sites: [{ label: "After the backup" }] });
  await importCatalogue(lost.api, datanormOf(["1", "2", "3"].map((number) => article(number, { text: "Cable" }))));
  await importCatalogue(restored.api, datanormOf([article("3", { text: "Socket" })]));
  const { master, download } = await openMasterPhone(lost.api);
  await download.catchUp(await lost.release());

  await download.restart();
  assert.deepEqual([await master.receivedVersion(), (await master.sites()).length], [0, 2]);
  await createMasterDownload({ api: restored.api, master }).catchUp(await restored.release());

  await assertEqualToServer(master, servers[1].db, restored.company.id);
  assert.equal((await master.site(sites[0].id)).label, "After the backup");
  const catalogue = createCatalogue({ master, records: NO_RECORDS });
  assert.equal((await catalogue.search("socket")).articles.length, 1);
  assert.deepEqual((await catalogue.search("cable")).articles, []);
  assert.equal((await master.position()).isRecovering, 0);
});
