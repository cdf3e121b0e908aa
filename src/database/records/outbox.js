import { sendableFiles, takeBatch } from "./batches.js";
import { discard, dismiss, preferMine, sendAgain } from "./decisions.js";
import { applyPage } from "./pull.js";
import { applyRestoreChecks, beginRestore, nextRestoreChecks } from "./restore.js";
import { applyResults, applySendResult } from "./results.js";
import { hideLeftJobs } from "./serverVersions.js";
import { listProblems, listWaiting } from "./syncItems.js";

/** The queue as the sync engine and the Sync tab use it. Each method is one transaction. */
export function createOutbox({ tables, inTransaction, change, counts, context }) {
  const decide = (work) =>
    change("user", async (tx) => {
      await work(tx);
      await hideLeftJobs(tx);
    });

  function applyReply(reply) {
    const isIdle = [reply.results, reply.changes, reply.leftJobIds].every((list) => list.length === 0);
    return change(isIdle ? null : "server", async (tx) => {
      await applyResults(tx, reply.results);
      await applyPage(tx, reply);
    });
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
      change("server", (tx) => applyRestoreChecks(tx, checks, reply, context().session.user.id)),

    items: {
      waiting: (limit = 20) => inTransaction((tx) => listWaiting(tx, limit)),
      problems: () => inTransaction(listProblems),
      dismiss: (id) => decide((tx) => dismiss(tx, id)),
      preferMine: (id, options) => decide((tx) => preferMine(tx, id, context(), options)),
      sendAgain: (ids) => decide((tx) => sendAgain(tx, ids)),
      discard: (id) => decide((tx) => discard(tx, id)),
    },
  };
}
