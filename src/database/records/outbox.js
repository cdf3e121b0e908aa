import { sendableFiles, takeBatch } from "./batches.js";
import { discard, sendAgain, setNoticeOpen } from "./decisions.js";
import { applyPage } from "./pull.js";
import { applyRestoreChecks, beginRestore, nextRestoreChecks } from "./restore.js";
import { applyResults, applySendResult } from "./results.js";
import { listProblems, listWaiting, versionToUse } from "./syncItems.js";

/** The queue as the sync engine and the Sync tab use it. Each method is one transaction. */
export function createOutbox({ tables, inTransaction, change, announce, counts, records }) {
  const dismiss = (id) => change("user", (tx) => setNoticeOpen(tx, id, false));

  /** Writes the user's version of a conflict. A `write` that gives null was called off, and the conflict stays. */
  async function preferMine({ id, entity, record, wasToBeSent }, write = records.write) {
    const fields = versionToUse(entity, record, await records.get(entity, record.id));
    if (!(await write([{ entity, id: record.id, fields, remove: record.deleted }]))) return;
    if (wasToBeSent) await records.sendOrder(record.id);
    await dismiss(id);
  }

  async function applyReply(reply) {
    const hiddenCount = await change(null, async (tx) => {
      await applyResults(tx, reply.results);
      return applyPage(tx, reply);
    });
    // An idle sync makes no screen read its data again.
    if (hiddenCount + reply.results.length + reply.changes.length > 0) announce("server");
  }

  return {
    counts,
    position: async () => (await tables.select("sync_state"))[0],
    takeBatch: (limits) => inTransaction((tx) => takeBatch(tx, limits)),
    applyReply,
    applySendResult: (opId, outcome) => change("server", (tx) => applySendResult(tx, opId, outcome)),

    sendableFiles: () => sendableFiles(tables),
    saveFile: (file) => change("server", (tx) => tx.put("files", [file])),
    forgetFile: (file) => change("server", (tx) => tx.remove("files", [file.id])),

    beginRestore: (epoch) => inTransaction((tx) => beginRestore(tx, epoch)),
    nextRestoreChecks: (count) => nextRestoreChecks(tables, count),
    applyRestoreChecks: (checks, reply) =>
      change("server", (tx) => applyRestoreChecks(tx, checks, reply, records.userId)),

    items: {
      waiting: (limit = 20) => inTransaction((tx) => listWaiting(tx, limit)),
      problems: () => inTransaction(listProblems),
      dismiss,
      reopen: (id) => change("user", (tx) => setNoticeOpen(tx, id, true)),
      preferMine,
      sendAgain: (ids) => change("user", (tx) => sendAgain(tx, ids)),
      discard: (id) => change("user", (tx) => discard(tx, id)),
    },
  };
}
