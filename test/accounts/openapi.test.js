import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { describeApi, OPENAPI_FILE } from "../../dev/openapi/describeApi.js";

test("docs/openapi.json matches the routes (regenerate it with `npm run docs:openapi`)", async () => {
  const expected = JSON.parse(JSON.stringify(await describeApi()));

  assert.deepEqual(JSON.parse(await readFile(OPENAPI_FILE, "utf8")), expected);
});
