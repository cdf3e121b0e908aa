import { parentPort, workerData } from "node:worker_threads";
import { Problem } from "@voltdocket/domain/problem";
import { connectDatabase } from "../../db/database.js";
import { checkImport } from "./checkImport.js";

// A lost connection also fails the check, which the server then logs.
const db = connectDatabase({ url: workerData.databaseUrl, poolSize: 2, log: { warn() {} } });
const controller = new AbortController();
parentPort.once("message", () => controller.abort()).unref();

try {
  const onProgress = (progress) => parentPort.postMessage({ progress });
  await checkImport(db, workerData.row, { signal: controller.signal, onProgress });
} catch (error) {
  if (!(error instanceof Problem)) throw error;
  parentPort.postMessage({ problem: error.toJSON() });
} finally {
  await db.close();
}
