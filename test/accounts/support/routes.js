import fastifyPlugin from "fastify-plugin";
import { z } from "zod";
import { startTestServer } from "../../support/server.js";

/** Starts a test server and returns it with every route it registered. A route's `name` is "METHOD /url". */
export async function startServerWithRoutes() {
  const routes = [];
  const routeCollector = fastifyPlugin(async (app) => {
    app.addHook("onRoute", (route) => routes.push({ ...route, name: `${route.method} ${route.url}` }));
  });
  return { server: await startTestServer({ plugins: [routeCollector] }), routes };
}

/** Sends one request to `route`. A path parameter missing from `params` is filled with "1". */
export function callRoute(server, route, { token, params = {}, query, body, headers } = {}) {
  return server.app.inject({
    method: route.method,
    url: route.url.replace(/:(\w+)/g, (_, name) => params[name] ?? "1"),
    headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }) },
    query,
    body,
  });
}

/** The inputs in a route's schemas that hold ids, as `{ location, name }`. */
export function listIdInputs({ schema = {} }) {
  const schemasByLocation = { params: schema.params, query: schema.querystring, body: schema.body };
  return Object.entries(schemasByLocation).flatMap(([location, inputSchema = z.object({})]) => {
    const { properties = {} } = z.toJSONSchema(inputSchema, { io: "input", unrepresentable: "any" });
    return Object.keys(properties)
      .filter((name) => /^id$|Ids?$/.test(name) || properties[name].format === "uuid")
      .map((name) => ({ location, name }));
  });
}
