import { startServer } from "@voltdocket/server/server";
import { readSettings } from "@voltdocket/server/settings";
import { createTestCompany } from "./companies.js";
import { createTestDatabase } from "./database.js";
import { createOutbox } from "./outbox.js";

/**
 * The real server on a free port and a database of its own, or on the `databaseUrl` of another.
 * `settings`, `senders` and `plugins` are laid over the defaults.
 */
export async function startTestServer({ databaseUrl, settings, senders, plugins } = {}) {
  const database = databaseUrl ? { url: databaseUrl } : await createTestDatabase();
  const outbox = createOutbox();
  const defaults = readSettings({
    DATABASE_URL: database.url,
    PORT: "0",
    LOG_LEVEL: "error",
    SIGN_INS_PER_MINUTE: "10000",
  });
  const app = await startServer({
    settings: { ...defaults, poolSize: 5, ...settings },
    senders: { ...outbox.senders, ...senders },
    plugins,
  }).catch(async (error) => {
    await database.drop?.();
    throw error;
  });
  const url = app.listeningOrigin;

  return {
    url,
    app,
    db: app.db,
    databaseUrl: database.url,
    outbox,
    createCompany: (options) => createTestCompany({ db: app.db, url }, options),
    async stop() {
      await app.close();
      await database.drop?.();
    },
  };
}
