import { createCatalogue } from "../database/catalogue/catalogue.js";
import { mergeAfterDownloads } from "../database/catalogue/mergeIndex.js";
import { openMaster } from "../database/master/index.js";
import { openRecords } from "../database/records/openRecords.js";
import { createMasterDownload } from "./masterDownload.js";
import { createSync } from "./sync/createSync.js";

function masterName({ serverAddress, company }) {
  const server = serverAddress.replace(/^\w+:\/\//, "").replace(/[^a-z0-9]+/gi, "-");
  return `master-${server.slice(0, 100)}-${company.id}.db`;
}

// Named by the user alone, so that unsent work follows a server that moves to another address.
const recordsName = ({ user }) => `records-${user.id}.db`;

/** Opens all that the signed-in user works with on this device. */
export async function openWorkspace({ device, account }) {
  const { session } = account.getState();
  const userId = session.user.id;
  const api = account.apiOf(session);

  function getSession() {
    const current = account.getState().session;
    return current?.user.id === userId ? current : session;
  }

  const master = await openMaster(device, masterName(session));
  const opening = openRecords(device, recordsName(session), { getSession, findSite: master.site });
  const { records, drafts, outbox } = await opening.catch(async (error) => {
    await master.close();
    throw error;
  });
  const catalogue = createCatalogue({ master, records });
  const masterDownload = createMasterDownload({ api, master });
  const stopMerging = mergeAfterDownloads(master.db, masterDownload);
  const sync = createSync({ api, device, account, records, outbox, master, masterDownload });

  async function close() {
    await sync.close();
    await masterDownload.stop();
    await stopMerging();
    await catalogue.close();
    await Promise.all([records.db.close(), master.close()]);
  }

  return { userId, records, drafts, sync, master, catalogue, masterDownload, close };
}
