import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { gzipSync } from "node:zlib";
import { RECORD_KINDS } from "@voltdocket/domain/records";
import { z } from "zod";
import { callRoute, startServerWithRoutes } from "./support/routes.js";

const { server, routes } = await startServerWithRoutes();
const { api, token } = await (await server.createCompany()).office.signIn();
after(() => server.stop());

const routesWithBody = routes.filter(({ method }) => method !== "GET");

/** The limits in bytes that docs/api.md states. */
function getBodyLimit(route) {
  if (route.config?.public) return 4096;
  return route.url === "/sync" ? 4_000_000 : 1024 * 1024;
}

/** Sends each route a JSON body `excessBytes` over its limit, and returns the names of those that answer 413. */
async function findRefusingRoutes({ excessBytes, isGzipped }) {
  const headers = { "content-type": "application/json", ...(isGzipped && { "content-encoding": "gzip" }) };
  const names = [];
  for (const route of routesWithBody) {
    const json = "{}".padEnd(getBodyLimit(route) + excessBytes);
    const response = await callRoute(server, route, { token, headers, body: isGzipped ? gzipSync(json) : json });
    if (response.statusCode === 413) names.push(route.name);
  }
  return names;
}

const toJsonSchema = (schema) => z.toJSONSchema(schema, { io: "input", unrepresentable: "any" });

/** The paths of the strings and arrays under a JSON Schema `node` that have no upper bound or fixed format. */
function findUnboundedFields(node, path) {
  if (node === null || typeof node !== "object") return [];
  if (node.type === "string" && !(node.maxLength || node.format || node.enum)) return [path];
  if (node.type === "array" && !node.maxItems) return [path];
  return Object.entries(node).flatMap(([key, child]) => findUnboundedFields(child, `${path}.${key}`));
}

for (const isGzipped of [false, true]) {
  const encoding = isGzipped ? "gzipped" : "plain";

  test(`every route answers 413 to a ${encoding} body one byte over its limit`, async () => {
    const expected = routesWithBody.map((route) => route.name);
    assert.deepEqual(await findRefusingRoutes({ excessBytes: 1, isGzipped }), expected);
  });

  test(`no route answers 413 to a ${encoding} body at its limit`, async () => {
    assert.deepEqual(await findRefusingRoutes({ excessBytes: 0, isGzipped }), []);
  });
}

test("a gzipped body is refused once it exceeds the limit, before the upload ends", async () => {
  const gzipped = gzipSync(Buffer.alloc(8_000_000, " "));
  const unfinishedBody = new ReadableStream({ start: (controller) => controller.enqueue(gzipped.subarray(0, -100)) });

  const response = await fetch(`${server.url}/auth/login`, {
    method: "POST",
    headers: { "content-type": "application/json", "content-encoding": "gzip" },
    body: unfinishedBody,
    duplex: "half",
  });

  assert.equal(response.status, 413);
});

test("a gzipped file part is limited by its decompressed size", async () => {
  const route = routes.find(({ name }) => name === "PUT /uploads/:id/parts/:start");
  const headers = { "content-type": "application/octet-stream", "content-encoding": "gzip" };

  const response = await callRoute(server, route, { token, headers, body: gzipSync(Buffer.alloc(1024 * 1024 + 1)) });

  assert.equal(response.statusCode, 413);
});

test("a sync batch of 101 ops is refused", async () => {
  const ops = Array.from({ length: 101 }, () => ({ id: randomUUID() }));

  await assert.rejects(api.post("/sync", { ops }), { code: "batchTooLarge", params: { maximum: 100 } });
});

test("every string and array in a request body has an upper bound", () => {
  for (const { name, schema } of routesWithBody.filter((route) => route.schema.body)) {
    assert.deepEqual(findUnboundedFields(toJsonSchema(schema.body), name), []);
  }
});

test("every string and array in a synced record has an upper bound", () => {
  for (const [entity, { schema }] of Object.entries(RECORD_KINDS)) {
    assert.deepEqual(findUnboundedFields(toJsonSchema(schema), entity), []);
  }
});
