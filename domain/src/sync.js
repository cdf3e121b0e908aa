import { z } from "zod";
import { id } from "./fields.js";
import { ENTITIES } from "./records.js";

export const SYNC_LIMITS = {
  opsPerRequest: 100,
  changesPerPage: 500,
  /** Characters of JSON. The largest record fits a request even if each takes three bytes. */
  recordSize: 1_000_000,
  requestBytes: 4_000_000,
};

const entity = z.enum(ENTITIES);
const revision = z.int32().nonnegative();

/** `rev` is the revision that the change builds on, and 0 for a new record. An upsert carries the whole record. */
export const opSchema = z.object({
  id,
  entity,
  recordId: id,
  op: z.enum(["upsert", "delete"]),
  payload: z.unknown().optional(),
  rev: revision.default(0),
});

// Only an op's id is checked with the request, so that one bad op gets its own error and the rest are applied.
export const syncRequestSchema = z.object({
  ops: z.array(z.looseObject({ id })).max(SYNC_LIMITS.opsPerRequest, "batchTooLarge").default([]),
  epoch: id.nullish(),
  cursor: z.string().max(100).nullish(),
  limit: z.int().min(1).max(SYNC_LIMITS.changesPerPage).default(SYNC_LIMITS.changesPerPage),
  masterDataVersionReceived: revision.optional(),
});

export const lookUpRequestSchema = z.object({
  recordIds: z.array(id).max(SYNC_LIMITS.changesPerPage, "batchTooLarge"),
  fileIds: z.array(id).max(SYNC_LIMITS.changesPerPage, "batchTooLarge"),
});

export const sendOrderSchema = z.object({ rev: revision.optional() }).nullish();
