import { id } from "@voltdocket/domain/fields";
import { csvFormatSchema, jobIdsSchema } from "@voltdocket/domain/office";
import { Problem } from "@voltdocket/domain/problem";
import { z } from "zod";
import { listExportQueue } from "../office/jobs/lists.js";
import { idParams as params, pageQuery as querystring } from "../office/pages.js";
import { findCsvFormat, saveCsvFormat } from "./csvFormat.js";
import { exportJobs } from "./exportJobs.js";
import { findExport, listExports } from "./store.js";

const described = (summary, inputs) => ({ schema: { summary, tags: ["Exports"], ...inputs } });

async function routes(app) {
  const { db } = app;

  app.get(
    "/office/export-queue",
    described("Completed jobs, and what each still waits for", { querystring }),
    ({ account, query }) => listExportQueue(db, account.companyId, query),
  );

  app.post(
    "/office/exports",
    described("Exports jobs as one zip and locks them, once for each id", {
      body: z.object({ id, jobIds: jobIdsSchema }),
    }),
    async ({ account, body }) => {
      await exportJobs(db, account, body);
      return findExport(db, account.companyId, body.id);
    },
  );

  app.get("/office/exports", described("Past exports, the latest first", { querystring }), ({ account, query }) =>
    listExports(db, account.companyId, query),
  );

  app.get("/office/exports/:id", described("An export with its jobs", { params }), async ({ account, params }) => {
    const found = await findExport(db, account.companyId, params.id);
    if (!found) throw new Problem("notFound");
    return found;
  });

  app.get("/office/export-format", described("The separator and decimal mark of CSV files"), ({ account }) =>
    findCsvFormat(db, account.companyId),
  );

  app.put(
    "/office/export-format",
    described("Sets the separator and decimal mark", { body: csvFormatSchema }),
    ({ account, body }) => saveCsvFormat(db, account.companyId, body),
  );
}

export default { routes };
