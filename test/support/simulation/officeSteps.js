import { randomUUID } from "node:crypto";
import { loadJobs } from "@voltdocket/server/sync/jobData";
import { addJob } from "../officeJobs.js";
import { pickWeighted } from "./pickWeighted.js";

const AUTHOR = "office";

/** A random row of the company that matches `condition`, or undefined. */
async function pickRow({ cluster, company, random }, table, condition = "true", orderBy = "created_at") {
  const sql = `SELECT * FROM ${table} WHERE company_id = $1 AND ${condition} ORDER BY ${orderBy}`;
  return random.pick(await cluster.db.all(sql, [company.id]));
}

export async function assignNewJob({ office, writeLog, random, users, siteId }) {
  const job = await addJob(office, { siteId, title: writeLog.createMarker(), assignedUserId: random.pick(users).id });
  writeLog.addWrite(AUTHOR, "job", job.id, { written: job });
}

async function renameJob(context) {
  const job = await pickRow(context, "jobs");
  const title = context.writeLog.createMarker();
  await context.office.patch(`/office/jobs/${job.id}`, { title, voidSignature: true });
  context.writeLog.addWrite(AUTHOR, "job", job.id, { previous: job, written: { title } });
}

async function reassignJob(context) {
  const job = await pickRow(context, "jobs");
  const assignee = context.users.find((user) => user.id !== job.assignedUserId);
  await context.office.patch(`/office/jobs/${job.id}`, { assignedUserId: assignee.id });
  context.countEvent("reassignJob");
}

export async function exportJob(context) {
  const job = await pickRow(context, "jobs", "status = 'completed'");
  if (!job) return;
  await context.office.post("/office/exports", { id: randomUUID(), jobIds: [job.id] });
  context.exportedJobs.push(...(await loadJobs(context.cluster.db, context.company.id, [job.id])));
  context.countEvent("exportJob");
}

async function confirmOrder(context) {
  const order = await pickRow(context, "material_orders", "status = 'sent'");
  if (order) await context.office.post(`/office/orders/${order.id}/confirm`);
}

async function moveLateEntry(context) {
  const entry = await pickRow(context, "late_entries", "change = 'new' AND resolved_at IS NULL", "received_at");
  const job = await pickRow(context, "jobs", "status = 'in_progress'");
  if (entry && job) await context.office.post(`/office/late-entries/${entry.id}/move`, { jobId: job.id });
}

const STEPS = [
  { weight: 2, run: assignNewJob },
  { weight: 3, run: renameJob },
  { weight: 4, run: reassignJob },
  { weight: 3, run: exportJob },
  { weight: 1, run: confirmOrder },
  { weight: 1, run: moveLateEntry },
];

/** Runs `step`, by default a random one, through the office's routes. A 4xx response is a valid outcome. */
export async function runOfficeStep(context, step = pickWeighted(context.random, STEPS).run) {
  await step(context).catch((error) => {
    if (!(error.status < 500)) throw error;
  });
}
