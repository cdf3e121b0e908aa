import { Problem } from "@voltdocket/domain/problem";
import { parseRecord } from "@voltdocket/domain/records";
import { SYNC_LIMITS } from "@voltdocket/domain/sync";

async function startingFields(tx, entity, { user, device }) {
  if (entity === "materialOrder") return { status: "draft", sentAt: null, confirmedAt: null };
  if (entity !== "job") return {};
  const [count] = await tx.values(
    "UPDATE sync_state SET last_job_number = last_job_number + 1 RETURNING last_job_number",
  );
  const number = `${device.code}-${count}`;
  return { number, status: "open", completedAt: null, assignedUserId: user.id, createdOnDeviceId: device.id };
}

/** A job keeps showing its site, even one that this phone's master data lacks. */
async function shownNames(job, stored, fields, findSite) {
  if (!job.siteId) return { customerName: job.typedCustomerName, siteLabel: "", siteAddress: job.typedAddress };
  if (job.siteId === stored?.siteId) return {};
  const site = await findSite(job.siteId);
  if (site) return { customerName: site.customerName, siteLabel: site.label, siteAddress: site.addressText };
  if (!fields.customerName) throw new Problem("siteUnknown", {}, "siteId");
  return { customerName: fields.customerName, siteLabel: fields.siteLabel, siteAddress: fields.siteAddress };
}

/** The whole record that results from merging a change's fields over what is stored. Throws the first problem. */
export async function buildRecord(tx, { entity, id, fields }, stored, { session, findSite, nextInstant }) {
  const updatedAt = nextInstant();
  const createdAt = stored?.createdAt ?? fields.createdAt ?? updatedAt;
  const entered = parseRecord(entity, { ...stored, ...fields, createdAt });
  if (stored && stored.jobId !== entered.jobId) throw new Problem("jobFixed");
  if (JSON.stringify(entered).length > SYNC_LIMITS.recordSize) throw new Problem("recordTooLarge");

  const author = { userId: session.user.id, userName: session.user.displayName };
  const record = stored
    ? { ...stored, ...entered, updatedAt }
    : { id, rev: 0, ...author, ...entered, updatedAt, ...(await startingFields(tx, entity, session)) };
  if (entity !== "job") return record;
  return { ...record, number: (stored ?? record).number, ...(await shownNames(record, stored, fields, findSite)) };
}
