import compress from "@fastify/compress";
import Fastify from "fastify";
import { guardRoutes } from "./accounts/guard.js";
import { connectDatabase } from "./db/database.js";
import { migrate } from "./db/migrate.js";
import { startTaskRunner } from "./db/tasks.js";
import { FEATURES } from "./features.js";
import { answerError, answerUnknownRoute, validatorCompiler } from "./http/errors.js";
import { loggerOptions } from "./http/logging.js";

const BODY_LIMIT = 1024 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;
const TIDY_EVERY_MS = 60 * 60_000;

const featureParts = (part) => FEATURES.flatMap((feature) => feature[part] ?? []);

/** The app sends X-Content-Encoding, because React Native on Android strips Content-Encoding from binary bodies. */
async function restoreContentEncoding({ headers }) {
  if (headers["x-content-encoding"]) headers["content-encoding"] = headers["x-content-encoding"];
}

/**
 * The entry point hands in `senders`: `mail.send({ to, subject, text })`, and `sms.send({ to, text })` or no `sms`.
 * It may add Fastify `plugins` of its own.
 */
export async function buildServer({ settings, senders, plugins = [] }) {
  const app = Fastify({
    logger: loggerOptions(settings.logLevel),
    trustProxy: settings.trustedProxies,
    bodyLimit: BODY_LIMIT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    exposeHeadRoutes: false,
    frameworkErrors: answerError,
  });
  app.decorate("settings", settings);
  app.decorate("senders", senders);
  app.decorate("db", connectDatabase({ url: settings.databaseUrl, poolSize: settings.poolSize, log: app.log }));
  app.addHook("onClose", () => app.db.close());
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerUnknownRoute);
  app.addHook("onRequest", async (_request, reply) => void reply.header("cache-control", "no-store"));
  app.addHook("onRequest", restoreContentEncoding);
  await app.register(compress, { encodings: ["gzip"], requestEncodings: ["gzip"] });
  for (const plugin of plugins) await app.register(plugin);
  guardRoutes(app);
  for (const routes of featureParts("routes")) await app.register(routes);
  return app;
}

async function startBackgroundWork(app) {
  const { db, log, settings } = app;
  const taskList = Object.assign({}, ...featureParts("tasks").map((tasks) => tasks(app)));
  const taskRunner = await startTaskRunner({ db, databaseUrl: settings.databaseUrl, taskList, log });
  const tidying = setInterval(() => {
    for (const tidy of featureParts("tidy")) tidy(db).catch((error) => log.warn(error));
  }, TIDY_EVERY_MS);

  app.addHook("onClose", () => {
    clearInterval(tidying);
    return taskRunner.stop();
  });
}

/** Migrates the database, starts background work and listens. `close()` on the result ends all of it cleanly. */
export async function startServer(options) {
  const { databaseUrl, host, port } = options.settings;
  await migrate(databaseUrl);
  const app = await buildServer(options);
  try {
    await startBackgroundWork(app);
    await app.listen({ host, port });
    return app;
  } catch (error) {
    await app.close();
    throw error;
  }
}
