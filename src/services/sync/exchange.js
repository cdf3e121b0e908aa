import { createPace } from "./pace.js";
import { readLookUpReply, readSentOrder, readSyncReply } from "./replies.js";

const SEND_REFUSALS = ["notFound", "orderChanged"];

/** Gives a function that pushes all that can be sent and pulls until the phone is up to date. */
export function createExchange({ api, outbox, master, masterDownload, onReply, signal }) {
  const pace = createPace();
  const post = (path, body) => pace.measure(() => api.post(path, body, { signal }));

  async function compareWithRestoredServer() {
    for (;;) {
      const checks = await outbox.nextRestoreChecks(pace.limits().count);
      if (checks.length === 0) return;
      const recordIds = checks.flatMap(({ id, entity }) => (entity ? id : []));
      const fileIds = checks.flatMap(({ id, entity }) => (entity ? [] : id));
      await outbox.applyRestoreChecks(checks, readLookUpReply(await post("/sync/look-up", { recordIds, fileIds })));
    }
  }

  async function sendOrder(op) {
    const outcome = await post(`/orders/${op.recordId}/send`, { rev: op.rev }).then(
      (reply) => ({ order: readSentOrder(reply, op) }),
      (error) => (SEND_REFUSALS.includes(error.code) ? { problem: { code: error.code } } : Promise.reject(error)),
    );
    await outbox.applySendResult(op.id, outcome);
  }

  /** Gives the reply, or null if the server turned out to be restored and took none of the ops. */
  async function pushAndPull(ops) {
    const { epoch, cursor } = await outbox.position();
    const masterDataVersionReceived = await master.receivedVersion();
    const body = { ops, epoch, cursor, limit: pace.limits().pageLimit, masterDataVersionReceived };
    const reply = readSyncReply(await post("/sync", body), ops);

    const isRestored = epoch !== null && reply.epoch !== epoch;
    // Users of one phone share its master data, so a newcomer can find it ahead of a restored server.
    if (isRestored || reply.masterDataVersion < masterDataVersionReceived) await masterDownload.restart();
    await (isRestored ? outbox.beginRestore(reply.epoch) : outbox.applyReply(reply));
    await onReply(reply);
    return isRestored ? null : reply;
  }

  return async function exchange() {
    // Ops that got no final answer sit out the rest of this run, unless a job arrives that they may have lacked.
    let skippedRecordIds = [];
    let isUpToDate = false;
    for (;;) {
      await compareWithRestoredServer();
      const ops = await outbox.takeBatch({ ...pace.limits(), skippedRecordIds });
      if (ops.length === 0 && isUpToDate) return;
      if (ops[0]?.op === "send") {
        await sendOrder(ops[0]);
        continue;
      }
      const reply = await pushAndPull(ops);
      isUpToDate = reply?.more === false;
      if (!reply) continue;
      const isAnswered = (op) => reply.results.some((result) => result.id === op.id && !result.retry);
      skippedRecordIds.push(...ops.flatMap((op) => (isAnswered(op) ? [] : op.recordId)));
      if (ops.some((op) => op.entity === "job" && isAnswered(op))) skippedRecordIds = [];
    }
  };
}
