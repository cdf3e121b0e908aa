import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { fileURLToPath } from "node:url";
import { openCatalogue } from "../support/catalogue.js";
import { countWithin, rankAnswers, readCatalogueFile, readQueryFile } from "../support/relevance.js";

async function findTexts(typed, texts) {
  const { catalogue } = await openCatalogue({ articles: texts.map((text) => ({ text })) });
  const { articles, corrections, leftOut } = await catalogue.search(typed);
  assert.deepEqual([...corrections, ...leftOut], [], "found as typed");
  return articles.map((article) => article.text);
}

/** Each of the queries finds `expected`, and none of the `others`. */
function testSingleMatch(expected, queries, others = []) {
  test(`${queries.join(" | ")} → ${expected}`, async () => {
    for (const typed of queries) assert.deepEqual(await findTexts(typed, [...others, expected]), [expected], typed);
  });
}

function testRanking(typed, texts) {
  test(`${typed} → ${texts.join(", then ")}`, async () => {
    assert.deepEqual(await findTexts(typed, [...texts].reverse()), texts);
  });
}

describe("words", () => {
  testSingleMatch(
    "Junction box IP66",
    ["box junction", "JUNC BO", "junctionbox", "ip 66 box", "junction boxes"],
    ["Back box"],
  );
  testSingleMatch("Überspannungsschutz weiß", ["über", "UEBERSP", "uberspannung weiss", "u\u0308berspannung", "WEIẞ"]);
  testSingleMatch("Gehaeuse gross", ["gehäuse groß", "gehause"]);
  testSingleMatch("Boîte de dérivation", ["boite derivation"]);
  testSingleMatch("K-RØR BLÅ", ["k rør blå", "ror bla"]);
  testSingleMatch("Кабель ВВГнг 3х2,5", ["кабель", "ввг 3x2.5"], ["Провод ПВС"]);
  testSingleMatch("Διακόπτης λευκός", ["ΔΙΑΚΟΠΤΗΣ", "λευκος"]);
  testSingleMatch("电缆 3x1.5", ["电缆"]);
  testSingleMatch("Twin & earth", ["twin and earth", "t&e"]);
});

describe("texts that lost their umlauts", () => {
  testSingleMatch("Geh?use wei?", ["gehäuse weiß", "gehaeuse weiss"]);
  testSingleMatch("?bertragungsabschlu?platine", ["übertragungsabschlussplatine", "abschluß"]);
});

describe("sizes", () => {
  testSingleMatch(
    "NYM-J 3x1,5",
    ["3x1,5", "3 x 1.5", "3*1,50", "3×1,5", "nym3x1,5", "3G1,5", "nymj 3x1,5mm²", "3x1,5 qmm"],
    ["NYM-J 3x15", "NYM-J 13x1,5", "NYM-J 5x1,5 3m"],
  );
  testSingleMatch("NYM-J 5x2,5", ["5x2,5", "nym5x2.5"], ["NYM-J 5x25"]);
  testSingleMatch("NYM-J 5x25", ["5x25", "nym-j5x25"], ["NYM-J 5x2,5", "NYM-J 5x2 5m"]);
  testSingleMatch(
    "LS-Schalter C 16A",
    ["c16", "c 16", "c16a", "16a c", "16 amp"],
    ["LS-Schalter C 10A", "Sicherung 1,6A"],
  );
  testSingleMatch("MCB 32A type B", ["b32"], ["MCB 32A type C"]);
  testSingleMatch("Akku 12V / 7,0 Ah", ["akku 7ah", "12 volt 7 ah"], ["Akku 12V / 17,0 Ah"]);
  testSingleMatch("Rahmen 3fach", ["rahmen 3-fach", "rahmen 3f", "dreifach rahmen"], ["Rahmen 2fach"]);
  testSingleMatch("Schild 40 mm x 60 mm", ["40x60", "60x40"], ["Schild 140x60"]);
  testSingleMatch("NM-B 12/2", ["12/2", "12-2", "romex 12 2"], ["NM-B 14/2", "Lug 122"]);
});

describe("inch fractions", () => {
  const others = ['12" EMT', '2" EMT', '3/4" EMT'];
  testSingleMatch('1/2" EMT', ["1/2", '1/2"', "½ emt", "emt 1/2 inch", "1/2” emt"], ['1-1/2" EMT', ...others]);
  testSingleMatch('1-1/2" EMT', ["1-1/2", "1 1/2 emt", "1½", '11/2"'], ['1/2" EMT', ...others]);
  testSingleMatch('EMT 1/2" x 10ft', ['emt 1/2"', "1/2 x 10", "1/2 10'"]);
});

describe("compounds and type numbers", () => {
  testSingleMatch("Abzweigdose", ["dose", "abzweig dose", "dosen"], ["Kommando Sensor"]);
  testSingleMatch("Dimmer Einbaueinsatz", ["einsatz"]);
  testSingleMatch("Schukoeinsatz", ["einsatz", "schukoeinsatz"]);
  testSingleMatch("H07RN-F", ["ho7rnf"]);
  testSingleMatch("HO5VV-F", ["h05vv-f"]);
  testSingleMatch("Adapter ADP-N3EU-EDP", ["adpn3euedp"]);
  testSingleMatch("Schalter 7QV3344-6", ["3344", "7qv33446", "qv3344", "7qv 3344 6"], ["Schalter 7QV3646-6"]);
});

describe("abbreviations, both ways", () => {
  const pairs = [
    ["Rahmen rws", "Rahmen reinweiß"],
    ["Litze sw", "Litze schwarz"],
    ["Mantelltg", "Mantelleitung"],
    ["LS B16", "Leitungsschutzschalter B16"],
    ["FI-Schalter", "Fehlerstromschutzschalter"],
    ["Dose AP", "Aufputzdose"],
    ["Zähler 3ph", "Drehstromzähler"],
    ["Ties blk", "Ties black"],
    ["MCB DP", "Circuit breaker 2-pole"],
    ["Skt 2G", "Double socket"],
  ];
  for (const [short, long] of pairs) {
    testSingleMatch(short, [long]);
    testSingleMatch(long, [short]);
  }
  testSingleMatch("Litze sw", ["schwarz"], ["Switch", "Auswerter"]);
});

describe("closeness", () => {
  testRanking("handmelder", ["Handmelder kleine Bauform rot", "Schlüssel für Handmelder"]);
  testRanking("dose", ["Dose", "Gerätedose tief", "Dosenbohrer"]);
  testRanking("klemme 5", ["Klemme 5-Leiter mit Hebel", "Klemme 50"]);
  testRanking("akku 12v 12", ["Akku 12V 12 Ah", "Akku 12V 7 Ah"]);
  testRanking("clip 16mm", ["Clip for tube 16 mm", "Clip TP 16 white"]);
  testRanking("box", ["Box deep", "Box deep with lid and screws"]);
});

test("every sample query is in the top 5, and nine in ten are first", async () => {
  const getFixturePath = (name) => fileURLToPath(new URL(`../fixtures/search/${name}`, import.meta.url));
  const { catalogue } = await openCatalogue({ articles: await readCatalogueFile(getFixturePath("catalogue.csv")) });
  const searchArticles = async (text) => (await catalogue.search(text)).articles;
  const answers = await rankAnswers(searchArticles, await readQueryFile(getFixturePath("queries.tsv")));

  assert.equal(answers.length, 56);
  assert.equal(countWithin(answers, 5), answers.length);
  assert.ok(countWithin(answers, 1) >= 0.9 * answers.length);
});
