import { Problem } from "@voltdocket/domain/problem";

export const listOps = (phone) => phone.records.select("ops", "ORDER BY position");

export const listProblems = (phone) => phone.sync.items.problems();

export const listIds = async (phone, entity) =>
  (await phone.records.select(entity, "ORDER BY created_at")).map((record) => record.id);

export const getPendingCount = (phone) => phone.sync.getState().pendingCount;

export const getLastProblemCode = (phone) => phone.sync.getState().lastProblem?.code;

/** Runs one sync and returns the requests that it made. */
export async function recordSync(phone) {
  const startIndex = phone.requests.length;
  await phone.sync.run();
  return phone.requests.slice(startIndex);
}

/** Like `recordSync`, with `intercept(request, send)` installed for this run only. */
export async function interceptSync(phone, intercept) {
  phone.intercept = intercept;
  const requests = await recordSync(phone);
  phone.intercept = null;
  return requests;
}

export const dropRequest = () => Promise.reject(new Problem("unreachable", { timedOut: true }));

export const dropResponse = (request, send) => send(request).then(dropRequest);
