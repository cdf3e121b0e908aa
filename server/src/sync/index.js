import { id } from "@voltdocket/domain/fields";
import { lookUpRequestSchema, sendOrderSchema, SYNC_LIMITS, syncRequestSchema } from "@voltdocket/domain/sync";
import { z } from "zod";
import { exchangeChanges } from "./exchange.js";
import { lookUp } from "./lookUp.js";
import { sendOrder } from "./sendOrder.js";

const tags = ["Sync"];

async function routes(app) {
  app.post(
    "/sync",
    {
      bodyLimit: SYNC_LIMITS.requestBytes,
      schema: { tags, summary: "Apply a batch of ops and pull the next changes", body: syncRequestSchema },
    },
    ({ account, body }) => exchangeChanges(app.db, account, body),
  );

  app.post(
    "/sync/look-up",
    { schema: { tags, summary: "Find out which records and files a restored server has", body: lookUpRequestSchema } },
    ({ account, body }) => lookUp(app.db, account, body),
  );

  app.post(
    "/orders/:id/send",
    { schema: { tags, summary: "Send an order to the office", params: z.object({ id }), body: sendOrderSchema } },
    ({ account, params, body }) => sendOrder(app.db, account, params.id, body?.rev),
  );
}

export default { routes };
