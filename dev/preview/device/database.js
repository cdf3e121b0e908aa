import wasm from "@sqlite.org/sqlite-wasm/sqlite3.wasm";
import { Asset } from "expo-asset";

/** expo-sqlite's own web build lacks FTS5, so the preview runs the phone's SQLite version in a worker. */
export function createDatabaseOpener(deviceId) {
  const worker = new Worker(new URL("./sqliteWorker", window.location.href));
  const waiting = new Map();
  let lastId = 0;

  worker.onmessage = ({ data: { id, result, error } }) => {
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    if (error) reject(new Error(error));
    else resolve(result);
  };

  const call = (method, ...args) =>
    new Promise((resolve, reject) => {
      lastId += 1;
      waiting.set(lastId, { resolve, reject });
      worker.postMessage({ id: lastId, method, args });
    });

  const started = call("start", deviceId, new URL(Asset.fromModule(wasm).uri, window.origin).href);

  return async function openDatabase(name) {
    await started;
    const handle = await call("open", name);
    return {
      execAsync: (sql) => call("exec", handle, sql),
      runAsync: (sql, params) => call("run", handle, sql, params),
      getAllAsync: (sql, params) => call("all", handle, sql, params),
      closeAsync: () => call("close", handle),
    };
  };
}
