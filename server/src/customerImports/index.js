import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import { Worker } from "node:worker_threads";
import { customerImportSchema } from "@voltdocket/domain/catalogueFiles";
import { Problem } from "@voltdocket/domain/problem";
import { findUpload, streamUpload } from "../uploads/store.js";
import { loadCustomersAndSites, lockCustomerImports, saveCustomersAndSites } from "./store.js";

const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 512 };

/** The list is read on a thread of its own, so that no sync waits for it. */
async function checkUpload(db, companyId, { uploadId, options }) {
  const upload = await findUpload(db, companyId, uploadId);
  if (upload?.purpose !== "customers") throw new Problem("notFound");
  const workerData = {
    name: upload.name,
    bytes: await buffer(streamUpload(db, companyId, uploadId)),
    options,
    stored: await loadCustomersAndSites(db, companyId),
  };
  const thread = new Worker(new URL("./thread.js", import.meta.url), { workerData, resourceLimits: RESOURCE_LIMITS });
  const [{ result, problem }] = await once(thread, "message");
  if (problem) throw Problem.from(problem);
  return result;
}

async function routes(app) {
  const schema = (summary) => ({ schema: { summary, tags: ["Master data"], body: customerImportSchema } });

  app.post(
    "/office/customer-imports/check",
    schema("Show what an uploaded customer list would change"),
    async (request) => {
      const { report } = await checkUpload(app.db, request.account.companyId, request.body);
      return report;
    },
  );

  app.post("/office/customer-imports/use", schema("Save the customers and sites of an uploaded list"), (request) =>
    app.db.transaction(async (tx) => {
      const { companyId } = request.account;
      await lockCustomerImports(tx, companyId);
      const { report, changes } = await checkUpload(tx, companyId, request.body);
      if (report.questions.length > 0) throw Problem.from(report.questions[0]);
      await saveCustomersAndSites(tx, companyId, changes);
      return { counts: report.counts };
    }),
  );
}

export default { routes };
