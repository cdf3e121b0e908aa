import { isDeepStrictEqual } from "node:util";
import { deriveStatus } from "@voltdocket/domain/jobs";
import { findOverlap } from "@voltdocket/domain/times";
import { loadJobs } from "@voltdocket/server/sync/jobData";
import { findUpload } from "@voltdocket/server/uploads/store";
import { loadServerRecords } from "../agreement.js";
import { DELETED_MARKER, getMarker } from "./writeLog.js";

// Each check yields one message for every violation that it finds.

const findItems = (itemsByPhone, phone, id) => (itemsByPhone.get(phone) ?? []).filter((item) => item.record.id === id);

function* checkWrites({ writeLog, records, itemsByPhone }) {
  for (const { author, entity, id, marker } of writeLog.writes.filter((write) => !write.isSuperseded)) {
    // By design, a deleted job is recreated if another phone has recorded on it.
    const hasRecordOfOtherAuthor = writeLog.writes.some((write) => write.jobId === id && write.author !== author);
    if (marker === DELETED_MARKER && hasRecordOfOtherAuthor) continue;

    const stored = records[entity].find((record) => record.id === id);
    const versions = [stored, ...findItems(itemsByPhone, author, id).map((item) => item.record)];
    const hasMarker = (record) => getMarker(entity, record) === marker;
    if (!versions.some(hasMarker)) yield `Lost write: ${entity} ${id} "${marker}"`;
    if (marker !== DELETED_MARKER && records[entity].filter(hasMarker).length > 1)
      yield `Duplicate: ${entity} "${marker}"`;
  }
}

function* checkItems({ writeLog, itemsByPhone, lateEntries }) {
  for (const { kind, entity, record } of [...itemsByPhone.values()].flat()) {
    const entries = lateEntries.filter((entry) => entry.recordId === record.id);
    const hasOtherWriter = writeLog.countAuthors(record.id) > 1 || entries.some((entry) => entry.resolvedAt);
    if (kind === "conflict" && !hasOtherWriter) yield `False conflict: only one phone wrote ${entity} ${record.id}`;
    if (kind === "late" && entries.length === 0) yield `Late entry missing: ${entity} ${record.id}`;
  }
}

function* checkSentOrders({ sentOrders, records, itemsByPhone }) {
  for (const { phone, id } of sentOrders) {
    const isSent = records.materialOrder.some((order) => order.id === id && order.status !== "draft");
    if (!isSent && findItems(itemsByPhone, phone, id).length === 0) yield `Order not sent: ${id}`;
  }
}

function* checkServerRules({ records, jobs, reportsWithoutPdf }) {
  for (const entry of records.timeEntry) if (findOverlap(entry, records.timeEntry)) yield `Overlap: ${entry.id}`;
  for (const report of reportsWithoutPdf) yield `PDF missing: ${report.id}`;
  for (const { job, records: jobRecords } of jobs) {
    if (job.status !== deriveStatus(job, jobRecords)) yield `Wrong status: job ${job.id} is ${job.status}`;
  }
}

// Orders are not part of an export, and can still be sent and confirmed after it.
const omitOrders = ({ job, records: { materialOrder, ...records } }) => ({ job, records });

function* checkExportedJobs({ exportedJobs, jobs }) {
  for (const exported of exportedJobs) {
    const current = jobs.find(({ job }) => job.id === exported.job.id);
    if (!isDeepStrictEqual(omitOrders(current), omitOrders(exported)))
      yield `Changed after export: job ${exported.job.id}`;
  }
}

const CHECKS = [checkWrites, checkItems, checkSentOrders, checkServerRules, checkExportedJobs];

/** Compares the write log with the server's records and the phones' Sync items. The queues must be drained. */
export async function checkInvariants(context) {
  const { db } = context.cluster;
  const companyId = context.company.id;
  const records = await loadServerRecords(db, companyId);
  const jobIds = records.job.map((job) => job.id);
  const state = {
    ...context,
    records,
    jobs: await loadJobs(db, companyId, jobIds),
    lateEntries: await db.all("SELECT * FROM late_entries WHERE company_id = $1", [companyId]),
    itemsByPhone: new Map(),
    reportsWithoutPdf: [],
  };
  for (const phone of context.phones) state.itemsByPhone.set(phone, await phone.sync.items.problems());
  for (const report of records.workReport) {
    if (!(await findUpload(db, companyId, report.pdfRef))?.complete) state.reportsWithoutPdf.push(report);
  }
  for (const { kind } of [...state.itemsByPhone.values()].flat()) context.countEvent(`${kind}Item`);
  return CHECKS.flatMap((check) => [...check(state)]);
}
