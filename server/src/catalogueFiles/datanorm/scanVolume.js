import { checkArticleNo, nameOrNull } from "../entries.js";
import { readLines } from "../files/text.js";
import { UnreadableRow } from "../findings.js";
import { articleNoOf, LAYOUTS } from "./records.js";
import { readHeader } from "./volumes.js";

const METAL_SURCHARGE = "3";

/** DOS ends a file with the byte 0x1A, and some transfers fill it up with zeros. */
function withoutPadding(line) {
  let end = line.length;
  while (end > 0 && line.charCodeAt(end - 1) <= 0x20) end--;
  return line.slice(line[0] === "\x1a" ? 1 : 0, end).trimStart();
}

/**
 * Goes once through a DATANORM file. Groups and renumberings are noted at once. Records about an article are handed to
 * `keep(articleNo, version, line, record)`, since the rest of that article may stand anywhere in the delivery.
 */
export async function scanVolume(volume, { findings, keep, renumber, onPosition }) {
  const file = volume.file.name;
  let { version } = volume;
  let recordCount = 0;

  const keepWhole = (record, line) => keep(checkArticleNo(articleNoOf(record)), version, line, record);

  function noteRenumbering(record, line) {
    const newArticleNo = LAYOUTS[version].newArticleNo(record.split(";"));
    if (!newArticleNo) throw new UnreadableRow("newArticleNoUnclear");
    renumber({
      articleNo: checkArticleNo(articleNoOf(record)),
      newArticleNo: checkArticleNo(newArticleNo),
      file,
      line,
    });
  }

  function noteGroups(record) {
    for (const { mainGroup, subGroup, name } of LAYOUTS[version].groups(record.split(";"))) {
      if (!mainGroup) throw new UnreadableRow("recordIncomplete");
      findings.addGroup(nameOrNull(mainGroup), nameOrNull(subGroup), nameOrNull(name));
    }
  }

  function keepPrices(record, line) {
    const prices = LAYOUTS[version].splitPrices(record.split(";"));
    const named = prices.filter(({ articleNo }) => articleNo);
    for (const price of named) keep(checkArticleNo(price.articleNo), version, line, price.record);
    if (named.length < prices.length) throw new UnreadableRow("rowWithoutArticleNo");
  }

  function checkLineCount(record, line) {
    const stated = Number(record.split(";")[1]);
    if (stated && stated !== recordCount && stated !== line) {
      findings.warnOfCutOff("lineCountOff", { file, stated, found: recordCount });
    }
  }

  // Files that were joined into one have a header in the middle.
  function startAgain(record) {
    const header = readHeader(record);
    if (!LAYOUTS[header?.version]) throw new UnreadableRow("unknownRecord");
    version = header.version;
    recordCount = 1;
  }

  function sort(record, line) {
    if (record[0] === "V") return recordCount === 1 || startAgain(record);
    if (record[1] !== ";") throw new UnreadableRow("unknownRecord");
    if (LAYOUTS[version].skipped.includes(record[0])) return;
    const flag = record[2]?.toUpperCase();
    switch (record[0]) {
      case "A":
        return flag === "X" ? noteRenumbering(record, line) : keepWhole(record, line);
      case "B":
        return version === 5 && flag !== "L" ? noteRenumbering(record, line) : keepWhole(record, line);
      case "P":
        return keepPrices(record, line);
      case "Z":
        if (version === 5 && record.split(";")[4]?.trim() === METAL_SURCHARGE) return keepWhole(record, line);
        return findings.count("tiersLeftOut", { file, line });
      case "S":
        return noteGroups(record);
      case "E":
        return checkLineCount(record, line);
      default:
        throw new UnreadableRow("unknownRecord");
    }
  }

  function take(record, line, isLast) {
    recordCount++;
    try {
      if (isLast && isCutOff(record, version)) {
        findings.warnOfCutOff("fileCutOff", { file });
        throw new UnreadableRow("rowCutOff");
      }
      sort(record, line);
    } catch (reason) {
      const articleNo = /^[AB];/i.test(record) ? articleNoOf(record) : null;
      findings.addUnreadable(reason, { file, line, articleNo, excerpt: record });
    }
  }

  // Each record waits for the next, because only the last one can be cut off.
  let waiting = "";
  let waitingLine = 0;
  for await (const { lines, firstLine, position } of readLines(volume.file, volume.characterSet)) {
    for (let index = 0; index < lines.length; index++) {
      const record = withoutPadding(lines[index]);
      if (record === "") continue;
      if (waiting) take(waiting, waitingLine, false);
      waiting = record;
      waitingLine = firstLine + index;
    }
    await onPosition(position);
  }
  if (waiting) take(waiting, waitingLine, true);
}

function isCutOff(record, version) {
  if (!/^[A-Z](;|$)/.test(record)) return false;
  return (
    !record.endsWith(";") || (/^A;[^LX]/i.test(record) && record.split(";").length <= LAYOUTS[version].priceField + 1)
  );
}
