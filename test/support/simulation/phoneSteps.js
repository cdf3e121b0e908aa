import { randomUUID } from "node:crypto";
import { planStart, planStop } from "@voltdocket/domain/timers";
import { TIME_TYPES } from "@voltdocket/domain/times";
import { CABLE, signJob, TYPED_JOB } from "../fieldWork.js";
import { pickWeighted } from "./pickWeighted.js";
import { getMarker, MARKER_FIELDS } from "./writeLog.js";

const MINUTE_MS = 60_000;
const timeZone = "Europe/Berlin";
const EXPECTED_ERROR_CODES = ["jobLocked", "timeOverlap", "notYourTime", "orderAlreadySent", "jobInUse", "notFound"];

const NEW_RECORD_FIELDS = {
  materialLine: CABLE,
  measurement: { position: "1", length: "4.5", unit: "m" },
  testReading: { kind: "insulation", value: "0.8" },
  diaryEntry: { date: "2025-01-07" },
  materialOrder: { neededBy: "2025-01-09", lines: [CABLE] },
  materialSet: { lines: [CABLE] },
};
const EDITED_ENTITIES = ["job", "job", "timeEntry", "materialLine", ...Object.keys(NEW_RECORD_FIELDS)];

const pickRecord = async (phone, entity) =>
  phone.random.pickCommon(await phone.records.select(entity, "ORDER BY created_at DESC"));

/** Writes through the app's write path, and logs each change once the app has acknowledged it. */
async function writeAndLog({ writeLog }, phone, changes) {
  const previousRecords = await Promise.all(changes.map(({ entity, id }) => phone.records.get(entity, id)));
  const result = await phone.records.write(changes);
  changes.forEach(({ entity, id, fields, remove }, index) => {
    writeLog.addWrite(phone, entity, id, { previous: previousRecords[index], written: remove ? null : fields });
    phone.lastWrite = { entity, id };
  });
  return result;
}

function writeWithMarkers(context, phone, changes) {
  const addMarker = (change) => ({
    ...change,
    fields: { ...change.fields, [MARKER_FIELDS[change.entity]]: context.writeLog.createMarker() },
  });
  return writeAndLog(context, phone, changes.map(addMarker));
}

const insertRecord = (context, phone, entity, fields) =>
  writeWithMarkers(context, phone, [{ entity, id: randomUUID(), fields }]);

const addJob = (context, phone) => insertRecord(context, phone, "job", TYPED_JOB);

async function addRecord(context, phone) {
  const job = await pickRecord(phone, "job");
  const entity = phone.random.pickCommon(Object.keys(NEW_RECORD_FIELDS));
  if (job) await insertRecord(context, phone, entity, { ...NEW_RECORD_FIELDS[entity], jobId: job.id });
}

/** Often targets the record written last, since its op may be in flight. */
async function editRecord(context, phone, { remove = false } = {}) {
  const lastWrite = phone.random.chance(0.4) && phone.lastWrite;
  const entity = lastWrite ? lastWrite.entity : phone.random.pick(EDITED_ENTITIES);
  const record = await (lastWrite ? phone.records.get(entity, lastWrite.id) : pickRecord(phone, entity));
  if (record) await writeWithMarkers(context, phone, [{ entity, id: record.id, remove }]);
}

const deleteRecord = (context, phone) => editRecord(context, phone, { remove: true });

async function addTimeEntry(context, phone) {
  const job = await pickRecord(phone, "job");
  if (!job) return;
  const startMs = context.nowMs + phone.random.between(-300, 120) * MINUTE_MS;
  const start = new Date(startMs).toISOString();
  const end = new Date(startMs + phone.random.between(5, 60) * MINUTE_MS).toISOString();
  await insertRecord(context, phone, "timeEntry", {
    jobId: job.id,
    type: phone.random.pick(TIME_TYPES),
    timeZone,
    start,
    end,
  });
}

async function loadTimerState(context, phone) {
  const entries = await phone.records.select("timeEntry", "WHERE user_id = ?", [phone.userId]);
  return { entries, now: new Date(context.nowMs), newId: randomUUID };
}

async function startTimer(context, phone) {
  const job = await pickRecord(phone, "job");
  if (!job) return;
  const timer = { type: phone.random.pick(TIME_TYPES), jobId: job.id, timeZone };
  await writeWithMarkers(context, phone, planStart(timer, await loadTimerState(context, phone)).changes);
}

export async function stopTimers(context, phone) {
  const { changes } = planStop("work", await loadTimerState(context, phone));
  await writeWithMarkers(context, phone, changes).catch((error) =>
    context.violations.push(`Stop rejected: ${error.message}`),
  );
}

export async function deleteRunningTimers(context, phone) {
  const { entries } = await loadTimerState(context, phone);
  for (const timer of entries.filter((entry) => !entry.end)) await phone.remove("timeEntry", timer.id);
}

async function sendOrder(context, phone) {
  const order = await pickRecord(phone, "materialOrder");
  if (!order) return;
  await phone.records.sendOrder(order.id);
  context.sentOrders.push({ phone, id: order.id });
}

export async function signReport(context, phone) {
  const job = await pickRecord(phone, "job");
  if (!job) return;
  const report = await signJob(phone, job.id);
  context.writeLog.addWrite(phone, "workReport", report.id, { written: report });
  context.countEvent("signReport");
}

/** The user's own decision, so the discarded write no longer has to reach the server. */
export async function discardItem(context, phone, item) {
  const { items } = phone.sync;
  const recordId = item.record.id;
  const lastWrite = context.writeLog.writes.findLast((write) => write.id === recordId && write.author === phone);
  const isFailedOp = item.kind === "failed";
  await (isFailedOp ? items.discard(item.id) : items.dismiss(item.id));
  context.writeLog.supersedeWrites(
    recordId,
    isFailedOp ? lastWrite?.marker : getMarker(item.entity, item.record),
    phone,
  );
  context.sentOrders = context.sentOrders.filter((sent) => sent.id !== recordId || sent.phone !== phone);
}

async function resolveItem(context, phone) {
  const { items } = phone.sync;
  const item = phone.random.pick((await items.problems()).filter(({ kind }) => kind !== "late"));
  if (!item) return;
  if (item.kind === "notSent" || phone.random.chance(0.3)) await discardItem(context, phone, item);
  else if (item.kind === "conflict") await items.preferMine(item, (changes) => writeAndLog(context, phone, changes));
  else await items.sendAgain([item.id]);
}

const STEPS = [
  { weight: 4, run: addJob },
  { weight: 24, run: addRecord },
  { weight: 7, run: addTimeEntry },
  { weight: 7, run: startTimer },
  { weight: 9, run: stopTimers },
  { weight: 28, run: editRecord },
  { weight: 8, run: deleteRecord },
  { weight: 4, run: sendOrder },
  { weight: 6, run: signReport },
  { weight: 6, run: resolveItem },
];

/** Runs `step`, by default a random one, as the technician. A validation error is a valid outcome. */
export async function runPhoneStep(context, phone, step = pickWeighted(phone.random, STEPS).run) {
  context.nowMs += phone.random.between(0, 20) * MINUTE_MS;
  await step(context, phone).catch((error) => {
    if (!EXPECTED_ERROR_CODES.includes(error.code)) throw error;
  });
}
