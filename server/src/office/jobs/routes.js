import { flag, id, optionalText } from "@voltdocket/domain/fields";
import { JOB_STATUSES } from "@voltdocket/domain/jobs";
import { jobChangeSchema, jobIdsSchema, jobPlanSchema } from "@voltdocket/domain/office";
import { z } from "zod";
import { idParams as params, pageQuery } from "../pages.js";
import { findJobDetail } from "./detail.js";
import { listJobs } from "./lists.js";
import { changeJob, createJob, markInvoiced } from "./plan.js";

const described = (summary, inputs) => ({ schema: { summary, tags: ["Office jobs"], ...inputs } });

const jobFilter = pageQuery.extend({
  status: z.enum([...JOB_STATUSES, "unlocked"]).optional(),
  assignedUserId: id.optional(),
  search: optionalText(200),
});

export async function jobRoutes(app) {
  const { db } = app;

  app.get(
    "/office/jobs",
    described("Jobs, the latest planned first", { querystring: jobFilter }),
    ({ account, query }) => listJobs(db, account.companyId, query),
  );

  app.get("/office/jobs/:id", described("A job with all its records", { params }), ({ account, params }) =>
    findJobDetail(db, account.companyId, params.id),
  );

  app.post(
    "/office/jobs",
    described("Creates, plans and assigns a job, once for each id", { body: jobPlanSchema.extend({ id }) }),
    async ({ account, body }) => {
      await createJob(db, account, body);
      return findJobDetail(db, account.companyId, body.id);
    },
  );

  app.patch(
    "/office/jobs/:id",
    described("Changes, reassigns or links a job", { params, body: jobChangeSchema.extend({ voidSignature: flag }) }),
    async ({ account, params, body }) => {
      await changeJob(db, account.companyId, params.id, body);
      return findJobDetail(db, account.companyId, params.id);
    },
  );

  app.post(
    "/office/jobs/invoiced",
    described("Marks exported jobs as invoiced", { body: z.object({ jobIds: jobIdsSchema }) }),
    async ({ account, body }) => {
      await markInvoiced(db, account.companyId, body.jobIds);
      return {};
    },
  );
}
