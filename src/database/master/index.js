import { createStore } from "../../utils/store.js";
import { openDatabase } from "../connection.js";
import { beginRecovery, readPosition, retireUnconfirmed, savePage } from "./deliveries.js";
import { directoryOf } from "./directory.js";
import { MASTER_MIGRATIONS } from "./migrations.js";

/** The phone's copy of what the office has released. Only the download writes to it. */
export async function openMaster(device, name) {
  const db = await openDatabase(device, name, MASTER_MIGRATIONS);
  // A power cut may then lose the last pages, with their position. They are simply downloaded again.
  await db.exec("PRAGMA synchronous = NORMAL");
  // Consecutive download pages update the same index pages. A 16 MB cache and a 32 MB WAL write each of them less often.
  await db.exec("PRAGMA cache_size = -16000; PRAGMA wal_autocheckpoint = 8000");
  const changes = createStore({});

  return {
    db,
    ...directoryOf(db),
    receivedVersion: async () => (await readPosition(db)).version,
    subscribe: changes.subscribe,
    close: db.close,

    position: () => readPosition(db),
    savePage: (page, position) => savePage(db, page, position),
    beginRecovery: () => beginRecovery(db),
    retireUnconfirmed: () => retireUnconfirmed(db),
    announceChanges: () => changes.setState({}),
  };
}
