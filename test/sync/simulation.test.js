import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { startCluster } from "../support/simulation/cluster.js";
import { isDetected, MUTATIONS } from "../support/simulation/mutations.js";
import { runSimulation } from "../support/simulation/simulate.js";

// Not every seed exercises every rule, and process scheduling varies, so a mutation gets many attempts.
const MAX_SEEDS_PER_MUTATION = 60;

let cluster;
before(async () => (cluster = await startCluster()));
after(() => cluster.stop());

for (const seed of [1, 2, 3, 4, 5]) {
  test(`seed ${seed}: no write is lost and all devices converge`, async () => {
    assert.deepEqual((await runSimulation(cluster, seed)).violations, []);
  });
}

for (const mutation of MUTATIONS) {
  test(`the simulation fails without the rule "${mutation.rule}"`, async () => {
    for (let seed = 1; seed <= MAX_SEEDS_PER_MUTATION; seed += 1) {
      if (isDetected(mutation, await runSimulation(cluster, seed, mutation))) return;
    }
    assert.fail(`No violation matched ${mutation.expected} in ${MAX_SEEDS_PER_MUTATION} seeds`);
  });
}
