import assert from "node:assert/strict";
import { after, test } from "node:test";
import { callRoute, startServerWithRoutes } from "./support/routes.js";

// A route that is in neither list must be restricted to the office role.
const PUBLIC_ROUTES = [
  "GET /health",
  "GET /auth/options",
  "POST /auth/login",
  "POST /auth/refresh",
  "POST /auth/request-code",
  "POST /auth/redeem-code",
  "POST /auth/logout",
];
const TECHNICIAN_ROUTES = [
  "POST /auth/password",
  "GET /master",
  "POST /sync",
  "POST /sync/look-up",
  "POST /orders/:id/send",
  "GET /uploads/:id",
  "PUT /uploads/:id",
  "GET /uploads/:id/parts/:start",
  "PUT /uploads/:id/parts/:start",
];

const { server, routes } = await startServerWithRoutes();
const company = await server.createCompany();
after(() => server.stop());

/** Calls every route with `token`, and returns the names of those that do not answer `refusalStatus`. */
async function findAccessibleRoutes(token, refusalStatus) {
  const names = new Set();
  for (const route of routes) {
    const { statusCode } = await callRoute(server, route, { token });
    if (statusCode !== refusalStatus) names.add(route.name);
  }
  return names;
}

test("without a token, every route but the public ones answers 401", async () => {
  assert.deepEqual(await findAccessibleRoutes(undefined, 401), new Set(PUBLIC_ROUTES));
});

test("with an unknown token, every route but the public ones answers 401", async () => {
  assert.deepEqual(await findAccessibleRoutes("unknown-token", 401), new Set(PUBLIC_ROUTES));
});

test("with a revoked token, every route but the public ones answers 401", async () => {
  const { api, token, session } = await company.office.signIn();
  await api.post(`/office/devices/${session.device.id}/sign-out`);

  assert.deepEqual(await findAccessibleRoutes(token, 401), new Set(PUBLIC_ROUTES));
});

test("every office route answers a technician 403", async () => {
  const { token } = await company.technician.signIn();

  assert.deepEqual(await findAccessibleRoutes(token, 403), new Set([...PUBLIC_ROUTES, ...TECHNICIAN_ROUTES]));
});

test("no route answers an office user 403", async () => {
  const { token } = await company.office.signIn();

  assert.deepEqual(await findAccessibleRoutes(token, 403), new Set(routes.map((route) => route.name)));
});
