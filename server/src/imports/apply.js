import { queueTask } from "../db/tasks.js";
import { beginDrafting, endDrafting, redraftArticles } from "../masterData/articles/drafts.js";
import { beginStep, bulkTransaction, finishStep } from "../masterData/longWork.js";
import { saveGroups } from "./groups.js";
import { APPLYING, READING } from "./steps.js";

const BATCH_ROWS = 20_000;

const COPIED = [
  "band",
  "article_no",
  "text",
  "unit",
  "price",
  "price_basis",
  "price_kind",
  "ean",
  "manufacturer_no",
  "keywords",
  "metal_surcharge",
];

const BATCH = `
  SELECT import_changes.*, product_groups.id AS group_id FROM import_changes
  LEFT JOIN product_groups ON (supplier_id, product_groups.main_code, code) = ($4, import_changes.main_code, group_code)
  WHERE import_id = $1 AND position BETWEEN $2 AND $3`;

const UPDATE_KNOWN = `
  UPDATE articles SET (${COPIED}) = (${COPIED.map((column) => `batch.${column}`)}), version = $5,
    group_id = coalesce(batch.group_id, articles.group_id), active = batch.active AND change <> 'missing'
  FROM (${BATCH}) batch WHERE articles.id = article_id`;

const INSERT_NEW = `
  INSERT INTO articles (supplier_id, version, company_id, group_id, active, ${COPIED})
  SELECT $4::integer, $5, $6, group_id, active, ${COPIED} FROM (${BATCH}) batch WHERE change = 'new' ORDER BY position`;

/** Gives by how many the active articles rose. */
async function applyBatch(tx, { id, companyId, supplierId }, version, [first, last]) {
  const { knownIds, activeDifference } = await tx.get(
    `SELECT array_agg(article_id) FILTER (WHERE change <> 'new') AS known_ids,
       count(*) FILTER (WHERE active AND change <> 'missing')
         - count(*) FILTER (WHERE (SELECT active FROM articles WHERE id = article_id)) AS active_difference
     FROM import_changes WHERE import_id = $1 AND position BETWEEN $2 AND $3`,
    [id, first, last],
  );
  const params = [id, first, last, supplierId, version];
  if (knownIds) await redraftArticles(tx, knownIds, version, () => tx.run(UPDATE_KNOWN, params));
  await tx.run(INSERT_NEW, [...params, companyId]);
  return activeDifference;
}

async function applyChanges(tx, row, version, { signal, onProgress }) {
  const { counts, isCompleteList } = row;
  // The articles that are merely missing from the files are stored last.
  const total = counts.changed + counts.new + counts.deleted + (isCompleteList ? counts.missing : 0);
  const isLarge = total > BATCH_ROWS;
  // The text index takes in many rows at once much faster than a few at a time.
  if (isLarge) await tx.run("SET LOCAL gin_pending_list_limit = '64MB'");

  let activeDifference = 0;
  for (let done = 0; done < total; done += BATCH_ROWS) {
    signal.throwIfAborted();
    onProgress(done / total);
    activeDifference += await applyBatch(tx, row, version, [done + 1, Math.min(total, done + BATCH_ROWS)]);
  }
  if (isLarge) await tx.run("SELECT gin_clean_pending_list('articles_by_text'); ANALYZE (SKIP_LOCKED) articles");
  if (total + counts.groups > 0) await endDrafting(tx, row.supplierId, activeDifference);
}

/** Turns a checked import into drafts, all at once or not at all. */
export function applyImport(db, row, run) {
  const { id, companyId, supplierId } = row;
  return bulkTransaction(db, run.signal, async (tx) => {
    const { version, revision } = await beginDrafting(tx, companyId, supplierId);
    if (revision !== row.supplierRevision) {
      // The clerk agreed to figures that no longer hold, and using them would undo someone's edit unseen.
      await finishStep(tx, APPLYING, row, { wasCheckedAgain: true });
      return beginStep(tx, READING, id);
    }
    await saveGroups(tx, supplierId, row.groups);
    await applyChanges(tx, row, version, run);
    await tx.run(
      "UPDATE suppliers SET last_import_at = now(), remembered_options = coalesce($2, remembered_options) WHERE id = $1",
      [supplierId, row.remember],
    );
    await finishStep(tx, APPLYING, row, { state: "used" });
    return queueTask(tx, "clearImport", { id });
  });
}
