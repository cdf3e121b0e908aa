import { FILE_LIMITS } from "@voltdocket/domain/catalogueFiles";
import { Problem } from "@voltdocket/domain/problem";
import { createBuckets } from "../buckets.js";
import { totalSize } from "../files/withFiles.js";
import { refuseTooManyArticles } from "../findings.js";
import { mergeArticle } from "./mergeArticle.js";
import { resolveRenumberings } from "./renumberings.js";
import { scanVolume } from "./scanVolume.js";
import { findMissingVolume } from "./volumes.js";

const SCAN_SHARE = 0.3;

const pack = (articleNo, version, volumeIndex, line, record) =>
  `${version}${volumeIndex};${line};${articleNo};${record}`;

function unpack(packed, volumes) {
  const lineAt = packed.indexOf(";") + 1;
  const numberAt = packed.indexOf(";", lineAt) + 1;
  const recordAt = packed.indexOf(";", numberAt) + 1;
  const volumeIndex = Number(packed.slice(1, lineAt - 1));
  return {
    version: Number(packed[0]),
    volumeIndex,
    file: volumes[volumeIndex].file.name,
    line: Number(packed.slice(lineAt, numberAt - 1)),
    articleNo: packed.slice(numberAt, recordAt - 1),
    record: packed.slice(recordAt),
  };
}

function append(lists, key, item) {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

async function scan(volumes, size, buckets, findings) {
  const renumberings = [];
  let articleRecords = 0;
  let bytesBefore = 0;
  for (const [volumeIndex, volume] of volumes.entries()) {
    await scanVolume(volume, {
      findings,
      keep(articleNo, version, line, record) {
        if (record[0] === "A") refuseTooManyArticles(++articleRecords);
        buckets.add(articleNo, pack(articleNo, version, volumeIndex, line, record));
      },
      renumber(step) {
        const maximum = FILE_LIMITS.renumberings;
        if (renumberings.push(structuredClone(step)) > maximum) throw new Problem("tooManyRenumberings", { maximum });
      },
      async onPosition(position) {
        await buckets.spill(bytesBefore + position);
        await findings.flush((SCAN_SHARE * (bytesBefore + position)) / size);
      },
    });
    bytesBefore += volume.file.size;
  }
  return renumberings;
}

async function merge(volumes, buckets, replacements, findings) {
  // A renumbered article has records in the buckets of both its numbers, so it waits until all are read.
  const renumbered = new Map([...replacements.values()].map((newArticleNo) => [newArticleNo, []]));

  for await (const { lines, done } of buckets.drain()) {
    const articles = new Map();
    for (const packed of lines) {
      const source = unpack(packed, volumes);
      const waiting = renumbered.size > 0 && renumbered.get(replacements.get(source.articleNo) ?? source.articleNo);
      if (waiting) waiting.push(structuredClone(source));
      else append(articles, source.articleNo, source);
    }
    articles.forEach((sources, articleNo) => mergeArticle(articleNo, sources, findings));
    await findings.flush(SCAN_SHARE + (1 - SCAN_SHARE) * done);
  }

  for (const [articleNo, sources] of renumbered) {
    sources.sort((left, right) => left.volumeIndex - right.volumeIndex || left.line - right.line);
    if (sources.length > 0) mergeArticle(articleNo, sources, findings);
  }
}

export async function readDatanorm(volumes, { findings, folder }) {
  const missing = findMissingVolume(volumes);
  if (missing) findings.warnOfCutOff("volumeMissing", { file: missing });
  const currencies = [...new Set(volumes.map((volume) => volume.currency).filter(Boolean))];
  if (currencies.length > 1) findings.warn("severalCurrencies", { currencies: currencies.join(", ") });

  const size = totalSize(volumes.map((volume) => volume.file));
  const buckets = createBuckets(folder, size);
  const renumberings = await scan(volumes, size, buckets, findings);
  await merge(volumes, buckets, resolveRenumberings(renumberings, findings), findings);
  return { format: `DATANORM ${volumes[0].version}`, currency: currencies[0] ?? null };
}
