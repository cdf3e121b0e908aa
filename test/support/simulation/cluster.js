import { connectDatabase } from "@voltdocket/server/db/database";
import { createTestDatabase } from "../database.js";
import { spawnSyncServer } from "../syncServer.js";

/** Two server processes on one new database. Server 0 stays up; server 1 can be killed. */
export async function startCluster() {
  const database = await createTestDatabase();
  const servers = await Promise.all([spawnSyncServer(database.url), spawnSyncServer(database.url)]);
  const db = connectDatabase({ url: database.url, poolSize: 3, log: console });
  let pendingRestart = null;

  return {
    db,
    url: servers[0].url,
    getServerUrl: (index) => servers[pendingRestart ? 0 : index].url,

    /** Returns false if the server is still restarting from the previous kill. */
    killServer() {
      if (pendingRestart) return false;
      pendingRestart = servers[1].stop("SIGKILL").then(async () => {
        servers[1] = await spawnSyncServer(database.url);
        pendingRestart = null;
      });
      return true;
    },

    async stop() {
      await pendingRestart;
      await Promise.all([...servers.map((server) => server.stop()), db.close()]);
      await database.drop();
    },
  };
}
