import { FILE_LIMITS, priceListOptions } from "@voltdocket/domain/catalogueFiles";
import { flag, id, integerId } from "@voltdocket/domain/fields";
import { z } from "zod";
import { pageQuery } from "../masterData/lists.js";
import { acceptImport, cancelImport, correctImport, startImport } from "./actions.js";
import { listOpenImports, listUnreadableRows, readImport } from "./store.js";

const described = (summary, inputs) => ({ schema: { summary, tags: ["Catalogue"], ...inputs } });
const params = z.object({ id });
const newImport = z.object({ supplierId: integerId, uploadIds: z.array(id).min(1).max(FILE_LIMITS.files) });

export async function routes(app) {
  const answerAfter =
    (action) =>
    async ({ account, params, body }) => {
      await action(app.db, account.companyId, params.id, body);
      return readImport(app.db, account.companyId, params.id);
    };

  app.get("/office/imports", described("List the imports that are not finished"), async ({ account }) => ({
    items: await listOpenImports(app.db, account.companyId),
  }));

  app.post(
    "/office/imports",
    described("Start reading uploaded files", { body: newImport }),
    async ({ account, body }) =>
      readImport(app.db, account.companyId, await startImport(app.db, account.companyId, body)),
  );

  app.get("/office/imports/:id", described("See an import's progress and check", { params }), (request) =>
    readImport(app.db, request.account.companyId, request.params.id),
  );

  app.get(
    "/office/imports/:id/unreadable",
    described("List an import's unreadable rows", { params, querystring: pageQuery }),
    (request) => listUnreadableRows(app.db, request.account.companyId, request.params.id, request.query),
  );

  app.post(
    "/office/imports/:id/read",
    described("Read the files again, with corrections", { params, body: z.object({ options: priceListOptions }) }),
    answerAfter(correctImport),
  );

  app.post(
    "/office/imports/:id/use",
    described("Turn a checked import into drafts", { params, body: z.object({ isCompleteList: flag }) }),
    answerAfter(acceptImport),
  );

  app.delete("/office/imports/:id", described("Cancel or discard an import", { params }), answerAfter(cancelImport));
}
