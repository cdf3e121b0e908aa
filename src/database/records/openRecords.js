import { createStore } from "../../utils/store.js";
import { openDatabase } from "../connection.js";
import { MIGRATIONS } from "./migrations/index.js";
import { createOutbox } from "./outbox.js";
import { countQueue } from "./queue.js";
import { readColumns, tablesOn } from "./tables.js";
import { queueOrderSend, writeChanges } from "./write.js";

/** Never gives the same instant twice, so that records saved together keep their order on every device. */
function createClock() {
  let last = 0;
  return () => new Date((last = Math.max(Date.now(), last + 1))).toISOString();
}

const createDrafts = (tables) => ({
  get: async (key) => JSON.parse((await tables.find("drafts", key))?.typed ?? "null"),
  set: (key, values) => tables.put("drafts", [{ id: key, typed: JSON.stringify(values) }]),
  remove: (key) => tables.remove("drafts", [key]),
});

/** Opens one user's records with their queue and drafts. `findSite(id)` looks a site up in the master data. */
export async function openRecords(device, name, { getSession, findSite }) {
  const db = await openDatabase(device, name, MIGRATIONS);
  const columns = await readColumns(db);
  const tables = tablesOn(db, columns);
  const counts = createStore(await countQueue(tables));
  const lastChange = createStore({ origin: null });
  const nextInstant = createClock();

  const announce = (origin) => lastChange.setState({ origin });
  const context = () => ({ session: getSession(), findSite, nextInstant });
  const inTransaction = (work) =>
    db.transaction((statements) => work({ ...tablesOn(statements, columns), newId: () => device.randomId() }));

  /** Listeners hear whether the "user" or the "server" made the change. With no origin they are not told. */
  async function change(origin, work) {
    const [result, newCounts] = await inTransaction(async (tx) => [await work(tx), await countQueue(tx)]);
    counts.setState(newCounts);
    if (origin) announce(origin);
    return result;
  }

  const records = {
    db,
    userId: getSession().user.id,
    subscribe: lastChange.subscribe,
    get: tables.find,
    select: tables.select,
    ofJob: (jobId) => inTransaction((tx) => tx.ofJob(jobId)),
    waitingFiles: () => tables.select("files", "WHERE state = 'pending' ORDER BY rowid"),
    /**
     * The one write path. Takes `[{ entity, id, fields } | { entity, id, remove: true }]`, and gives the `saved`
     * records and the changes that `undo` it. `files` are uploaded behind their report, and `protectSignature`
     * refuses a change that would reopen a completed job.
     */
    write: (changes, options) => change("user", (tx) => writeChanges(tx, changes, context(), options)),
    sendOrder: (id) => change("user", (tx) => queueOrderSend(tx, id)),
  };

  const outbox = createOutbox({ tables, inTransaction, change, announce, counts, records });
  return { records, drafts: createDrafts(tables), outbox };
}
