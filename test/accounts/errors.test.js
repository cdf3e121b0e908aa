import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { gzipSync } from "node:zlib";
import { startTestServer } from "../support/server.js";

const failingRoute = async (app) =>
  app.get("/failing", { config: { public: true } }, () => app.db.get("SELECT secret_column FROM users"));

let server;
let token;
before(async () => {
  server = await startTestServer({ plugins: [failingRoute], settings: { logLevel: "silent" } });
  ({ token } = await (await server.createCompany()).office.signIn());
});
after(() => server.stop());

const GZIP = { "content-encoding": "gzip" };
const invitation = (fields) =>
  JSON.stringify({ displayName: "Nina", login: "nina@example.com", role: "office", ...fields });
const twoMegabytes = invitation({ displayName: " ".repeat(2_000_000) });
const PART = {
  method: "PUT",
  url: `/uploads/${crypto.randomUUID()}/parts/0`,
  headers: { "content-type": "application/octet-stream" },
};

const CASES = [
  ["malformed JSON", { payload: '{"login":' }, 400, "unreadableRequest"],
  ["an empty body", { payload: "" }, 400, "unreadableRequest"],
  ["a body of another type", { payload: "<a/>", headers: { "content-type": "text/xml" } }, 400, "unreadableRequest"],
  ["broken gzip", { payload: "plain", headers: GZIP }, 400, "unreadableRequest"],
  ["a malformed address", { url: "/office/team/%E0%A4%A/code", payload: "{}" }, 400, "unreadableRequest"],
  ["a body past the limit", { payload: twoMegabytes }, 413, "requestTooLarge"],
  ["a body that unzips past the limit", { payload: gzipSync(twoMegabytes), headers: GZIP }, 413, "requestTooLarge"],
  ["a file part past the limit", { ...PART, payload: twoMegabytes }, 413, "requestTooLarge"],
  ["a text past its limit", { payload: invitation({ displayName: "x".repeat(101) }) }, 400, "tooLong"],
  ["a NUL in a text", { payload: invitation({ displayName: "a\0b" }) }, 400, "unstorableText"],
  ["an id that is none", { url: "/office/team/17/code", payload: "{}" }, 400, "invalidValue"],
  ["an unknown route", { method: "GET", url: "/nothing" }, 404, "unknownRoute"],
  ["a fault in the server", { method: "GET", url: "/failing" }, 500, "unexpected"],
];

for (const [name, request, status, code] of CASES) {
  test(`${name} is answered ${status} with a plain sentence`, async () => {
    const headers = { authorization: `Bearer ${token}`, "content-type": "application/json", ...request.headers };
    const reply = await server.app.inject({ method: "POST", url: "/office/team", ...request, headers });

    assert.deepEqual([reply.statusCode, reply.json().code], [status, code]);
    assert.doesNotMatch(reply.body, /secret_column|FST_|undefined/);
  });
}
