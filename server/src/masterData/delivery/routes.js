import { z } from "zod";
import { CURSOR_PATTERN, readPage } from "./pages.js";

// About 40 kB gzipped, which a poor link carries within the app's timeout.
const MAX_PAGE_ROWS = 1000;

const querystring = z.object({
  since: z.coerce.number().int().min(0).default(0),
  cursor: z.string().regex(CURSOR_PATTERN).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_ROWS).default(MAX_PAGE_ROWS),
});

export async function deliveryRoutes(app) {
  app.get(
    "/master",
    {
      schema: {
        summary: "Download a page of the master data released after a version; 304 if there is none",
        tags: ["Master data"],
        querystring,
      },
    },
    async ({ account, query }, reply) => {
      if (query.since >= account.masterDataVersion) return reply.code(304).send();
      return readPage(app.db, account.companyId, query);
    },
  );
}
