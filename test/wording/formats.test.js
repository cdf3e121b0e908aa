import assert from "node:assert/strict";
import { test } from "node:test";
import { Problem } from "@voltdocket/domain/problem";
import { createWording } from "../../src/locales/wording.js";

process.env.TZ = "America/New_York";

const english = createWording("en");
const german = createWording("de");

test("the language follows the phone unless one is chosen", () => {
  assert.equal(createWording(null, ["fr-FR", "de-AT", "en-GB"]).locale, "de-AT");
  assert.equal(createWording(null, ["fr-FR"]).locale, "en-GB");
  assert.equal(createWording("de", ["en-US"]).locale, "de-DE");
});

test("numbers are local and keep their decimals", () => {
  assert.equal(german.format.quantity("1234.50", "m"), "1.234,50 m");
  assert.equal(english.format.money("0.1234", "EUR"), "€0.1234");
  assert.deepEqual(
    ["1", "2"].map((amount) => english.format.quantity(amount, "piece")),
    ["1 piece", "2 pieces"],
  );
  assert.equal(english.format.quantity("3", "Trommel"), "3 Trommel");
});

test("a plain date stays the same day west of Greenwich", () => {
  assert.equal(german.format.longDate("2027-01-07"), "7. Januar 2027");
});

test("times print as minutes or h:mm", () => {
  assert.deepEqual([97, 125].map(english.format.duration), ["97 min", "2:05 h"]);
});

test("a server's refusal is told in the user's language, and other errors give away nothing", () => {
  const sent = JSON.parse(JSON.stringify(new Problem("tooLong", { maximum: 20 })));
  assert.equal(german.describe(sent), "Bitte auf 20 Zeichen kürzen.");
  assert.equal(english.describe(new Error("SQLITE_BUSY")), "Something went wrong. Please try again.");
});

test("what a user typed stays as typed inside a sentence", () => {
  assert.equal(english.t("today.next", { job: "$& %{job} {{locale}}" }), "Next: $& %{job} {{locale}}");
});
