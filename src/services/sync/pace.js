import { SYNC_LIMITS } from "@voltdocket/domain/sync";

// Characters of JSON. Gzipped, a full batch needs under 15 s at 40 kbit/s.
const BATCH_SIZE = 200_000;
const SMALLEST_SHARE = 1 / 128;
const QUICK_MS = 3000;

const asksForLess = (error) => Boolean(error.params?.timedOut) || error.code === "requestTooLarge";

/** How much one request may carry. It halves after a timeout, and doubles again while answers come quickly. */
export function createPace() {
  let share = 1;
  return {
    limits: () => ({
      count: Math.ceil(SYNC_LIMITS.opsPerRequest * share),
      size: BATCH_SIZE * share,
      pageLimit: Math.ceil(SYNC_LIMITS.changesPerPage * share),
    }),

    async measure(request) {
      const startedAt = Date.now();
      try {
        const reply = await request();
        if (Date.now() - startedAt < QUICK_MS) share = Math.min(1, share * 2);
        return reply;
      } catch (error) {
        if (asksForLess(error)) share = Math.max(SMALLEST_SHARE, share / 2);
        throw error;
      }
    },
  };
}
