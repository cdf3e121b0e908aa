import swagger from "@fastify/swagger";
import { buildServer } from "@voltdocket/server/server";
import { readSettings } from "@voltdocket/server/settings";
import fastifyPlugin from "fastify-plugin";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

export const OPENAPI_FILE = new URL("../../docs/openapi.json", import.meta.url);

const PROBLEM_SCHEMA = {
  type: "object",
  required: ["code", "message", "params"],
  properties: {
    code: { type: "string", description: "A stable error code" },
    message: { type: "string", description: "The error message in English" },
    params: { type: "object", description: "The values interpolated into the message" },
    field: { type: "string", description: "The name of the invalid input" },
  },
};

const BASE_DOCUMENT = {
  openapi: "3.1.0",
  info: { title: "Voltdocket", version: "1.0.0", description: "Routes under /office require the office role." },
  security: [{ token: [] }],
  components: {
    securitySchemes: { token: { type: "http", scheme: "bearer" } },
    responses: { Problem: { description: "Error", content: { "application/json": { schema: PROBLEM_SCHEMA } } } },
  },
};

const RESPONSES = { 200: { description: "Success" }, default: { $ref: "#/components/responses/Problem" } };

function transformRoute(input) {
  const { schema, url } = jsonSchemaTransform(input);
  return { url, schema: input.route.config?.public ? { ...schema, security: [] } : schema };
}

/** Builds the OpenAPI document from the server's routes, without connecting to a database. */
export async function describeApi() {
  const routeCollector = fastifyPlugin(async (app) => {
    await app.register(swagger, { openapi: BASE_DOCUMENT, transform: transformRoute });
  });
  const settings = readSettings({ DATABASE_URL: "postgres://", LOG_LEVEL: "silent" });
  const app = await buildServer({ settings, senders: {}, plugins: [routeCollector] });
  await app.ready();
  const document = app.swagger();
  await app.close();

  for (const operation of Object.values(document.paths).flatMap(Object.values)) operation.responses = RESPONSES;
  return document;
}
