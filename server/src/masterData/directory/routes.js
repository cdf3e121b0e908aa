import { id } from "@voltdocket/domain/fields";
import {
  activityTypeSchema,
  circuitSchema,
  companyDetailsSchema,
  customerSchema,
  siteSchema,
} from "@voltdocket/domain/masterData";
import { z } from "zod";
import { findCompanyDetails, saveCompanyDetails } from "../company.js";
import { found } from "../refusals.js";
import { searchQuery } from "../lists.js";
import { findRecord, listRecords, saveRecord } from "./store.js";

const RESOURCES = [
  { path: "customers", table: "customers", noun: "customers", body: customerSchema },
  { path: "sites", table: "sites", noun: "sites", body: siteSchema, parent: "customerId" },
  { path: "circuits", table: "circuits", noun: "circuits", body: circuitSchema, parent: "siteId" },
  { path: "activity-types", table: "activity_types", noun: "activity types", body: activityTypeSchema },
];

const tags = ["Master data"];
const params = z.object({ id });

function addResource(app, { path, table, noun, body, parent }) {
  const querystring = searchQuery.extend({
    active: z.stringbool().optional(),
    ...(parent && { [parent]: id.optional() }),
  });

  app.get(`/office/${path}`, { schema: { summary: `Search ${noun}`, tags, querystring } }, ({ account, query }) =>
    listRecords(app.db, table, account.companyId, { ...query, parentId: query[parent] }),
  );

  app.get(`/office/${path}/:id`, { schema: { summary: `Read one of the ${noun}`, tags, params } }, (request) =>
    findRecord(app.db, table, request.account.companyId, request.params.id).then(found),
  );

  app.put(
    `/office/${path}/:id`,
    { schema: { summary: `Add, edit or deactivate one of the ${noun}`, tags, params, body } },
    (request) => saveRecord(app.db, table, request.account.companyId, request.params.id, request.body).then(found),
  );
}

export async function directoryRoutes(app) {
  for (const resource of RESOURCES) addResource(app, resource);

  app.get("/office/company", { schema: { summary: "Read the company's details", tags } }, ({ account }) =>
    findCompanyDetails(app.db, account.companyId),
  );

  app.put(
    "/office/company",
    { schema: { summary: "Edit the company's details", tags, body: companyDetailsSchema } },
    ({ account, body }) => saveCompanyDetails(app.db, account.companyId, body),
  );
}
