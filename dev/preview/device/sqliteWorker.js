// The package exports only its ES module build, whose `import.meta` Metro cannot bundle.
import "../../../node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.js";

// A database needs a slot in the pool for itself, its journal and its temporary files.
const SPARE_FILES = 8;

const connections = [];
let sqlite;
let pool;

const toBind = (params) => (Object.keys(params ?? {}).length > 0 ? params : undefined);

const methods = {
  async start(deviceId, wasmUrl) {
    // The worker of the page before a reload may still hold the files.
    await new Promise((granted) => navigator.locks.request(`sqlite:${deviceId}`, () => new Promise(() => granted())));
    globalThis.sqlite3ApiConfig = { warn: () => {} };
    sqlite = await globalThis.sqlite3InitModule({ wasmBinary: await (await fetch(wasmUrl)).arrayBuffer() });
    pool = await sqlite.installOpfsSAHPoolVfs({ directory: `${deviceId}-databases` });
  },
  async open(name) {
    await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILES);
    const connection = new pool.OpfsSAHPoolDb(`/${name}`);
    // With no shared memory here, only this lets the app turn on the write-ahead log as it does on a phone.
    connection.exec("PRAGMA locking_mode = EXCLUSIVE");
    return connections.push(connection) - 1;
  },
  exec: (handle, sql) => void connections[handle].exec(sql),
  all: (handle, sql, params) => connections[handle].selectObjects(sql, toBind(params)),
  run(handle, sql, params) {
    const connection = connections[handle].exec({ sql, bind: toBind(params) });
    return {
      changes: connection.changes(),
      lastInsertRowId: Number(sqlite.capi.sqlite3_last_insert_rowid(connection)),
    };
  },
  close: (handle) => connections[handle].close(),
};

self.onmessage = async ({ data: { id, method, args } }) => {
  try {
    self.postMessage({ id, result: await methods[method](...args) });
  } catch (error) {
    self.postMessage({ id, error: error.message });
  }
};
