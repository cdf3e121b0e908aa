import { isDeepStrictEqual } from "node:util";
import { ENTITIES, jobIdOf, RECORD_KINDS } from "@voltdocket/domain/records";
import { findRecords } from "@voltdocket/server/sync/jobData";

/** All of a company's records, as arrays by entity. */
export async function loadServerRecords(db, companyId) {
  const records = {};
  for (const entity of ENTITIES) {
    const rows = await db.all(`SELECT id FROM ${RECORD_KINDS[entity].table} WHERE company_id = $1`, [companyId]);
    const ids = rows.map((row) => row.id);
    records[entity] = await findRecords(db, companyId, entity, ids);
  }
  return records;
}

/** One message for each record in which `phone` differs from its user's part of the server. */
export async function findDifferences(db, phone) {
  const serverRecords = await loadServerRecords(db, phone.session.company.id);
  const assignedJobIds = serverRecords.job.filter((job) => job.assignedUserId === phone.userId).map((job) => job.id);

  function isVisible(entity, record) {
    const jobId = jobIdOf(entity, record);
    return jobId ? assignedJobIds.includes(jobId) : entity === "materialSet" || record.userId === phone.userId;
  }

  const differences = [];
  for (const entity of ENTITIES) {
    const visibleRecords = serverRecords[entity].filter((record) => isVisible(entity, record));
    const expectedById = new Map(visibleRecords.map((record) => [record.id, record]));
    for (const actual of await phone.records.select(entity)) {
      const expected = expectedById.get(actual.id);
      expectedById.delete(actual.id);
      const fields = Object.keys(actual).filter((field) => !isDeepStrictEqual(actual[field], expected?.[field]));
      if (!expected) differences.push(`Only on the phone: ${entity} ${actual.id}`);
      else if (fields.length > 0) differences.push(`Differs in ${fields}: ${entity} ${actual.id}`);
    }
    for (const id of expectedById.keys()) differences.push(`Only on the server: ${entity} ${id}`);
  }
  return differences;
}
