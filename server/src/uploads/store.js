import { Readable } from "node:stream";
import { Problem } from "@voltdocket/domain/problem";
import { LARGEST_PART } from "@voltdocket/domain/uploads";

const ABANDONED_AFTER = "14 days";
const COLUMNS = "id, user_id, purpose, name, size, received, complete";

export const findUpload = (db, companyId, id) =>
  db.get(`SELECT ${COLUMNS} FROM uploads WHERE company_id = $1 AND id = $2`, [companyId, id]);

const insertPart = (tx, id, start, bytes) =>
  tx.run("INSERT INTO upload_parts (upload_id, start, bytes) VALUES ($1, $2, $3)", [id, start, bytes]);

/** Announcing a file again changes nothing, and tells how far it has come. An unfinished one may be replaced. */
export async function announceUpload(tx, { companyId, userId }, { id, purpose, name, size }) {
  await tx.run("DELETE FROM uploads WHERE id = $1 AND user_id = $2 AND size <> $3 AND NOT complete", [
    id,
    userId,
    size,
  ]);
  await tx.run(
    `INSERT INTO uploads (id, company_id, user_id, purpose, name, size) VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO NOTHING`,
    [id, companyId, userId, purpose, name, size],
  );
  const upload = await findUpload(tx, companyId, id);
  if (upload?.userId !== userId) throw new Problem("notFound");
  if (upload.size !== size || upload.purpose !== purpose) throw new Problem("uploadChanged");
  return upload.received;
}

/** A part that does not start where the file ends is a repeat or came too early, and is left out. */
export async function appendPart(tx, { userId }, id, start, bytes) {
  const upload = await tx.get("SELECT size, received FROM uploads WHERE id = $1 AND user_id = $2 FOR NO KEY UPDATE", [
    id,
    userId,
  ]);
  if (!upload) throw new Problem("notFound");
  const end = start + bytes.length;
  if (end > upload.size) throw new Problem("uploadChanged");
  if (start !== upload.received) return upload.received;

  await insertPart(tx, id, start, bytes);
  await tx.run("UPDATE uploads SET received = $2, updated_at = now() WHERE id = $1", [id, end]);
  return end;
}

/** Keeps a file that the server made. */
export async function saveUpload(tx, { companyId, userId, id, name, purpose, bytes }) {
  await tx.run(
    "INSERT INTO uploads (id, company_id, user_id, purpose, name, size, received) VALUES ($1, $2, $3, $4, $5, $6, $6)",
    [id, companyId, userId, purpose, name, bytes.length],
  );
  for (let start = 0; start < bytes.length; start += LARGEST_PART) {
    await insertPart(tx, id, start, bytes.subarray(start, start + LARGEST_PART));
  }
}

/** Gives at most `length` bytes from `start`: fewer where a stored part ends, and none at the end of the file. */
export async function readPart(db, companyId, id, start, length = LARGEST_PART) {
  const part = await db.get(
    `SELECT substring(p.bytes FROM ($3 - p.start)::int + 1 FOR $4) AS bytes
     FROM upload_parts p
     WHERE p.upload_id = (SELECT id FROM uploads WHERE company_id = $1 AND id = $2) AND p.start <= $3
     ORDER BY p.start DESC LIMIT 1`,
    [companyId, id, start, length],
  );
  if (!part) throw new Problem("notFound");
  return part.bytes;
}

async function* readParts(db, companyId, id) {
  const upload = await findUpload(db, companyId, id);
  if (!upload) throw new Problem("notFound");
  if (!upload.complete) throw new Problem("uploadIncomplete");
  for (let start = 0; start < upload.size;) {
    const bytes = await readPart(db, companyId, id, start);
    start += bytes.length;
    yield bytes;
  }
}

export const streamUpload = (db, companyId, id) => Readable.from(readParts(db, companyId, id), { objectMode: false });

export const deleteUploads = (tx, companyId, ids) =>
  tx.run("DELETE FROM uploads WHERE company_id = $1 AND id = ANY($2)", [companyId, ids]);

/** Reports and exports stay for good once they are whole. A phone sends an unfinished report again from its start. */
export const deleteAbandonedUploads = (db) =>
  db.run(
    `DELETE FROM uploads
     WHERE updated_at < now() - $1::interval AND (NOT complete OR purpose IN ('catalogue', 'customers'))`,
    [ABANDONED_AFTER],
  );
