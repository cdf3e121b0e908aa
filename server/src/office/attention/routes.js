import { flag, id, unit } from "@voltdocket/domain/fields";
import { linePriceSchema } from "@voltdocket/domain/office";
import { z } from "zod";
import { idParams as params, pageQuery } from "../pages.js";
import { moveLateEntry, reopenLateEntry, settleLateEntry } from "./lateEntries.js";
import { listAttention } from "./list.js";
import { priceLines } from "./pricing.js";

const described = (summary, inputs) => ({ schema: { summary, tags: ["Office jobs"], ...inputs } });

const pricing = linePriceSchema.safeExtend({ lineIds: z.array(id).min(1).max(2000), unit });

export async function attentionRoutes(app) {
  const { db } = app;

  app.get(
    "/office/attention",
    described("Jobs with a customer to link, material to price or late entries", { querystring: pageQuery }),
    ({ account, query }) => listAttention(db, account.companyId, query),
  );

  app.put(
    "/office/jobs/:id/prices",
    described("Prices material lines, leaving a signature standing", { params, body: pricing }),
    async ({ account, params, body }) => {
      await priceLines(db, account.companyId, params.id, body);
      return {};
    },
  );

  app.post(
    "/office/late-entries/:id/move",
    described("Puts a late record on another job", { params, body: z.object({ jobId: id, voidSignature: flag }) }),
    async ({ account, params, body }) => {
      await moveLateEntry(db, account.companyId, params.id, body);
      return {};
    },
  );

  app.post(
    "/office/late-entries/:id/settle",
    described("Marks a late entry as dealt with", { params }),
    async ({ account, params }) => {
      await settleLateEntry(db, account.companyId, params.id);
      return {};
    },
  );

  app.post(
    "/office/late-entries/:id/reopen",
    described("Undoes marking a late entry as dealt with", { params }),
    async ({ account, params }) => {
      await reopenLateEntry(db, account.companyId, params.id);
      return {};
    },
  );
}
