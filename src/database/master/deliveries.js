import { ARTICLE_COLUMNS } from "@voltdocket/domain/articles";
import { toColumnName } from "@voltdocket/domain/columns";
import { MASTER_RECORD_KINDS } from "@voltdocket/domain/masterData";
import { saveArticles } from "../catalogue/saveArticles.js";
import { saveRecords } from "./saveRecords.js";

const RETIRED_AT_ONCE = 1000;

const forRecordTables = (statement) => MASTER_RECORD_KINDS.map((kind) => statement(toColumnName(kind))).join(";");

/** `version` is the last one received in full. With a `cursor`, a download of a later one is part done. */
export const readPosition = (db) =>
  db.get("SELECT version, cursor, received, total, is_recovering AS isRecovering FROM download");

/** A page and the position behind it are stored together or not at all. */
export function savePage(db, { records, articles }, { version, cursor, received, total, isRecovering }) {
  return db.transaction(async (tx) => {
    await saveRecords(tx, records);
    await saveArticles(tx, articles);
    if (isRecovering && articles.length > 0) await confirmArticles(tx, articles);
    await tx.run("UPDATE download SET version = ?, cursor = ?, received = ?, total = ?", [
      version,
      cursor,
      received,
      total,
    ]);
  });
}

function confirmArticles(tx, articles) {
  const ids = JSON.stringify(articles.map(([id]) => id));
  return tx.run("DELETE FROM unconfirmed_articles WHERE id IN (SELECT value FROM json_each(?))", [ids]);
}

/** After the server was restored from a backup, everything is downloaded again. It all stays usable meanwhile. */
export function beginRecovery(db) {
  return db.transaction((tx) =>
    tx.exec(`
      UPDATE download SET version = 0, cursor = NULL, received = 0, total = 0, is_recovering = 1;
      INSERT OR IGNORE INTO unconfirmed_articles SELECT id FROM articles WHERE active ORDER BY id;
      ${forRecordTables((table) => `UPDATE ${table} SET confirmed = 0`)}`),
  );
}

/**
 * Deactivates a batch of what the restored server did not send again, and ends the recovery after the last.
 * The office cannot deactivate rows that it no longer has, and a job at such a site could never be sent.
 */
export function retireUnconfirmed(db) {
  return db.transaction(async (tx) => {
    const lost = await tx.all("SELECT articles.* FROM unconfirmed_articles CROSS JOIN articles USING (id) LIMIT ?", [
      RETIRED_AT_ONCE,
    ]);
    if (lost.length === 0) {
      return tx.exec(`
        UPDATE download SET is_recovering = 0;
        ${forRecordTables((table) => `UPDATE ${table} SET active = 0 WHERE NOT confirmed`)}`);
    }
    const retired = lost.map((row) =>
      ARTICLE_COLUMNS.map((field) => (field === "active" ? 0 : row[toColumnName(field)])),
    );
    await saveArticles(tx, retired);
    await confirmArticles(tx, retired);
  });
}
