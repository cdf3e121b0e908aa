import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { PROBLEMS } from "@voltdocket/domain/problem";
import * as de from "../../src/locales/de/index.js";
import * as en from "../../src/locales/en/index.js";

const ROOT = join(import.meta.dirname, "../..");

const codeIn = (folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => /\.jsx?$/.test(file) && !/^(locales.(en|de)|problems)\b/.test(file))
    .map((file) => readFileSync(join(ROOT, folder, file), "utf8"))
    .join("\n");

/** Sentences by dotted key. The forms of a plural count as one sentence. */
function flatten(tree, prefix = "") {
  return Object.entries(tree).flatMap(([name, value]) => {
    if (typeof value === "string") return [[prefix + name, value]];
    return "one" in value && "other" in value
      ? [[prefix + name, Object.values(value).join(" ")]]
      : flatten(value, `${prefix}${name}.`);
  });
}

const english = new Map(flatten(en));
const german = new Map(flatten(de));
const placeholdersOf = (sentence) => [...new Set(sentence.match(/%\{\w+\}/g))].sort();

// A key in the code is any string that starts with an area, except a database file name.
// A ${…} in it stands for one part of the name.
const mentions = [
  ...codeIn("src")
    .replace(/"\w+\.db"/g, "")
    .matchAll(new RegExp(`["\`]((?:${Object.keys(en).join("|")})\\.(?:[\\w.]|\\$\\{[^}]+\\})+)["\`]`, "g")),
].map(([, key]) => ({
  key,
  pattern: new RegExp(
    `^${key
      .split(/\$\{[^}]+\}/)
      .map((part) => part.replaceAll(".", "\\."))
      .join("[^.]+")}$`,
  ),
}));

test("every key that the code uses exists", () => {
  const missing = mentions.filter(({ pattern }) => ![...english.keys()].some((key) => pattern.test(key)));
  assert.deepEqual(
    missing.map(({ key }) => key),
    [],
  );
});

test("every key is used", () => {
  assert.deepEqual(
    [...english.keys()].filter((key) => !mentions.some(({ pattern }) => pattern.test(key))),
    [],
  );
});

test("German has the same keys and placeholders as English", () => {
  const outline = (sentences) => Object.fromEntries([...sentences].map(([key, text]) => [key, placeholdersOf(text)]));
  assert.deepEqual(outline(german), outline(english));
});

test("every problem is worded in both languages, and raised somewhere", () => {
  const code = ["src", "domain/src", "server/src"].map(codeIn).join("\n");
  for (const [name, sentences] of Object.entries(PROBLEMS)) {
    assert.deepEqual(placeholdersOf(sentences.de), placeholdersOf(sentences.en), name);
  }
  const raised = [...code.matchAll(/new Problem\(\s*"(\w+)"/g)].map(([, name]) => name);
  assert.deepEqual(
    raised.filter((name) => !(name in PROBLEMS)),
    [],
  );
  assert.deepEqual(
    Object.keys(PROBLEMS).filter((name) => !code.includes(`"${name}"`) && !code.includes(`'${name}'`)),
    [],
  );
});

test("no two lists of problems use the same code", async () => {
  const folder = join(ROOT, "domain/src/problems");
  const lists = await Promise.all(
    readdirSync(folder)
      .filter((file) => file.endsWith(".js"))
      .map((file) => import(join(folder, file))),
  );
  const codes = lists.flatMap((list) => Object.keys(list.default));
  assert.deepEqual(
    codes.filter((name, index) => codes.indexOf(name) !== index),
    [],
  );
});
