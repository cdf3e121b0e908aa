import { setTimeout as sleep } from "node:timers/promises";
import compress from "@fastify/compress";
import { answerError, answerUnknownRoute } from "@voltdocket/server/http/errors";
import Fastify from "fastify";
import { createMemoryCompany } from "./company.js";
import { addAuthRoutes, addOfficeRoutes, addSyncRoutes } from "./routes.js";

/**
 * A backend without PostgreSQL for tests of the phone. test/sync/contract.test.js defines what it has in common
 * with the real server. These properties of `faults` apply to every request until they are reset:
 *
 * - `delayMs` delays the response, after the request has been applied.
 * - `response`, as `{ status, contentType, body }`, is returned without applying the request.
 * - `forceConflict` answers every op with a conflict.
 */
export async function startMemoryBackend() {
  const companies = [];
  const faults = { delayMs: 0, response: null, forceConflict: false };
  const app = Fastify({ forceCloseConnections: true });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerUnknownRoute);
  await app.register(compress);

  app.addHook("onRequest", async (_request, reply) => {
    if (!faults.response) return undefined;
    const { status, contentType, body } = faults.response;
    return reply.code(status).type(contentType).send(body);
  });
  app.addHook("onSend", async () => {
    if (faults.delayMs > 0) await sleep(faults.delayMs, null, { ref: false });
  });
  addAuthRoutes(app, companies);
  addSyncRoutes(app, faults);
  addOfficeRoutes(app);

  return {
    url: await app.listen({ host: "127.0.0.1", port: 0 }),
    faults,
    async createCompany(options) {
      const company = createMemoryCompany(options);
      companies.push(company);
      return company;
    },
    stop: () => app.close(),
  };
}
