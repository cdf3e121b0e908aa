import { setTimeout as sleep } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { Problem } from "@voltdocket/domain/problem";
import { runPhoneStep } from "./phoneSteps.js";
import { pickWeighted } from "./pickWeighted.js";

// Each fault handles one request. `send(serverIndex)` delivers it to one of the two servers.

const deliverRequest = ({ send }) => send();

const dropRequest = () => Promise.reject(new Problem("unreachable", { timedOut: true }));

const dropResponse = ({ send }) => send().then(dropRequest);

const answerAsCaptivePortal = async () => ({ accepted: true });

async function duplicateRequest({ send, phone }) {
  const responses = [send(0), send(1)];
  await Promise.allSettled(responses);
  return phone.random.pick(responses);
}

function delayRequest({ send, context }) {
  context.delayedRequests.push(send);
  return dropRequest();
}

/** The user keeps working while the response is in transit. */
async function delayResponse({ send, context, phone }) {
  const response = await send();
  if (!phone.pendingRestart) await runPhoneStep(context, phone);
  return response;
}

/** SQLite is synchronous here, so `microtaskCount` selects a statement of the transaction that saves the response. */
async function crashAfterMicrotasks(phone, microtaskCount) {
  for (let index = 0; index <= microtaskCount; index += 1) await null;
  await phone.crash();
}

async function crashPhone({ send, phone }) {
  const response = await send();
  phone.pendingRestart ??= crashAfterMicrotasks(phone, phone.random.between(0, 400));
  return response;
}

async function requestServerKill({ send, context, phone }) {
  const response = send(1);
  await Promise.race([response, sleep(phone.random.between(2, 20))]);
  if (context.cluster.killServer()) context.countEvent("killServer");
  return response;
}

const FAULTS = [
  { weight: 300, inject: deliverRequest },
  { weight: 30, inject: dropRequest },
  { weight: 60, inject: dropResponse },
  { weight: 15, inject: answerAsCaptivePortal },
  { weight: 40, inject: duplicateRequest },
  { weight: 30, inject: delayRequest },
  { weight: 50, inject: delayResponse },
  { weight: 25, inject: crashPhone },
  { weight: 2, inject: requestServerKill },
];

function checkIdempotence({ firstResults, violations }, response) {
  for (const result of response.results?.filter(({ retry }) => !retry) ?? []) {
    if (!firstResults.has(result.id)) firstResults.set(result.id, result);
    if (!isDeepStrictEqual(result, firstResults.get(result.id))) violations.push(`Replay differs: op ${result.id}`);
  }
}

/** Returns the `intercept` of `phone`, which injects a random fault while `context.faultsEnabled` is true. */
export const createInterceptor = (context, phone) => async (request, transport) => {
  const { cluster, mutation } = context;

  async function send(serverIndex = phone.random.between(0, 1)) {
    // Without the signal, a request in transit outlives a crash of its phone.
    const deliver = (outgoing) =>
      transport({ ...outgoing, signal: undefined, serverAddress: cluster.getServerUrl(serverIndex) });
    try {
      const response = await (mutation.wrapRequest
        ? mutation.wrapRequest(request, deliver, context)
        : deliver(request));
      checkIdempotence(context, response);
      return response;
    } catch (error) {
      if (error.code === "unexpected") context.violations.push(`Status 500: ${request.path}`);
      throw error;
    }
  }

  if (!context.faultsEnabled) return send(0);
  const { inject } = pickWeighted(phone.random, FAULTS);
  context.countEvent(inject.name);
  const response = inject({ send, context, phone });
  return mutation.wrapResponse ? mutation.wrapResponse(response, request) : response;
};
