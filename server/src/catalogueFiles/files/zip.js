import { crc32 } from "node:zlib";
import { Problem } from "@voltdocket/domain/problem";
import yauzl from "yauzl";

const MAX_ENTRIES = 20_000;

/** Gives `{ entries: [{ path, size, stream() }], close() }`. No entry can unpack to more than its stated size. */
export async function openZip({ name, path }) {
  // Errors of the disk have a syscall, and say nothing about the file.
  const asProblem = (error) =>
    error instanceof Problem || error.syscall ? error : new Problem("fileDamaged", { file: name });

  async function* unpack(zip, entry) {
    let checksum = 0;
    try {
      for await (const chunk of await zip.openReadStreamPromise(entry)) {
        checksum = crc32(chunk, checksum);
        yield chunk;
      }
    } catch (error) {
      throw asProblem(error);
    }
    if (checksum !== entry.crc32) throw new Problem("fileDamaged", { file: name });
  }

  let zip;
  try {
    zip = await yauzl.openPromise(path, { autoClose: false });
    if (zip.entryCount > MAX_ENTRIES) throw new Problem("tooManyFiles", { maximum: MAX_ENTRIES });
    const entries = [];
    for await (const entry of zip.eachEntry()) {
      if (entry.isEncrypted()) throw new Problem("fileHasPassword", { file: name });
      if (entry.fileName.endsWith("/")) continue;
      entries.push({ path: entry.fileName, size: entry.uncompressedSize, stream: () => unpack(zip, entry) });
    }
    return { entries, close: () => zip.close() };
  } catch (error) {
    zip?.close();
    throw asProblem(error);
  }
}
