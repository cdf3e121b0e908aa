import { isLocked } from "@voltdocket/domain/jobs";
import { Problem } from "@voltdocket/domain/problem";
import { standingReport } from "@voltdocket/domain/reports";
import { changeJobData, findRecords, loadJobs } from "../../sync/jobData.js";

export async function findUnlockedJob(tx, companyId, id) {
  const [job] = await findRecords(tx, companyId, "job", [id]);
  if (!job) throw new Problem("notFound");
  if (isLocked(job)) throw new Problem("jobLocked");
  return job;
}

/** Call it after a save. If that has reopened a signed job, it throws, which takes the save back. */
export async function protectSignature(tx, companyId, { id, status }) {
  if (status !== "completed") return;
  const [{ job, records }] = await loadJobs(tx, companyId, [id]);
  if (!standingReport(job, records)) throw new Problem("wouldVoidSignature");
}

/** Adds the site's customer. A job keeps a deactivated site or person, but is never given one. */
async function checkedPlan(tx, companyId, plan, job = {}) {
  const isNew = (field) => field in plan && plan[field] !== job[field];
  if (isNew("assignedUserId")) {
    const person = await tx.get("SELECT id FROM users WHERE company_id = $1 AND id = $2 AND active", [
      companyId,
      plan.assignedUserId,
    ]);
    if (!person) throw new Problem("personNotAvailable", {}, "assignedUserId");
  }
  if (!isNew("siteId")) return plan;
  const site = await tx.get(
    `SELECT customer_id FROM sites JOIN customers ON customers.id = sites.customer_id
     WHERE sites.company_id = $1 AND sites.id = $2 AND sites.active AND customers.active`,
    [companyId, plan.siteId],
  );
  if (!site) throw new Problem("siteNotAvailable", {}, "siteId");
  return { ...plan, customerId: site.customerId };
}

/** The caller chooses the id, so a repeated request finds its job and changes nothing. */
export function createJob(db, { companyId, userId }, plan) {
  return changeJobData(db, companyId, async (tx, changes) => {
    const [existing] = await findRecords(tx, companyId, "job", [plan.id]);
    if (!existing) await changes.save("job", [{ ...(await checkedPlan(tx, companyId, plan)), userId }]);
  });
}

export function changeJob(db, companyId, id, { voidSignature, ...plan }) {
  return changeJobData(db, companyId, async (tx, changes) => {
    const job = await findUnlockedJob(tx, companyId, id);
    await changes.save("job", [{ ...(await checkedPlan(tx, companyId, plan, job)), id }]);
    if (!voidSignature) await protectSignature(tx, companyId, job);
  });
}

export function markInvoiced(db, companyId, jobIds) {
  return changeJobData(db, companyId, async (tx, changes) => {
    const jobs = await findRecords(tx, companyId, "job", jobIds);
    if (jobs.length < jobIds.length) throw new Problem("notFound");
    const unexported = jobs.find((job) => !isLocked(job));
    if (unexported) throw new Problem("jobNotExported", { number: unexported.number });
    await changes.save(
      "job",
      jobIds.map((id) => ({ id, status: "invoiced" })),
    );
  });
}
