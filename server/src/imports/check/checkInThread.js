import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { Problem } from "@voltdocket/domain/problem";

// Exceeding the heap limit ends the thread, not the server. A small young generation keeps the resident memory low.
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 1024, maxYoungGenerationSizeMb: 12 };

/** Reading keeps a processor busy for up to a minute. On a thread of its own it delays no request. */
export async function checkInThread(databaseUrl, row, { signal, onProgress }) {
  const thread = new Worker(new URL("./thread.js", import.meta.url), {
    workerData: { databaseUrl, row },
    resourceLimits: RESOURCE_LIMITS,
  });
  let refusal;
  thread.on("message", ({ progress, problem }) => (problem ? (refusal = Problem.from(problem)) : onProgress(progress)));
  const stop = () => thread.postMessage("stop");
  signal.addEventListener("abort", stop);
  try {
    await once(thread, "exit");
  } catch (error) {
    throw error.code === "ERR_WORKER_OUT_OF_MEMORY" ? new Problem("importTooDemanding") : error;
  } finally {
    signal.removeEventListener("abort", stop);
  }
  if (refusal) throw refusal;
}
