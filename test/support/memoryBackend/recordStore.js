import { parse, Problem } from "@voltdocket/domain/problem";
import { isLive, parseRecord } from "@voltdocket/domain/records";
import { opSchema } from "@voltdocket/domain/sync";

const toErrorResult = (problem) => ({ status: "error", ...problem.toJSON() });

function getInitialFields(entity, user) {
  if (entity === "job") return { status: "open", assignedUserId: user.id };
  return entity === "materialOrder" ? { status: "draft" } : {};
}

/** One company's records, which all its users see. `describeSite(job)` returns the names that a job embeds. */
export function createRecordStore(describeSite) {
  const changesById = new Map();
  const resultsByOpId = new Map();
  let lastStamp = 0;

  const getRecord = (id) => changesById.get(id)?.record ?? null;

  function putRecord(entity, record) {
    // Deleting first keeps the map's iteration order equal to the order of stamps.
    changesById.delete(record.id);
    changesById.set(record.id, { entity, record, stamp: (lastStamp += 1) });
    return record;
  }

  /** Stores the next revision: `fields` over the current ones, or a tombstone if `fields` is null. */
  function writeRevision(entity, id, fields, user) {
    const current = getRecord(id);
    const header = { id, rev: (current?.rev ?? 0) + 1, updatedAt: new Date().toISOString() };
    if (!fields) return putRecord(entity, { ...header, jobId: current?.jobId, deleted: true });
    const initial = {
      userId: user.id,
      userName: user.displayName,
      createdAt: header.updatedAt,
      ...getInitialFields(entity, user),
    };
    const record = { ...(isLive(current) ? current : initial), ...fields, ...header };
    return putRecord(entity, entity === "job" ? { ...record, ...describeSite(record) } : record);
  }

  function evaluateOp(input, user, forceConflict) {
    const { entity, recordId, op, payload, rev } = parse(opSchema, input);
    const fields = op === "delete" ? null : parseRecord(entity, payload);
    if (fields?.jobId && !isLive(getRecord(fields.jobId)))
      return { ...toErrorResult(new Problem("jobMissing")), retry: true };
    const current = getRecord(recordId);
    if (forceConflict || rev !== (current?.rev ?? 0)) return { status: "conflict", record: current };
    const written = writeRevision(entity, recordId, fields, user);
    return { status: "ok", rev: written.rev, updatedAt: written.updatedAt };
  }

  return {
    getRecord,
    writeRevision,

    applyOp(op, user, { forceConflict }) {
      if (resultsByOpId.has(op.id)) return resultsByOpId.get(op.id);
      let result;
      try {
        result = { id: op.id, ...evaluateOp(op, user, forceConflict) };
      } catch (error) {
        if (!(error instanceof Problem)) throw error;
        result = { id: op.id, ...toErrorResult(error) };
      }
      if (!result.retry) resultsByOpId.set(op.id, result);
      return result;
    },

    readPage(cursor, limit) {
      const newer = [...changesById.values()].filter(({ stamp }) => stamp > Number(cursor ?? 0));
      const page = newer.slice(0, limit);
      return {
        changes: page.map(({ entity, record }) => ({ entity, record })),
        leftJobIds: [],
        cursor: String(page.at(-1)?.stamp ?? lastStamp),
        more: newer.length > limit,
      };
    },

    sendOrder(id, rev) {
      const order = getRecord(id);
      if (!isLive(order)) throw new Problem("notFound");
      if (rev !== undefined && rev !== order.rev) throw new Problem("orderChanged");
      if (order.status !== "draft") return order;
      return putRecord("materialOrder", { ...order, status: "sent", sentAt: new Date().toISOString() });
    },
  };
}
