import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { startTestServer } from "../support/server.js";

const DAY = 24 * 60 * 60_000;

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

test("the office can start one trial of 30 days, which ends by the server's clock", async () => {
  const company = await server.createCompany({ licence: "unlicensed" });
  const { api } = await company.office.signIn();

  const trial = await api.post("/office/licence/trial");

  assert.equal(trial.state, "trial");
  assert.equal(Math.round((Date.parse(trial.trialEndsAt) - Date.now()) / DAY), 30);
  assert.deepEqual((await company.technician.signIn()).session.licence, trial);
  await assert.rejects(api.post("/office/licence/trial"), { code: "trialUnavailable" });

  await server.db.run("UPDATE companies SET trial_ends_at = now() - interval '1 minute' WHERE id = $1", [company.id]);
  assert.equal((await api.get("/office/licence")).state, "unlicensed");
  assert.equal((await company.technician.signIn()).session.licence.state, "unlicensed");
  await assert.rejects(api.post("/office/licence/trial"), { code: "trialUnavailable" });
});

test("a trial never replaces a licence", async () => {
  const { api } = await (await server.createCompany()).office.signIn();
  await assert.rejects(api.post("/office/licence/trial"), { code: "trialUnavailable" });
  assert.equal((await api.get("/office/licence")).state, "licensed");
});
