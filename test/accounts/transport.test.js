import assert from "node:assert/strict";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import { Problem } from "@voltdocket/domain/problem";
import { AxiosError } from "axios";
import { createTransport } from "../../src/services/transport.js";
import { answerWith, startHttpServer } from "../support/httpServer.js";

const JSON_TYPE = "application/json";

async function exchange(t, answer, request, axiosOptions) {
  const { url, requests } = await startHttpServer(t, answer);
  const reply = await createTransport(axiosOptions)({
    serverAddress: url,
    method: "POST",
    path: "/sync",
    body: {},
    ...request,
  });
  return { reply, received: requests[0] };
}

const NOT_OUR_SERVER = {
  "a captive portal's page": answerWith(200, "text/html", "<h1>Hotel Wi-Fi</h1>"),
  "a captive portal's redirect": (response) => response.writeHead(302, { location: "/welcome" }).end(),
  "a proxy's own 401": answerWith(401, JSON_TYPE, '{"code":"unauthorized"}'),
  "a gateway's error page": answerWith(502, "text/html", "Bad Gateway"),
  "a reply that is cut off": answerWith(200, JSON_TYPE, '{"results":['),
  "a dropped connection": (response) => response.destroy(),
};

for (const [name, answer] of Object.entries(NOT_OUR_SERVER)) {
  test(`${name} counts as no answer`, async (t) => {
    await assert.rejects(exchange(t, answer), { code: "unreachable", status: 503 });
    await assert.rejects(exchange(t, answer, { bytes: true }), { code: "unreachable" });
  });
}

test("silence ends as a timeout", (t) =>
  assert.rejects(
    exchange(t, () => {}, {}, { timeout: 50 }),
    { code: "unreachable", params: { timedOut: true } },
  ));

test("a reply that stalls half-way ends as a timeout", (t) => {
  const stall = (response) => response.writeHead(200, { "content-type": JSON_TYPE }).write("{");
  return assert.rejects(exchange(t, stall, {}, { timeout: 200 }), { code: "unreachable", params: { timedOut: true } });
});

/** Sends a request that fails with a generic network error after `elapsedMs` on a mocked clock. */
function sendFailingRequest(t, elapsedMs) {
  const clock = t.mock.method(performance, "now", () => 0);
  async function adapter() {
    clock.mock.mockImplementation(() => elapsedMs);
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
  }
  return createTransport({ adapter })({ serverAddress: "https://server.invalid", method: "GET", path: "/master" });
}

test("a network error once the timeout has expired is a timeout, as Android reports it", (t) =>
  assert.rejects(sendFailingRequest(t, 15_000), { code: "unreachable", params: { timedOut: true } }));

test("a network error before the timeout has expired is not a timeout", (t) =>
  assert.rejects(sendFailingRequest(t, 14_999), { code: "unreachable", params: { timedOut: false } }));

test("a request can be cancelled", (t) => {
  const cancel = new AbortController();
  return assert.rejects(
    exchange(t, () => cancel.abort(), { signal: cancel.signal }),
    { code: "cancelled" },
  );
});

test("the server's problem is thrown again, also where bytes were expected", async (t) => {
  const problem = new Problem("tooLong", { maximum: 5 }, "title");
  for (const bytes of [false, true]) {
    await assert.rejects(exchange(t, answerWith(400, JSON_TYPE, JSON.stringify(problem)), { bytes }), problem);
  }
});

test("a large body travels gzipped", async (t) => {
  const body = { note: "Zählerschrank 🔌 ".repeat(200) };
  const { received } = await exchange(t, answerWith(200, JSON_TYPE, "{}"), { body });
  assert.equal(received.headers["x-content-encoding"], "gzip");
  assert.deepEqual(JSON.parse(gunzipSync(received.body)), body);
});

test("of a view into a larger buffer, only the view is sent", async (t) => {
  const body = Uint8Array.of(1, 2, 3, 4, 5).subarray(1, 3);
  const { received } = await exchange(t, answerWith(200, JSON_TYPE, "{}"), { body });
  assert.deepEqual([...received.body], [2, 3]);
});
