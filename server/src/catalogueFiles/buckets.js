import { appendFile, readFile } from "node:fs/promises";
import { join } from "node:path";
import { Problem } from "@voltdocket/domain/problem";

const MB = 1024 * 1024;
const BUCKET_SIZE = MB / 4;
const MAX_BUCKETS = 256;
const MAX_BUCKET_SIZE = 32 * MB;
const SPILL_EVERY = 4 * MB;

function hash(text) {
  let value = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) value = Math.imul(value ^ text.charCodeAt(index), 0x01000193);
  return value >>> 8;
}

/**
 * Brings together the lines of each article, wherever they stand in a delivery of `size` bytes. Lines are dealt into
 * files by article number, and each of those is small enough to merge in memory. A small delivery has one bucket, and
 * so keeps its order.
 */
export function createBuckets(folder, size) {
  const buckets = Array.from({ length: Math.min(MAX_BUCKETS, Math.ceil(size / BUCKET_SIZE) || 1) }, (_, index) => ({
    path: join(folder, `bucket-${index}`),
    lines: [],
    written: 0,
  }));
  let spilledAt = 0;

  async function write(bucket) {
    if (bucket.lines.length === 0) return;
    const text = `${bucket.lines.splice(0).join("\n")}\n`;
    bucket.written += text.length;
    if (bucket.written > MAX_BUCKET_SIZE) throw new Problem("sameNumberThroughout");
    await appendFile(bucket.path, text);
  }

  return {
    add: (articleNo, line) => buckets[hash(articleNo) % buckets.length].lines.push(line),

    /** Goes by how much was read and not by how much was added, since a line keeps its whole chunk in memory. */
    async spill(position) {
      if (position - spilledAt < SPILL_EVERY) return;
      spilledAt = position;
      await Promise.all(buckets.map(write));
    },

    /** Gives each bucket's lines in the order they were added, and the share of the buckets that is then done. */
    async *drain() {
      for (const [index, bucket] of buckets.entries()) {
        const spilled = bucket.written > 0 ? (await readFile(bucket.path, "utf8")).split("\n").slice(0, -1) : [];
        yield { lines: spilled.concat(bucket.lines.splice(0)), done: (index + 1) / buckets.length };
      }
    },
  };
}
