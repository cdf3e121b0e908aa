import compress from "@fastify/compress";
import Fastify from "fastify";
import { connectDatabase } from "./db/database.js";
import { migrate } from "./db/migrate.js";
import { startTaskRunner } from "./db/tasks.js";
import { FEATURES } from "./features.js";
import { answerError, validatorCompiler } from "./http/errors.js";

/** The entry point hands in `senders` (`{ mail, sms }`), and may add Fastify `plugins` of its own. */
export async function buildServer({ settings, senders, plugins = [] }) {
  const app = Fastify({ logger: { level: settings.logLevel } });
  app.decorate("settings", settings);
  app.decorate("senders", senders);
  app.decorate("db", connectDatabase({ url: settings.databaseUrl, poolSize: settings.poolSize, log: app.log }));
  app.addHook("onClose", () => app.db.close());
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(answerError);
  await app.register(compress, { encodings: ["gzip"], requestEncodings: ["gzip"] });
  for (const plugin of plugins) await app.register(plugin);
  for (const { routes } of FEATURES) await app.register(routes);
  return app;
}

/** Migrates the database, starts background work and listens. `close()` on the result ends all of it cleanly. */
export async function startServer(options) {
  const { databaseUrl, host, port } = options.settings;
  await migrate(databaseUrl);
  const app = await buildServer(options);
  const taskList = Object.assign({}, ...FEATURES.map((feature) => feature.tasks?.(app)));
  const taskRunner = await startTaskRunner({ databaseUrl, taskList, log: app.log });
  app.addHook("onClose", () => taskRunner.stop());
  await app.listen({ host, port });
  return app;
}
