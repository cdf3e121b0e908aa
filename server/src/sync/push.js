import { parse, Problem } from "@voltdocket/domain/problem";
import { parseRecord } from "@voltdocket/domain/records";
import { opSchema, SYNC_LIMITS } from "@voltdocket/domain/sync";
import { findLatestChanges, findMemberships, findRecordIdsOfJobs } from "./changeLog.js";
import { changeJobData } from "./jobData.js";
import { judgeOps } from "./judgeOps.js";
import { saveLateEntries } from "./lateEntries.js";
import { findResults, saveResults } from "./opResults.js";
import { findNeighbours } from "./overlaps.js";
import { loadReferences } from "./references.js";

/** A problem belongs to its own op, and leaves the rest of the batch alone. */
function orProblem(op, work) {
  try {
    return work();
  } catch (error) {
    if (error instanceof Problem) return { id: op.id, problem: error };
    throw error;
  }
}

function readOp(input) {
  const { payload, ...op } = parse(opSchema, input);
  if (op.op === "delete") return op;
  const fields = parseRecord(op.entity, payload);
  if (JSON.stringify(fields).length > SYNC_LIMITS.recordSize) throw new Problem("recordTooLarge");
  return { ...op, fields };
}

/** All that can be checked without the company's lock. */
async function readOps(db, companyId, inputs) {
  const ops = inputs.map((input) => orProblem(input, () => readOp(input)));
  const records = ops.flatMap((op) => op.fields ?? []);
  const checkReferences = await loadReferences(db, companyId, records);
  return ops.map((op) => (op.fields ? orProblem(op, () => ({ ...op, fields: checkReferences(op.fields) })) : op));
}

async function loadSituation(tx, account, ops) {
  const removedJobIds = ops.flatMap((op) => (op.entity === "job" && op.op === "delete" ? op.recordId : []));
  const ids = ops.flatMap((op) => [op.recordId ?? [], op.fields?.jobId ?? []].flat());
  const found = await findLatestChanges(tx, account.companyId, [
    ...ids,
    ...(await findRecordIdsOfJobs(tx, removedJobIds)),
  ]);

  const jobIds = [...new Set([...found.values()].flatMap((change) => change.jobId ?? []))];
  const unreadJobIds = jobIds.filter((id) => !found.has(id));
  const times = ops.flatMap((op) => (op.entity === "timeEntry" && op.fields) || []);
  return {
    account,
    latest: new Map([...found, ...(await findLatestChanges(tx, account.companyId, unreadJobIds))]),
    memberships: await findMemberships(tx, account.userId, jobIds),
    neighbours: await findNeighbours(tx, account.userId, times),
  };
}

/** Applies a batch in one transaction. Gives a result for each op, and the `versions` that were stored just now. */
export async function pushOps(db, account, inputs) {
  if (inputs.length === 0) return { results: [], versions: [] };
  const opIds = inputs.map((input) => input.id);
  const distinct = inputs.filter((input, index) => opIds.indexOf(input.id) === index);
  const ops = await readOps(db, account.companyId, distinct);

  return changeJobData(db, account.companyId, async (tx, changes) => {
    const answers = await findResults(tx, account.userId, opIds);
    const unanswered = ops.filter((op) => !answers.has(op.id));
    const situation = { ...(await loadSituation(tx, account, unanswered)), now: changes.now };
    const { results, versions, lateEntries } = judgeOps(unanswered, situation);
    await changes.write(versions);
    await saveLateEntries(tx, account, lateEntries);
    await saveResults(tx, account.userId, results);
    for (const result of results) answers.set(result.id, result);
    return { results: opIds.map((id) => answers.get(id)), versions };
  });
}
