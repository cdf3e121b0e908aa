import { randomUUID } from "node:crypto";
import { createReadStream, createWriteStream } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, posix } from "node:path";
import { pipeline } from "node:stream/promises";
import { FILE_LIMITS } from "@voltdocket/domain/catalogueFiles";
import { Problem } from "@voltdocket/domain/problem";
import { cleanText, identifyCharacterSet, shorten } from "./text.js";
import { openZip } from "./zip.js";

const HEAD_LENGTH = 8192;
const MAX_ZIP_DEPTH = 2;
const SYSTEM_LITTER = /(^|\/)(__MACOSX\/|\.|Thumbs\.db$|desktop\.ini$)/i;
const SIGNATURES = { "504b0304": "zip", "504b0506": "zip", d0cf11e0: "otherSpreadsheet" };

export const totalSize = (files) => files.reduce((sum, file) => sum + file.size, 0);

const toMegabytes = (bytes) => bytes / 1024 / 1024;

async function readHead(file) {
  let head = Buffer.alloc(0);
  for await (const chunk of file.stream()) {
    head = Buffer.concat([head, chunk.subarray(0, HEAD_LENGTH - head.length)]);
    if (head.length === HEAD_LENGTH) break;
  }
  return head;
}

/** Office documents are zip files too. */
function kindOfZip({ entries }) {
  const has = (pattern) => entries.some((entry) => pattern.test(entry.path));
  if (has(/^xl\/workbook\.xml$/i)) return "workbook";
  if (has(/^(xl\/workbook\.bin|mimetype|Index\/Document\.iwa)$/)) return "otherSpreadsheet";
  return has(/^\[Content_Types\]\.xml$/) ? "other" : "zip";
}

/**
 * Opens the sources and the zip files among them, and calls `work(files, folder)`, where the folder is for scratch
 * files. A file is `{ name, size, kind, head, stream() }`, and its kind goes by its content and not by its name.
 */
export async function withFiles(sources, { signal, maxBytes = FILE_LIMITS.deliveryBytes }, work) {
  const files = [];
  const zips = [];

  function refuseExcess(coming) {
    if (files.length + coming.length > FILE_LIMITS.files)
      throw new Problem("tooManyFiles", { maximum: FILE_LIMITS.files });
    if (totalSize([...files, ...coming]) > maxBytes)
      throw new Problem("deliveryTooLarge", { megabytes: toMegabytes(maxBytes) });
  }

  refuseExcess(sources);
  const folder = await mkdtemp(join(tmpdir(), "voltdocket-import-"));

  async function onDisk(source) {
    const path = source.path ?? join(folder, randomUUID());
    if (!source.path) await pipeline(source.stream(), createWriteStream(path), { signal });
    return { name: source.name, size: source.size, path, stream: () => createReadStream(path) };
  }

  async function add(source, depth) {
    signal?.throwIfAborted();
    const head = await readHead(source);
    const file = { ...source, name: shorten(cleanText(source.name), 200), head };
    const signed = SIGNATURES[head.toString("hex", 0, 4)];
    if (signed !== "zip" || depth === MAX_ZIP_DEPTH) {
      const characterSet = identifyCharacterSet(head, ["cp850"]);
      return files.push({
        ...file,
        kind: signed ?? (characterSet ? "text" : "other"),
        isUtf16: characterSet === "utf-16",
      });
    }

    if (zips.length === FILE_LIMITS.files) throw new Problem("tooManyFiles", { maximum: FILE_LIMITS.files });
    const zip = await openZip(await onDisk(file));
    zips.push(zip);
    const kind = kindOfZip(zip);
    if (kind !== "zip") return files.push({ ...file, kind, parts: zip.entries });

    const entries = zip.entries.filter((entry) => !SYSTEM_LITTER.test(posix.normalize(entry.path)));
    refuseExcess(entries);
    for (const { path, size, stream } of entries) await add({ name: posix.basename(path), size, stream }, depth + 1);
  }

  try {
    for (const source of sources) await add(await onDisk(source), 0);
    if (totalSize(files) === 0) throw new Problem("fileIsEmpty", { file: cleanText(sources[0].name) });
    return await work(files, folder);
  } finally {
    zips.forEach((zip) => zip.close());
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  }
}
