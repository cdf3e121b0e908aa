import { Problem } from "@voltdocket/domain/problem";
import { checkUploadSize, LARGEST_PART } from "@voltdocket/domain/uploads";

// The first part needs under 15 s at 40 kbit/s, the smallest at 5 kbit/s.
const FIRST_PART = 64 * 1024;
const SMALLEST_PART = 8 * 1024;
const QUICK_MS = 2_000;

const asksForLess = (error) => error.params?.timedOut || error.code === "requestTooLarge";

/** Calls `move(position, length)`, which gives the next position. Parts double while quick and halve after a timeout. */
async function moveInParts({ start, size, onProgress }, move) {
  let position = start;
  let length = FIRST_PART;
  let ceiling = LARGEST_PART;
  onProgress?.({ done: position, total: size });

  while (position < size) {
    const startedAt = Date.now();
    try {
      position = await move(position, Math.min(length, size - position));
      if (Date.now() - startedAt < QUICK_MS) length = Math.min(length * 2, ceiling);
      onProgress?.({ done: position, total: size });
    } catch (error) {
      if (!asksForLess(error) || length === SMALLEST_PART) throw error;
      length /= 2;
      ceiling = length;
    }
  }
}

/** A count that is missing means that something other than our server answered. */
function countIn(reply, field) {
  if (!Number.isInteger(reply?.[field])) throw new Problem("unreachable");
  return reply[field];
}

/** Calling it again with the same id goes on from what the server has. `onProgress` gets `{ done, total }` in bytes. */
export async function uploadFile(api, { id, purpose, file }, { onProgress, signal } = {}) {
  const { name, size } = file;
  checkUploadSize({ purpose, name, size });
  const start = countIn(await api.put(`/uploads/${id}`, { purpose, name, size }, { signal }), "received");

  await moveInParts({ start, size, onProgress }, async (position, length) => {
    const bytes = await file.read(position, length);
    if (bytes.length === 0) throw new Problem("uploadChanged");
    return countIn(await api.put(`/uploads/${id}/parts/${position}`, bytes, { signal }), "received");
  });
}

export async function downloadFile(api, id, { onProgress, signal } = {}) {
  const size = countIn(await api.get(`/uploads/${id}`, {}, { signal }), "size");
  const whole = new Uint8Array(size);

  await moveInParts({ start: 0, size, onProgress }, async (position, length) => {
    const part = await api.get(`/uploads/${id}/parts/${position}`, { length }, { signal, bytes: true });
    if (!part?.length) throw new Problem("unreachable");
    whole.set(part, position);
    return position + part.length;
  });
  return whole;
}
