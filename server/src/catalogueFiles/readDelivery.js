import { Problem } from "@voltdocket/domain/problem";
import { readDatanorm } from "./datanorm/readDatanorm.js";
import { findVolumes } from "./datanorm/volumes.js";
import { withFiles } from "./files/withFiles.js";
import { createFindings } from "./findings.js";
import { readPriceList } from "./priceList/readPriceList.js";
import { chooseTableFile } from "./tables/chooseTableFile.js";

const SUMMARY_DEFAULTS = { currency: null, absentFields: [], questions: [], table: null, remember: null };

/**
 * Reads what a supplier sent: DATANORM files or one price list, loose or zipped. It needs no database, and its memory
 * does not grow with the delivery.
 *
 * `sources` are `{ name, size, path }` or `{ name, size, stream() }`. `options` are the clerk's corrections, and
 * `remembered` is the `remember` of this supplier's last summary. `onEntries` gets each article number at most once
 * (see entries.js). It and `onUnreadable` are awaited. A summary with `questions` has sent no entries.
 * A refusal is thrown as a Problem, possibly after some entries.
 */
export function readDelivery(sources, { options = {}, remembered = null, ...listeners } = {}) {
  return withFiles(sources, { signal: listeners.signal }, async (files, folder) => {
    const findings = createFindings(listeners);
    const volumes = await findVolumes(files, options);
    const used = volumes.length > 0 ? volumes.map((volume) => volume.file) : [chooseTableFile(files, "notACatalogue")];
    for (const file of files) if (!used.includes(file)) findings.count("filesLeftOut", { file: file.name });

    const details =
      volumes.length > 0
        ? await readDatanorm(volumes, { findings, folder })
        : await readPriceList(used[0], { findings, folder, options, remembered });
    const summary = { ...SUMMARY_DEFAULTS, ...details, ...(await findings.finish()) };

    const { entryCount, unreadableCount, groups, questions } = summary;
    if (entryCount + unreadableCount + groups.length + questions.length === 0) throw new Problem("noArticlesInFile");
    return summary;
  });
}
