import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { fileURLToPath } from "node:url";
import { createVersion5File } from "./support/datanormFiles.js";
import { selectFields } from "./support/readFiles.js";

const ADMIN_PATH = fileURLToPath(new URL("../../server/src/bin/admin.js", import.meta.url));

const directory = mkdtempSync(join(tmpdir(), "voltdocket-check-"));
after(() => rmSync(directory, { recursive: true }));

/** The environment is empty, so the command has no DATABASE_URL. */
function runCheck(fileName, content, ...flags) {
  const path = join(directory, fileName);
  writeFileSync(path, content);
  const args = [ADMIN_PATH, "catalogue", "check", path, ...flags];
  const { status, stdout, stderr } = spawnSync(process.execPath, args, { env: {}, encoding: "utf8" });
  const articles = stdout
    .split("\n")
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  return { exitCode: status, articles, stderr };
}

test("articles go to standard output and unreadable rows to standard error", () => {
  const content = createVersion5File("A;N;0017;Cabinet;;PCE;1;1;123450;", "A;N;2;Box;;PCE;1;1;free;");
  const { exitCode, articles, stderr } = runCheck("DATANORM.001", content);
  assert.equal(exitCode, 0);
  assert.deepEqual(selectFields(articles, "articleNo", "text", "unit", "price", "priceBasis", "priceKind"), [
    ["0017", "Cabinet", "piece", "1234.50", 1, "list"],
  ]);
  assert.match(stderr, /DATANORM\.001, line 3: “free” is not a price/);
});

test("a refused delivery exits with 1 and a sentence", () => {
  const { exitCode, stderr } = runCheck("letter.pdf", "%PDF-1.7\0\0\0");
  assert.equal(exitCode, 1);
  assert.match(stderr, /“letter\.pdf” is not a catalogue/);
});

test("a question exits with 1 and names the flag that answers it", () => {
  const { exitCode, stderr } = runCheck("list.csv", "SKU;Description;Price\n1;Cabinet;1.234\n");
  assert.equal(exitCode, 1);
  assert.match(stderr, /--decimal-mark/);
});

test("flags set the columns and the price scale", () => {
  const flags = ["--columns", "articleNo=2,text=3,price=4", "--price-scale", "100"];
  const { articles } = runCheck("list.csv", "VL;0017;Cabinet;552\n", ...flags);
  assert.deepEqual(selectFields(articles, "articleNo", "price"), [["0017", "5.52"]]);
});
