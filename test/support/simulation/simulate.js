import { createRandom } from "../../../dev/demo/assortment/random.js";
import { findDifferences } from "../agreement.js";
import { createTestCompany } from "../companies.js";
import { addSite } from "../officeJobs.js";
import { openPhone } from "../phone.js";
import { checkInvariants } from "./invariants.js";
import { createInterceptor } from "./network.js";
import { assignNewJob, exportJob, runOfficeStep } from "./officeSteps.js";
import { deleteRunningTimers, discardItem, runPhoneStep, signReport, stopTimers } from "./phoneSteps.js";
import { pickWeighted } from "./pickWeighted.js";
import { createWriteLog } from "./writeLog.js";

const STEP_COUNT = 100;
const INITIAL_JOB_COUNT = 3;
const DRAIN_ROUND_COUNT = 3;

/** A new company whose first technician has two phones and whose second has one. */
async function createContext(cluster, seed, mutation) {
  const company = await createTestCompany(cluster);
  const users = [company.technician, await company.addUser()];
  const { api: office } = await company.office.signIn();
  const eventCounts = {};
  const context = {
    cluster,
    company,
    users,
    office,
    mutation,
    eventCounts,
    countEvent: (name) => (eventCounts[name] = (eventCounts[name] ?? 0) + 1),
    random: createRandom(seed),
    writeLog: createWriteLog(),
    siteId: (await addSite(office)).id,
    nowMs: Date.parse("2025-01-07T06:00:00Z"),
    faultsEnabled: false,
    violations: [],
    delayedRequests: [],
    sentOrders: [],
    exportedJobs: [],
    firstResults: new Map(),
    phones: await Promise.all([users[0], ...users].map((user) => openPhone(cluster, user))),
  };
  for (const phone of context.phones) {
    phone.random = createRandom(context.random.between(0, 2 ** 30));
    phone.intercept = createInterceptor(context, phone);
    if (mutation.phoneSql) await phone.records.db.exec(mutation.phoneSql);
  }
  return context;
}

async function syncPhone(context, phone) {
  const { sync } = phone;
  await sync.run();
  const hasThrown = sync.getState().lastProblem?.code === "unexpected";
  if (hasThrown && !phone.pendingRestart) context.violations.push("Unexpected error during sync");
  await phone.pendingRestart;
  phone.pendingRestart = null;
}

const syncAllPhones = (context) => Promise.all(context.phones.map((phone) => syncPhone(context, phone)));

/** Random steps alone rarely leave a job ready for export. */
async function signAndExportJob(context, phone) {
  await runPhoneStep(context, phone, stopTimers);
  await syncPhone(context, phone);
  await runPhoneStep(context, phone, signReport);
  context.faultsEnabled = false;
  await syncPhone(context, phone);
  context.faultsEnabled = true;
  await runOfficeStep(context, exportJob);
}

async function deliverDelayedRequest(context) {
  const send = context.delayedRequests.shift();
  // Its phone has timed out, so nobody reads the response or the error.
  await send?.(0).catch(() => {});
}

const expireTokens = ({ cluster, company }) =>
  cluster.db.run(
    "UPDATE tokens SET access_expires_at = now() WHERE device_id IN (SELECT id FROM devices WHERE company_id = $1)",
    [company.id],
  );

const runRandomOfficeStep = (context) => runOfficeStep(context);

const STEPS = [
  { weight: 58, run: runPhoneStep },
  { weight: 22, run: syncPhone },
  { weight: 5, run: syncAllPhones },
  { weight: 9, run: runRandomOfficeStep },
  { weight: 1.5, run: signAndExportJob },
  { weight: 4, run: deliverDelayedRequest },
  { weight: 1.5, run: expireTokens },
];

/** Disables faults, ends all timers with `endTimers` and syncs until every phone has pulled every other's changes. */
async function drainQueues(context, endTimers) {
  context.faultsEnabled = false;
  while (context.delayedRequests.length > 0) await deliverDelayedRequest(context);
  for (let round = 0; round < DRAIN_ROUND_COUNT; round += 1) {
    for (const phone of context.phones) {
      await phone.syncFully();
      await endTimers(context, phone);
    }
  }
}

/** A phone may differ from the server only by its Sync items, so with those discarded it must be identical. */
async function checkConvergence(context) {
  for (const phone of context.phones) {
    for (const item of await phone.sync.items.problems()) await discardItem(context, phone, item);
  }
  // Discarding a rejected stop leaves its timer running, and another stop would be rejected too.
  await drainQueues(context, deleteRunningTimers);
  const violations = [];
  for (const phone of context.phones) {
    const { pendingCount } = phone.sync.getState();
    if (pendingCount > 0) violations.push(`Queue not drained: pendingCount is ${pendingCount}`);
    violations.push(...(await findDifferences(context.cluster.db, phone)));
  }
  return violations;
}

/** Runs the random steps of `seed` against `cluster`. Returns the `violations` found and the `eventCounts`. */
export async function runSimulation(cluster, seed, mutation = {}) {
  const context = await createContext(cluster, seed, mutation);
  try {
    for (let index = 0; index < INITIAL_JOB_COUNT; index += 1) await assignNewJob(context);
    await syncAllPhones(context);
    context.faultsEnabled = true;
    for (let index = 0; index < STEP_COUNT; index += 1) {
      const { run } = pickWeighted(context.random, STEPS);
      context.countEvent(run.name);
      await run(context, context.random.pick(context.phones));
    }
    await drainQueues(context, stopTimers);
    context.violations.push(...(await checkInvariants(context)));
    context.violations.push(...(await checkConvergence(context)));
    return {
      violations: context.violations,
      eventCounts: { ...context.eventCounts, write: context.writeLog.writes.length },
    };
  } finally {
    await Promise.all(context.phones.map((phone) => phone.close()));
  }
}
