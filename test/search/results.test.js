import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { openCatalogue } from "../support/catalogue.js";

async function searchIn(texts, typed) {
  const { catalogue } = await openCatalogue({ articles: texts.map((text) => ({ text })) });
  return catalogue.search(typed);
}
const generateTexts = (count, textOf) => Array.from({ length: count }, (_, index) => textOf(index));

describe("repairs", () => {
  const TEXTS = [
    "Wechselschalter-Einsatz",
    "Verbindungsklemme",
    "Mantelltg 3x1,5 sw",
    "Halter für Decke",
    "Geber akust.",
  ];
  const CORRECTED = [
    ["wechselschlater", "Wechselschalter"],
    ["wechelschalter", "Wechselschalter"],
    ["wechsselschalter", "Wechselschalter"],
    ["eechselschalter", "Wechselschalter"],
    ["wehcsel", "Wechsel"],
    ["klemne", "klemme"],
    ["schwraz", "sw"],
    ["mantelleitnug", "Mantelltg"],
    ["deckenhalter", "Halter Decke"],
    ["akustisch", "akust"],
  ];
  for (const [typed, searched] of CORRECTED) {
    test(`${typed} is searched as ${searched}, and the result says so`, async () => {
      const { articles, corrections } = await searchIn(TEXTS, typed);
      assert.equal(articles.length, 1);
      assert.deepEqual(corrections, [{ typed, searched }]);
    });
  }

  test("a word that finds something is not corrected", async () => {
    const { articles, corrections } = await searchIn(["Taster", "Raster"], "raster");
    assert.deepEqual([articles.map((article) => article.text), corrections], [["Raster"], []]);
  });

  test("a word that no article has is left out, and the result says so", async () => {
    const { articles, leftOut } = await searchIn(TEXTS, "Zyxxo wechselschalter");
    assert.deepEqual([articles.length, leftOut], [1, ["Zyxxo"]]);
  });

  test("a typo that looks like an umlaut is corrected", async () => {
    const { corrections } = await searchIn(["Hovedsentral"], "hvoedsentral");
    assert.deepEqual(corrections, [{ typed: "hvoedsentral", searched: "Hovedsentral" }]);
  });

  test("swapped letters are corrected in a word of three", async () => {
    const { corrections } = await searchIn(["NYM-J 3x1,5", "NYY-J 3x1,5"], "nmy 3x1,5");
    assert.deepEqual(corrections, [{ typed: "nmy", searched: "NYM" }]);
  });

  test("a word is found as its consonants", async () => {
    const { corrections } = await searchIn(["PVC ADPTR", "PVC ELBOW"], "pvc adapter");
    assert.deepEqual(corrections, [{ typed: "adapter", searched: "ADPTR" }]);
  });

  test("an unknown compound is searched as its last part", async () => {
    const { corrections } = await searchIn(["Klemme 3-Leiter"], "wagoklemme");
    assert.deepEqual(corrections, [{ typed: "wagoklemme", searched: "Klemme" }]);
  });

  test("a word of two letters is kept when an unknown word is left out", async () => {
    const { articles, leftOut } = await searchIn(["PN 1,5 sort", "RK 1,5 sort"], "pn 1,5 svart");
    assert.deepEqual([articles.map((article) => article.text), leftOut], [["PN 1,5 sort"], ["svart"]]);
  });

  test("when no article has every word, all that lack one word are listed once, and the result says so", async () => {
    const texts = generateTexts(
      240,
      (index) => `${["Cable red", "Cable drum", "Drum red", "Cable"][index % 4]} ${index}`,
    );
    const firstPage = await searchIn(texts, "cable drum red");
    const found = [];
    for (let page = firstPage; page; page = await page.more?.()) found.push(...page.articles.map(({ text }) => text));

    assert.equal(firstPage.isPartial, true);
    assert.deepEqual(found.sort(), texts.filter((_, index) => index % 4 !== 3).sort());
  });

  test("after a word is left out, the closest text still comes before many shorter ones", async () => {
    const texts = [
      ...generateTexts(80, (index) => `Tube 10 m ${index + 200}`),
      "Stud",
      "Threaded rod M10, zinc plated",
    ];
    const { articles } = await searchIn(texts, "stud m10");
    assert.equal(articles[0].text, "Threaded rod M10, zinc plated");
  });

  test("digits are never corrected or left out", async () => {
    for (const typed of ["mantelltg 3x2,5", "mantelltg 3x15", "klemme 921414", "921-414", "xbn117"]) {
      const { articles } = await searchIn([...TEXTS, "Klemme 921-413", "Automat XBN116"], typed);
      assert.deepEqual(articles, [], typed);
    }
  });
});

describe("bold parts", () => {
  const BOLD = [
    ["nym3x1.5", "NYM-J 3 x 1,5 grey", ["NYM", "3 x 1,5"]],
    ["huelse", "Aderendhülse 1,5", ["hülse"]],
    ["deckel", "Gehaeusedeckel", ["deckel"]],
    ["klemme", "Anschlußklemmen", ["klemme"]],
    ["reinweiss rah", "Rahmen 2fach rws", ["Rah", "rws"]],
    ["einsatz", "🔌 Schukoeinsatz", ["einsatz"]],
  ];
  for (const [typed, text, parts] of BOLD) {
    test(`${typed} in ${text}`, async () => {
      const [{ matches }] = (await searchIn([text], typed)).articles;
      assert.deepEqual(
        matches.map((range) => text.slice(...range)),
        parts,
      );
    });
  }
});

test("a thousand short texts with the whole word do not hide the compounds that end in it", async () => {
  const texts = [...generateTexts(1000, (size) => `Dose ${size}`), "Schukosteckdose 16A reinweiß glänzend"];
  const { articles } = await searchIn(texts, "dose");
  assert.ok(articles.slice(0, 10).some((article) => article.text.startsWith("Schukosteckdose")));
});

test("hundreds of texts that only start and end like a half-typed word do not hide its hits", async () => {
  const texts = [...generateTexts(600, (size) => `Montageträger ${size}`), "Montagereflektor für Hallenleuchten"];
  const { articles } = await searchIn(texts, "montager");
  assert.deepEqual(
    articles.map((article) => article.text),
    ["Montagereflektor für Hallenleuchten"],
  );
});

test("further pages bring every hit exactly once", async () => {
  const texts = generateTexts(300, (index) => `${["Kabel", "Erdkabel", "Kabelbinder", "Rohr"][index % 4]} ${index}`);
  const found = [];
  for (let page = await searchIn(texts, "kabel"); page; page = await page.more?.()) {
    assert.ok(page.articles.length <= 120);
    found.push(...page.articles.map((article) => article.text));
  }
  assert.deepEqual(found.sort(), texts.filter((text) => !text.startsWith("Rohr")).sort());
});
