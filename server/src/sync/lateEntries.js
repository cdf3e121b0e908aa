/** The office sees one open entry for each record and device, holding the last state that was sent. */
export async function saveLateEntries(tx, { companyId, userId, deviceId }, lateEntries) {
  if (lateEntries.length === 0) return;
  await tx.run(
    "DELETE FROM late_entries WHERE company_id = $1 AND device_id = $2 AND record_id = ANY ($3) AND resolved_at IS NULL",
    [companyId, deviceId, lateEntries.map((entry) => entry.recordId)],
  );
  await tx.run(
    `INSERT INTO late_entries (company_id, user_id, device_id, job_id, entity, record_id, change, payload)
     SELECT $1, $2, $3, * FROM json_to_recordset($4) AS ("jobId" uuid, entity text, "recordId" uuid, change text, payload jsonb)`,
    [companyId, userId, deviceId, JSON.stringify(lateEntries.filter((entry) => !entry.isWithdrawn))],
  );
}
