import { readDelivery } from "../../catalogueFiles/readDelivery.js";
import { bulkTransaction, finishStep } from "../../masterData/longWork.js";
import { streamUpload } from "../../uploads/store.js";
import { findFiles } from "../actions.js";
import { countChangedGroups } from "../groups.js";
import { READING } from "../steps.js";
import { deleteFindings } from "../store.js";
import { recordChanges } from "./changes.js";
import { countChanges, recordUnreadableRows, sampleChanges, warnOfPriceJumps } from "./findings.js";
import { restoreLeadingZeros } from "./leadingZeros.js";
import { planRenumbering } from "./renumbering.js";
import { stageDelivery } from "./staging.js";

const SHARE_OF_READING = 0.75;

/** Reads an import's files and records what using them would change. The catalogue itself stays untouched. */
export async function checkImport(db, row, { signal, onProgress }) {
  const { id, companyId, supplierId, options } = row;
  const uploads = await findFiles(db, companyId, row.uploadIds);
  const sources = uploads.map(({ id, name, size }) => ({ name, size, stream: () => streamUpload(db, companyId, id) }));
  const readSupplier = () => db.get("SELECT remembered_options, revision FROM suppliers WHERE id = $1", [supplierId]);
  const { rememberedOptions: remembered } = await readSupplier();

  return bulkTransaction(db, signal, async (tx) => {
    const { groups, remember, ...summary } = await stageDelivery(tx, (receivers) =>
      readDelivery(sources, {
        ...receivers,
        options,
        remembered,
        signal,
        onProgress: (share) => onProgress(share * SHARE_OF_READING),
      }),
    );

    // Taken before comparing, so that a change made during the comparison also outdates it.
    const { revision } = await readSupplier();
    await deleteFindings(tx, id);
    const leadingZeroWarnings = summary.table ? await restoreLeadingZeros(tx, supplierId) : [];
    await planRenumbering(tx, supplierId);
    signal.throwIfAborted();
    await recordChanges(tx, row, summary);
    onProgress(0.95);
    const unreadable = await recordUnreadableRows(tx, row);
    const counts = await countChanges(tx, row, unreadable - summary.unreadableCount);

    await finishStep(tx, READING, row, {
      state: "checked",
      supplierRevision: revision,
      summary: {
        ...summary,
        warnings: [...(await warnOfPriceJumps(tx, id)), ...leadingZeroWarnings, ...summary.warnings],
      },
      remember,
      groups: JSON.stringify(groups),
      counts: { ...counts, unreadable, groups: await countChangedGroups(tx, supplierId, groups) },
      samples: JSON.stringify(await sampleChanges(tx, id, counts)),
    });
  });
}
