import { parentPort, workerData } from "node:worker_threads";
import { Problem } from "@voltdocket/domain/problem";
import { checkCustomerList } from "./checkCustomerList.js";

const { name, bytes, options, stored } = workerData;
try {
  const source = { name, size: bytes.length, stream: () => [bytes] };
  parentPort.postMessage({ result: await checkCustomerList(source, options, stored) });
} catch (error) {
  if (!(error instanceof Problem)) throw error;
  parentPort.postMessage({ problem: error.toJSON() });
}
