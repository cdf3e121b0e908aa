import { Problem } from "@voltdocket/domain/problem";
import { ENTITIES } from "@voltdocket/domain/records";

// A captive portal or a proxy can answer 200 with anything. That counts as no answer, so the queue stays as it is.

function expect(isValid) {
  if (!isValid) throw new Problem("unreachable");
}

const isRecord = (record) => typeof record?.id === "string" && Number.isInteger(record.rev);

function answers(op, result) {
  if (result?.id !== op.id) return false;
  if (result.status === "ok") return Number.isInteger(result.rev) && typeof result.updatedAt === "string";
  if (result.status === "conflict") return result.record === null || result.record?.id === op.recordId;
  return result.status === "error" && typeof result.code === "string";
}

/** Keeps only results that answer one of the `ops` sent, and only kinds of record that this app knows. */
export function readSyncReply(reply, ops) {
  expect(typeof reply?.epoch === "string" && typeof reply.cursor === "string" && typeof reply.more === "boolean");
  expect([reply.results, reply.changes, reply.leftJobIds].every(Array.isArray));
  expect(reply.changes.every((change) => isRecord(change?.record)));
  return {
    ...reply,
    results: ops.flatMap((op) => reply.results.find((result) => answers(op, result)) ?? []),
    changes: reply.changes.filter((change) => ENTITIES.includes(change.entity)),
  };
}

export function readLookUpReply(reply) {
  expect(typeof reply?.restoredTo === "string" && Array.isArray(reply.missingFileIds));
  expect(Array.isArray(reply.records) && reply.records.every(isRecord));
  return reply;
}

export function readSentOrder(reply, op) {
  expect(isRecord(reply) && reply.id === op.recordId);
  return reply;
}
