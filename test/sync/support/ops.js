import { randomUUID } from "node:crypto";
import { CABLE, TYPED_JOB } from "../../support/fieldWork.js";

// Builds raw ops, for requests that the app's own validation would never let through.

export const buildInsert = (entity, payload) => ({
  id: randomUUID(),
  entity,
  recordId: randomUUID(),
  op: "upsert",
  rev: 0,
  payload,
});

export const buildJobInsert = (fields) => buildInsert("job", { ...TYPED_JOB, ...fields });

export const buildLineInsert = (jobId, fields) => buildInsert("materialLine", { jobId, ...CABLE, ...fields });

export const buildUpdate = (insert, rev, fields) => ({
  ...insert,
  id: randomUUID(),
  rev,
  payload: { ...insert.payload, ...fields },
});

export const buildDelete = ({ entity, recordId }, rev) => ({ id: randomUUID(), entity, recordId, op: "delete", rev });

export const pushOps = async (api, ops) => (await api.post("/sync", { ops })).results;

/** The error code of each failed result, and the status of every other. */
export const getOutcomes = (results) => results.map((result) => result.code ?? result.status);

/** The record with `recordId` in a first pull, or undefined. */
export async function pullRecord(api, recordId) {
  const { changes } = await api.post("/sync", {});
  return changes.find(({ record }) => record.id === recordId)?.record;
}
