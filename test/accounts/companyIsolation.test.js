import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { isDeepStrictEqual } from "node:util";
import { ENTITIES, JOB_ENTITIES } from "@voltdocket/domain/records";
import { addTypedJob, signJob } from "../support/fieldWork.js";
import { callRoute, listIdInputs, startServerWithRoutes } from "./support/routes.js";
import { buildInsertRequests, buildSampleRequests } from "./support/sampleRequests.js";
import { seedCompany } from "./support/seedCompany.js";

const FOREIGN_MARKER = "Confidential";

// The server ignores these inputs when the row exists: an update keeps the parent, and a repeated POST is a no-op.
const IGNORED_FOR_EXISTING_ROWS = [
  "PUT /office/sites/:id body.customerId",
  "PUT /office/circuits/:id body.siteId",
  "PUT /office/articles/:id body.supplierId",
  "POST /office/jobs body.siteId",
  "POST /office/jobs body.assignedUserId",
  "POST /office/exports body.jobIds",
];

const { server, routes } = await startServerWithRoutes();
const foreign = await seedCompany(server, FOREIGN_MARKER);
// No other company exists yet, so this also captures the tables that have no company_id column.
const foreignRows = await dumpRows();
const own = await seedCompany(server, "Own");
after(async () => {
  await Promise.all([own.phone.close(), foreign.phone.close()]);
  await server.stop();
});

async function dumpRows() {
  const tables = await server.db.all(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'task_runners'",
  );
  const selects = tables.map(({ name }) => `SELECT '${name}' || ${name}::text AS content FROM ${name}`);
  return (await server.db.all(selects.join(" UNION ALL "))).map((row) => row.content).sort();
}

/** Sends `request` as the own company, and asserts that no foreign data was returned or modified. */
async function sendAndAssertIsolation(routeName, request = {}) {
  const route = routes.find(({ name }) => name === routeName);
  const token = request.role === "technician" ? own.technicianToken : own.officeToken;
  const response = await callRoute(server, route, { ...request, token });

  const foreignUuids = [foreign.companyId, ...Object.values(foreign.ids)].filter((id) => typeof id === "string");
  const unsentUuids = foreignUuids.filter((id) => !JSON.stringify(request).includes(id));
  const leakedValues = [FOREIGN_MARKER, ...unsentUuids].filter((value) => response.body.includes(value));
  assert.deepEqual(leakedValues, []);
  const currentRows = (await dumpRows()).filter((row) => foreignRows.includes(row) || row.includes(foreign.companyId));
  assert.deepEqual(currentRows, foreignRows);
  return response;
}

function assertRefusedOrEmpty(response) {
  if (response.statusCode === 200) assert.deepEqual(response.json().items, [], response.body);
  else assert.ok([400, 404, 409].includes(response.statusCode), response.body);
}

async function pushOp(op) {
  const body = { ops: [{ id: randomUUID(), ...op }] };
  const response = await sendAndAssertIsolation("POST /sync", { role: "technician", body });
  return response.json().results[0];
}

/** For each id input of `route`, a request of the own company in which only that input holds a foreign id. */
function buildMixedRequests(route, buildRequests) {
  const ownRequest = buildRequests(own.ids)[route.name];
  const foreignRequest = buildRequests(foreign.ids)[route.name];
  if (!ownRequest) return [];
  return listIdInputs(route)
    .map(({ location, name }) => ({
      input: `${route.name} ${location}.${name}`,
      request: { ...ownRequest, [location]: { ...ownRequest[location], [name]: foreignRequest[location]?.[name] } },
    }))
    .filter(({ request }) => !isDeepStrictEqual(request, ownRequest));
}

// The sync routes answer 200 with a result for each id, and have their own tests below.
const resourceRoutes = routes.filter(({ url, config }) => !config?.public && !url.startsWith("/sync"));

test("the sample requests cover every id input of every route", () => {
  const requests = buildSampleRequests(own.ids);
  const uncoveredInputs = resourceRoutes.flatMap((route) =>
    listIdInputs(route)
      .filter(({ location, name }) => requests[route.name]?.[location]?.[name] === undefined)
      .map(({ location, name }) => `${route.name} ${location}.${name}`),
  );
  assert.deepEqual(uncoveredInputs, []);
});

for (const route of resourceRoutes) {
  for (const { input, request } of buildMixedRequests(route, buildSampleRequests)) {
    test(`${input}: a foreign id reads and changes nothing`, async () => {
      const response = await sendAndAssertIsolation(route.name, request);
      if (!IGNORED_FOR_EXISTING_ROWS.includes(input)) assertRefusedOrEmpty(response);
    });
  }

  for (const { input, request } of buildMixedRequests(route, buildInsertRequests)) {
    test(`${input}: a new row cannot reference a foreign id`, async () => {
      assertRefusedOrEmpty(await sendAndAssertIsolation(route.name, request));
    });
  }

  if (listIdInputs(route).length > 1) {
    test(`${route.name}: foreign ids in all inputs read and change nothing`, async () => {
      assertRefusedOrEmpty(await sendAndAssertIsolation(route.name, buildSampleRequests(foreign.ids)[route.name]));
    });
  }
}

for (const { name } of routes.filter(({ method, url }) => method === "GET" && !url.includes(":"))) {
  test(`${name}: the unfiltered response holds no foreign data`, async () => {
    assert.equal((await sendAndAssertIsolation(name)).statusCode, 200);
  });
}

for (const entity of ENTITIES) {
  for (const op of ["upsert", "delete"]) {
    test(`POST /sync: ${op} of a foreign ${entity} is refused`, async () => {
      const payload = await own.phone.records.get(entity, own.ids[entity]);

      const result = await pushOp({ entity, op, recordId: foreign.ids[entity], rev: 1, payload });

      assert.equal(result.code, "notFound");
    });
  }
}

const foreignLines = [{ materialId: foreign.ids.article, text: "Cable", quantity: "1", unit: "m" }];
const FOREIGN_REFERENCES = [
  ["job", { siteId: foreign.ids.site }, "siteUnknown"],
  ["job", { customerId: foreign.ids.customer }, "siteUnknown"],
  ["timeEntry", { activityTypeId: foreign.ids.activityType }, "activityUnknown"],
  ["materialLine", { materialId: foreign.ids.article }, "articleUnknown"],
  ["materialOrder", { siteId: foreign.ids.site }, "siteUnknown"],
  ["materialOrder", { lines: foreignLines }, "articleUnknown"],
  ["materialSet", { lines: foreignLines }, "articleUnknown"],
  ["favourite", { materialId: foreign.ids.article }, "articleUnknown"],
  ...JOB_ENTITIES.map((entity) => [entity, { jobId: foreign.ids.job }, "jobMissing"]),
];

for (const [entity, reference, expectedCode] of FOREIGN_REFERENCES) {
  test(`POST /sync: a new ${entity} with a foreign id in ${Object.keys(reference)} is refused`, async () => {
    const payload = { ...(await own.phone.records.get(entity, own.ids[entity])), ...reference };

    const result = await pushOp({ entity, op: "upsert", recordId: randomUUID(), payload });

    assert.equal(result.code, expectedCode);
  });
}

test("POST /sync: a report whose pdfRef is a foreign upload cannot export that file", async () => {
  const job = await addTypedJob(own.phone);
  await own.phone.syncFully();
  await sendAndAssertIsolation("PATCH /office/jobs/:id", { params: { id: job.id }, body: { siteId: own.ids.site } });
  const payload = { ...(await signJob(own.phone, job.id)), pdfRef: foreign.ids.reportUpload };
  await pushOp({ entity: "workReport", op: "upsert", recordId: payload.id, payload });

  const body = { id: randomUUID(), jobIds: [job.id] };
  const response = await sendAndAssertIsolation("POST /office/exports", { body });

  assert.equal(response.json().code, "jobPdfMissing");
});

test("POST /sync/look-up: foreign records and files are reported as missing", async () => {
  const body = { recordIds: ENTITIES.map((entity) => foreign.ids[entity]), fileIds: [foreign.ids.reportUpload] };

  const response = await sendAndAssertIsolation("POST /sync/look-up", { role: "technician", body });

  const { records, missingFileIds } = response.json();
  assert.deepEqual({ records, missingFileIds }, { records: [], missingFileIds: body.fileIds });
});

// Runs last because it modifies the own company's data. It shows that the refusals above are due to the foreign id.
test("every sample request succeeds with the company's own ids", async () => {
  const requests = [buildSampleRequests(own.ids), buildInsertRequests(own.ids)].flatMap(Object.entries);
  for (const [routeName, request] of requests) {
    const response = await sendAndAssertIsolation(routeName, request);
    assert.equal(response.statusCode, 200, `${routeName}: ${response.body}`);
  }
});
