import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { fileURLToPath } from "node:url";
import { openCatalogue } from "../support/catalogue.js";
import { countWithin, placeAnswers, readCatalogueFile, readQueryFile } from "../support/relevance.js";

async function textsFound(typed, texts) {
  const { catalogue } = await openCatalogue({ articles: texts.map((text) => ({ text })) });
  const { articles, corrections, leftOut } = await catalogue.search(typed);
  assert.deepEqual([...corrections, ...leftOut], [], "found as typed");
  return articles.map((article) => article.text);
}

/** Each of the queries finds `wanted`, and none of the `others`. */
function findsOnly(wanted, queries, others = []) {
  test(`${queries.join(" | ")} → ${wanted}`, async () => {
    for (const typed of queries) assert.deepEqual(await textsFound(typed, [...others, wanted]), [wanted], typed);
  });
}

function ranks(typed, texts) {
  test(`${typed} → ${texts.join(", then ")}`, async () => {
    assert.deepEqual(await textsFound(typed, [...texts].reverse()), texts);
  });
}

describe("words", () => {
  findsOnly(
    "Junction box IP66",
    ["box junction", "JUNC BO", "junctionbox", "ip 66 box", "junction boxes"],
    ["Back box"],
  );
  findsOnly("Überspannungsschutz weiß", ["über", "UEBERSP", "uberspannung weiss", "u\u0308berspannung", "WEIẞ"]);
  findsOnly("Gehaeuse gross", ["gehäuse groß", "gehause"]);
  findsOnly("Boîte de dérivation", ["boite derivation"]);
  findsOnly("K-RØR BLÅ", ["k rør blå", "ror bla"]);
  findsOnly("Кабель ВВГнг 3х2,5", ["кабель", "ввг 3x2.5"], ["Провод ПВС"]);
  findsOnly("Διακόπτης λευκός", ["ΔΙΑΚΟΠΤΗΣ", "λευκος"]);
  findsOnly("电缆 3x1.5", ["电缆"]);
  findsOnly("Twin & earth", ["twin and earth", "t&e"]);
});

describe("texts that lost their umlauts", () => {
  findsOnly("Geh?use wei?", ["gehäuse weiß", "gehaeuse weiss"]);
  findsOnly("?bertragungsabschlu?platine", ["übertragungsabschlussplatine", "abschluß"]);
});

describe("sizes", () => {
  findsOnly(
    "NYM-J 3x1,5",
    ["3x1,5", "3 x 1.5", "3*1,50", "3×1,5", "nym3x1,5", "3G1,5", "nymj 3x1,5mm²", "3x1,5 qmm"],
    ["NYM-J 3x15", "NYM-J 13x1,5", "NYM-J 5x1,5 3m"],
  );
  findsOnly("NYM-J 5x2,5", ["5x2,5", "nym5x2.5"], ["NYM-J 5x25"]);
  findsOnly("NYM-J 5x25", ["5x25", "nym-j5x25"], ["NYM-J 5x2,5", "NYM-J 5x2 5m"]);
  findsOnly("LS-Schalter C 16A", ["c16", "c 16", "c16a", "16a c", "16 amp"], ["LS-Schalter C 10A", "Sicherung 1,6A"]);
  findsOnly("MCB 32A type B", ["b32"], ["MCB 32A type C"]);
  findsOnly("Akku 12V / 7,0 Ah", ["akku 7ah", "12 volt 7 ah"], ["Akku 12V / 17,0 Ah"]);
  findsOnly("Rahmen 3fach", ["rahmen 3-fach", "rahmen 3f", "dreifach rahmen"], ["Rahmen 2fach"]);
  findsOnly("Schild 40 mm x 60 mm", ["40x60", "60x40"], ["Schild 140x60"]);
  findsOnly("NM-B 12/2", ["12/2", "12-2", "romex 12 2"], ["NM-B 14/2", "Lug 122"]);
});

describe("inch fractions", () => {
  const others = ['12" EMT', '2" EMT', '3/4" EMT'];
  findsOnly('1/2" EMT', ["1/2", '1/2"', "½ emt", "emt 1/2 inch", "1/2” emt"], ['1-1/2" EMT', ...others]);
  findsOnly('1-1/2" EMT', ["1-1/2", "1 1/2 emt", "1½", '11/2"'], ['1/2" EMT', ...others]);
  findsOnly('EMT 1/2" x 10ft', ['emt 1/2"', "1/2 x 10", "1/2 10'"]);
});

describe("compounds and type numbers", () => {
  findsOnly("Abzweigdose", ["dose", "abzweig dose", "dosen"], ["Kommando Sensor"]);
  findsOnly("Dimmer Einbaueinsatz", ["einsatz"]);
  findsOnly("Schukoeinsatz", ["einsatz", "schukoeinsatz"]);
  findsOnly("H07RN-F", ["ho7rnf"]);
  findsOnly("HO5VV-F", ["h05vv-f"]);
  findsOnly("Adapter ADP-N3EU-EDP", ["adpn3euedp"]);
  findsOnly("Schalter 7QV3344-6", ["3344", "7qv33446", "qv3344", "7qv 3344 6"], ["Schalter 7QV3646-6"]);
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
    findsOnly(short, [long]);
    findsOnly(long, [short]);
  }
  findsOnly("Litze sw", ["schwarz"], ["Switch", "Auswerter"]);
});

describe("closeness", () => {
  ranks("handmelder", ["Handmelder kleine Bauform rot", "Schlüssel für Handmelder"]);
  ranks("dose", ["Dose", "Gerätedose tief", "Dosenbohrer"]);
  ranks("klemme 5", ["Klemme 5-Leiter mit Hebel", "Klemme 50"]);
  ranks("akku 12v 12", ["Akku 12V 12 Ah", "Akku 12V 7 Ah"]);
  ranks("clip 16mm", ["Clip for tube 16 mm", "Clip TP 16 white"]);
  ranks("box", ["Box deep", "Box deep with lid and screws"]);
});

test("every sample query is in the top 5, and nine in ten are first", async () => {
  const fixture = (name) => fileURLToPath(new URL(`../fixtures/search/${name}`, import.meta.url));
  const { catalogue } = await openCatalogue({ articles: await readCatalogueFile(fixture("catalogue.csv")) });
  const search = async (text) => (await catalogue.search(text)).articles;
  const answers = await placeAnswers(search, await readQueryFile(fixture("queries.tsv")));

  assert.equal(answers.length, 56);
  assert.equal(countWithin(answers, 5), answers.length);
  assert.ok(countWithin(answers, 1) >= 0.9 * answers.length);
});
